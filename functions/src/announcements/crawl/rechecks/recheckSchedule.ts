import { addHours } from 'date-fns/addHours';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { getIstanbulDate } from '../../../../../domain/isoDates';
import type { IsoDate } from '../../../../../domain/primitives';
import { EXTRACTOR_VERSION } from '../../extraction/contentHash';
import type { CrawlRun } from '../CrawlRun';
import type { ScheduleEntry } from '../state/crawlState';
import type { StoredItem } from '../state/storedItem';

export const MONITORED_DAYS = 30;
/** Editors correct most mistakes soon after they publish. */
const CORRECTION_WINDOW_HOURS = 2;
const EVERY_RUN = 0;
const URGENT_INTERVAL_HOURS = 6;
/** Under 24, so that a run which starts a little early still checks within a day. */
export const DAILY_INTERVAL_HOURS = 23;
const CONTROL_ENTRY_COUNT = 20;
const MAX_SCHEDULE_LENGTH = 1000;

export function isDeadlineOpen(deadline: IsoDate | undefined, now: Date): boolean {
  return deadline !== undefined && deadline >= getIstanbulDate(now);
}

/** True while a change at the item's own URL still matters to readers. */
export function isMonitored({ announcement }: StoredItem, now: Date): boolean {
  const { publishedAt, removedAt, deadline } = announcement;
  return differenceInDays(now, removedAt ?? publishedAt) < MONITORED_DAYS || isDeadlineOpen(deadline, now);
}

function getIntervalHours(item: StoredItem, { now, state }: CrawlRun): number | undefined {
  const { firstSeenAt, removedAt, deadline } = item.announcement;
  if (item.isMissing && !removedAt) return EVERY_RUN;
  if (!isMonitored(item, now)) return undefined;
  const isAfterFirstCrawl = state.firstCrawlAt !== undefined && firstSeenAt > state.firstCrawlAt;
  if (isAfterFirstCrawl && differenceInHours(now, firstSeenAt) < CORRECTION_WINDOW_HOURS) return EVERY_RUN;
  const isUrgent = !removedAt && (isDeadlineOpen(deadline, now) || !item.contentRoute);
  return isUrgent ? URGENT_INTERVAL_HOURS : DAILY_INTERVAL_HOURS;
}

/** A new extractor version makes every monitored item due, because edits go unseen until it has new baselines. */
export function getDueIds({ state, now }: CrawlRun): string[] {
  const isUpgraded = state.extractorVersion !== EXTRACTOR_VERSION;
  const currentTime = now.toISOString();
  return state.schedule
    .filter(({ nextCheckAt }) => nextCheckAt !== undefined && (isUpgraded || nextCheckAt <= currentTime))
    .map(({ id }) => id);
}

/** Returns the next schedule. Only a check postpones an item, so one that the run did not reach stays due. */
export function updateSchedule(checkedItems: ReadonlySet<StoredItem>, run: CrawlRun): ScheduleEntry[] {
  const entriesById = new Map(run.state.schedule.map((entry) => [entry.id, entry]));
  for (const { current: item } of run.items.getLoadedItems()) {
    const { id, publishedAt } = item.announcement;
    const intervalHours = getIntervalHours(item, run);
    const pendingCheckAt = checkedItems.has(item) ? undefined : entriesById.get(id)?.nextCheckAt;
    const nextCheckAt =
      intervalHours === undefined
        ? undefined
        : (pendingCheckAt ?? addHours(run.now, intervalHours).toISOString());
    if (item.isOrphaned) entriesById.delete(id);
    else entriesById.set(id, { id, publishedAt, nextCheckAt });
  }
  return [...entriesById.values()]
    .sort((left, right) => right.publishedAt.localeCompare(left.publishedAt))
    .filter(({ nextCheckAt }, index) => nextCheckAt !== undefined || index < CONTROL_ENTRY_COUNT)
    .slice(0, MAX_SCHEDULE_LENGTH);
}
