import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { useFederation } from '../../hooks/useFederations';
import { useMatchingCourses } from '../../hooks/useMatchingCourses';
import { useToday } from '../../hooks/useToday';
import {
  COUNTDOWN_DAY_COUNT,
  getLicenceStatus,
  type Licence,
  type LicenceStatus,
} from '../../lib/licence/licence';
import { AppText } from '../AppText';
import { CardGroup } from '../Card';
import { IconTile } from '../IconTile';
import { Chevron, ListRow } from '../ListRow';
import { NavigationRow } from '../NavigationRow';

const TITLE_KEYS = {
  valid: 'licence.expiresIn',
  urgent: 'licence.expiresIn',
  today: 'licence.expiresToday',
  expired: 'licence.expiredCard',
} as const;

function renderDayCount({ state, remainingDayCount }: LicenceStatus): ReactNode {
  if (remainingDayCount <= 0) return <IconTile icon="alert-circle" tone="danger" />;
  return (
    <AppText
      variant="screenTitle"
      color={state === 'urgent' ? 'danger' : 'accentText'}
      style={styles.dayCount}
    >
      {remainingDayCount}
    </AppText>
  );
}

function CountdownRow({ licence, status }: { licence: Licence; status: LicenceStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branch = useFederation(licence.branchFederationId);
  const { openCount } = useMatchingCourses(licence);
  const detail =
    openCount > 0
      ? t('licence.openCount', { count: openCount })
      : t('licence.level', { level: licence.level });
  return (
    <ListRow
      leading={renderDayCount(status)}
      title={t(TITLE_KEYS[status.state], { count: Math.abs(status.remainingDayCount) })}
      subtitle={branch ? `${branch.branchName} · ${detail}` : detail}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Licence')}
    />
  );
}

interface LicenceCountdownCardProps {
  /** `feed` renders only from `COUNTDOWN_DAY_COUNT` days before expiry. `more` always renders. */
  placement: 'feed' | 'more';
  style?: StyleProp<ViewStyle>;
}

export function LicenceCountdownCard({ placement, style }: LicenceCountdownCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const licence = useStore(useAppModel().planner.licence);
  const status = licence && getLicenceStatus(licence.expiryDate, today);
  if (placement === 'feed' && (!status || status.remainingDayCount > COUNTDOWN_DAY_COUNT)) return null;

  return (
    <View style={style}>
      <CardGroup>
        {licence && status ? (
          <CountdownRow licence={licence} status={status} />
        ) : (
          <NavigationRow
            icon="ribbon"
            tone="accentText"
            title={t('licence.invitation.title')}
            subtitle={t('licence.invitation.subtitle')}
            onPress={() => navigation.navigate('LicenceForm')}
          />
        )}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  dayCount: { fontSize: 34, lineHeight: 38 },
});
