import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppModel } from '../contexts/AppModelContext';
import type { LibraryDocument } from '../domain/document';
import { logFailure } from '../lib/async';
import { needsDownload } from '../lib/library/localDocuments';
import { getShareOptions } from '../lib/library/sharing';
import { useLocalDocument } from './useDocuments';

/** Shares the downloaded file. A web page, and a file that is missing or outdated, are shared as a link. */
export function useShareDocument(document: LibraryDocument): () => void {
  const { t } = useTranslation();
  const { services, toasts } = useAppModel();
  const localDocument = useLocalDocument(document.id);

  function shareDocument(): Promise<void> {
    if (
      !localDocument ||
      localDocument.snapshot.format === 'html' ||
      needsDownload(document, localDocument)
    ) {
      return services.device.shareText(`${document.title}\n${document.fileUrl}`);
    }
    const options = getShareOptions(document.title, localDocument.snapshot.format);
    return services.documentFiles.shareFile(localDocument.localPath, options);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareDocument,
    onError(error) {
      logFailure(`Sharing documentId=${document.id}`, error);
      toasts.showToast({ message: t('common.openFailed'), isError: true });
    },
  });
  return () => {
    // Android rejects a second share request while the first is open.
    if (!isPending) mutate();
  };
}
