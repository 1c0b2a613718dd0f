import type { SampleCatalog, Scenario } from '../scenario';
import { createCalendarScenarios } from './calendar';
import { createLicenceScenarios } from './licence';
import { createReminderScenarios } from './reminders';

export function createPlannerScenarios(catalog: SampleCatalog): Scenario[] {
  return [
    ...createCalendarScenarios(catalog),
    ...createLicenceScenarios(catalog),
    ...createReminderScenarios(catalog),
  ];
}
