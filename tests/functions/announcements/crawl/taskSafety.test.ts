import { expect, test, vi } from 'vitest';
import { announcementJob } from '../../../../functions/src/announcements/crawl/announcementJob';
import { getCrawlStatePath } from '../../../../functions/src/announcements/crawl/state/crawlState';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { COURSE_POST } from './support/posts';

const STATE_PATH = getCrawlStatePath('ornek');

test('a task that is delivered twice queues its push once', async () => {
  const { context, publishPost, runCrawl } = await setUpCrawledSite();
  const enqueuePush = vi.spyOn(context.pushQueue, 'enqueuePush');
  publishPost();

  await runCrawl();
  await runCrawl({ afterHours: 0 });

  expect(enqueuePush).toHaveBeenCalledOnce();
});

test('two simultaneous tasks store one announcement with one push', async () => {
  const { publishPost, runCrawl, getAnnouncements, getPushBodies } = await setUpCrawledSite();
  const post = publishPost();

  await Promise.all([runCrawl(), runCrawl({ afterHours: 0 })]);

  expect(getAnnouncements()).toHaveLength(7);
  expect(getPushBodies()).toEqual([post.title]);
});

test('a task that another one overtakes does not push the same items in a second form', async () => {
  const { context, publishPosts, runCrawl, getPushBodies } = await setUpCrawledSite();
  const { fetchResource } = context.httpClient;
  publishPosts(2);
  vi.spyOn(context.httpClient, 'fetchResource').mockImplementationOnce(async (url, kind) => {
    publishPosts(2);
    await runCrawl({ afterHours: 0 });
    return fetchResource(url, kind);
  });

  await runCrawl();

  expect(getPushBodies()).toEqual([expect.stringMatching(/^4 yeni duyuru/)]);
});

test('a crash between the write and the push still queues the push once', async () => {
  const { context, publishPost, runCrawl, getPushBodies } = await setUpCrawledSite();
  const post = publishPost();
  vi.spyOn(context.pushQueue, 'enqueuePush').mockRejectedValueOnce(new Error('Instance terminated'));
  await expect(runCrawl()).rejects.toThrow('Instance terminated');

  await runCrawl({ afterHours: 0 });

  expect(getPushBodies()).toEqual([post.title]);
});

test('a failed commit loses neither the announcement nor its push', async () => {
  const { context, publishPost, runCrawl, getAnnouncement, getPushBodies } = await setUpCrawledSite();
  const post = publishPost();
  vi.spyOn(context.store, 'commitChanges').mockRejectedValueOnce(new Error('Firestore unavailable'));
  await expect(runCrawl()).rejects.toThrow('Firestore unavailable');

  await runCrawl({ afterHours: 0 });

  expect(getAnnouncement(post)).toBeDefined();
  expect(getPushBodies()).toEqual([post.title]);
});

test('a run that exceeds its time budget commits what it has, and the next one continues', async () => {
  const { site, context, runCrawl, getAnnouncements } = await setUpSite();
  site.intercept = ({ pathname }) => {
    if (pathname.startsWith('/duyuru/')) context.advanceHours(2 / 60);
    return undefined;
  };

  await runCrawl();
  expect(getAnnouncements()).toHaveLength(3);

  await runCrawl();
  expect(getAnnouncements()).toHaveLength(6);
});

test('an invalid state document changes no announcement', async () => {
  const { context, runCrawl, getAnnouncements } = await setUpCrawledSite({ post: COURSE_POST });
  const expectedAnnouncements = getAnnouncements();
  await context.store.commitChanges({ writes: [{ path: STATE_PATH, data: { sources: 'invalid' } }] });

  expect(await runCrawl()).toBe('ok');
  expect(getAnnouncements()).toEqual(expectedAnnouncements);
});

test('an item with an invalid document is rebuilt without a push', async () => {
  const { context, post, runCrawl, getAnnouncement, getPushBodies } = await setUpCrawledSite({
    formats: ['feed'],
  });
  const path = `crawlState/ornek/announcementItems/${getAnnouncement(post)?.id}`;
  await context.store.commitChanges({ writes: [{ path, data: { body: 0 } }] });
  post.body = COURSE_POST.body;

  await runCrawl();

  expect(getAnnouncement(post)?.deadline).toBe('2027-04-20');
  expect(getPushBodies()).toEqual([]);
});

test('an unchanged run reads and writes only the state document', async () => {
  const { context, entry } = await setUpCrawledSite({ formats: ['wordpress', 'feed', 'html'] });
  Object.assign(context.store.counters, { readCount: 0, writeCount: 0, catalogWriteCount: 0 });
  context.advanceHours(1);

  await announcementJob.processFederation(entry, context);

  expect(context.store.counters).toEqual({ readCount: 1, writeCount: 1, catalogWriteCount: 0 });
});

test('the state document does not grow with the number of stored items', async () => {
  const { context, publishPosts, runCrawl } = await setUpCrawledSite({ formats: ['wordpress'] });
  async function measureStateAfter(monthCount: number): Promise<number> {
    for (let month = 0; month < monthCount; month += 1) {
      context.advanceHours(31 * 24);
      publishPosts(30);
      await runCrawl();
    }
    return JSON.stringify(context.store.getData(STATE_PATH)).length;
  }

  const earlySize = await measureStateAfter(2);

  expect(await measureStateAfter(5)).toBe(earlySize);
});

test('a body larger than a Firestore document is stored within the limit', async () => {
  const body = `<p>${'Müsabakalar sabah saatlerinde başlayacaktır. '.repeat(100)}</p>`.repeat(250);
  const { post, getAnnouncement } = await setUpCrawledSite({ formats: ['wordpress'], post: { body } });

  expect(getAnnouncement(post)?.summary).toMatch(/^Müsabakalar/);
});

test('logs the outcome of a run as fields', async () => {
  const { context, publishPost, runCrawl } = await setUpCrawledSite();
  publishPost();

  await runCrawl();

  expect(context.logEntries.findLast(({ message }) => message === 'Announcements crawled')).toMatchObject({
    federationId: 'ornek',
    createdCount: 1,
    revisedCount: 0,
    pushCount: 1,
    errors: [],
  });
});
