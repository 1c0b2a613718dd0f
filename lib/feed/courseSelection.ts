import { COACH_CATEGORIES, type Announcement } from '../../domain/announcement';
import type { IsoDate } from '../../domain/primitives';
import { hasOpenDeadline } from './announcementDates';
import { createFilterPredicate } from './feedSelection';

export const COURSE_VIEWS = ['all', 'open', ...COACH_CATEGORIES] as const;
export type CourseView = (typeof COURSE_VIEWS)[number];

interface CourseOptions {
  view: CourseView;
  federationIds: readonly string[];
  /** The licence tracker's branch. */
  branchFederationId: string | undefined;
  istanbulToday: IsoDate;
}

export function isCoachAnnouncement({ category }: Announcement): boolean {
  return COACH_CATEGORIES.some((coachCategory) => coachCategory === category);
}

export function compareDeadlines(left: Announcement, right: Announcement): number {
  return Date.parse(left.deadline ?? '') - Date.parse(right.deadline ?? '');
}

/** Keeps the order of `announcements`, except that the `open` view is sorted by deadline. */
export function selectCourses(
  announcements: readonly Announcement[],
  { view, federationIds, branchFederationId, istanbulToday }: CourseOptions,
) {
  const categories = view === 'all' || view === 'open' ? COACH_CATEGORIES : [view];
  const matches = announcements.filter(createFilterPredicate({ categories, federationIds }));
  const courses =
    view === 'open'
      ? matches.filter((course) => hasOpenDeadline(course, istanbulToday)).sort(compareDeadlines)
      : matches;
  return {
    ownBranch: courses.filter(({ federationId }) => federationId === branchFederationId),
    otherBranches: courses.filter(({ federationId }) => federationId !== branchFederationId),
  };
}
