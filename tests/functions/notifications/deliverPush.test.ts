import { expect, test, vi } from 'vitest';
import type { PushRequest } from '../../../functions/src/notifications/pushRequest';
import type { PushSender } from '../../../functions/src/notifications/PushSender';
import type { Follower } from '../../../functions/src/notifications/PushStore';
import { buildFollower, createMemoryPushBackend } from '../../support/memoryPushBackend';
import { buildPushRequest } from '../../support/pushRecords';

const NOW = new Date('2027-03-01T09:00:00Z');
const SIX_FOLLOWS = ['boks', 'judo', 'kano', 'golf', 'tenis', 'yuzme'];

function createBackend(followers: Follower[]) {
  const batches: string[][] = [];
  const pushSender: PushSender = {
    async sendPush(_content, pushTokens) {
      batches.push(pushTokens);
      return pushTokens.map((pushToken) => ({ pushToken, receiptId: pushToken }));
    },
    readReceiptErrors: async () => new Map(),
  };
  return { ...createMemoryPushBackend(followers, pushSender, NOW), pushSender, batches };
}

function buildFollowers(count: number): Follower[] {
  return Array.from({ length: count }, () => buildFollower());
}

async function isNotified(follower: Partial<Follower>, request: Partial<PushRequest> = {}): Promise<boolean> {
  const backend = createBackend([buildFollower(follower)]);
  await backend.sendPush(buildPushRequest(request));
  return backend.batches.flat().length > 0;
}

test('sends to every follower once, in pages of 100', async () => {
  const backend = createBackend(buildFollowers(250));

  await backend.sendPush(buildPushRequest());

  expect(backend.batches.map((batch) => batch.length)).toEqual([100, 100, 50]);
  expect(new Set(backend.batches.flat()).size).toBe(250);
});

test('continues after a page on which every follower muted the topic', async () => {
  const mutedFollowers = Array.from({ length: 100 }, () => buildFollower({ mutedTopics: ['seminar'] }));
  const backend = createBackend([...mutedFollowers, buildFollower({ pushToken: 'last-token' })]);

  await backend.sendPush(buildPushRequest({ topics: ['seminar'] }));

  expect(backend.batches.flat()).toEqual(['last-token']);
});

test('sends nothing more when every task is delivered twice', async () => {
  const backend = createBackend(buildFollowers(150));
  await backend.sendPush(buildPushRequest());

  await backend.runAllTasks();

  expect(backend.batches.flat()).toHaveLength(150);
});

test('resumes without duplicates when enqueueing the next page fails', async () => {
  const backend = createBackend(buildFollowers(150));
  const { enqueueTask } = backend.taskQueue;
  vi.spyOn(backend.taskQueue, 'enqueueTask')
    .mockImplementationOnce(enqueueTask)
    .mockRejectedValueOnce(new Error('Queue unavailable'));
  await expect(backend.sendPush(buildPushRequest())).rejects.toThrow('Queue unavailable');

  await backend.runAllTasks();

  expect(backend.batches.map((batch) => batch.length)).toEqual([100, 50]);
});

test('sends a page on the retry after the push service failed', async () => {
  const backend = createBackend(buildFollowers(3));
  vi.spyOn(backend.pushSender, 'sendPush').mockRejectedValueOnce(new Error('Service unavailable'));
  await expect(backend.sendPush(buildPushRequest())).rejects.toThrow('Service unavailable');

  await backend.runAllTasks();

  expect(backend.batches.flat()).toHaveLength(3);
});

test('sends once to a token that two installs share', async () => {
  const backend = createBackend([
    buildFollower({ pushToken: 'shared' }),
    buildFollower({ pushToken: 'shared' }),
  ]);

  await backend.sendPush(buildPushRequest());

  expect(backend.batches.flat()).toEqual(['shared']);
});

test('notifies a free install for its fifth follow', async () => {
  expect(await isNotified({ followedFederationIds: SIX_FOLLOWS }, { federationId: 'tenis' })).toBe(true);
});

test('does not notify a free install for its sixth follow', async () => {
  expect(await isNotified({ followedFederationIds: SIX_FOLLOWS }, { federationId: 'yuzme' })).toBe(false);
});

test('notifies a premium install for its sixth follow', async () => {
  const premium = { isPremium: true, premiumExpiresAt: '2027-03-01T09:00:01.000Z' };

  expect(await isNotified({ ...premium, followedFederationIds: SIX_FOLLOWS })).toBe(true);
});

test('applies the follow limit from premiumExpiresAt on, although isPremium is still set', async () => {
  const expired = { isPremium: true, premiumExpiresAt: '2027-03-01T09:00:00.000Z' };

  expect(await isNotified({ ...expired, followedFederationIds: SIX_FOLLOWS })).toBe(false);
});

test('does not notify an install that muted every topic of the push', async () => {
  expect(await isNotified({ mutedTopics: ['course', 'referee'] }, { topics: ['course', 'referee'] })).toBe(
    false,
  );
});

test('notifies an install that muted only one of two topics', async () => {
  expect(await isNotified({ mutedTopics: ['course'] }, { topics: ['course', 'referee'] })).toBe(true);
});
