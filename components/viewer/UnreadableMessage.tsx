import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useDownloadState } from '../../hooks/useDocuments';
import { Button } from '../Button';
import { DownloadMessage } from './DownloadMessage';
import { ViewerMessage } from './ViewerMessage';

/** Takes the place of a copy whose file is missing or corrupt. */
export function UnreadableMessage({ document }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { startDownload } = useAppModel().library.downloads;
  const downloadState = useDownloadState(document.id);
  if (downloadState) return <DownloadMessage document={document} />;
  return (
    <ViewerMessage
      icon="warning"
      color="danger"
      title={t('viewer.unreadable.title')}
      message={t('viewer.unreadable.message')}
    >
      <Button label={t('viewer.unreadable.action')} onPress={() => startDownload(document.id)} />
    </ViewerMessage>
  );
}
