import { expect, test, vi } from 'vitest';
import type { FederationJob } from '../../../functions/src/jobs/FederationJob';
import { runFederationJob } from '../../../functions/src/jobs/runFederationJob';
import { createOutboxWrite } from '../../../functions/src/notifications/pushRequest';
import type { RegistryEntry } from '../../../functions/src/sources/registry';
import { createTestJobContext } from '../../support/jobContext';
import { buildPushRequest } from '../../support/pushRecords';

const ENTRY: RegistryEntry = {
  federation: { id: 'yuzme', name: 'Türkiye Yüzme Federasyonu', branchName: 'Yüzme', active: true },
  announcementSources: [],
  documentUrls: [],
  calendarUrls: [],
};

const SUCCEEDING_JOB: FederationJob = {
  name: 'announcements',
  processFederation: async () => ({ state: 'ok' }),
};
const THROWING_JOB: FederationJob = {
  name: 'announcements',
  processFederation: () => Promise.reject(new Error('Job fault')),
};

function createContext() {
  return createTestJobContext(
    { fetchResource: vi.fn(), fetchIfModified: vi.fn() },
    new Date('2027-03-01T06:00:00Z'),
  );
}

test('records the time of a success', async () => {
  const context = createContext();

  await runFederationJob(SUCCEEDING_JOB, ENTRY, context);

  expect(context.store.getData('status/sources').yuzme.announcements).toEqual({
    state: 'ok',
    lastSuccessAt: '2027-03-01T06:00:00.000Z',
  });
});

test('records a thrown fault as failing and keeps the last success time', async () => {
  const context = createContext();
  await runFederationJob(SUCCEEDING_JOB, ENTRY, context);
  context.advanceHours(1);

  await expect(runFederationJob(THROWING_JOB, ENTRY, context)).rejects.toThrow('Job fault');

  expect(context.store.getData('status/sources').yuzme.announcements).toEqual({
    state: 'failing',
    lastSuccessAt: '2027-03-01T06:00:00.000Z',
  });
});

test('does not run the job for an inactive federation', async () => {
  const inactiveEntry = { ...ENTRY, federation: { ...ENTRY.federation, active: false } };

  expect(await runFederationJob(THROWING_JOB, inactiveEntry, createContext())).toEqual({
    state: 'notConfigured',
  });
});

test('moves a push that a crashed run left in the outbox to the queue', async () => {
  const context = createContext();
  const request = buildPushRequest();
  await context.store.commitChanges({ writes: [createOutboxWrite(request)] });

  await runFederationJob(SUCCEEDING_JOB, ENTRY, context);

  expect(context.pushRequests).toEqual([request]);
  expect(context.store.listData('pushOutbox')).toEqual([]);
});

test('keeps a push in the outbox when the queue is unavailable', async () => {
  const context = createContext();
  await context.store.commitChanges({ writes: [createOutboxWrite(buildPushRequest())] });
  vi.spyOn(context.pushQueue, 'enqueuePush').mockRejectedValue(new Error('Queue unavailable'));

  await expect(runFederationJob(SUCCEEDING_JOB, ENTRY, context)).rejects.toThrow('Queue unavailable');

  expect(context.store.listData('pushOutbox')).toHaveLength(1);
});
