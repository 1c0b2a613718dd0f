import { formatISO } from 'date-fns';
import type { IsoDate } from '../../domain/primitives';
import type { Formatters } from '../i18n/formatters';

/** Returns the calendar day of `time` in the device time zone. */
export function getLocalDate(time: Date): IsoDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns `YYYY-MM`. */
export function getDateMonth(date: IsoDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns "15 Nisan 2027 Perşembe" or "Thursday, 15 April 2027". */
export function formatFullDate(date: IsoDate, { formatDate }: Formatters): string {
  return formatDate(date, 'PPPP');
}
