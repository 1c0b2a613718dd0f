import type { RequestListener } from 'node:http';
import { describe, expect, test } from 'vitest';
import { announcementJob } from '../../../../functions/src/announcements/crawl/announcementJob';
import { runFederationJob } from '../../../../functions/src/jobs/runFederationJob';
import { startTestServer } from '../../../support/testServer';
import { createCrawlContext, createEntry, setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { EDITED_BODY, SPAM_POST } from './support/posts';
import { renderCards } from './support/sitePages';
import {
  createListingReply,
  createWordpressReply,
  LISTING_PATH,
  PAGE_SIZE,
  WORDPRESS_PATH,
} from './support/testSite';

const CHALLENGE_REPLY = { body: '<html><head><title>Just a moment...</title></head><body></body></html>' };

const STATIC_PAGES = [
  'Federasyonun kısa tarihçesi',
  'Yönetim kurulunun üyeleri',
  'İl temsilcilerinin listesi',
].map((title, index) => ({ title, path: `/kurumsal/sayfa-${index}`, body: '' }));

describe.each([
  ['an empty list', '<div class="cards"></div>', 'failing'],
  ['other links in place of its items', renderCards(STATIC_PAGES), 'failing'],
  ['a maintenance page', '<h1>Sitemiz bakımdadır</h1>', 'failing'],
  ['a redirect to the home page', { status: 302, location: '/' }, 'failing'],
  ['a server error', 500, 'failing'],
  ['a challenge page', CHALLENGE_REPLY, 'blocked'],
  ['HTTP 403', 403, 'blocked'],
])('a listing that answers with %s', (_, reply, expectedState) => {
  test(`is ${expectedState}, and its data is kept`, async () => {
    const { site, runCrawl, getAnnouncements } = await setUpCrawledSite();
    const expectedAnnouncements = getAnnouncements();
    site.routes.set(LISTING_PATH, () => reply);

    expect(await runCrawl()).toBe(expectedState);
    expect(getAnnouncements()).toEqual(expectedAnnouncements);
  });
});

test('a source recovers after weeks of failures', async () => {
  const { site, runCrawl } = await setUpCrawledSite();
  site.intercept = () => 503;
  for (let dayCount = 0; dayCount < 40; dayCount += 1) await runCrawl({ afterHours: 24 });
  site.intercept = undefined;

  expect(await runCrawl()).toBe('ok');
});

const writeEndlessBody: RequestListener = (_, response) => {
  const writeChunk = () => response.write(Buffer.alloc(100_000, 'a'));
  response.on('drain', writeChunk);
  writeChunk();
};

test.each<[string, RequestListener]>([
  ['hangs', () => undefined],
  ['redirects in a loop', (request, response) => response.writeHead(302, { location: request.url }).end()],
  ['sends an endless body', writeEndlessBody],
])('a site that %s fails alone', async (_, handleRequest) => {
  const { entry } = await setUpSite({ formats: ['feed'] });
  const faultyServer = await startTestServer((request, response) =>
    request.url === LISTING_PATH ? handleRequest(request, response) : response.writeHead(404).end(),
  );
  const context = createCrawlContext({ page: { timeoutMs: 2000, maxBytes: 500_000 } });
  const entries = [createEntry(faultyServer.url, ['html'], 'faulty'), entry];

  const results = await Promise.all(entries.map((each) => runFederationJob(announcementJob, each, context)));

  expect(results).toEqual([{ state: 'failing' }, { state: 'ok' }]);
});

describe('with two sources', () => {
  async function setUpStaleApi() {
    const setup = await setUpCrawledSite({ formats: ['wordpress', 'html'] });
    const frozenPosts = [...setup.site.posts];
    setup.site.routes.set(WORDPRESS_PATH, (url) => createWordpressReply(frozenPosts, url));
    const post = setup.publishPost();
    await setup.runCrawl();
    return { ...setup, post };
  }

  test('a stale one does not hide the items of the current one', async () => {
    const { post, getAnnouncement } = await setUpStaleApi();

    expect(getAnnouncement(post)).toBeDefined();
  });

  test('a stale one does not hide the failure of the current one', async () => {
    const { site, runCrawl } = await setUpStaleApi();
    site.routes.set(LISTING_PATH, () => 500);
    await runCrawl();

    expect(await runCrawl({ afterHours: 10 * 24 })).toBe('failing');
  });

  test('the federation is ok while the other lists the same items', async () => {
    const { site, runCrawl } = await setUpCrawledSite({ formats: ['wordpress', 'html'] });
    site.routes.set(WORDPRESS_PATH, (url) => createWordpressReply([], url));

    expect(await runCrawl()).toBe('ok');
  });
});

describe('paging', () => {
  test('continues after an outage until it reaches a known item', async () => {
    const { site, publishPosts, runCrawl, getAnnouncements } = await setUpCrawledSite({ postCount: 18 });
    publishPosts(2 * PAGE_SIZE + 1);

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(site.posts.length);
    expect(site.responses.filter(({ path }) => path.startsWith(LISTING_PATH))).toHaveLength(3);
  });

  test('does not stop at a pinned item', async () => {
    const { site, post, publishPosts, deletePost, runCrawl, getAnnouncements } = await setUpCrawledSite();
    publishPosts(PAGE_SIZE + 1);
    site.posts.unshift(...deletePost(post));

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(site.posts.length);
  });

  test('resumes in the next run when a later page fails', async () => {
    const { site, publishPosts, runCrawl, getAnnouncements } = await setUpCrawledSite({
      formats: ['wordpress'],
    });
    publishPosts(PAGE_SIZE + 2);
    site.intercept = ({ searchParams }) => (searchParams.has('page') ? 503 : undefined);
    await runCrawl();
    site.intercept = undefined;

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(site.posts.length);
  });

  test('stops after 20 pages', async () => {
    const { site, publishPosts, runCrawl } = await setUpCrawledSite({ formats: ['wordpress'] });
    publishPosts(22 * PAGE_SIZE);

    await runCrawl();

    expect(site.responses.filter(({ path }) => path.startsWith(WORDPRESS_PATH))).toHaveLength(20);
  });
});

describe('gambling spam', () => {
  test('that replaces a site is not stored, and the federation is failing', async () => {
    const { site, publishPost, runCrawl, getAnnouncements } = await setUpCrawledSite();
    for (let index = 0; index < PAGE_SIZE; index += 1) publishPost({ title: `${SPAM_POST.title} ${index}` });
    site.routes.set('/', (url) => createListingReply(site.posts, url));

    expect(await runCrawl()).toBe('failing');
    expect(getAnnouncements()).toHaveLength(6);
  });

  test('among genuine items is logged and left out', async () => {
    const { context, publishPost, runCrawl, getPushBodies } = await setUpCrawledSite({
      formats: ['wordpress'],
    });
    publishPost(SPAM_POST);
    const genuinePost = publishPost();

    await runCrawl();

    expect(getPushBodies()).toEqual([genuinePost.title]);
    expect(context.logEntries).toContainEqual(
      expect.objectContaining({ message: 'Source serves spam', spamCount: 1 }),
    );
  });

  test('behind a harmless title is not stored', async () => {
    const { publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
    const post = publishPost({ body: SPAM_POST.body });

    for (let runCount = 0; runCount < 4; runCount += 1) await runCrawl();

    expect(getAnnouncement(post)).toBeUndefined();
  });

  test('on a page that is later cleaned does not lose the item', async () => {
    const { publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
    const post = publishPost({ body: SPAM_POST.body });
    await runCrawl();
    post.body = EDITED_BODY;

    await runCrawl({ afterHours: 24 });

    expect(getAnnouncement(post)).toBeDefined();
  });

  test('does not overwrite a stored item', async () => {
    const { post, runCrawl, getAnnouncement } = await setUpCrawledSite();
    const expectedAnnouncement = getAnnouncement(post);
    post.body = SPAM_POST.body;

    await runCrawl({ afterHours: 24 });

    expect(getAnnouncement(post)).toEqual(expectedAnnouncement);
  });
});
