import { differenceInCalendarDays, differenceInMinutes, format, isSameYear, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import type { TFunction } from 'i18next';
import type { Timestamp } from '../../domain/primitives';

const MINUTES_PER_HOUR = 60;
const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats dates in the device time zone, and numbers and letter case in the app's language. */
export function createFormatters(t: TFunction, language: string) {
  const locale = language === 'tr' ? tr : enGB;

  /** `value` is a `Date`, a `Timestamp` or an `IsoDate`; `pattern` is a date-fns pattern. */
  function formatDate(value: Date | string, pattern: string): string {
    return format(typeof value === 'string' ? parseISO(value) : value, pattern, { locale });
  }

  /** Omits the year when it is the current one. */
  function formatShortDate(value: string, now: Date): string {
    return formatDate(value, isSameYear(parseISO(value), now) ? 'd MMM' : 'd MMM yyyy');
  }

  function formatRelativeDay(value: string, now: Date): string {
    const dayCount = differenceInCalendarDays(now, parseISO(value));
    if (dayCount === 0) return t('common.today');
    return dayCount === 1 ? t('common.yesterday') : formatShortDate(value, now);
  }

  function formatRelativeTime(timestamp: Timestamp, now: Date): string {
    const time = parseISO(timestamp);
    const minuteCount = differenceInMinutes(now, time);
    if (minuteCount < 0 || differenceInCalendarDays(now, time) !== 0)
      return formatRelativeDay(timestamp, now);
    if (minuteCount === 0) return t('common.justNow');
    if (minuteCount < MINUTES_PER_HOUR) return t('common.minutesAgo', { count: minuteCount });
    return t('common.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
    return `${(sizeBytes / BYTES_PER_MEGABYTE).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
  }

  return {
    formatDate,
    formatShortDate,
    formatRelativeDay,
    formatRelativeTime,
    formatFileSize,
    /** date-fns abbreviates Cumartesi as "Cts", whereas Turkish phones show "Cmt". */
    formatShortWeekday: (value: string) => formatDate(value, 'EEE').replace('Cts', 'Cmt'),
    formatPrice: (price: number, currency: string) =>
      price.toLocaleString(language, { style: 'currency', currency }),
    /** `textTransform` ignores the app's language and can turn "i" into "I". */
    toUpperCase: (text: string) => text.toLocaleUpperCase(language),
  };
}
export type Formatters = ReturnType<typeof createFormatters>;
