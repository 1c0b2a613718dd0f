import { expect, test } from 'vitest';
import { getSport } from '../../dev/sites/content/sports/getSport';
import { createSimulatedRegistry } from '../../dev/sites/registry';
import type { SiteSimulator } from '../../dev/sites/startSites';
import { REFEREE_TOPICS } from '../../domain/announcement';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import { computeHash } from '../../functions/src/hash';
import { fetchResource, fetchText, NOW, startSimulator, startSite } from './siteFixture';

const ADDRESS = { host: '127.0.0.1', port: 4400 };

async function captureContent({ sites: [site] }: SiteSimulator) {
  const fileUrls = site
    .listDocuments()
    .filter(({ format }) => format !== 'html')
    .map(({ fileUrl }) => fileUrl);
  return {
    items: site
      .listItems()
      .map(({ title, url, deadline }) => `${url} ${title} ${deadline}`)
      .sort(),
    events: site.listEvents(),
    fileHashes: await Promise.all(fileUrls.map(async (url) => computeHash((await fetchResource(url)).bytes))),
  };
}

test('every bundled federation has sport content', () => {
  for (const { id } of BUNDLED_FEDERATIONS) expect(getSport(id).stories).not.toEqual([]);
});

test('every active federation has its own origin on the given host', () => {
  const federations = createSimulatedRegistry({ ...ADDRESS, siteCount: 650 }).map(
    ({ federation }) => federation,
  );
  const origins = federations.filter(({ active }) => active).map(({ sourceUrl }) => sourceUrl);

  expect(new Set(origins).size).toBe(origins.length);
  expect(origins.filter((origin) => !origin?.startsWith('http://127.0.0.1:'))).toEqual([]);
});

test('an inactive federation has no sources', () => {
  const entry = createSimulatedRegistry(ADDRESS).find(({ federation }) => !federation.active);

  expect(entry).toMatchObject({ announcementSources: [], documentUrls: [], calendarUrls: [] });
});

test('an unknown federation id is rejected by name', () => {
  expect(() => createSimulatedRegistry({ ...ADDRESS, federationIds: ['kriket'] })).toThrow(
    'federationId=kriket',
  );
});

test('a restart on the same day serves the same items, events and file bytes', async () => {
  const morningRun = await startSimulator({ federationIds: ['basketbol'] });
  const expected = await captureContent(morningRun);
  await morningRun.close();

  const eveningRun = await startSimulator({
    federationIds: ['basketbol'],
    port: morningRun.port,
    getCurrentTime: () => new Date('2027-03-01T20:30:00Z'),
  });

  expect(await captureContent(eveningRun)).toEqual(expected);
});

test('the newest 50 items of all sites have distinct titles', async () => {
  const { sites } = await startSimulator({});
  const items = sites
    .flatMap((site) => site.listItems())
    .sort((left, right) => right.publishedAt.localeCompare(left.publishedAt));

  expect(new Set(items.slice(0, 50).map(({ title }) => title)).size).toBe(50);
});

test('no item is dated in the future just after midnight', async () => {
  const now = new Date('2026-12-31T21:00:30Z');
  const { sites } = await startSimulator({ getCurrentTime: () => now });

  expect(
    sites.flatMap((site) => site.listItems()).filter(({ publishedAt }) => publishedAt > now.toISOString()),
  ).toEqual([]);
});

test.each(['2027-01-01', '2027-07-15', '2027-12-31'])(
  'no template syntax remains in any item on %s',
  async (date) => {
    const profiles = Object.fromEntries(
      BUNDLED_FEDERATIONS.map(({ id }) => [id, { platform: 'atom' as const }]),
    );
    const { sites } = await startSimulator({ profiles, getCurrentTime: () => new Date(date) });

    for (const { origin } of sites)
      expect(await fetchText(`${origin}/atom.xml`)).not.toMatch(/[{}[\]|]|undefined/);
  },
);

test('the sites list more than 1,000 documents', async () => {
  const { sites } = await startSimulator({});

  expect(sites.flatMap((site) => site.listDocuments()).length).toBeGreaterThan(1000);
});

test('Yüzme has an open seminar and an open level 3 course', async () => {
  const site = await startSite('yuzme');
  const openItems = site.listItems().filter(({ deadline }) => deadline && deadline > NOW.toISOString());

  expect(openItems).toContainEqual(expect.objectContaining({ category: 'seminar' }));
  expect(openItems).toContainEqual(expect.objectContaining({ category: 'level', coachLevels: [3] }));
});

test('Voleybol has an item of each referee topic', async () => {
  const site = await startSite('voleybol');

  expect(site.listItems().map(({ refereeTopic }) => refereeTopic)).toEqual(
    expect.arrayContaining([...REFEREE_TOPICS]),
  );
});
