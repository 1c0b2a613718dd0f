import { describe, expect, test } from 'vitest';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { COURSE_POST, EDITED_BODY } from './support/posts';
import { renderArticle, renderHeadings } from './support/sitePages';
import { createFeedReply, FEED_PATH, LISTING_PATH, WORDPRESS_PATH } from './support/testSite';

test('an edit that a listing carries is a revision in the next run', async () => {
  const { context, post, runCrawl, getAnnouncement } = await setUpCrawledSite({ formats: ['wordpress'] });
  post.body = EDITED_BODY;

  await runCrawl();

  expect(getAnnouncement(post)).toMatchObject({
    summary: expect.stringContaining('itiraz kabul edildi'),
    revisedAt: context.getCurrentTime().toISOString(),
  });
});

test('an edit behind an unchanged listing is a revision within a day', async () => {
  const { post, runCrawl, getRevisedTitles } = await setUpCrawledSite();
  post.body = EDITED_BODY;

  await runCrawl({ afterHours: 23 });

  expect(getRevisedTitles()).toEqual([post.title]);
});

test('an edit just after publication is a revision in the next run', async () => {
  const { publishPost, runCrawl, getRevisedTitles } = await setUpCrawledSite();
  const post = publishPost();
  await runCrawl();
  post.body = EDITED_BODY;

  await runCrawl();

  expect(getRevisedTitles()).toEqual([post.title]);
});

test('an item over 30 days old is still checked while its deadline is open', async () => {
  const { site, post, runCrawl } = await setUpCrawledSite({ post: COURSE_POST });
  await runCrawl({ afterHours: 35 * 24 });

  await runCrawl({ afterHours: 24 });

  expect(site.responses.filter(({ path }) => path.startsWith('/duyuru/'))).toEqual([
    { path: post.path, status: 304 },
  ]);
});

test('an edit is found after the item has left the feed', async () => {
  const { post, publishPosts, runCrawl, getRevisedTitles } = await setUpCrawledSite({ formats: ['feed'] });
  publishPosts(6);
  await runCrawl();
  post.body = EDITED_BODY;

  await runCrawl({ afterHours: 23 });

  expect(getRevisedTitles()).toEqual([post.title]);
});

test('an edit is found after a heading without a link has left the first page', async () => {
  const { site, publishPost, publishPosts, runCrawl, getRevisedTitles } = await setUpSite({ postCount: 3 });
  const post = publishPost();
  publishPosts(4);
  site.routes.set(LISTING_PATH, ({ search }) =>
    search
      ? renderHeadings(site.posts.slice(4))
      : `${renderHeadings(site.posts.slice(0, 4))}<a rel="next" href="?page=2">Sonraki</a>`,
  );
  await runCrawl();
  post.body = EDITED_BODY;

  await runCrawl({ afterHours: 23 });

  expect(getRevisedTitles()).toEqual([post.title]);
});

describe('an item that three formats give with different text', () => {
  async function setUpThreeFormats() {
    const setup = await setUpSite({ formats: ['html', 'feed', 'wordpress'] });
    const { site } = setup;
    const getFeedPosts = () =>
      site.posts.map((post) => ({ ...post, body: `${post.body}<p>Kaynak: ${post.path}</p>` }));
    site.routes.set(FEED_PATH, (url) => createFeedReply(getFeedPosts(), url));
    const post = setup.publishPost();
    await setup.runCrawl();
    return { ...setup, post };
  }

  test('keeps its record while the formats fail in turn', async () => {
    const { site, runCrawl, getAnnouncements } = await setUpThreeFormats();
    const expectedAnnouncements = getAnnouncements();

    for (const failingPaths of [[WORDPRESS_PATH], [WORDPRESS_PATH, FEED_PATH], [FEED_PATH], []]) {
      site.intercept = ({ pathname }) => (failingPaths.includes(pathname) ? 500 : undefined);
      await runCrawl({ afterHours: 24 });
    }

    expect(getAnnouncements()).toEqual(expectedAnnouncements);
  });

  test('is revised once by one edit', async () => {
    const { site, post, runCrawl, getAnnouncement } = await setUpThreeFormats();
    await runCrawl({ afterHours: 24 });
    post.body = EDITED_BODY;
    await runCrawl();
    site.intercept = ({ pathname }) => ([WORDPRESS_PATH, FEED_PATH].includes(pathname) ? 500 : undefined);

    await runCrawl({ afterHours: 24 });

    expect(getAnnouncement(post)?.revisedAt).toBe('2027-03-02T08:00:00.000Z');
  });
});

describe('no revision comes from', () => {
  test('a view counter, a form token or a sidebar', async () => {
    const { site, post, runCrawl, getRevisedTitles } = await setUpCrawledSite();
    const body = `${post.body}<span>Okunma: 412</span><form><input type="hidden" value="f3a9"></form>`;
    site.routes.set(
      post.path,
      () => `${renderArticle({ ...post, body })}<aside>Günün sporcusu seçildi</aside>`,
    );

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([]);
  });

  test('reordered rows of a listing', async () => {
    const { site, context, runCrawl } = await setUpCrawledSite({ formats: ['feed', 'html'] });
    context.store.counters.catalogWriteCount = 0;
    site.posts.reverse();

    await runCrawl();

    expect(context.store.counters.catalogWriteCount).toBe(0);
  });

  test('reordered rows of a table', async () => {
    const rows = ['<tr><td>Sinop</td><td>A grubu</td></tr>', '<tr><td>Rize</td><td>B grubu</td></tr>'];
    const renderBody = () => `${EDITED_BODY}<table>${rows.join('')}</table>`;
    const { post, runCrawl, getRevisedTitles } = await setUpCrawledSite({ post: { body: renderBody() } });
    rows.reverse();
    post.body = renderBody();

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([]);
  });

  test('text that differs on every request', async () => {
    const { site, post, runCrawl, getRevisedTitles } = await setUpCrawledSite();
    let requestCount = 0;
    site.routes.set(post.path, () =>
      renderArticle({ ...post, body: `${post.body}<p>Şanslı sayınız ${++requestCount} oldu.</p>` }),
    );

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([]);
  });

  test.each(['html', 'wordpress'] as const)('a new template that changes every %s item', async (format) => {
    const { site, runCrawl, getRevisedTitles } = await setUpCrawledSite({
      formats: [format],
      postCount: 12,
      post: COURSE_POST,
    });
    for (const post of site.posts)
      post.body += '<p>Federasyonumuzu sosyal medya hesaplarından da izleyebilirsiniz.</p>';

    for (const afterHours of [6, 24]) await runCrawl({ afterHours });

    expect(getRevisedTitles()).toEqual([]);
  });

  test.each([
    ['a maintenance notice', '<h1>Bilgilendirme</h1><p>Sitemiz kısa bir süre bakımdadır.</p>'],
    [
      'another page',
      `<h1>Tarihçe</h1><p>${'Kurumumuz köklü geçmişiyle ülke sporuna hizmet etmektedir. '.repeat(10)}</p>`,
    ],
    ['a redirect to the home page', { status: 302, location: '/' }],
  ])('%s at the URL of an item', async (_, reply) => {
    const { site, post, runCrawl, getAnnouncement } = await setUpCrawledSite();
    const expectedAnnouncement = getAnnouncement(post);
    site.routes.set(post.path, () => reply);

    await runCrawl({ afterHours: 23 });

    expect(getAnnouncement(post)).toEqual(expectedAnnouncement);
  });
});
