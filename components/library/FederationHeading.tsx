import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { Federation } from '../../domain/federation';
import { useDayAndTime } from '../../hooks/useDayAndTime';
import { AppText } from '../AppText';
import { StarButton } from '../federations/StarButton';
import { FederationTile } from '../IconTile';

export function FederationHeading({ federation }: { federation: Federation }) {
  const { t } = useTranslation();
  const { sourceStatuses } = useStore(useAppModel().syncStatus);
  const time = useDayAndTime(sourceStatuses[federation.id]?.documents?.lastSuccessAt);
  return (
    <View style={styles.row}>
      <FederationTile federationId={federation.id} size={60} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {federation.branchName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {time ? t('library.lastChecked', { time }) : federation.name}
        </AppText>
      </View>
      <StarButton federation={federation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginLeft: 14 },
});
