import { expect, test } from 'vitest';
import { enqueueFederationTasks, getTaskFunctionName } from '../../../functions/src/jobs/federationTasks';
import { loadRegistry, type RegistryEntry } from '../../../functions/src/sources/registry';
import { createMemoryTaskQueue } from '../../support/memoryTaskQueue';

function buildEntry(formats: ('html' | 'rendered')[]): RegistryEntry {
  return {
    federation: { id: 'judo', name: 'Türkiye Judo Federasyonu', branchName: 'Judo', active: true },
    announcementSources: formats.map((format) => ({ format, url: `https://judo.example/${format}` })),
    documentUrls: [],
    calendarUrls: [],
  };
}

async function enqueueRuns(scheduleTimes: string[]) {
  const taskQueue = createMemoryTaskQueue();
  for (const scheduleTime of scheduleTimes)
    await enqueueFederationTasks('documents', loadRegistry(), scheduleTime, taskQueue);
  return taskQueue.tasks;
}

test.each([
  ['announcements', ['html'], 'crawlAnnouncements'],
  ['announcements', ['html', 'rendered'], 'crawlRenderedAnnouncements'],
  ['documents', ['rendered'], 'checkDocuments'],
  ['calendar', ['rendered'], 'crawlCalendar'],
] as const)('routes the %s job with sources %j to %s', (job, formats, expectedName) => {
  expect(getTaskFunctionName(job, buildEntry([...formats]))).toBe(expectedName);
});

test('enqueues one task per federation for each schedule time', async () => {
  expect(await enqueueRuns(['2027-03-01T00:20:00Z', '2027-03-02T00:20:00Z'])).toHaveLength(2 * 65);
});

test('adds no task when a schedule is retried', async () => {
  expect(await enqueueRuns(['2027-03-01T00:20:00Z', '2027-03-01T00:20:00Z'])).toHaveLength(65);
});

test('sets the dispatch deadline to the function timeout', async () => {
  const [task] = await enqueueRuns(['2027-03-01T00:20:00Z']);

  expect(task?.dispatchDeadlineSeconds).toBe(1800);
});
