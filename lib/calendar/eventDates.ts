import type { FederationEvent } from '../../domain/event';
import type { Formatters } from '../i18n/formatters';

export type EventDates = Pick<FederationEvent, 'startDate' | 'endDate'>;

const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

/** Returns "27 Mart", "5–7 Mart" or "30 Nisan – 2 Mayıs". Only a range that spans two years names them. */
export function formatEventDates({ startDate, endDate }: EventDates, { formatDate }: Formatters): string {
  if (startDate === endDate) return formatDate(startDate, 'd MMMM');
  if (endDate.startsWith(startDate.slice(0, MONTH_LENGTH))) {
    return `${formatDate(startDate, 'd')}–${formatDate(endDate, 'd MMMM')}`;
  }
  const pattern = endDate.startsWith(startDate.slice(0, YEAR_LENGTH)) ? 'd MMMM' : 'd MMMM yyyy';
  return `${formatDate(startDate, pattern)} – ${formatDate(endDate, pattern)}`;
}
