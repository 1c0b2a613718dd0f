import { expect, test } from 'vitest';
import { setUpCrawledSite, setUpSite } from './support/crawlSetup';

const DONATION_SENTENCE = 'Federasyonumuza yapacağınız her bağış genç sporcuların geleceğine katkı sağlar.';
const CITIES = ['Sinop', 'Rize', 'Uşak'];

test('text that is on every page is in no summary', async () => {
  const { site, runCrawl, getAnnouncements } = await setUpSite();
  for (const post of site.posts) post.body = `<p>${DONATION_SENTENCE}</p>${post.body}`;

  await runCrawl();

  expect(getAnnouncements().map(({ summary }) => summary)).toEqual(
    Array(6).fill(expect.stringMatching(/^Kupanın/)),
  );
});

test('a date in text that is on every page is no deadline', async () => {
  const { site, runCrawl, getAnnouncements } = await setUpSite();
  for (const post of site.posts)
    post.body += '<p>Yaz okulu için son başvuru tarihi 30 Mart 2027 olarak belirlenmiştir.</p>';

  await runCrawl();

  expect(getAnnouncements().map(({ deadline }) => deadline)).toEqual(Array(6).fill(undefined));
});

test('text that fills only the pages without a body leaves their summaries once it repeats', async () => {
  const { publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const posts = [];

  for (const city of CITIES) {
    posts.push(publishPost({ title: `${city} turnuvasının afişi`, body: `<p>${DONATION_SENTENCE}</p>` }));
    await runCrawl();
  }

  expect(posts.map((post) => getAnnouncement(post)?.summary)).toEqual(['', '', '']);
});

test('courses in several cities keep the deadline that they share', async () => {
  const { publishPost, runCrawl, getAnnouncement } = await setUpCrawledSite();
  const sentence = 'Kurs için son başvuru tarihi 18 Mart 2027 olarak belirlenmiştir.';
  const posts = CITIES.map((city) =>
    publishPost({ title: `${city} Antrenör Kursu`, body: `<p>${sentence}</p>` }),
  );

  await runCrawl();

  expect(posts.map(getAnnouncement)).toMatchObject(
    Array(3).fill({ summary: sentence, deadline: '2027-03-18' }),
  );
});
