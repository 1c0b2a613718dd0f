import { expect, test } from 'vitest';
import { createTextPdf } from '../../../../dev/sites/files/pdf';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';
import { COURSE_POST } from './support/posts';
import { renderHeadings } from './support/sitePages';
import { createListingReply, LISTING_PATH } from './support/testSite';

const PDF_SENTENCE =
  'Seminere katılacak antrenörler başvurularını en geç 12 Mart 2027 tarihine kadar yapmalıdır.';

async function createPdfReply() {
  return { contentType: 'application/pdf', body: await createTextPdf({ paragraphs: [PDF_SENTENCE] }) };
}

test.each(['html', 'feed', 'wordpress'] as const)(
  'stores and analyses an item of a %s source',
  async (format) => {
    const { site, post, getAnnouncement } = await setUpCrawledSite({ formats: [format], post: COURSE_POST });

    expect(getAnnouncement(post)).toMatchObject({
      federationId: 'ornek',
      sourceUrl: site.origin + post.path,
      summary: expect.stringContaining('Sinop ilinde yardımcı antrenör yetiştirme kursu açılacaktır.'),
      category: 'course',
      coachLevels: [1],
      deadline: '2027-04-20',
    });
  },
);

test('a first crawl stores items with their own dates', async () => {
  const { getAnnouncements } = await setUpCrawledSite({ formats: ['feed'], postCount: 3 });

  expect(getAnnouncements().map(({ publishedAt }) => publishedAt)).toEqual([
    '2027-03-01T06:00:00.000Z',
    '2027-02-28T06:00:00.000Z',
    '2027-02-27T06:00:00.000Z',
  ]);
});

test('undated items of a first crawl are marked, so that they sort after dated ones', async () => {
  const { getAnnouncements } = await setUpCrawledSite({ isDated: false });

  expect(getAnnouncements().map(({ isDateUnknown }) => isDateUnknown)).toEqual(Array(6).fill(true));
});

test.each([
  ['no date', undefined],
  ['a future date', new Date('2027-06-05T09:00:00Z')],
])('a new item with %s is dated by firstSeenAt', async (_, publishedAt) => {
  const { context, publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const post = publishPost({ publishedAt });

  await runCrawl();

  expect(getAnnouncement(post)?.publishedAt).toBe(context.getCurrentTime().toISOString());
  expect(getAnnouncement(post)).not.toHaveProperty('isDateUnknown');
});

test('completes a title that the listing cuts', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpSite();
  const post = publishPost(COURSE_POST);
  const listedPosts = site.posts.with(0, { ...post, title: '1. Kademe Yardımcı Antre...' });
  site.routes.set(LISTING_PATH, (url) => createListingReply(listedPosts, url));

  await runCrawl();

  expect(getAnnouncement(post)?.sourceUrl).toBe(site.origin + post.path);
});

test('reads the summary and deadline of an item that links straight to a PDF', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpSite();
  const post = publishPost({ title: 'Antrenör vize semineri duyurusu', path: '/duyuru/seminer.pdf' });
  const pdfReply = await createPdfReply();
  site.routes.set(post.path, () => pdfReply);

  await runCrawl();

  expect(getAnnouncement(post)).toMatchObject({ summary: PDF_SENTENCE, deadline: '2027-03-12' });
});

test.each(['html', 'wordpress'] as const)(
  'reads the PDF of a %s item that has no other text',
  async (format) => {
    const { site, publishPost, runCrawl, getAnnouncement } = await setUpSite({ formats: [format] });
    const body = '<p><a href="/dosya/seminer.pdf">Duyuru için tıklayınız</a></p>';
    const post = publishPost({ title: 'Antrenör vize semineri duyurusu', body });
    const pdfReply = await createPdfReply();
    site.routes.set('/dosya/seminer.pdf', () => pdfReply);

    await runCrawl();

    expect(getAnnouncement(post)).toMatchObject({ summary: PDF_SENTENCE, deadline: '2027-03-12' });
  },
);

test('takes the summary from a cover note and the deadline from its PDF', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpSite();
  const note =
    'Belgesini yenileyecek antrenörler için bu yılın ilk semineri Rize ilinde düzenlenecek olup koşullar ekteki yazıda açıklanmıştır.';
  const post = publishPost({ body: `<p>${note}</p><p><a href="/dosya/seminer.pdf">Seminer yazısı</a></p>` });
  const pdfReply = await createPdfReply();
  site.routes.set('/dosya/seminer.pdf', () => pdfReply);

  await runCrawl();

  expect(getAnnouncement(post)).toMatchObject({ summary: note, deadline: '2027-03-12' });
});

test('stores an item that is only an image, with an empty summary', async () => {
  const { post, getAnnouncement } = await setUpCrawledSite({
    post: { body: '<p><img src="/afis.jpg"></p>' },
  });

  expect(getAnnouncement(post)).toMatchObject({ summary: '', attachments: [{ format: 'image' }] });
});

test('stores headings without links as separate announcements', async () => {
  const { site, publishPost, runCrawl, getAnnouncements } = await setUpSite();
  site.routes.set(LISTING_PATH, () => renderHeadings(site.posts));
  await runCrawl();
  publishPost();

  await runCrawl();

  expect(getAnnouncements()).toHaveLength(7);
});

test('stores no identity number, IBAN or mobile number', async () => {
  const body = `<p>Ücret TR33 0006 1005 1978 6457 8413 26 hesabına yatırılır. Bilgi için 0532 111 22 33 aranabilir.</p>
    <table><tr><td>Ayşe Örnek</td><td>10000000146</td></tr></table>`;
  const { context } = await setUpCrawledSite({ post: { body } });

  const storedJson = JSON.stringify(
    ['announcements', 'crawlState/ornek/announcementItems'].map(context.store.listData),
  );

  expect(storedJson).toContain('hesabına yatırılır');
  expect(storedJson).not.toMatch(/6457 8413|111 22 33|10000000146/);
});

test('does not store an item that links to a refused address', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const post = publishPost();
  site.routes.set(post.path, () => ({ status: 302, location: 'javascript:void(0)' }));

  for (let runCount = 0; runCount < 4; runCount += 1) await runCrawl();

  expect(getAnnouncement(post)).toBeUndefined();
});

test('stores an item in the next run when its page fails once', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const post = publishPost(COURSE_POST);
  site.routes.set(post.path, () => 500);
  await runCrawl();
  site.routes.delete(post.path);

  await runCrawl();

  expect(getAnnouncement(post)?.deadline).toBe('2027-04-20');
});

test('stores the listing title of an item whose page fails in three runs', async () => {
  const { site, publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const post = publishPost(COURSE_POST);
  site.routes.set(post.path, () => 500);

  for (let runCount = 0; runCount < 3; runCount += 1) await runCrawl();

  expect(getAnnouncement(post)).toMatchObject({ category: 'course', summary: '' });
});

test('completes such an item without a revision once its page answers', async () => {
  const { site, publishPost, runCrawl, getAnnouncement, getRevisedTitles } = await setUpCrawledSite();
  const post = publishPost(COURSE_POST);
  site.routes.set(post.path, () => 500);
  for (let runCount = 0; runCount < 3; runCount += 1) await runCrawl();
  site.routes.delete(post.path);

  await runCrawl();

  expect(getAnnouncement(post)?.deadline).toBe('2027-04-20');
  expect(getRevisedTitles()).toEqual([]);
});
