import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CardGroupItem } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { Note } from '../components/Note';
import { ReminderRow } from '../components/reminders/ReminderRow';
import { ReminderStatusBanner } from '../components/reminders/ReminderStatusBanner';
import { ScheduleChangeCard } from '../components/reminders/ScheduleChangeCard';
import { LIST_CONTENT_STYLE, LIST_ITEM_STYLE, Screen, ScreenScrollView } from '../components/Screen';
import { useAppModel } from '../contexts/AppModelContext';
import { usePendingReminders } from '../hooks/usePendingReminders';
import { MAX_SCHEDULED_COUNT } from '../lib/reminders/schedulePlan';
import { getReminderId } from '../lib/reminders/storedReminders';
import type { StackScreenProps } from './routes';

function ListHeader({ reminderCount }: { reminderCount: number }) {
  const { t } = useTranslation();
  const changes = useStore(useAppModel().planner.scheduleChanges);
  return (
    <View>
      <ReminderStatusBanner style={LIST_ITEM_STYLE} />
      {changes.map((change) => (
        <View key={getReminderId(change)} style={LIST_ITEM_STYLE}>
          <ScheduleChangeCard change={change} />
        </View>
      ))}
      {reminderCount > MAX_SCHEDULED_COUNT && (
        <View style={LIST_ITEM_STYLE}>
          <Note
            icon="information-circle-outline"
            text={t('reminder.limit', { limit: MAX_SCHEDULED_COUNT })}
          />
        </View>
      )}
    </View>
  );
}

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const reminders = usePendingReminders();
  return (
    <Screen>
      <StackHeader title={t('reminder.title')} />
      {reminders.length === 0 ? (
        <ScreenScrollView>
          <ListHeader reminderCount={0} />
          <EmptyState
            icon="alarm"
            color="seminar"
            title={t('reminder.empty.title')}
            message={t('reminder.empty.message')}
            action={{
              label: t('reminder.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
            }}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={reminders}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardGroupItem isFirst={index === 0} isLast={index === reminders.length - 1}>
              <ReminderRow reminder={item} />
            </CardGroupItem>
          )}
          ListHeaderComponent={<ListHeader reminderCount={reminders.length} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}
