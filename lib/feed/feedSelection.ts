import { subDays } from 'date-fns';
import { getCategories, type Announcement, type Category } from '../../domain/announcement';

const PINNED_DAY_COUNT = 7;

/** An empty list matches everything. */
export interface AnnouncementFilter {
  categories: readonly Category[];
  federationIds: readonly string[];
}

export const EMPTY_FILTER: AnnouncementFilter = { categories: [], federationIds: [] };

export function isFilterEmpty({ categories, federationIds }: AnnouncementFilter): boolean {
  return categories.length === 0 && federationIds.length === 0;
}

/** The returned predicate also rejects announcements that were removed at the source. */
export function createFilterPredicate(filter: AnnouncementFilter): (announcement: Announcement) => boolean {
  const federationIds = filter.federationIds.length > 0 ? new Set(filter.federationIds) : undefined;
  const categories = filter.categories.length > 0 ? new Set(filter.categories) : undefined;
  return (announcement) => {
    if (announcement.removedAt || federationIds?.has(announcement.federationId) === false) return false;
    return !categories || getCategories(announcement).some((category) => categories.has(category));
  };
}

interface FeedOptions {
  filter: AnnouncementFilter;
  followedIds: readonly string[];
  now: Date;
  /** Bounds `others`, so that the cost does not grow with the archive. */
  maxOtherCount: number;
}

/** `announcements` must be sorted newest first. */
export function selectFeed(
  announcements: readonly Announcement[],
  { filter, followedIds, now, maxOtherCount }: FeedOptions,
) {
  const matchesFilter = createFilterPredicate(filter);
  const pinnedSince = subDays(now, PINNED_DAY_COUNT).toISOString();
  const pinned: Announcement[] = [];
  const others: Announcement[] = [];
  for (const announcement of announcements) {
    const isRecent = announcement.publishedAt >= pinnedSince && !announcement.isDateUnknown;
    if (!isRecent && others.length >= maxOtherCount) break;
    if (!matchesFilter(announcement)) continue;
    if (isRecent && followedIds.includes(announcement.federationId)) pinned.push(announcement);
    else if (others.length < maxOtherCount) others.push(announcement);
  }
  return { pinned, others };
}
