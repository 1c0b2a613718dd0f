import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useFormatters } from '../../hooks/useFormatters';
import { isDownloadPending } from '../../lib/library/downloadQueue';
import { needsDownload } from '../../lib/library/localDocuments';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Downloads those of `documents` that are missing or outdated, and stops them. */
export function DownloadAllButton({ documents }: { documents: readonly LibraryDocument[] }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { library } = useAppModel();
  const { store, enqueueDownloads, cancelDownloads } = library.downloads;
  const localDocuments = useStore(library.localDocuments);
  const missingDocuments = documents.filter((document) =>
    needsDownload(document, localDocuments[document.id]),
  );
  const missingIds = missingDocuments.map(({ id }) => id);
  const pendingIds = useStore(
    store,
    useShallow((states) => missingIds.filter((id) => isDownloadPending(states[id]))),
  );
  const areAllRequested = useStore(store, (states) => missingIds.every((id) => states[id]));

  if (missingIds.length === 0) {
    return <Banner icon="checkmark-circle" tone="success" title={t('library.download.allDone')} />;
  }
  if (areAllRequested && pendingIds.length > 0) {
    return (
      <Button
        variant="secondary"
        icon="stop-circle-outline"
        label={t('library.download.cancelAll', { count: pendingIds.length })}
        onPress={() => cancelDownloads(pendingIds)}
      />
    );
  }
  const sizeBytes = missingDocuments.reduce((sum, document) => sum + document.sizeBytes, 0);
  return (
    <Button
      variant="secondary"
      icon="cloud-download-outline"
      label={t('library.download.all', { size: formatFileSize(sizeBytes) })}
      onPress={() => enqueueDownloads(missingIds)}
    />
  );
}
