import { describe, expect, test } from 'vitest';
import { announcementJob } from '../../../../functions/src/announcements/crawl/announcementJob';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { renderArticle, renderCards, type Post } from './support/sitePages';
import {
  createListingReply,
  createWordpressReply,
  FEED_PATH,
  LISTING_PATH,
  WORDPRESS_PATH,
} from './support/testSite';

type Setup = Awaited<ReturnType<typeof setUpSite>>;

/** Adds posts whose titles name no audience, in a listing of their own. */
function addSectionListing({ site, context }: Setup, listingPath: string): Post[] {
  const posts = ['Marmara', 'Ege', 'Akdeniz'].map((region) => ({
    path: `/icerik/${region}`,
    title: `${region} bölgesi toplantısının yeri belli oldu`,
    body: `<p>${region} bölgesinin toplantısı il müdürlüğünün konferans salonunda yapılacaktır.</p>`,
    publishedAt: context.getCurrentTime(),
  }));
  for (const post of posts) site.routes.set(post.path, () => renderArticle(post));
  site.routes.set(listingPath, (url) => createListingReply(posts, url));
  return posts;
}

describe('a federation with only a home URL', () => {
  test.each([
    ['a menu link', { menu: { DUYURULAR: LISTING_PATH } }],
    ['a feed link', { head: `<link rel="alternate" type="application/rss+xml" href="${FEED_PATH}">` }],
    ['the WordPress API link', { head: '<link rel="https://api.w.org/" href="/wp-json/">' }],
  ])('gets its source from %s', async (_, homePage) => {
    const { site, runCrawl, getAnnouncements } = await setUpSite({ formats: [] });
    Object.assign(site, homePage);

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(6);
  });

  test('uses ?rest_route= when /wp-json/ does not exist', async () => {
    const { site, runCrawl, getAnnouncements } = await setUpSite({ formats: [] });
    site.head = '<link rel="stylesheet" href="/wp-content/themes/spor/style.css">';
    site.routes.delete(WORDPRESS_PATH);
    site.intercept = (url) =>
      url.searchParams.has('rest_route') ? createWordpressReply(site.posts, url) : undefined;

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(6);
  });

  test('reads the home page when it is the only listing', async () => {
    const { site, runCrawl, getAnnouncements } = await setUpSite({ formats: [] });
    site.routes.set('/', (url) => createListingReply(site.posts, url));

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(6);
  });

  test('is not configured when the home page leads to no items', async () => {
    const { runCrawl } = await setUpSite({ formats: [] });

    expect(await runCrawl()).toBe('notConfigured');
  });

  test('is blocked when the home page refuses the crawler', async () => {
    const { site, runCrawl } = await setUpSite({ formats: [] });
    site.intercept = () => 403;

    expect(await runCrawl()).toBe('blocked');
  });

  test('keeps its source through a maintenance page', async () => {
    const { site, runCrawl } = await setUpSite({ formats: [] });
    site.menu = { Duyurular: LISTING_PATH };
    await runCrawl();
    site.intercept = () => ({ body: '<h1>Sitemiz bakımdadır</h1>' });
    await runCrawl();

    expect(await runCrawl()).toBe('failing');
  });
});

describe('a referee section', () => {
  test('is found within a day, and classifies its items', async () => {
    const setup = await setUpCrawledSite();
    const posts = addSectionListing(setup, '/kurul/7');
    setup.site.menu = { MHK: '/kurul/7' };

    await setup.runCrawl({ afterHours: 24 });

    expect(posts.map(setup.getAnnouncement)).toMatchObject(Array(3).fill({ category: 'referee' }));
  });

  test('is found behind a page that only links to it', async () => {
    const setup = await setUpSite();
    const posts = addSectionListing(setup, '/kurul/7/liste');
    setup.site.menu = { Hakemler: '/kurul/7' };
    setup.site.routes.set(
      '/kurul/7',
      () => '<p>Kurulumuz beş üyeden oluşur.</p><a href="/kurul/7/liste">Duyurular</a>',
    );

    await setup.runCrawl();

    expect(posts.map(setup.getAnnouncement)).toMatchObject(Array(3).fill({ category: 'referee' }));
  });

  test('that shows only the latest news is not a source', async () => {
    const { site, runCrawl, getAnnouncements } = await setUpSite();
    site.menu = { Hakemler: '/kurul/7' };
    site.routes.set(
      '/kurul/7',
      () => `<p>Kurulumuz beş üyeden oluşur.</p>${renderCards(site.posts.slice(0, 4))}`,
    );

    await runCrawl();

    expect(getAnnouncements()).toMatchObject(Array(6).fill({ category: 'general' }));
  });
});

test('discovery sends no request between its daily runs', async () => {
  const { site, runCrawl } = await setUpCrawledSite();

  await runCrawl();

  expect(site.responses).toEqual([{ path: LISTING_PATH, status: 304 }]);
});

test('a registry URL that never worked does not keep a discovered source from being ok', async () => {
  const { site, runCrawl } = await setUpSite({ formats: ['feed'] });
  site.routes.delete(FEED_PATH);
  site.menu = { Haberler: LISTING_PATH };

  expect(await runCrawl()).toBe('ok');
});

test('a dead registry URL does not keep a site that rarely publishes failing', async () => {
  const { site, runCrawl } = await setUpSite({ formats: ['feed'] });
  site.routes.delete(FEED_PATH);
  site.menu = { Haberler: LISTING_PATH };

  expect(await runCrawl({ afterHours: 100 * 24 })).toBe('ok');
});

test('a stale feed does not make up for a dead registry URL', async () => {
  const { site, runCrawl } = await setUpSite({ formats: ['feed', 'html'] });
  site.routes.delete(LISTING_PATH);

  expect(await runCrawl({ afterHours: 100 * 24 })).toBe('failing');
});

test('a listing URL with a past year is also read for the current year', async () => {
  const { site, entry, runCrawl, getAnnouncements } = await setUpSite({ formats: [] });
  entry.announcementSources.push({ format: 'html', url: `${site.origin}/arsiv?yil=2026` });
  const postsByYear = new Map([
    ['?yil=2027', site.posts.slice(0, 3)],
    ['?yil=2026', site.posts.slice(3)],
  ]);
  site.routes.set('/arsiv', ({ search }) => renderCards(postsByYear.get(search) ?? []));

  await runCrawl();

  expect(getAnnouncements()).toHaveLength(6);
});

test('a rendered source and its items are read through the page renderer', async () => {
  const { site, entry, context, getAnnouncements } = await setUpSite({ formats: [] });
  entry.announcementSources.push({ format: 'rendered', url: site.origin + LISTING_PATH });
  site.intercept = ({ search }) => (search === '?rendered' ? undefined : '<div id="app"></div>');
  const renderPage = async (url: string) => ({
    ...(await context.httpClient.fetchResource(`${url}?rendered`, 'page')),
    url,
  });

  await announcementJob.processFederation(entry, { ...context, pageRenderer: { renderPage } });

  expect(getAnnouncements()).toMatchObject(Array(6).fill({ summary: expect.stringMatching(/^Kupanın/) }));
});
