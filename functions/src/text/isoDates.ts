import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { IsoDate, Timestamp } from '../../../domain/primitives';

export const ISTANBUL_TIME_ZONE = 'Europe/Istanbul';

const MILLISECONDS_PER_DAY = 86_400_000;

/** `month` is 1 to 12. Returns `undefined` for a day that does not exist, such as 31 April. */
export function createIsoDate(year: number, month: number, day: number): IsoDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return undefined;
  return date.toISOString().slice(0, 10);
}

export function getIstanbulDate(time: Date | Timestamp): IsoDate {
  return format(time, 'yyyy-MM-dd', { in: tz(ISTANBUL_TIME_ZONE) });
}

export function getIsoYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
