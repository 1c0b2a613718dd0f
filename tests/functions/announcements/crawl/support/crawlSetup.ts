import { subHours } from 'date-fns/subHours';
import { expect } from 'vitest';
import { loopbackAddressPolicy } from '../../../../../dev/loopbackAddressPolicy';
import { announcementSchema, type Announcement } from '../../../../../domain/announcement';
import { announcementJob } from '../../../../../functions/src/announcements/crawl/announcementJob';
import { createHttpClient, type HttpClientOptions } from '../../../../../functions/src/http/createHttpClient';
import { runFederationJob } from '../../../../../functions/src/jobs/runFederationJob';
import type { RegistryEntry } from '../../../../../functions/src/sources/registry';
import { createTestJobContext } from '../../../../support/jobContext';
import type { Post } from './sitePages';
import { FEED_PATH, LISTING_PATH, startTestSite, WORDPRESS_PATH } from './testSite';

export type CrawlContext = ReturnType<typeof createTestJobContext>;

const SOURCE_PATHS = { html: LISTING_PATH, feed: FEED_PATH, wordpress: WORDPRESS_PATH };

interface SetupOptions {
  /** The sources in the registry. */
  formats?: (keyof typeof SOURCE_PATHS)[];
  /** One post a day, up to yesterday. */
  postCount?: number;
  isDated?: boolean;
}

/** The clock starts on 1 March 2027 at 09:00 in Istanbul. */
export function createCrawlContext(limits?: HttpClientOptions['limits']): CrawlContext {
  const getCurrentTime = () => context.getCurrentTime();
  const context: CrawlContext = createTestJobContext(
    createHttpClient({ addressPolicy: loopbackAddressPolicy, getCurrentTime, limits }),
  );
  return context;
}

export function listAnnouncements({ store }: CrawlContext): Announcement[] {
  return store.listData('announcements').map((data) => announcementSchema.parse(data));
}

export function createEntry(
  origin: string,
  formats: SetupOptions['formats'] = ['html'],
  id = 'ornek',
): RegistryEntry {
  return {
    federation: { id, name: 'Örnek Spor Federasyonu', branchName: 'Örnek', sourceUrl: origin, active: true },
    announcementSources: formats.map((format) => ({ format, url: origin + SOURCE_PATHS[format] })),
    documentUrls: [],
    calendarUrls: [],
  };
}

/** Starts a site that has not been crawled yet. */
export async function setUpSite({ formats, postCount = 6, isDated = true }: SetupOptions = {}) {
  const site = await startTestSite();
  const context = createCrawlContext();
  const entry = createEntry(site.origin, formats);
  let serialNumber = 0;

  function publishPost({ ageHours = 0, ...overrides }: Partial<Post> & { ageHours?: number } = {}): Post {
    serialNumber += 1;
    const post = {
      path: `/duyuru/etap-${serialNumber}`,
      title: `Federasyon Kupası ${serialNumber}. etabı tamamlandı`,
      body: `<p>Kupanın ${serialNumber}. etabında ${serialNumber + 100} sporcu yarıştı ve dereceye girenler madalyalarını kapanış töreninde aldı.</p>`,
      publishedAt: isDated ? subHours(context.getCurrentTime(), ageHours) : undefined,
      ...overrides,
    };
    site.posts.unshift(post);
    return post;
  }

  /** Advances the clock, runs the job, and resolves to the federation's state. */
  async function runCrawl({ afterHours = 1 } = {}) {
    context.advanceHours(afterHours);
    site.responses.length = 0;
    return (await runFederationJob(announcementJob, entry, context)).state;
  }

  for (let ageDays = postCount; ageDays > 0; ageDays -= 1) publishPost({ ageHours: ageDays * 24 });
  return {
    site,
    context,
    entry,
    runCrawl,
    publishPost,
    publishPosts: (count: number) => Array.from({ length: count }, () => publishPost()),
    deletePost: (post: Post) => site.posts.splice(site.posts.indexOf(post), 1),
    getAnnouncements: () => listAnnouncements(context),
    getAnnouncement: ({ title }: Pick<Post, 'title'>) =>
      listAnnouncements(context).find((stored) => stored.title === title),
    getRevisedTitles: () =>
      listAnnouncements(context).flatMap(({ title, revisedAt }) => (revisedAt ? [title] : [])),
    getRemovedTitles: () =>
      listAnnouncements(context).flatMap(({ title, removedAt }) => (removedAt ? [title] : [])),
    getPushBodies: () => context.pushRequests.map(({ body }) => body),
  };
}

/** Starts a site, publishes `post` as its newest item, and runs the first crawl. */
export async function setUpCrawledSite({
  post: overrides,
  postCount = 6,
  ...options
}: SetupOptions & { post?: Partial<Post> } = {}) {
  const setup = await setUpSite({ ...options, postCount: postCount - 1 });
  const post = setup.publishPost(overrides);
  await setup.runCrawl();
  expect(setup.getAnnouncements()).toHaveLength(postCount);
  return { ...setup, post };
}
