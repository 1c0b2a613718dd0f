import { expect, test } from 'vitest';
import { yieldToEventLoop } from '../../../lib/async';
import { createDownloadQueue } from '../../../lib/library/downloadQueue';

/** A queue with a, b and c running, and d and e waiting. */
function createBusyQueue() {
  const runs = [];
  const queue = createDownloadQueue(
    (documentId, context) => new Promise((resolve) => runs.push({ documentId, ...context, resolve })),
  );
  queue.enqueueDownloads(['a', 'b', 'c', 'd', 'e']);
  return { queue, runs, getStartedIds: () => runs.map(({ documentId }) => documentId) };
}

test('runs at most 3 downloads at a time', () => {
  expect(createBusyQueue().getStartedIds()).toEqual(['a', 'b', 'c']);
});

test('starts the next download after a failure', async () => {
  const { runs, getStartedIds } = createBusyQueue();

  runs[0].resolve('network');
  await yieldToEventLoop();

  expect(getStartedIds()).toEqual(['a', 'b', 'c', 'd']);
});

test('starts an opened document ahead of the queue', () => {
  const { queue, getStartedIds } = createBusyQueue();

  queue.startDownload('e');

  expect(getStartedIds()).toEqual(['a', 'b', 'c', 'e']);
});

test('does not start a running download twice', () => {
  const { queue, getStartedIds } = createBusyQueue();

  queue.startDownload('a');

  expect(getStartedIds()).toEqual(['a', 'b', 'c']);
});

test('starts no waiting download while all are being cancelled', () => {
  const { queue, runs } = createBusyQueue();

  queue.cancelDownloads(['a', 'b', 'c', 'd', 'e']);

  expect(runs.map(({ signal }) => signal.aborted)).toEqual([true, true, true]);
  expect(queue.store.getState()).toEqual({});
});

test('ignores late events of a cancelled run after a restart', async () => {
  const { queue, runs } = createBusyQueue();
  queue.cancelDownloads(['a']);
  queue.startDownload('a');

  runs[0].reportProgress(0.9);
  runs[0].resolve(undefined);
  await yieldToEventLoop();

  expect(queue.store.getState().a).toEqual({ status: 'downloading', progress: 0 });
});
