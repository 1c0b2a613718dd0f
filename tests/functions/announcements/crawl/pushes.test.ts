import { describe, expect, test } from 'vitest';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { COURSE_POST, REFEREE_POST } from './support/posts';
import { createFeedReply, FEED_PATH, LISTING_PATH } from './support/testSite';
import { renderCards } from './support/sitePages';

test('a new item is pushed with its topic and a target that opens it', async () => {
  const { context, publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const post = publishPost(COURSE_POST);

  await runCrawl();

  expect(context.pushRequests).toMatchObject([
    {
      federationId: 'ornek',
      topics: ['course'],
      title: 'Örnek Spor Federasyonu',
      body: post.title,
      target: { type: 'announcement', announcementId: getAnnouncement(post)?.id },
    },
  ]);
});

test('an item for coaches and referees has both topics', async () => {
  const { context, publishPost, runCrawl } = await setUpCrawledSite();
  publishPost({ title: 'Antrenör ve Hakem Vize Semineri' });

  await runCrawl();

  expect(context.pushRequests).toMatchObject([{ topics: ['seminar', 'referee'] }]);
});

describe('a first crawl pushes nothing', () => {
  test('although an item is an hour old', async () => {
    const { getPushBodies } = await setUpCrawledSite({ post: COURSE_POST });

    expect(getPushBodies()).toEqual([]);
  });

  test('when earlier runs found the site down', async () => {
    const { site, runCrawl, getPushBodies } = await setUpSite();
    site.intercept = () => 503;
    await runCrawl();
    site.intercept = undefined;

    await runCrawl();

    expect(getPushBodies()).toEqual([]);
  });

  test('when an item can be read only in the second run', async () => {
    const { site, publishPost, runCrawl, getAnnouncement, getPushBodies } = await setUpSite();
    const post = publishPost(COURSE_POST);
    site.routes.set(post.path, () => 500);
    await runCrawl();
    site.routes.delete(post.path);

    await runCrawl();

    expect(getAnnouncement(post)).toBeDefined();
    expect(getPushBodies()).toEqual([]);
  });
});

describe('only items dated within 72 hours are pushed', () => {
  test('after an outage', async () => {
    const { context, publishPost, runCrawl, getPushBodies } = await setUpCrawledSite({ formats: ['feed'] });
    context.advanceHours(100);
    publishPost({ ageHours: 73 });
    const recentPost = publishPost({ ageHours: 71 });

    await runCrawl({ afterHours: 0 });

    expect(getPushBodies()).toEqual([recentPost.title]);
  });

  test('from a source that is discovered later', async () => {
    const { site, publishPost, runCrawl, getPushBodies } = await setUpCrawledSite();
    publishPost({ ageHours: 200 });
    const recentPost = publishPost();
    const feedOnlyPosts = site.posts.splice(0, 2);
    site.routes.set(FEED_PATH, (url) => createFeedReply([...feedOnlyPosts, ...site.posts], url));
    site.head = `<link rel="alternate" type="application/rss+xml" href="${FEED_PATH}">`;

    await runCrawl({ afterHours: 24 });

    expect(getPushBodies()).toEqual([recentPost.title]);
  });
});

describe('an undated item', () => {
  test('is pushed when it appears above the known items', async () => {
    const { publishPost, runCrawl, getPushBodies } = await setUpCrawledSite({ isDated: false });
    const post = publishPost();

    await runCrawl();

    expect(getPushBodies()).toEqual([post.title]);
  });

  test('is not pushed after an outage of more than 72 hours', async () => {
    const { publishPost, runCrawl, getPushBodies } = await setUpCrawledSite({ isDated: false });
    publishPost();

    await runCrawl({ afterHours: 80 });

    expect(getPushBodies()).toEqual([]);
  });

  test('is not pushed when a deletion moves it up into the listing', async () => {
    const { site, runCrawl, getAnnouncements, getPushBodies } = await setUpSite({ isDated: false });
    site.routes.set(LISTING_PATH, () => renderCards(site.posts.slice(0, 5)));
    await runCrawl();
    site.posts.shift();

    await runCrawl();

    expect(getAnnouncements()).toHaveLength(6);
    expect(getPushBodies()).toEqual([]);
  });
});

test('an item whose link is dead is not pushed', async () => {
  const { site, publishPost, runCrawl, getPushBodies } = await setUpCrawledSite();
  site.routes.set(publishPost().path, () => 404);

  for (let runCount = 0; runCount < 3; runCount += 1) await runCrawl();

  expect(getPushBodies()).toEqual([]);
});

describe('several new items in one run', () => {
  test('are pushed singly up to 3 general ones', async () => {
    const { publishPosts, runCrawl, getPushBodies } = await setUpCrawledSite();
    const posts = publishPosts(3);

    await runCrawl();

    expect(getPushBodies()).toEqual(posts.map(({ title }) => title));
  });

  test('become one digest from 4 general ones', async () => {
    const { context, publishPosts, runCrawl } = await setUpCrawledSite();
    publishPosts(4);

    await runCrawl();

    expect(context.pushRequests).toMatchObject([
      {
        topics: ['general'],
        body: '4 yeni duyuru yayımlandı. En yenisi: Federasyon Kupası 10. etabı tamamlandı',
        target: { type: 'digest', federationId: 'ornek' },
      },
    ]);
  });

  test('keep coach and referee items out of the digest', async () => {
    const { publishPost, publishPosts, runCrawl, getPushBodies } = await setUpCrawledSite();
    publishPosts(4);
    publishPost(COURSE_POST);
    publishPost(REFEREE_POST);

    await runCrawl();

    expect(getPushBodies()).toEqual([
      expect.stringMatching(/^4 yeni duyuru/),
      COURSE_POST.title,
      REFEREE_POST.title,
    ]);
  });
});

describe('a revision', () => {
  test('that moves an open deadline is pushed', async () => {
    const { post, runCrawl, getPushBodies } = await setUpCrawledSite({ post: COURSE_POST });
    post.body = post.body.replace('20 Nisan', '27 Nisan');

    await runCrawl({ afterHours: 6 });

    expect(getPushBodies()).toEqual([`Son başvuru tarihi 27 Nisan 2027 olarak değişti: ${post.title}`]);
  });

  test('that keeps the deadline is not pushed', async () => {
    const { post, runCrawl, getRevisedTitles, getPushBodies } = await setUpCrawledSite({ post: COURSE_POST });
    post.body += '<p>Kontenjan otuz kişidir.</p>';

    await runCrawl({ afterHours: 6 });

    expect(getRevisedTitles()).toEqual([post.title]);
    expect(getPushBodies()).toEqual([]);
  });

  test('that moves a closed deadline to another past day is not pushed', async () => {
    const { post, runCrawl, getAnnouncement, getPushBodies } = await setUpCrawledSite({
      formats: ['feed'],
      post: COURSE_POST,
    });
    post.body = post.body.replace('20 Nisan', '21 Nisan');

    await runCrawl({ afterHours: 60 * 24 });

    expect(getAnnouncement(post)?.deadline).toBe('2027-04-21');
    expect(getPushBodies()).toEqual([]);
  });
});
