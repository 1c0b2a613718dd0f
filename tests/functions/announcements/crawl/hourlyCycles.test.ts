import { expect, onTestFinished, test } from 'vitest';
import { createRandom, type Random } from '../../../../dev/sites/random';
import { startSites } from '../../../../dev/sites/startSites';
import { announcementJob } from '../../../../functions/src/announcements/crawl/announcementJob';
import { runFederationJob } from '../../../../functions/src/jobs/runFederationJob';
import type { RegistryEntry } from '../../../../functions/src/sources/registry';
import { findCrawlFaults } from './support/crawlFaults';
import { createCrawlContext, type CrawlContext } from './support/crawlSetup';
import { createSiteActivity } from './support/siteActivity';

/** `CRAWL_SEEDS=2,3` runs other histories. */
const SEEDS = (process.env.CRAWL_SEEDS ?? '1').split(',');
const CYCLE_COUNT = 200;
const MIGRATION_CYCLE = 100;
const MIGRATING_FEDERATION_ID = 'voleybol';
/** A change can take a day to be found, so none is made in the last day of the test or of the old CMS. */
const QUIET_CYCLE_COUNT = 26;
const TIMEOUT_MS = 300_000;

/** Sites without validators have view counters and form tokens. */
const PROFILES = {
  yuzme: { platform: 'wordpress', hasValidators: true },
  voleybol: { platform: 'cards', hasSections: true, hasValidators: true },
  futbol: { platform: 'tables', hasSections: false, hasValidators: false },
  judo: { platform: 'rss', hasValidators: false },
} as const;

async function deliverTask(entry: RegistryEntry, random: Random, context: CrawlContext): Promise<void> {
  const runTask = () => runFederationJob(announcementJob, entry, context);
  // The job alone is a task that crashes between its write and its push. The next cycle is its retry.
  if (random.getFraction() < 0.05) await announcementJob.processFederation(entry, context);
  else if (random.getFraction() < 0.05) await Promise.all([runTask(), runTask()]);
  else await runTask();
  if (random.getFraction() < 0.05) await runTask();
}

test.each(SEEDS)(
  '200 hourly cycles with outages, repeated tasks and a migration cause no fault (seed %s)',
  async (seed) => {
    const context = createCrawlContext();
    const { getCurrentTime } = context;
    const simulator = await startSites({
      seed,
      getCurrentTime,
      federationIds: Object.keys(PROFILES),
      profiles: PROFILES,
    });
    onTestFinished(simulator.close);
    const random = createRandom(seed, 'cycles');
    const activities = simulator.sites.map((site) => createSiteActivity(site, random, context));
    for (const entry of simulator.registry) await runFederationJob(announcementJob, entry, context);

    for (let cycle = 1; cycle <= CYCLE_COUNT; cycle += 1) {
      context.advanceHours(1);
      if (cycle === MIGRATION_CYCLE) simulator.getSite(MIGRATING_FEDERATION_ID).migrateCms();
      for (const { site, simulateHour } of activities) {
        const hasOldCms = site.federationId === MIGRATING_FEDERATION_ID && cycle <= MIGRATION_CYCLE;
        simulateHour({ isQuiet: cycle > (hasOldCms ? MIGRATION_CYCLE : CYCLE_COUNT) - QUIET_CYCLE_COUNT });
        await deliverTask(site.entry, random, context);
      }
    }

    for (const activity of activities) {
      expect.soft(findCrawlFaults(activity, context), activity.site.federationId).toEqual({
        lostAnnouncements: [],
        duplicates: [],
        falseRevisions: [],
        missedRevisions: [],
        falseRemovals: [],
        missedRemovals: [],
        unwarrantedPushes: [],
        missedPushes: [],
        outdatedUrls: [],
      });
    }
  },
  TIMEOUT_MS,
);
