import { describe, expect, test } from 'vitest';
import { setUpCrawledSite } from './support/crawlSetup';

test('an item that moves off the first page is not removed', async () => {
  const { publishPosts, runCrawl, getRemovedTitles } = await setUpCrawledSite();
  publishPosts(2);

  for (const afterHours of [1, 1, 24]) await runCrawl({ afterHours });

  expect(getRemovedTitles()).toEqual([]);
});

test('a 404 in one run removes nothing', async () => {
  const { post, deletePost, runCrawl, getRemovedTitles } = await setUpCrawledSite();
  deletePost(post);

  await runCrawl();

  expect(getRemovedTitles()).toEqual([]);
});

test.each([
  [404, 'html'],
  [410, 'html'],
  [404, 'wordpress'],
] as const)('status %i in two runs removes a %s item', async (status, format) => {
  const { site, post, deletePost, runCrawl, getRemovedTitles } = await setUpCrawledSite({
    formats: [format],
  });
  deletePost(post);
  site.routes.set(post.path, () => status);

  await runCrawl();
  await runCrawl();

  expect(getRemovedTitles()).toEqual([post.title]);
});

test('a server error never removes an item', async () => {
  const { site, post, deletePost, runCrawl, getRemovedTitles } = await setUpCrawledSite();
  deletePost(post);
  site.routes.set(post.path, () => 500);

  for (const afterHours of [1, 24, 24]) await runCrawl({ afterHours });

  expect(getRemovedTitles()).toEqual([]);
});

test('two 404 responses with a success between them remove nothing', async () => {
  const { site, post, runCrawl, getRemovedTitles } = await setUpCrawledSite();

  for (const status of [404, undefined, 404]) {
    site.routes.set(post.path, () => status);
    await runCrawl({ afterHours: 24 });
  }

  expect(getRemovedTitles()).toEqual([]);
});

test('several deleted items are removed while the others answer', async () => {
  const { site, runCrawl, getRemovedTitles } = await setUpCrawledSite({ postCount: 12 });
  const deletedTitles = site.posts.splice(0, 3).map(({ title }) => title);

  await runCrawl();
  await runCrawl();

  expect(getRemovedTitles()).toEqual(deletedTitles);
});

test('an item that returns loses removedAt, without a push', async () => {
  const { site, post, deletePost, runCrawl, getRemovedTitles, getPushBodies } = await setUpCrawledSite();
  deletePost(post);
  await runCrawl();
  await runCrawl();
  site.posts.unshift(post);

  await runCrawl();

  expect(getRemovedTitles()).toEqual([]);
  expect(getPushBodies()).toEqual([]);
});

describe.each(['html', 'wordpress'] as const)(
  'when most items of a %s source answer 404 at once',
  (format) => {
    async function setUpBrokenPages() {
      const setup = await setUpCrawledSite({ formats: [format], postCount: 9 });
      const isBroken = (path: string) => path.startsWith('/duyuru/') && path !== setup.post.path;
      setup.site.intercept = ({ pathname }) => (isBroken(pathname) ? 404 : undefined);
      await setup.runCrawl({ afterHours: 24 });
      return setup;
    }

    test('nothing is removed', async () => {
      const { runCrawl, getRemovedTitles } = await setUpBrokenPages();

      for (const afterHours of [1, 1, 24]) await runCrawl({ afterHours });

      expect(getRemovedTitles()).toEqual([]);
    });

    test('the federation is failing until the pages return', async () => {
      const { site, runCrawl } = await setUpBrokenPages();
      expect(await runCrawl()).toBe('failing');

      site.intercept = undefined;

      expect(await runCrawl()).toBe('ok');
    });
  },
);
