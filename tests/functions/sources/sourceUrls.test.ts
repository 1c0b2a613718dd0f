import { expect, test } from 'vitest';
import { getSourceUrls } from '../../../functions/src/sources/sourceUrls';
import { setUpSite } from '../announcements/crawl/support/crawlSetup';

async function setUpMenu() {
  const { site, entry, context } = await setUpSite();
  site.menu = { Talimatlar: '/talimatlar', 'Oyun Kuralları': '/kurallar', 'Faaliyet Programı': '/program' };
  const getPaths = async (kind: 'documents' | 'calendar') =>
    (await getSourceUrls(entry, kind, context)).map((url) => url.replace(site.origin, ''));
  return { site, entry, getPaths };
}

test('finds the regulation and calendar pages in the menu', async () => {
  const { getPaths } = await setUpMenu();

  expect(await getPaths('documents')).toEqual(['/talimatlar', '/kurallar']);
  expect(await getPaths('calendar')).toEqual(['/program']);
});

test('lists registry URLs first and each page once', async () => {
  const { site, entry, getPaths } = await setUpMenu();
  entry.documentUrls = [`${site.origin}/kurallar/`];

  expect(await getPaths('documents')).toEqual(['/kurallar/', '/talimatlar']);
});

test.each([
  ['fails', 503],
  ['is a maintenance page', { body: '<h1>Sitemiz bakımdadır</h1>' }],
])('keeps the discovered URLs while the home page %s', async (_, reply) => {
  const { site, getPaths } = await setUpMenu();
  await getPaths('calendar');
  site.intercept = () => reply;

  expect(await getPaths('calendar')).toEqual(['/program']);
});

test('puts the current year before a registry URL with a past year', async () => {
  const { site, entry, getPaths } = await setUpMenu();
  entry.calendarUrls = [`${site.origin}/takvim-2026`];
  site.routes.set('/takvim-2027', () => '<h1>2027 takvimi</h1>');

  expect(await getPaths('calendar')).toEqual(['/takvim-2027', '/takvim-2026', '/program']);
});

test.each([
  ['answers 404', 404],
  ['redirects to the home page', { status: 302, location: '/' }],
])('leaves out a later year that %s', async (_, reply) => {
  const { site, entry, getPaths } = await setUpMenu();
  entry.calendarUrls = [`${site.origin}/takvim-2026`];
  site.routes.set('/takvim-2027', () => reply);

  expect(await getPaths('calendar')).toEqual(['/takvim-2026', '/program']);
});
