import { describe, expect, test } from 'vitest';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { COURSE_POST, EDITED_BODY } from './support/posts';
import { renderArticle } from './support/sitePages';
import { createFeedReply, createListingReply, FEED_PATH, LISTING_PATH } from './support/testSite';

type Setup = Awaited<ReturnType<typeof setUpSite>>;

function migrateSite({ site }: Setup): void {
  for (const post of site.posts) post.path = post.path.replace('/duyuru/', '/icerik/');
  site.routes.delete(LISTING_PATH);
  site.routes.set('/tr/duyuru-listesi', (url) => createListingReply(site.posts, url));
  site.menu = { Duyurular: '/tr/duyuru-listesi' };
}

test('an item in the feed and the listing, under two spellings of its URL, is one announcement', async () => {
  const { site, runCrawl, getAnnouncements } = await setUpSite({ formats: ['feed', 'html'] });
  const feedPosts = site.posts.map((post) => ({ ...post, path: `${post.path}/?utm_source=rss` }));
  site.routes.set(FEED_PATH, (url) => createFeedReply(feedPosts, url));

  await runCrawl();

  expect(getAnnouncements()).toHaveLength(6);
});

test('an item whose feed link redirects to its listing link is one announcement', async () => {
  const { site, runCrawl, getAnnouncements } = await setUpSite({ formats: ['feed', 'html'] });
  const feedPosts = site.posts.map((post, index) => ({
    ...post,
    path: `/kisa/${index}`,
    body: `${post.body}<p>Kaynak RSS</p>`,
  }));
  site.posts.forEach((post, index) => {
    post.body += '<p>Yönetim Kurulu</p>';
    site.routes.set(`/kisa/${index}`, () => ({ status: 301, location: post.path }));
  });
  site.routes.set(FEED_PATH, (url) => createFeedReply(feedPosts, url));

  await runCrawl();

  expect(getAnnouncements()).toHaveLength(6);
});

test('feed items with one guid are separate announcements', async () => {
  const { getAnnouncements } = await setUpCrawledSite({ formats: ['feed'] });

  expect(getAnnouncements()).toHaveLength(6);
});

test.each([true, false])(
  'weekly items with one title and text are separate (isDated=%s)',
  async (isDated) => {
    const weeklyPost = { title: 'Haftanın müsabaka programı açıklandı', body: EDITED_BODY };
    const { publishPost, publishPosts, runCrawl, getAnnouncements } = await setUpCrawledSite({
      isDated,
      post: weeklyPost,
    });
    publishPosts(6);
    await runCrawl({ afterHours: 7 * 24 });
    publishPost(weeklyPost);

    await runCrawl();

    expect(getAnnouncements().filter(({ title }) => title === weeklyPost.title)).toHaveLength(2);
  },
);

test.each([true, false])('a corrected slug and title move the announcement (isDated=%s)', async (isDated) => {
  const { site, post, runCrawl, getAnnouncement, getPushBodies } = await setUpCrawledSite({
    isDated,
    post: { ...COURSE_POST, title: '1. Kademe Yardımcı Antrenör Kurus Sinop' },
  });
  const id = getAnnouncement(post)?.id;
  Object.assign(post, { title: COURSE_POST.title, path: '/duyuru/antrenor-kursu' });

  await runCrawl();

  expect(getAnnouncement(post)).toMatchObject({ id, sourceUrl: `${site.origin}/duyuru/antrenor-kursu` });
  expect(getPushBodies()).toEqual([]);
});

test('an item that was posted in two sections survives the deletion of the first copy', async () => {
  const { site, entry, post, deletePost, runCrawl, getAnnouncement } = await setUpCrawledSite({
    post: COURSE_POST,
  });
  const copy = { ...post, path: '/egitim/kurs' };
  site.routes
    .set(copy.path, () => renderArticle(copy))
    .set('/egitim.xml', (url) => createFeedReply([copy], url));
  entry.announcementSources.push({ format: 'feed', url: `${site.origin}/egitim.xml` });
  await runCrawl();
  deletePost(post);

  await runCrawl();
  await runCrawl();

  expect(getAnnouncement(post)?.sourceUrl).toBe(site.origin + copy.path);
  expect(getAnnouncement(post)).not.toHaveProperty('removedAt');
});

describe('a CMS migration', () => {
  test.each([true, false])(
    'gives the same announcements new URLs, on every page (isDated=%s)',
    async (isDated) => {
      const setup = await setUpCrawledSite({ isDated, postCount: 15 });
      const expectedRecords = setup
        .getAnnouncements()
        .map(({ id, sourceUrl }) => ({ id, sourceUrl: sourceUrl.replace('/duyuru/', '/icerik/') }));
      migrateSite(setup);

      await setup.runCrawl();

      expect(setup.getAnnouncements()).toMatchObject(expectedRecords);
    },
  );

  test('causes no push, revision or removal', async () => {
    const setup = await setUpCrawledSite({ post: COURSE_POST });
    migrateSite(setup);

    for (const afterHours of [1, 1, 24]) await setup.runCrawl({ afterHours });

    expect([...setup.getPushBodies(), ...setup.getRevisedTitles(), ...setup.getRemovedTitles()]).toEqual([]);
  });

  test('leaves the federation ok, although its registry URL is dead', async () => {
    const setup = await setUpCrawledSite();
    migrateSite(setup);
    await setup.runCrawl();
    setup.publishPosts(8);
    await setup.runCrawl();

    expect(await setup.runCrawl({ afterHours: 90 * 24 })).toBe('ok');
  });

  test('that dates every item to the day of the import creates no duplicates', async () => {
    const setup = await setUpCrawledSite();
    setup.context.advanceHours(48);
    migrateSite(setup);
    for (const post of setup.site.posts) post.publishedAt = setup.context.getCurrentTime();

    await setup.runCrawl();

    expect(setup.getAnnouncements()).toHaveLength(6);
  });

  test('does not remove the items that the new site no longer lists', async () => {
    const setup = await setUpCrawledSite();
    migrateSite(setup);
    setup.site.posts.pop();

    for (const afterHours of [1, 24, 1]) await setup.runCrawl({ afterHours });

    expect(setup.getRemovedTitles()).toEqual([]);
  });

  test('gives new URLs although the old feed still lists the old ones', async () => {
    const setup = await setUpCrawledSite({ formats: ['feed', 'html'] });
    const frozenPosts = structuredClone(setup.site.posts);
    setup.site.routes.set(FEED_PATH, (url) => createFeedReply(frozenPosts, url));
    migrateSite(setup);

    await setup.runCrawl();

    expect(setup.getAnnouncements()).toMatchObject(
      Array(6).fill({ sourceUrl: expect.stringContaining('/icerik/') }),
    );
  });

  test('does not hide an item that is published with it', async () => {
    const setup = await setUpCrawledSite();
    setup.publishPost(COURSE_POST);
    migrateSite(setup);

    await setup.runCrawl();

    expect(setup.getPushBodies()).toEqual([COURSE_POST.title]);
  });
});
