import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFederation } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import {
  COUNTDOWN_DAY_COUNT,
  getLicenceStatus,
  type Licence,
  type LicenceStatus,
} from '../../lib/licence/licence';
import { formatTargetDate } from '../../lib/reminders/reminderTexts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { TrackOval } from '../TrackOval';

const OVAL_WIDTH = 300;

function Countdown({ state, remainingDayCount }: LicenceStatus) {
  const { t } = useTranslation();
  if (remainingDayCount <= 0) {
    return (
      <View style={styles.expiry}>
        <TrackOval progress={1} color="danger">
          <Icon name="alert-circle" size={48} color="danger" />
        </TrackOval>
        <AppText variant="cardTitle" color="danger" isCentered>
          {state === 'today'
            ? t('licence.expiresToday')
            : t('licence.expired', { count: -remainingDayCount })}
        </AppText>
      </View>
    );
  }

  const unit = t('licence.daysLeft', { count: remainingDayCount });
  return (
    <View accessible aria-label={`${remainingDayCount} ${unit}`}>
      <TrackOval
        width={OVAL_WIDTH}
        progress={Math.min(1, remainingDayCount / COUNTDOWN_DAY_COUNT)}
        color={state === 'urgent' ? 'danger' : 'accent'}
      >
        <AppText variant="display">{remainingDayCount}</AppText>
        <AppText variant="label" weight="semiBold" color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      </TrackOval>
    </View>
  );
}

export function LicenceSummary({ licence: { branchFederationId, level, expiryDate } }: { licence: Licence }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const branch = useFederation(branchFederationId);
  const levelLabel = t('licence.level', { level });
  return (
    <Card style={styles.card}>
      <Countdown {...getLicenceStatus(expiryDate, useToday())} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {branch ? `${branch.branchName} · ${levelLabel}` : levelLabel}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {formatTargetDate({ targetType: 'licence', targetDate: expiryDate }, t, formatters)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 20 },
  expiry: { gap: 14 },
  unit: { marginTop: -4 },
  texts: { gap: 2 },
});
