import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LicenceCountdownCard } from '../../components/licence/LicenceCountdownCard';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SpringPressable } from '../../components/SpringPressable';
import { GAP, type Tone } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { useFollowedIds } from '../../hooks/useFederations';
import { useFollowCounter } from '../../hooks/useFollowCounter';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePendingReminders } from '../../hooks/usePendingReminders';
import { useSubscriptionLabel } from '../../hooks/useSubscriptionLabel';
import { createUnreadPredicate } from '../../lib/feed/readState';
import { selectRefereeAnnouncements } from '../../lib/feed/refereeSelection';
import type { TabScreenProps } from '../routes';

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, title, subtitle, onPress }: ShortcutProps) {
  return (
    <SpringPressable pressedScale={0.97} onPress={onPress} style={styles.shortcut}>
      <Card style={styles.shortcutCard}>
        <IconTile icon={icon} tone={tone} size={44} />
        <AppText variant="cardTitle" style={styles.shortcutTitle}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </Card>
    </SpringPressable>
  );
}

function useUnreadRefereeCount(): number {
  const model = useAppModel();
  const { records } = useStore(model.catalog.announcements);
  const followedIds = useFollowedIds();
  const isUnread = createUnreadPredicate(useStore(model.readIds), useNow());
  const announcements = useMemo(
    () => selectRefereeAnnouncements(records, 'all', followedIds),
    [records, followedIds],
  );
  return announcements.filter(isUnread).length;
}

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const followCounter = useFollowCounter();
  const unreadRefereeCount = useUnreadRefereeCount();
  const savedCount = useStore(useAppModel().savedItems).length;
  const [nextReminder] = usePendingReminders();
  const subscriptionLabel = useSubscriptionLabel();

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.More')} />
      <ScreenScrollView>
        <LicenceCountdownCard placement="more" />
        <View style={styles.grid}>
          <Shortcut
            icon="star"
            tone="accentText"
            title={t('federations.title')}
            subtitle={followCounter}
            onPress={() => navigation.navigate('Federations')}
          />
          <Shortcut
            icon={{ glyph: 'whistle' }}
            tone="referee"
            title={t('feed.referee.title')}
            subtitle={t('more.newCount', { count: unreadRefereeCount })}
            onPress={() => navigation.navigate('Referee')}
          />
          <Shortcut
            icon="bookmark"
            tone="course"
            title={t('feed.saved.title')}
            subtitle={t('more.savedCount', { count: savedCount })}
            onPress={() => navigation.navigate('Saved')}
          />
          <Shortcut
            icon="alarm"
            tone="seminar"
            title={t('more.reminders')}
            subtitle={
              nextReminder
                ? t('more.nextReminder', { date: formatDate(nextReminder.fireAt, 'd MMM') })
                : t('more.noReminder')
            }
            onPress={() => navigation.navigate('Reminders')}
          />
        </View>
        <CardGroup>
          <NavigationRow
            icon="diamond"
            tone="accentText"
            title={t('paywall.title')}
            subtitle={subscriptionLabel ?? t('more.premiumSubtitle')}
            onPress={() => navigation.navigate('Paywall')}
          />
          <NavigationRow
            icon="settings"
            tone="general"
            title={t('settings.title')}
            subtitle={t('more.settingsSubtitle')}
            onPress={() => navigation.navigate('Settings')}
          />
        </CardGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('common.independenceNotice')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  // A shortcut whose text needs more than half of the width takes a whole row.
  shortcut: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: GAP / 2 },
  shortcutCard: { flexGrow: 1, paddingVertical: 14, paddingRight: 4 },
  shortcutTitle: { marginTop: 9 },
});
