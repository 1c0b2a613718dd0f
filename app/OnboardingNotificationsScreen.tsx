import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CardGroup } from '../components/Card';
import { StackHeader } from '../components/Header';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/Screen';
import { TrackHeading } from '../components/TrackHeading';
import { useAppModel } from '../contexts/AppModelContext';
import { useSettings } from '../hooks/useSettings';
import { runInBackground } from '../lib/async';

const NOTIFICATION_KINDS = [
  { key: 'announcements', icon: 'star', tone: 'accentText' },
  { key: 'documents', icon: 'library', tone: 'level' },
  { key: 'reminders', icon: 'alarm', tone: 'seminar' },
] as const;

export function OnboardingNotificationsScreen() {
  const { t } = useTranslation();
  const { notificationPermission } = useAppModel();
  const { updateSettings } = useSettings();
  const finishOnboarding = () => updateSettings({ hasFinishedOnboarding: true });

  function requestPermission(): void {
    runInBackground(
      'Requesting the notification permission',
      notificationPermission.requestPermission().finally(finishOnboarding),
    );
  }

  return (
    <Screen>
      <StackHeader title={t('settings.notifications.title')} />
      <ScreenScrollView>
        <TrackHeading
          icon="notifications"
          color="accentText"
          progress={0.6}
          title={t('onboarding.notifications.title')}
          message={t('onboarding.notifications.message')}
        />
        <CardGroup>
          {NOTIFICATION_KINDS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              title={t(`onboarding.notifications.${key}.title`)}
              subtitle={t(`onboarding.notifications.${key}.subtitle`)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('onboarding.notifications.allow')} onPress={requestPermission} />
        <Button
          label={t('onboarding.notifications.later')}
          variant="text"
          color="textSecondary"
          onPress={finishOnboarding}
        />
      </ScreenFooter>
    </Screen>
  );
}
