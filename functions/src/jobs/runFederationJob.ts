import type { SourceStatus } from '../../../domain/sourceStatus';
import { PUSH_OUTBOX_COLLECTION, pushRequestSchema } from '../notifications/pushRequest';
import type { RegistryEntry } from '../sources/registry';
import type { FederationJob, JobContext, JobResult } from './FederationJob';

async function flushPushOutbox(federationId: string, { store, pushQueue }: JobContext): Promise<void> {
  const outboxDocuments = await store.readCollection(PUSH_OUTBOX_COLLECTION, {
    field: 'federationId',
    value: federationId,
  });
  for (const { id, data } of outboxDocuments) {
    await pushQueue.enqueuePush(pushRequestSchema.parse(data));
    await store.commitChanges({ deletedPaths: [`${PUSH_OUTBOX_COLLECTION}/${id}`] });
  }
}

async function recordResult(
  job: FederationJob,
  federationId: string,
  result: JobResult,
  context: JobContext,
): Promise<void> {
  const isSuccess = result.state === 'ok';
  const status: SourceStatus = isSuccess
    ? { ...result, lastSuccessAt: context.getCurrentTime().toISOString() }
    : result;
  await context.store.commitChanges({
    writes: [{ path: 'status/sources', data: { [federationId]: { [job.name]: status } }, merge: true }],
  });
  context.logger[isSuccess ? 'info' : 'warn']('Federation job finished', {
    job: job.name,
    federationId,
    state: result.state,
  });
}

/** Runs `job` for one federation, records its state in `status/sources`, and enqueues its pushes. */
export async function runFederationJob(
  job: FederationJob,
  entry: RegistryEntry,
  context: JobContext,
): Promise<JobResult> {
  const { id: federationId, active } = entry.federation;
  let result: JobResult = { state: 'failing' };
  try {
    result = active ? await job.processFederation(entry, context) : { state: 'notConfigured' };
    return result;
  } finally {
    await flushPushOutbox(federationId, context);
    await recordResult(job, federationId, result, context);
  }
}
