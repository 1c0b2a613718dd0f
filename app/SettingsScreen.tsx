import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { CardGroup } from '../components/Card';
import { StackHeader } from '../components/Header';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Logo } from '../components/Logo';
import { NavigationRow } from '../components/NavigationRow';
import { Screen, ScreenScrollView } from '../components/Screen';
import { SectionLabel } from '../components/SectionLabel';
import { SegmentedControl } from '../components/SegmentedControl';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { StorageSettings } from '../components/settings/StorageSettings';
import { useAppModel } from '../contexts/AppModelContext';
import { FREE_FOLLOW_LIMIT } from '../domain/subscription';
import { useFormatters } from '../hooks/useFormatters';
import { useSettings } from '../hooks/useSettings';
import { useSubscriptionLabel } from '../hooks/useSubscriptionLabel';
import { LANGUAGE_SETTINGS } from '../lib/i18n/language';
import { THEME_SETTINGS } from '../lib/settings';
import type { StackScreenProps } from './routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { services, syncStatus } = useAppModel();
  const { lastSyncedAt } = useStore(syncStatus);
  const { settings, updateSettings } = useSettings();
  const subscriptionLabel = useSubscriptionLabel();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <SectionLabel label={t('settings.subscription')} />
        <CardGroup>
          <NavigationRow
            icon="diamond"
            tone="accentText"
            title={t(subscriptionLabel ? 'paywall.title' : 'settings.freePlan')}
            subtitle={subscriptionLabel ?? t('settings.freePlanSubtitle', { limit: FREE_FOLLOW_LIMIT })}
            onPress={() => navigation.navigate('Paywall')}
          />
        </CardGroup>

        <NotificationSettings />

        <SectionLabel label={t('settings.theme.title')} />
        <SegmentedControl
          options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          selectedValue={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
        />
        <SectionLabel label={t('settings.language.title')} />
        <SegmentedControl
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          selectedValue={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />

        <StorageSettings />

        <SectionLabel label={t('settings.data')} />
        <CardGroup>
          <ListRow
            title={t('settings.lastSync')}
            subtitle={
              lastSyncedAt ? formatDate(lastSyncedAt, 'd MMMM yyyy · HH:mm') : t('settings.neverSynced')
            }
            leading={<IconTile icon="sync" tone="success" />}
          />
          <NavigationRow
            icon="pulse"
            tone="orange"
            title={t('federations.sourceStatus.title')}
            subtitle={t('settings.sourceStatusSubtitle')}
            onPress={() => navigation.navigate('SourceStatus')}
          />
          <NavigationRow
            icon="shield-checkmark"
            tone="level"
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </CardGroup>

        <View style={styles.about}>
          <Logo size={36} />
          <AppText variant="label" isCentered>
            {t('settings.version', { version: services.device.appVersion })}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('common.independenceNotice')}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: 6, paddingTop: 12 },
});
