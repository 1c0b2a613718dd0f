import { addHours, differenceInCalendarDays, parseISO } from 'date-fns';
import type { Announcement } from '../../domain/announcement';
import type { IsoDate } from '../../domain/primitives';

/** Türkiye has no daylight saving time. */
const ISTANBUL_OFFSET_HOURS = 3;
const URGENT_DAY_COUNT = 3;

function formatIstanbulTime(time: Date | string): string {
  return addHours(time, ISTANBUL_OFFSET_HOURS).toISOString();
}

/** Deadlines are days in Türkiye, wherever the phone is. */
export function getIstanbulDate(time: Date | string): IsoDate {
  return formatIstanbulTime(time).slice(0, 10);
}

/** Returns the day of an announcement whose source gave no time of day, which is stored as midnight in Türkiye. */
export function getDateOnlyPublication({ publishedAt }: Announcement): IsoDate | undefined {
  return formatIstanbulTime(publishedAt).endsWith('T00:00:00.000Z')
    ? getIstanbulDate(publishedAt)
    : undefined;
}

export interface DeadlineStatus {
  state: 'open' | 'urgent' | 'today' | 'closed';
  remainingDayCount: number;
}

export function getDeadlineStatus(deadline: IsoDate, now: Date): DeadlineStatus {
  const remainingDayCount = differenceInCalendarDays(parseISO(deadline), parseISO(getIstanbulDate(now)));
  if (remainingDayCount < 0) return { state: 'closed', remainingDayCount };
  if (remainingDayCount === 0) return { state: 'today', remainingDayCount };
  return { state: remainingDayCount <= URGENT_DAY_COUNT ? 'urgent' : 'open', remainingDayCount };
}

export function hasOpenDeadline({ deadline }: Announcement, istanbulToday: IsoDate): boolean {
  return deadline !== undefined && deadline >= istanbulToday;
}
