import type { CoreModel } from './coreModel';
import type { PlannerServices } from '../services/planner/PlannerServices';
export async function loadPlanner(_core: CoreModel, _services: PlannerServices) {
  return { startReconciliation: () => () => undefined };
}
