import { beforeEach, describe, expect, test, vi } from 'vitest';
import { setUpCrawledSite } from './support/crawlSetup';
import { COURSE_POST, EDITED_BODY } from './support/posts';

/** Version 2 of the extractor gives other hashes, and version 2 of the analysis gives other results. */
const versions = vi.hoisted(() => ({ extractor: 1, analysis: 1 }));

vi.mock('../../../../functions/src/announcements/extraction/contentHash', async (importOriginal) => {
  const original = await importOriginal<{ computeContentHash: (content: object) => string }>();
  return {
    get EXTRACTOR_VERSION() {
      return versions.extractor;
    },
    computeContentHash: (content: object) => `v${versions.extractor}${original.computeContentHash(content)}`,
  };
});

vi.mock('../../../../functions/src/announcements/analysis/analyzeArticle', async (importOriginal) => {
  const original = await importOriginal<{ analyzeArticle: (input: object) => object }>();
  return {
    get ANALYSIS_VERSION() {
      return versions.analysis;
    },
    analyzeArticle: (input: { body: string }) => ({
      ...original.analyzeArticle(input),
      ...(versions.analysis === 2 &&
        input.body.includes('Sinop') && { category: 'level', deadline: '2027-06-30' }),
    }),
  };
});

beforeEach(() => {
  Object.assign(versions, { extractor: 1, analysis: 1 });
});

describe.each(['html', 'wordpress'] as const)('a new extractor version, for a %s source,', (format) => {
  test('sets new baselines without revisions', async () => {
    const { runCrawl, getAnnouncements, getRevisedTitles } = await setUpCrawledSite({ formats: [format] });
    versions.extractor = 2;

    await runCrawl();

    expect(getAnnouncements()).toMatchObject(Array(6).fill({ contentHash: expect.stringMatching(/^v2/) }));
    expect(getRevisedTitles()).toEqual([]);
  });

  test('finds the next edit', async () => {
    const { post, runCrawl, getRevisedTitles } = await setUpCrawledSite({ formats: [format] });
    versions.extractor = 2;
    await runCrawl();
    post.body = EDITED_BODY;

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([post.title]);
  });
});

describe('a new analysis version', () => {
  test('reclassifies an old item from its stored body while the site is down', async () => {
    const { site, post, runCrawl, getAnnouncement } = await setUpCrawledSite({ post: COURSE_POST });
    await runCrawl({ afterHours: 100 * 24 });
    site.intercept = () => 503;
    versions.analysis = 2;

    await runCrawl();

    expect(getAnnouncement(post)).toMatchObject({ category: 'level', deadline: '2027-06-30' });
  });

  test('sets no revisedAt and pushes nothing, although it moves an open deadline', async () => {
    const { runCrawl, getRevisedTitles, getPushBodies } = await setUpCrawledSite({ post: COURSE_POST });
    versions.analysis = 2;

    await runCrawl({ afterHours: 24 });

    expect([...getRevisedTitles(), ...getPushBodies()]).toEqual([]);
  });

  test('rewrites only the announcements that it changes', async () => {
    const { context, runCrawl } = await setUpCrawledSite({ post: COURSE_POST });
    context.store.counters.catalogWriteCount = 0;
    versions.analysis = 2;

    await runCrawl();

    expect(context.store.counters.catalogWriteCount).toBe(1);
  });
});
