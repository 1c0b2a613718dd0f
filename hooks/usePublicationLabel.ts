import { useTranslation } from 'react-i18next';
import type { Announcement } from '../domain/announcement';
import { getDateOnlyPublication } from '../lib/feed/announcementDates';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Shows a time of day only when the source gave one, and no date when the date is unknown. */
export function usePublicationLabel(announcement: Announcement, style: 'relative' | 'full'): string {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay, formatRelativeTime } = useFormatters();
  const now = useNow();
  if (announcement.isDateUnknown) return t('announcement.undated');

  const date = getDateOnlyPublication(announcement);
  if (date) return style === 'full' ? formatDate(date, 'd MMMM yyyy') : formatRelativeDay(date, now);
  return style === 'full'
    ? formatDate(announcement.publishedAt, 'd MMMM yyyy · HH:mm')
    : formatRelativeTime(announcement.publishedAt, now);
}
