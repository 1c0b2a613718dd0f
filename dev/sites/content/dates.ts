import { formatIstanbulTime } from '../../../domain/isoDates';
import type { IsoDate } from '../../../domain/primitives';
import { getCyclicElement } from '../random';

export const MINUTE_MS = 60_000;
/** Türkiye stays at UTC+3 all year. */
const UTC_OFFSET_MS = 3 * 60 * MINUTE_MS;

const MONTH_NAMES = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' ');

export function formatClockTime(time: Date): string {
  return formatIstanbulTime(time).slice(11, 16);
}

export function createLocalTime(date: IsoDate, minuteOfDay = 0): Date {
  return new Date(Date.parse(date) - UTC_OFFSET_MS + minuteOfDay * MINUTE_MS);
}

export function getDateParts(date: IsoDate) {
  const time = new Date(date);
  const month = time.getUTCMonth() + 1;
  return {
    year: time.getUTCFullYear(),
    month,
    monthName: getCyclicElement(MONTH_NAMES, month - 1),
    day: time.getUTCDate(),
  };
}

export function formatDayAndMonth(date: IsoDate): string {
  const { day, monthName } = getDateParts(date);
  return `${day} ${monthName}`;
}

export function formatLongDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${getDateParts(date).year}`;
}

export function formatNumericDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

/** Returns "5 Mart", "5-7 Mart" or "30 Nisan - 2 Mayıs". */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDayAndMonth(startDate);
  const start = getDateParts(startDate);
  return start.month === getDateParts(endDate).month
    ? `${start.day}-${formatDayAndMonth(endDate)}`
    : `${formatDayAndMonth(startDate)} - ${formatDayAndMonth(endDate)}`;
}
