import type { FederationEvent } from '../../domain/event';
import { getIsoYear } from '../../domain/isoDates';
import type { Formatters } from '../i18n/formatters';
import { getDateMonth } from './localDates';

export type EventDates = Pick<FederationEvent, 'startDate' | 'endDate'>;

export function hasSameDates(left: EventDates, right: EventDates): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

/**
 * Returns "27 Mart", "5–7 Mart" or "30 Nisan – 2 Mayıs". Years are named when the range spans two of them,
 * or when `currentYear` is given and differs.
 */
export function formatEventDates(
  { startDate, endDate }: EventDates,
  { formatDate }: Formatters,
  currentYear = getIsoYear(startDate),
): string {
  if (getIsoYear(startDate) !== getIsoYear(endDate)) {
    return `${formatDate(startDate, 'd MMMM yyyy')} – ${formatDate(endDate, 'd MMMM yyyy')}`;
  }
  const endLabel = formatDate(endDate, getIsoYear(endDate) === currentYear ? 'd MMMM' : 'd MMMM yyyy');
  if (startDate === endDate) return endLabel;
  return getDateMonth(startDate) === getDateMonth(endDate)
    ? `${formatDate(startDate, 'd')}–${endLabel}`
    : `${formatDate(startDate, 'd MMMM')} – ${endLabel}`;
}
