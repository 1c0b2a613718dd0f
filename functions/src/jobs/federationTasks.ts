import { z } from 'zod';
import { idSchema } from '../../../domain/primitives';
import type { SourceJob } from '../../../domain/sourceStatus';
import { hasRenderedSource, type RegistryEntry } from '../sources/registry';
import type { TaskQueue } from './taskQueue';

/** All attempts of an hourly task end within the hour, so two crawls of one federation do not overlap. */
export const TASK_TIMEOUT_SECONDS = {
  crawlAnnouncements: 540,
  crawlRenderedAnnouncements: 900,
  checkDocuments: 1800,
  crawlCalendar: 540,
};
export type FederationTaskFunction = keyof typeof TASK_TIMEOUT_SECONDS;

export const federationTaskSchema = z.object({ federationId: idSchema });

export function getTaskFunctionName(job: SourceJob, entry: RegistryEntry): FederationTaskFunction {
  if (job === 'documents') return 'checkDocuments';
  if (job === 'calendar') return 'crawlCalendar';
  return hasRenderedSource(entry) ? 'crawlRenderedAnnouncements' : 'crawlAnnouncements';
}

/** Enqueues one task per federation. A retry with the same `scheduleTime` adds only the missing ones. */
export async function enqueueFederationTasks(
  job: SourceJob,
  registry: readonly RegistryEntry[],
  scheduleTime: string,
  taskQueue: TaskQueue,
): Promise<void> {
  for (const entry of registry) {
    const federationId = entry.federation.id;
    const functionName = getTaskFunctionName(job, entry);
    await taskQueue.enqueueTask({
      functionName,
      key: `${federationId}/${scheduleTime}`,
      payload: { federationId },
      dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS[functionName],
    });
  }
}
