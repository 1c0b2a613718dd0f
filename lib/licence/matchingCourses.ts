import type { Announcement } from '../../domain/announcement';
import { shiftDate } from '../../domain/isoDates';
import type { IsoDate } from '../../domain/primitives';
import { hasOpenDeadline } from '../feed/announcementDates';
import { compareDeadlines, isCoachAnnouncement } from '../feed/courseSelection';
import type { LicenceInput } from './licence';

/** A call often gives its deadline only in an attachment, so a recent one without a deadline may be open. */
const PRESUMED_OPEN_DAY_COUNT = 30;

const RANKS = { renewalSeminar: 0, nextLevel: 1, otherOpenCall: 2, closed: 3 };

function getOpenCallRank({ category, coachLevels }: Announcement, level: number): number {
  const namesNoLevel = coachLevels.length === 0;
  if (category === 'seminar') {
    return namesNoLevel || coachLevels.includes(level) ? RANKS.renewalSeminar : RANKS.otherOpenCall;
  }
  const isNextLevel = coachLevels.includes(level + 1) || (category === 'level' && namesNoLevel);
  return isNextLevel ? RANKS.nextLevel : RANKS.otherOpenCall;
}

/**
 * Returns the branch's coach announcements in `RANKS` order. Within a rank, open deadlines come first,
 * earliest first, and the rest keep the order of `announcements`. `openCount` counts known deadlines only.
 */
export function selectMatchingCourses(
  announcements: readonly Announcement[],
  { branchFederationId, level }: LicenceInput,
  istanbulToday: IsoDate,
): { courses: Announcement[]; openCount: number } {
  const presumedOpenSince = shiftDate(istanbulToday, -PRESUMED_OPEN_DAY_COUNT);
  const isOpen = (course: Announcement) => hasOpenDeadline(course, istanbulToday);
  const isPresumedOpen = ({ deadline, publishedAt, isDateUnknown }: Announcement) =>
    !deadline && !isDateUnknown && publishedAt >= presumedOpenSince;
  const getRank = (course: Announcement) =>
    isOpen(course) || isPresumedOpen(course) ? getOpenCallRank(course, Number(level)) : RANKS.closed;

  const branchCourses = announcements.filter(
    (course) =>
      course.federationId === branchFederationId && !course.removedAt && isCoachAnnouncement(course),
  );
  const openCourses = branchCourses.filter(isOpen).sort(compareDeadlines);
  const coursesByDeadline = [...openCourses, ...branchCourses.filter((course) => !isOpen(course))];
  return {
    courses: Object.values(RANKS).flatMap((rank) =>
      coursesByDeadline.filter((course) => getRank(course) === rank),
    ),
    openCount: openCourses.length,
  };
}
