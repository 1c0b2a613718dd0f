import { tz, TZDate } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';
import { getIsoYear, getIstanbulDate } from '../../../domain/isoDates';
import type { IsoDate, Timestamp } from '../../../domain/primitives';
import { foldText } from '../../../domain/turkishText';
import { findDateMentions, type DateMention, type DateParts } from './dateMentions';
import { createIsoDate, ISTANBUL_TIME_ZONE } from './isoDates';

export interface DateRange {
  startDate: IsoDate;
  /** Inclusive. Equal to `startDate` for a single day. */
  endDate: IsoDate;
}

export interface DateMatch extends DateRange {
  startIndex: number;
  /** Exclusive. The match includes a weekday and a time of day that follow the date. */
  endIndex: number;
  isRange: boolean;
  hasYear: boolean;
}

/** Weeks and months are left out, because "2 ay önce" names no day. */
const RELATIVE_TIME = /^(?<count>\d{1,3}|bir) (?<unit>saniye|dakika|dk|saat|gun) once$/;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_UNIT: Record<string, number> = {
  saniye: 0,
  dakika: 1,
  dk: 1,
  saat: 60,
  gun: MINUTES_PER_DAY,
};
const DAYS_AGO_BY_WORD = new Map([
  ['bugun', 0],
  ['dun', 1],
]);

function findNearestYear({ month, day }: DateParts, referenceDate: IsoDate): number {
  const referenceYear = getIsoYear(referenceDate);
  const getDistance = (year: number) => Math.abs(Date.UTC(year, month - 1, day) - Date.parse(referenceDate));
  return [referenceYear - 1, referenceYear + 1].reduce(
    (nearestYear, year) => (getDistance(year) < getDistance(nearestYear) ? year : nearestYear),
    referenceYear,
  );
}

/**
 * A mention without a year is its occurrence nearest to `referenceDate`. Returns `undefined` when a day does
 * not exist or the range ends before it starts.
 */
export function resolveDateRange(
  { start, end = start }: Pick<DateMention, 'start' | 'end'>,
  referenceDate: IsoDate,
): DateRange | undefined {
  const yearSpan = end.month < start.month ? 1 : 0;
  const startYear = start.year ?? (end.year ? end.year - yearSpan : findNearestYear(start, referenceDate));
  const startDate = createIsoDate(startYear, start.month, start.day);
  const endDate = createIsoDate(end.year ?? startYear + yearSpan, end.month, end.day);
  return startDate && endDate && startDate <= endDate ? { startDate, endDate } : undefined;
}

/** Returns the valid dates and ranges of `text` in order. See `resolveDateRange` for a missing year. */
export function findDates(text: string, referenceDate: IsoDate): DateMatch[] {
  return findDateMentions(text).flatMap(({ startIndex, endIndex, start, end }) => {
    const range = resolveDateRange({ start, end }, referenceDate);
    const hasYear = (start.year ?? end?.year) !== undefined;
    return range ? [{ ...range, startIndex, endIndex, isRange: end !== undefined, hasYear }] : [];
  });
}

function parseRelativeTime(foldedText: string, now: Date): Date | undefined {
  const daysAgo = DAYS_AGO_BY_WORD.get(foldedText);
  if (daysAgo !== undefined) {
    return new Date(startOfDay(subMinutes(now, daysAgo * MINUTES_PER_DAY), { in: tz(ISTANBUL_TIME_ZONE) }));
  }
  const { count, unit = '' } = RELATIVE_TIME.exec(foldedText)?.groups ?? {};
  const minutesPerUnit = MINUTES_PER_UNIT[unit];
  if (minutesPerUnit === undefined) return undefined;
  return subMinutes(now, (count === 'bir' ? 1 : Number(count)) * minutesPerUnit);
}

function findLatestPastYear({ month, day }: DateParts, now: Date): number {
  const today = getIstanbulDate(now);
  const currentYear = getIsoYear(today);
  const currentYearDate = createIsoDate(currentYear, month, day);
  return currentYearDate && currentYearDate <= today ? currentYear : currentYear - 1;
}

/**
 * Returns the first single date of `text`, in Europe/Istanbul unless it names a time zone. A date without a
 * time of day is 00:00, and one without a year is its latest occurrence up to `now`. A range is the date of
 * an event, so it is ignored. A relative time ("3 saat önce", "dün") must be the whole text.
 */
export function parsePublicationTime(text: string, now: Date): Timestamp | undefined {
  const foldedText = foldText(text).replace(/\s+/g, ' ').trim();
  const mention = findDateMentions(foldedText).find(({ end }) => !end);
  if (!mention) return parseRelativeTime(foldedText, now)?.toISOString();

  const { day, month, year = findLatestPastYear(mention.start, now) } = mention.start;
  if (!createIsoDate(year, month, day)) return undefined;
  const { hour = 0, minute = 0, second = 0, utcOffset } = mention.time ?? {};
  const time = new TZDate(year, month - 1, day, hour, minute, second, utcOffset ?? ISTANBUL_TIME_ZONE);
  return new Date(time).toISOString();
}
