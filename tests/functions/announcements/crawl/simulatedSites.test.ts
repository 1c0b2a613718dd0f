import { expect, onTestFinished, test } from 'vitest';
import type { ItemTruth } from '../../../../dev/sites/announcements/itemControls';
import type { Platform } from '../../../../dev/sites/siteProfiles';
import { startSites } from '../../../../dev/sites/startSites';
import type { Announcement } from '../../../../domain/announcement';
import { getIstanbulDate } from '../../../../domain/isoDates';
import { announcementJob } from '../../../../functions/src/announcements/crawl/announcementJob';
import { createCrawlContext, listAnnouncements } from './support/crawlSetup';

const PLATFORMS: Platform[] = [
  'wordpress',
  'wordpressPlain',
  'rss',
  'atom',
  'cards',
  'tables',
  'json',
  'headings',
  'pdfLinks',
];

function getComparedFields(items: (Announcement | ItemTruth)[]) {
  return items
    .map(({ title, publishedAt, category, refereeTopic, coachLevels, deadline }) => ({
      title,
      publishedDay: getIstanbulDate(publishedAt),
      category,
      refereeTopic,
      coachLevels,
      deadline,
    }))
    .sort((left, right) => left.title.localeCompare(right.title));
}

test.each(PLATFORMS)('a first crawl stores what a %s site publishes', async (platform) => {
  const context = createCrawlContext();
  const simulator = await startSites({
    federationIds: ['atletizm'],
    profiles: { atletizm: { platform } },
    getCurrentTime: context.getCurrentTime,
  });
  onTestFinished(simulator.close);
  const site = simulator.getSite('atletizm');

  await announcementJob.processFederation(site.entry, context);

  expect(getComparedFields(listAnnouncements(context))).toEqual(getComparedFields(site.listItems()));
});
