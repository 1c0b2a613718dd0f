import { FUNCTION_GROUP, FUNCTIONS_REGION } from '../../domain/install';
import type { SourceJob } from '../../domain/sourceStatus';
import { getTaskFunctionName } from '../../functions/src/jobs/federationTasks';
import type { RegistryEntry } from '../../functions/src/sources/registry';
import { PROJECT_ID, type EmulatorAddress } from './settings';

const SCHEDULED_FUNCTIONS = {
  announcements: 'scheduleAnnouncements',
  documents: 'scheduleDocuments',
  calendar: 'scheduleCalendars',
  purchases: 'reverifyPurchases',
};

async function invokeFunction(
  { host, ports }: EmulatorAddress,
  triggerName: string,
  data: object,
): Promise<void> {
  const url = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${FUNCTION_GROUP}-${triggerName}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const body = await response.text();
  if (!response.ok)
    throw new Error(`Function ${triggerName} failed with status=${response.status} body=${body}`);
}

/** Fires a schedule, which the emulator never does by itself. It does not wait for the enqueued tasks. */
export function runSchedule(
  emulators: EmulatorAddress,
  schedule: keyof typeof SCHEDULED_FUNCTIONS,
): Promise<void> {
  // The emulator appends a generation number to the name of a scheduled function.
  return invokeFunction(emulators, `${SCHEDULED_FUNCTIONS[schedule]}-0`, {});
}

/** Runs one federation's task outside its queue, and resolves when the job has finished. */
export function runFederationTask(
  emulators: EmulatorAddress,
  job: SourceJob,
  entry: RegistryEntry,
): Promise<void> {
  return invokeFunction(emulators, getTaskFunctionName(job, entry), { federationId: entry.federation.id });
}
