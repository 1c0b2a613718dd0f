import { addDays, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';
import type { IsoDate } from '../../domain/primitives';
import type { Formatters } from '../i18n/formatters';

/** Returns the calendar day of `time` in the device time zone. */
export function getLocalDate(time: Date): IsoDate {
  return formatISO(time, { representation: 'date' });
}

export function getDateYear(date: IsoDate): number {
  return Number(date.slice(0, 'YYYY'.length));
}

/** Returns `YYYY-MM`. */
export function getDateMonth(date: IsoDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns "15 Nisan 2027 Perşembe" or "Thursday, 15 April 2027". */
export function formatFullDate(date: IsoDate, { formatDate }: Formatters): string {
  return formatDate(date, 'PPPP');
}
