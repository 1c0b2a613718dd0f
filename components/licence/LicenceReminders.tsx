import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePendingReminders } from '../../hooks/usePendingReminders';
import type { LicenceReminder } from '../../lib/reminders/reminderList';
import { formatReminderTime } from '../../lib/reminders/reminderTimes';
import { AppText } from '../AppText';
import { CardGroup } from '../Card';
import { Icon } from '../Icon';
import { NavigationRow } from '../NavigationRow';
import { ReminderStatusBanner } from '../reminders/ReminderStatusBanner';
import { SectionLabel } from '../SectionLabel';

function OffsetRow({ reminder: { offsetDays, date } }: { reminder: LicenceReminder }) {
  const { t } = useTranslation();
  const time = formatReminderTime(date, useNow(), useFormatters());
  return (
    <View accessible style={styles.row}>
      <Icon name="alarm" size={20} color="accentText" />
      <View style={styles.texts}>
        <AppText variant="label">{t('licence.reminderOffset', { count: offsetDays })}</AppText>
        <AppText color="textSecondary">{time}</AppText>
      </View>
    </View>
  );
}

export function LicenceReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = usePendingReminders().filter((reminder) => reminder.targetType === 'licence');
  return (
    <>
      <SectionLabel label={t('reminder.title')} />
      <ReminderStatusBanner />
      <CardGroup>
        {reminders.map((reminder) => (
          <OffsetRow key={reminder.id} reminder={reminder} />
        ))}
        {reminders.length === 0 && (
          <NavigationRow
            icon="alarm"
            tone="general"
            title={t('licence.noReminders')}
            subtitle={t('licence.renewalHint')}
            onPress={() => navigation.navigate('LicenceForm')}
          />
        )}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: GAP,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
