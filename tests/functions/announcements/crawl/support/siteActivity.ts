import { differenceInDays } from 'date-fns/differenceInDays';
import type { SimulatedSite } from '../../../../../dev/sites/createSite';
import type { Random } from '../../../../../dev/sites/random';
import { CATEGORIES } from '../../../../../domain/announcement';
import { getIstanbulDate } from '../../../../../domain/isoDates';
import { listAnnouncements, type CrawlContext } from './crawlSetup';

const OUTAGE_KINDS = ['down', 'challenge', 'maintenance', 'blocked'] as const;
const MAX_OUTAGE_HOURS = 20;
/** More than one listing page. */
const BURST_ITEM_COUNT = 12;
/** Older items leave the 30 monitored days before the test ends. */
const MAX_EDITED_AGE_DAYS = 25;

/** Returns the random events of one site. */
export function createSiteActivity(site: SimulatedSite, random: Random, context: CrawlContext) {
  const movedDeadlineTitles: string[] = [];
  let remainingOutageHours = 0;

  /** Each item gets at most one change, and only once it is stored, so that every change is observable. */
  function pickStoredItem({ hasOpenDeadline = false } = {}) {
    const now = context.getCurrentTime();
    const storedTitles = listAnnouncements(context)
      .filter(({ federationId }) => federationId === site.federationId)
      .map(({ title }) => title);
    const items = site
      .listItems()
      .filter((item) => storedTitles.includes(item.title) && !item.isRemoved && item.revisionCount === 0)
      .filter(({ publishedAt }) => differenceInDays(now, publishedAt) < MAX_EDITED_AGE_DAYS)
      .filter(({ deadline = '' }) => !hasOpenDeadline || deadline >= getIstanbulDate(now));
    return random.shuffleElements(items)[0];
  }

  function startOutage(): void {
    if (remainingOutageHours > 0) return;
    site.setAvailability(random.pickElement(OUTAGE_KINDS));
    remainingOutageHours = random.getInteger(1, MAX_OUTAGE_HOURS);
  }

  function publishBurst(): void {
    for (let index = 0; index < BURST_ITEM_COUNT; index += 1) site.publishItem();
  }

  function reviseItem(): void {
    const item = pickStoredItem();
    if (item) site.reviseItem(item.id);
  }

  function moveDeadline(): void {
    const item = pickStoredItem({ hasOpenDeadline: true });
    if (item) movedDeadlineTitles.push(site.moveDeadline(item.id, 7).title);
  }

  function removeItem(): void {
    const item = pickStoredItem();
    if (item) site.removeItem(item.id);
  }

  const hourlyEvents: [probability: number, applyEvent: () => unknown][] = [
    [0.025, startOutage],
    [0.08, () => site.publishItem({ category: random.pickElement(CATEGORIES) })],
    [0.005, publishBurst],
    [0.05, site.reorderItems],
    [0.02, reviseItem],
    [0.015, moveDeadline],
    [0.015, removeItem],
  ];

  return {
    site,
    movedDeadlineTitles,
    initialTitles: site.listItems().map(({ title }) => title),

    /** In a quiet hour the site is up and nothing changes. */
    simulateHour({ isQuiet }: { isQuiet: boolean }): void {
      remainingOutageHours = isQuiet ? 0 : Math.max(0, remainingOutageHours - 1);
      if (remainingOutageHours === 0) site.setAvailability('up');
      for (const [probability, applyEvent] of isQuiet ? [] : hourlyEvents) {
        if (random.getFraction() < probability) applyEvent();
      }
    },
  };
}

export type SiteActivity = ReturnType<typeof createSiteActivity>;
