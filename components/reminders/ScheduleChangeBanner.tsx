import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { Banner } from '../Banner';
import { ScreenSection } from '../Screen';

/** Leads to the schedule changes that the user has not dismissed. Like `DataAgeBanner`, it sits above a list. */
export function ScheduleChangeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStore(useAppModel().planner.scheduleChanges, (changes) => changes.length);
  if (count === 0) return null;
  return (
    <ScreenSection>
      <Banner
        icon="swap-horizontal"
        tone="orange"
        title={t('reminder.scheduleChange.count', { count })}
        action={{
          label: t('reminder.scheduleChange.review'),
          onPress: () => navigation.navigate('Reminders'),
        }}
      />
    </ScreenSection>
  );
}
