import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { useColors } from '../../contexts/ThemeContext';
import { PUSH_TOPICS } from '../../domain/notification';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useSettings } from '../../hooks/useSettings';
import { toggleItem } from '../../lib/arrays';
import { runInBackground } from '../../lib/async';
import { Banner } from '../Banner';
import { CardGroup } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

interface SettingSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SettingSwitch({ label, isOn, onChange }: SettingSwitchProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.divider }}
      ios_backgroundColor={colors.divider}
      thumbColor={colors.switchThumb}
      style={styles.switch}
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const { notificationPermission } = useAppModel();
  const { settings, updateSettings } = useSettings();
  const { openSystemSettings } = useExternalActions();
  const permissionStatus = useStore(notificationPermission.store);
  const isPushOn = settings.isPushEnabled && permissionStatus === 'granted';

  function setPushEnabled(isPushEnabled: boolean): void {
    updateSettings({ isPushEnabled });
    if (!isPushEnabled) return;
    if (permissionStatus === 'denied') openSystemSettings();
    else
      runInBackground('Requesting the notification permission', notificationPermission.requestPermission());
  }

  return (
    <>
      <SectionLabel label={t('settings.notifications.title')} />
      {permissionStatus === 'denied' && (
        <Banner
          icon="notifications-off"
          tone="orange"
          title={t('settings.notifications.denied.title')}
          message={t('settings.notifications.denied.message')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <CardGroup>
        <ListRow
          title={t('settings.notifications.toggle')}
          subtitle={t('settings.notifications.toggleSubtitle')}
          leading={<IconTile icon="notifications" tone="course" />}
          accessory={
            <SettingSwitch
              label={t('settings.notifications.toggle')}
              isOn={isPushOn}
              onChange={setPushEnabled}
            />
          }
        />
        {isPushOn &&
          PUSH_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`settings.notifications.topic.${topic}`)}
              titleColor="textSecondary"
              accessory={
                <SettingSwitch
                  label={t(`settings.notifications.topic.${topic}`)}
                  isOn={!settings.mutedTopics.includes(topic)}
                  onChange={() => updateSettings({ mutedTopics: toggleItem(settings.mutedTopics, topic) })}
                />
              }
            />
          ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: 10 },
});
