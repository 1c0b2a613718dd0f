import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryDocument } from '../../domain/document';
import { useDownloadState, useLocalDocument } from '../../hooks/useDocuments';
import { useFederation } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { isDocumentUpdated } from '../../lib/library/documentSelection';
import type { DownloadState } from '../../lib/library/downloadQueue';
import { describeDownload } from '../../lib/library/downloadStatus';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FederationTile, IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { DownloadButton } from './DownloadButton';

interface DocumentRowProps {
  document: LibraryDocument;
  /** Names the federation, for a list that mixes several. */
  showsFederation?: boolean;
  /** Called before the viewer opens. */
  onOpen?: () => void;
}

function DownloadStatus({ state }: { state: DownloadState }) {
  const { t } = useTranslation();
  const failure = state.status === 'failed' ? state.failure : undefined;
  const failureColor = failure === 'offline' ? 'orange' : 'danger';
  return (
    <>
      {state.status === 'downloading' && <ProgressBar progress={state.progress} style={styles.progress} />}
      <AppText variant="caption" color={failure ? failureColor : 'textMuted'}>
        {describeDownload(t, state)}
        {(failure === 'storage' || failure === 'cleartext') && ` ${t(`library.download.cause.${failure}`)}`}
      </AppText>
    </>
  );
}

function DocumentDetails({ document, showsFederation }: DocumentRowProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { id, format, pageCount, sizeBytes, textStatus, removedAt } = document;
  const federation = useFederation(document.federationId);
  const downloadState = useDownloadState(id);
  const isUpdated = isDocumentUpdated(document, useLocalDocument(id), useNow()) && !removedAt;
  const hasChip = isUpdated || removedAt !== undefined;
  const facts = [
    showsFederation && federation?.branchName,
    t(`library.format.${format}`),
    textStatus !== 'available' && t(`library.textStatus.${textStatus}`),
    format === 'pdf' &&
      textStatus === 'available' &&
      !hasChip &&
      t('library.pageCount', { count: pageCount }),
    format !== 'html' && !showsFederation && formatFileSize(sizeBytes),
  ];

  return (
    <>
      <View style={[styles.details, hasChip && styles.detailsWithChip]}>
        {isUpdated && <Chip label={t('common.updated')} tone="accentText" icon="sync" />}
        {removedAt !== undefined && <Chip label={t('common.removedAtSource')} tone="danger" />}
        {!downloadState && (
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      {downloadState && <DownloadStatus state={downloadState} />}
    </>
  );
}

export const DocumentRow = memo(function DocumentRow({
  document,
  showsFederation,
  onOpen,
}: DocumentRowProps) {
  const navigation = useNavigation();

  function openViewer(): void {
    onOpen?.();
    navigation.navigate('DocumentViewer', { documentId: document.id });
  }

  return (
    <ListRow
      title={document.title}
      leading={
        showsFederation ? (
          <FederationTile federationId={document.federationId} />
        ) : (
          <IconTile icon={document.format === 'html' ? 'globe-outline' : 'document-text'} tone="general" />
        )
      }
      accessory={<DownloadButton document={document} />}
      onPress={openViewer}
    >
      <DocumentDetails document={document} showsFederation={showsFederation} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
  detailsWithChip: { marginTop: 2 },
  progress: { marginVertical: 2 },
});
