import type { CoreServices } from './CoreServices';
import type { LibraryServices } from './library/LibraryServices';
import type { PlannerServices } from './planner/PlannerServices';

/** Every capability that an entry point hands to the app. */
export type Services = CoreServices & LibraryServices & PlannerServices;
