import type { SampleCatalog, Scenario } from '../scenario';
export function createLibraryScenarios(_catalog: SampleCatalog): Scenario[] {
  return [];
}
