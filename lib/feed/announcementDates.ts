import type { Announcement } from '../../domain/announcement';
import { countDaysBetween, formatIstanbulTime, getIstanbulDate } from '../../domain/isoDates';
import type { IsoDate } from '../../domain/primitives';

const URGENT_DAY_COUNT = 3;

/** Returns the day of an announcement whose source gave no time of day, which is stored as midnight in Türkiye. */
export function getDateOnlyPublication({ publishedAt }: Announcement): IsoDate | undefined {
  return formatIstanbulTime(publishedAt).endsWith('T00:00:00') ? getIstanbulDate(publishedAt) : undefined;
}

export interface DeadlineStatus {
  state: 'open' | 'urgent' | 'today' | 'closed';
  remainingDayCount: number;
}

/** A deadline is a day in Türkiye, wherever the phone is. */
export function getDeadlineStatus(deadline: IsoDate, now: Date): DeadlineStatus {
  const remainingDayCount = countDaysBetween(getIstanbulDate(now), deadline);
  if (remainingDayCount < 0) return { state: 'closed', remainingDayCount };
  if (remainingDayCount === 0) return { state: 'today', remainingDayCount };
  return { state: remainingDayCount <= URGENT_DAY_COUNT ? 'urgent' : 'open', remainingDayCount };
}

export function hasOpenDeadline({ deadline }: Announcement, istanbulToday: IsoDate): boolean {
  return deadline !== undefined && deadline >= istanbulToday;
}
