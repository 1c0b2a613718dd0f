import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useDownloadState } from '../../hooks/useDocuments';
import { useExternalActions } from '../../hooks/useExternalActions';
import type { DownloadFailure } from '../../lib/library/downloadError';
import { describeDownload } from '../../lib/library/downloadStatus';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ViewerMessage } from './ViewerMessage';

const FAILURE_ICONS: Record<DownloadFailure, IconName> = {
  offline: 'cloud-offline',
  network: 'warning',
  cleartext: 'lock-open',
  invalidFile: 'warning',
  storage: 'server',
};

/** Takes the place of a document that is not downloaded. */
export function DownloadMessage({ document: { id, fileUrl } }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { startDownload, cancelDownloads } = useAppModel().library.downloads;
  const { openWebPage } = useExternalActions();
  const state = useDownloadState(id);

  if (state?.status === 'failed') {
    const isOffline = state.failure === 'offline';
    return (
      <ViewerMessage
        icon={FAILURE_ICONS[state.failure]}
        color={isOffline ? 'orange' : 'danger'}
        title={describeDownload(t, state)}
        message={t(`viewer.download.failure.${state.failure}`)}
      >
        <Button isCompact label={t('common.retry')} onPress={() => startDownload(id)} />
        {!isOffline && (
          <Button
            variant="secondary"
            isCompact
            label={t('viewer.download.openInBrowser')}
            onPress={() => openWebPage(fileUrl)}
          />
        )}
      </ViewerMessage>
    );
  }
  return (
    <ViewerMessage
      icon="cloud-download"
      progress={state?.status === 'downloading' ? state.progress : 0}
      title={state ? describeDownload(t, state) : t('viewer.download.title')}
      message={t('viewer.download.message')}
    >
      {state ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={() => cancelDownloads([id])} />
      ) : (
        <Button label={t('library.download.action')} onPress={() => startDownload(id)} />
      )}
    </ViewerMessage>
  );
}
