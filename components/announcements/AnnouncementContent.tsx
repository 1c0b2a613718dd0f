import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Announcement, Attachment } from '../../domain/announcement';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFederation } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { usePublicationLabel } from '../../hooks/usePublicationLabel';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { CardGroup } from '../Card';
import { StarButton } from '../federations/StarButton';
import { Icon, type IconName } from '../Icon';
import { FederationTile, IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { AnnouncementReminderButton } from '../reminders/AnnouncementReminderButton';
import { ScreenScrollView } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { SourceNotice } from '../SourceNotice';
import { AnnouncementChips } from './AnnouncementChips';
import { DeadlineCard } from './DeadlineCard';

const ATTACHMENT_ICONS: Record<Attachment['format'], IconName> = {
  pdf: 'document-text',
  word: 'document',
  excel: 'grid',
  image: 'image',
  other: 'attach',
};

function Byline({ announcement }: { announcement: Announcement }) {
  const federation = useFederation(announcement.federationId);
  const publicationLabel = usePublicationLabel(announcement, 'full');
  return (
    <View style={styles.byline}>
      <FederationTile federationId={announcement.federationId} size={48} />
      <View style={styles.bylineTexts}>
        <AppText variant="label">{federation?.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {publicationLabel}
        </AppText>
      </View>
      {federation && <StarButton federation={federation} />}
    </View>
  );
}

function AttachmentRow({ attachment: { title, url, format } }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { openWebPage } = useExternalActions();
  return (
    <ListRow
      title={title || t('announcement.untitledAttachment')}
      subtitle={t(`announcement.attachmentFormat.${format}`)}
      leading={<IconTile icon={ATTACHMENT_ICONS[format]} tone="general" />}
      trailing={<Icon name="open-outline" size={20} color="textMuted" />}
      onPress={() => openWebPage(url)}
    />
  );
}

export function AnnouncementContent({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { title, summary, deadline, attachments, revisedAt } = announcement;
  return (
    <ScreenScrollView>
      <Byline announcement={announcement} />
      <AppText role="heading" variant="heading" selectable style={styles.title}>
        {title}
      </AppText>
      <AnnouncementChips announcement={announcement} />
      {deadline && <DeadlineCard announcement={announcement} deadline={deadline} />}

      <SectionLabel label={t('announcement.summary')} />
      {summary ? (
        <AppText variant="reading" color="textSecondary" selectable>
          {summary}
        </AppText>
      ) : (
        <Banner
          icon="image"
          tone="general"
          title={t('announcement.noSummary.title')}
          message={t('announcement.noSummary.message')}
        />
      )}
      {revisedAt && (
        <AppText variant="caption" color="accentText">
          {t('announcement.revisedAt', { time: formatDate(revisedAt, 'd MMMM yyyy · HH:mm') })}
        </AppText>
      )}
      {!deadline && <AnnouncementReminderButton announcement={announcement} />}

      {attachments.length > 0 && (
        <>
          <SectionLabel label={t('announcement.attachments')} />
          <CardGroup>
            {attachments.map((attachment) => (
              <AttachmentRow key={attachment.url} attachment={attachment} />
            ))}
          </CardGroup>
        </>
      )}
      <SourceNotice />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bylineTexts: { flex: 1, gap: 2 },
  title: { fontSize: 24, lineHeight: 30 },
});
