import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { useColors } from '../../contexts/ThemeContext';
import type { Announcement } from '../../domain/announcement';
import { useFederation } from '../../hooks/useFederations';
import { useNow } from '../../hooks/useNow';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { usePublicationLabel } from '../../hooks/usePublicationLabel';
import { createUnreadPredicate } from '../../lib/feed/readState';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FederationTile } from '../IconTile';
import { SpringPressable } from '../SpringPressable';
import { AnnouncementChips } from './AnnouncementChips';
import { SaveButton } from './SaveButton';

function UnreadDot({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const isUnread = useStore(useAppModel().readIds, (readIds) =>
    createUnreadPredicate(readIds, now)(announcement),
  );
  return (
    isUnread && (
      <View
        role="img"
        aria-label={t('announcement.unread')}
        style={[styles.unreadDot, { backgroundColor: colors.accent }]}
      />
    )
  );
}

interface AnnouncementCardProps {
  announcement: Announcement;
  /** The card follows the finger during a swipe, so the release would otherwise count as a tap. */
  isSwiping?: boolean;
}

/** Its parts subscribe to their own saved and read state, so a change to one card re-renders no other. */
export const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
  isSwiping,
}: AnnouncementCardProps) {
  const { id, federationId, title, summary } = announcement;
  const federation = useFederation(federationId);
  const publicationLabel = usePublicationLabel(announcement, 'relative');
  const openAnnouncement = useOpenAnnouncement();

  function handlePress(): void {
    if (!isSwiping) openAnnouncement(id);
  }

  return (
    <View>
      <SpringPressable role="link" pressedScale={0.98} onPress={handlePress}>
        <Card style={styles.card}>
          <View style={styles.byline}>
            <FederationTile federationId={federationId} size={32} />
            <View style={styles.bylineTexts}>
              <AppText variant="label" style={styles.branchName}>
                {federation?.branchName}
              </AppText>
              <View style={styles.publication}>
                <AppText variant="caption" color="textMuted">
                  {publicationLabel}
                </AppText>
                <UnreadDot announcement={announcement} />
              </View>
            </View>
          </View>
          <View style={styles.texts}>
            <AppText variant="cardTitle" numberOfLines={4}>
              {title}
            </AppText>
            {summary !== '' && (
              <AppText color="textSecondary" numberOfLines={2}>
                {summary}
              </AppText>
            )}
          </View>
          <AnnouncementChips announcement={announcement} hasDeadlineChip />
        </Card>
      </SpringPressable>
      <SaveButton announcement={announcement} isPlain style={styles.saveButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 9, paddingVertical: 14 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 36 },
  bylineTexts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 9 },
  branchName: { flexShrink: 1 },
  publication: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  unreadDot: { width: 8, height: 8, borderRadius: 4 },
  texts: { gap: 3 },
  saveButton: { position: 'absolute', top: 8, right: 5 },
});
