import type { SampleCatalog, Scenario } from '../scenario';
export function createPlannerScenarios(_catalog: SampleCatalog): Scenario[] {
  return [];
}
