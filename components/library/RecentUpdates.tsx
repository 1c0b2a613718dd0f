import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { GAP, RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { useColors } from '../../contexts/ThemeContext';
import type { LibraryDocument } from '../../domain/document';
import { useFederation, useFollowedIds } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { describeChange } from '../../lib/library/changeSummary';
import { selectRecentUpdates } from '../../lib/library/documentSelection';
import { AppText } from '../AppText';
import { FederationTile } from '../IconTile';
import { SectionLabel } from '../SectionLabel';
import { SpringPressable } from '../SpringPressable';

const CARD_WIDTH = 226;
/** Leaves the edge of the next card in view. */
const MAX_CARD_WIDTH_RATIO = 0.82;

function UpdateCard({ document, width }: { document: LibraryDocument; width: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const now = useNow();
  const { id, federationId, title, changeSummary, changedAt } = document;
  const federation = useFederation(federationId);
  return (
    <SpringPressable
      pressedScale={0.97}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: id, tab: 'changes' })}
      style={[styles.card, { width, backgroundColor: useColors().surface }]}
    >
      <View style={styles.federation}>
        <FederationTile federationId={federationId} size={32} />
        <AppText variant="label" numberOfLines={1} style={styles.branchName}>
          {federation?.branchName}
        </AppText>
      </View>
      <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" weight="bold" color="accentText">
        {describeChange(t, changeSummary)}
        {changedAt && ` · ${formatRelativeDay(changedAt, now)}`}
      </AppText>
    </SpringPressable>
  );
}

/** The recently updated ones among `documents`. Renders nothing when there are none. */
export function RecentUpdates({ documents }: { documents: readonly LibraryDocument[] }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const localDocuments = useStore(useAppModel().library.localDocuments);
  const updates = selectRecentUpdates(documents, {
    localDocuments,
    followedIds: useFollowedIds(),
    now: useNow(),
  });
  if (updates.length === 0) return null;

  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), width * MAX_CARD_WIDTH_RATIO);
  return (
    <View>
      <SectionLabel label={t('library.recentlyUpdated')} icon="sync" color="accentText" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {updates.map((document) => (
          <UpdateCard key={document.id} document={document} width={cardWidth} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SCREEN_MARGIN },
  cards: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
  card: {
    flexGrow: 1,
    gap: 9,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  federation: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  branchName: { flex: 1 },
  title: { flexGrow: 1 },
});
