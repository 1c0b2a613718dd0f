import type { Timestamp } from '../domain/primitives';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Returns a label such as "Today 04:10" or "28 Feb 04:10". */
export function useDayAndTime(timestamp: Timestamp | undefined): string | undefined {
  const { formatDate, formatRelativeDay } = useFormatters();
  const now = useNow();
  return timestamp && `${formatRelativeDay(timestamp, now)} ${formatDate(timestamp, 'HH:mm')}`;
}
