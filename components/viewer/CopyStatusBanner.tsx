import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useDownloadState, useLocalDocument } from '../../hooks/useDocuments';
import { isDownloadPending } from '../../lib/library/downloadQueue';
import { describeDownload } from '../../lib/library/downloadStatus';
import { needsDownload } from '../../lib/library/localDocuments';
import { Banner } from '../Banner';
import { ScreenSection } from '../Screen';

/** Warns that the downloaded copy is no longer what the federation publishes. */
export function CopyStatusBanner({ document }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { startDownload, cancelDownloads } = useAppModel().library.downloads;
  const localDocument = useLocalDocument(document.id);
  const state = useDownloadState(document.id);

  if (document.removedAt) {
    return (
      <ScreenSection>
        <Banner
          icon="archive"
          tone="danger"
          title={t('common.removedAtSource')}
          message={t('viewer.removed.copy')}
        />
      </ScreenSection>
    );
  }
  if (!localDocument || !needsDownload(document, localDocument)) return null;

  const isOffline = state?.status === 'failed' && state.failure === 'offline';
  const statusMessage = state && t('viewer.newVersion', { status: describeDownload(t, state) });
  const action = isDownloadPending(state)
    ? { label: t('common.cancel'), onPress: () => cancelDownloads([document.id]) }
    : { label: t('library.download.action'), onPress: () => startDownload(document.id) };
  return (
    <ScreenSection>
      <Banner
        icon="sync"
        title={t('viewer.outdated')}
        message={isOffline ? t('viewer.newVersionOffline') : statusMessage}
        action={isOffline ? undefined : action}
      />
    </ScreenSection>
  );
}
