import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import type { Announcement } from '../../domain/announcement';
import type { IsoDate } from '../../domain/primitives';
import { useNow } from '../../hooks/useNow';
import { getDeadlineStatus } from '../../lib/feed/announcementDates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DateTile } from '../DateTile';
import { AnnouncementReminderButton } from '../reminders/AnnouncementReminderButton';

const STATE_COLORS = { open: 'text', urgent: 'danger', today: 'danger', closed: 'textMuted' } as const;

export function DeadlineCard({ announcement, deadline }: { announcement: Announcement; deadline: IsoDate }) {
  const { t } = useTranslation();
  const { state, remainingDayCount } = getDeadlineStatus(deadline, useNow());
  return (
    <Card style={styles.card}>
      <DateTile date={deadline} caption="month" />
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {t('announcement.deadline')}
        </AppText>
        <AppText variant="cardTitle" color={STATE_COLORS[state]}>
          {t(`announcement.deadlineState.${state}`, { count: remainingDayCount })}
        </AppText>
      </View>
      <AnnouncementReminderButton announcement={announcement} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP, paddingVertical: 14 },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
