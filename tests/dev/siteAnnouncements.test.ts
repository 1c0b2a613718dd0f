import { expect, test } from 'vitest';
import { fetchResource, fetchText, startSite } from './siteFixture';

test.each(['wordpress', 'wordpressPlain', 'rss', 'atom', 'cards', 'json', 'headings', 'pdfLinks'] as const)(
  'a published item appears in the registered source of a %s site',
  async (platform) => {
    const site = await startSite('judo', { platform });

    site.publishItem({ title: 'Iğdır kampı başlıyor' });

    expect(await fetchText(site.entry.announcementSources[0].url)).toContain('Iğdır kampı başlıyor');
  },
);

test('a table site encodes its pages in windows-1254', async () => {
  const site = await startSite('judo', { platform: 'tables' });
  const { url } = site.publishItem({ title: 'Iğdır kampı başlıyor' });

  expect(new TextDecoder('windows-1254').decode((await fetchResource(url)).bytes)).toContain(
    'Iğdır kampı başlıyor',
  );
});

test('a script-rendered listing has no item in its HTML', async () => {
  const site = await startSite('judo', { platform: 'rendered' });
  const { title } = site.publishItem();

  expect(await fetchText(site.entry.announcementSources[0].url)).not.toContain(title);
  expect(await fetchText(`${site.origin}/ajax/duyurular`)).toContain(title);
});

test('WordPress answers 400 beyond its last page', async () => {
  const site = await startSite('judo', { platform: 'wordpress' });

  expect((await fetchResource(`${site.origin}/wp-json/wp/v2/posts?page=9`)).status).toBe(400);
});

test('a site with validators answers 304 until the item is revised', async () => {
  const site = await startSite('judo', { hasValidators: true });
  const [{ id, url }] = site.listItems();
  const headers = { 'if-none-match': (await fetch(url)).headers.get('etag') ?? '' };
  expect((await fetch(url, { headers })).status).toBe(304);

  site.reviseItem(id);

  expect((await fetch(url, { headers })).status).toBe(200);
});

test('a page of a site without validators differs on every request', async () => {
  const [{ url }] = (await startSite('judo', { hasValidators: false })).listItems();

  expect(await fetchText(url)).not.toBe(await fetchText(url));
});

test('a moved deadline replaces the date in the text', async () => {
  const site = await startSite('yuzme');
  const [{ id, url }] = site.listItems().filter(({ deadline }) => deadline === '2027-03-04');

  site.moveDeadline(id, 2);

  expect(await fetchText(url)).toContain('6 Mart 2027');
});

test('a removed item answers 404 until it is restored', async () => {
  const site = await startSite('judo', { platform: 'wordpressPlain' });
  const [{ id, url }] = site.listItems();

  site.removeItem(id);
  expect((await fetchResource(url)).status).toBe(404);

  site.restoreItem(id);
  expect((await fetchResource(url)).status).toBe(200);
});

test('a CMS migration moves an item to a new URL', async () => {
  const site = await startSite('judo');
  const [{ url: previousUrl }] = site.listItems();

  site.migrateCms();

  expect((await fetchResource(previousUrl)).status).toBe(404);
  expect((await fetchResource(site.listItems()[0].url)).status).toBe(200);
});

test('reordering keeps the same items on the first page', async () => {
  const site = await startSite('judo', { platform: 'cards', hasSections: false });
  const fetchHeadings = async () =>
    (await fetchText(`${site.origin}/duyurular`)).match(/<h3>.*?<\/h3>/g) ?? [];
  const originalHeadings = await fetchHeadings();

  site.reorderItems();

  const reorderedHeadings = await fetchHeadings();
  expect(reorderedHeadings).not.toEqual(originalHeadings);
  expect(reorderedHeadings.toSorted()).toEqual(originalHeadings.toSorted());
});

test.each([
  ['down', 503],
  ['blocked', 403],
  ['challenge', 200],
  ['maintenance', 200],
] as const)('a %s site answers %i without its content', async (availability, expectedStatus) => {
  const site = await startSite('judo');
  const [{ url, title }] = site.listItems();

  site.setAvailability(availability);

  const { status, bytes } = await fetchResource(url);
  expect(status).toBe(expectedStatus);
  expect(bytes.toString()).not.toContain(title);
});

test('a hanging site never answers', async () => {
  const site = await startSite('judo');

  site.setAvailability('hanging');

  await expect(fetch(site.origin, { signal: AbortSignal.timeout(200) })).rejects.toThrow('timeout');
});

test('traffic counts requests and body bytes', async () => {
  const site = await startSite('judo');

  const { bytes } = await fetchResource(site.origin);

  expect(site.getTraffic()).toEqual({ requestCount: 1, byteCount: bytes.length });
});
