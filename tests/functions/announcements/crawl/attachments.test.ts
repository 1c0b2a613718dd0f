import { describe, expect, test } from 'vitest';
import { setUpSite } from './support/crawlSetup';
import { COURSE_POST, EDITED_BODY } from './support/posts';

describe('an attachment', () => {
  async function setUpAttachment(getContent: () => string) {
    const setup = await setUpSite();
    const post = setup.publishPost({
      body: `${COURSE_POST.body}${EDITED_BODY}<p><a href="/liste.pdf">Kursiyer listesi</a></p>`,
    });
    setup.site.routes.set('/liste.pdf', () => ({
      contentType: 'application/pdf',
      body: `%PDF-1.4 ${getContent()}`,
    }));
    await setup.runCrawl();
    return { ...setup, post };
  }

  test('that is replaced under its URL is a revision', async () => {
    let content = 'first upload';
    const { post, runCrawl, getRevisedTitles } = await setUpAttachment(() => content);
    content = 'second upload';

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([post.title]);
  });

  test('that gets another URL is a revision', async () => {
    const { post, runCrawl, getRevisedTitles } = await setUpAttachment(() => 'content');
    post.body = post.body.replace('liste.pdf', 'liste-2.pdf');

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([post.title]);
  });

  test('whose bytes differ on every request is no revision', async () => {
    let requestCount = 0;
    const { runCrawl, getRevisedTitles } = await setUpAttachment(() => `generation ${++requestCount}`);

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([]);
  });

  test('whose URL answers with an HTML page is no revision', async () => {
    const { site, runCrawl, getRevisedTitles } = await setUpAttachment(() => 'content');
    site.routes.set('/liste.pdf', () => '<p>Dosya sunucusuna ulaşılamıyor.</p>');

    await runCrawl({ afterHours: 23 });

    expect(getRevisedTitles()).toEqual([]);
  });
});
