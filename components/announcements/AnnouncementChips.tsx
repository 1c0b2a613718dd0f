import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategories, type Announcement, type Category } from '../../domain/announcement';
import type { IsoDate } from '../../domain/primitives';
import { useFormatters } from '../../hooks/useFormatters';
import { useLicenceBranchId } from '../../hooks/useLicenceBranchId';
import { useNow } from '../../hooks/useNow';
import { getDeadlineStatus } from '../../lib/feed/announcementDates';
import { isCoachAnnouncement } from '../../lib/feed/courseSelection';
import { Chip } from '../Chip';

function DeadlineChip({ deadline }: { deadline: IsoDate }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const now = useNow();
  const { state, remainingDayCount } = getDeadlineStatus(deadline, now);
  const label = t(`announcement.deadlineChip.${state}`, {
    count: remainingDayCount,
    date: formatShortDate(deadline, now),
  });
  return (
    <Chip
      label={label}
      icon="time-outline"
      tone={state === 'urgent' || state === 'today' ? 'danger' : 'general'}
    />
  );
}

interface AnnouncementChipsProps {
  announcement: Announcement;
  hasDeadlineChip?: boolean;
}

export function AnnouncementChips({ announcement, hasDeadlineChip }: AnnouncementChipsProps) {
  const { t } = useTranslation();
  const { federationId, refereeTopic = 'other', deadline, revisedAt, removedAt } = announcement;
  const isOwnBranch = useLicenceBranchId() === federationId && isCoachAnnouncement(announcement);

  function getCategoryLabel(category: Category): string {
    const label = t(`announcement.category.${category}`);
    return category === 'referee' && refereeTopic !== 'other'
      ? `${label} · ${t(`announcement.refereeTopic.${refereeTopic}`)}`
      : label;
  }

  return (
    <View style={styles.row}>
      {removedAt && <Chip label={t('common.removedAtSource')} icon="unlink-outline" tone="orange" />}
      {isOwnBranch && <Chip label={t('announcement.yourBranch')} tone="accent" />}
      {getCategories(announcement).map((category) => (
        <Chip key={category} label={getCategoryLabel(category)} tone={category} />
      ))}
      {hasDeadlineChip && deadline && <DeadlineChip deadline={deadline} />}
      {revisedAt && <Chip label={t('common.updated')} icon="sync-outline" tone="accentText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
