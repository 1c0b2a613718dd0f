import type { IsoDate, Timestamp } from './primitives';

const MILLISECONDS_PER_DAY = 86_400_000;
/** Türkiye has had no daylight saving time since 2016. */
const ISTANBUL_OFFSET_MS = 3 * 3_600_000;

/** Returns the wall-clock time in Türkiye as `YYYY-MM-DDTHH:mm:ss`. */
export function formatIstanbulTime(time: Date | Timestamp): string {
  return new Date(new Date(time).getTime() + ISTANBUL_OFFSET_MS).toISOString().slice(0, 19);
}

export function getIstanbulDate(time: Date | Timestamp): IsoDate {
  return formatIstanbulTime(time).slice(0, 10);
}

export function getIsoYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
