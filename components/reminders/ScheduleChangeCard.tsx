import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { usePendingReminder } from '../../hooks/usePendingReminders';
import { getNotificationTarget } from '../../lib/reminders/reminderList';
import { formatReminderTime } from '../../lib/reminders/reminderTimes';
import { formatChange, type ScheduleChange } from '../../lib/reminders/scheduleChanges';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { StaleEntryNote } from '../calendar/StaleEntryNote';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Note } from '../Note';

/** Says what changed at the source, and what that means for the reminder and the calendar entry. */
export function ScheduleChangeCard({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const openTarget = useOpenTarget();
  const { scheduleChanges } = useAppModel().planner;
  const reminder = usePendingReminder(change);
  const isRemoved = change.kind === 'eventRemoved';
  const tone = isRemoved ? 'danger' : 'orange';
  const dismissChange = () =>
    void scheduleChanges.updateState((changes) => changes.filter((other) => other !== change));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={isRemoved ? 'close-circle' : 'swap-horizontal'} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="label" color={tone}>
            {formatChange(change, now, t, formatters)}
          </AppText>
          <AppText weight="semiBold">{change.title}</AppText>
          <Note
            icon="alarm-outline"
            color="textSecondary"
            text={
              reminder
                ? t('reminder.scheduleChange.reminderPending', {
                    time: formatReminderTime(reminder.date, now, formatters),
                  })
                : t('reminder.scheduleChange.reminderCancelled')
            }
          />
          {change.targetType === 'event' && <StaleEntryNote eventId={change.targetId} />}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('reminder.scheduleChange.dismiss')}
          variant="text"
          color="textSecondary"
          onPress={dismissChange}
        />
        <Button
          label={t('reminder.scheduleChange.open')}
          variant="text"
          onPress={() => openTarget(getNotificationTarget(change))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  heading: { flexDirection: 'row', gap: GAP },
  texts: { flex: 1, gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: GAP },
});
