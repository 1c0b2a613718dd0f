import { useTranslation } from 'react-i18next';
import type { LibraryDocument } from '../../domain/document';
import { useLocalDocument } from '../../hooks/useDocuments';
import { useExternalActions } from '../../hooks/useExternalActions';
import { Button } from '../Button';
import { DownloadMessage } from './DownloadMessage';
import { PdfPane } from './PdfPane';
import { TextPane } from './TextPane';
import { ViewerMessage } from './ViewerMessage';

interface ContentPaneProps {
  document: LibraryDocument;
  tab: 'file' | 'text';
  pageNumber: number;
  initialQuery: string;
  onPageChange: (pageNumber: number) => void;
  onShowPages: () => void;
}

/** The downloaded copy as pages or as text, or the reason why it cannot be shown. */
export function ContentPane({
  document,
  tab,
  pageNumber,
  initialQuery,
  onPageChange,
  onShowPages,
}: ContentPaneProps) {
  const { t } = useTranslation();
  const { openWebPage } = useExternalActions();
  const localDocument = useLocalDocument(document.id);
  if (!localDocument) return <DownloadMessage document={document} />;

  const { localPath, snapshot } = localDocument;
  const { format, textStatus, pageCount } = snapshot;
  // A remembered page can be beyond the end of a shorter new version.
  const paneProps = { localDocument, pageNumber: Math.min(pageNumber, pageCount), onPageChange };

  if (tab === 'file' && textStatus !== 'encrypted') return <PdfPane key={localPath} {...paneProps} />;
  if (textStatus === 'available')
    return <TextPane key={localPath} initialQuery={initialQuery} {...paneProps} />;
  return (
    <ViewerMessage
      icon={textStatus === 'scanned' ? 'scan' : 'lock-closed'}
      title={t(`viewer.${textStatus}.title`)}
      message={t(`viewer.${textStatus}.message`)}
    >
      {textStatus === 'scanned' && format === 'pdf' ? (
        <Button label={t('viewer.scanned.action')} onPress={onShowPages} />
      ) : (
        <Button label={t('viewer.download.openInBrowser')} onPress={() => openWebPage(document.fileUrl)} />
      )}
    </ViewerMessage>
  );
}
