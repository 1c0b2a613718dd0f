import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useLocalDocument } from '../../hooks/useDocuments';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useShareDocument } from '../../hooks/useShareDocument';
import { needsDownload } from '../../lib/library/localDocuments';
import { getViewerTabs, type ViewerTab } from '../../lib/library/viewerNavigation';
import { StackHeader } from '../Header';
import { IconButton } from '../IconButton';
import { Screen, ScreenSection } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { DataAgeBanner } from '../sync/DataAgeBanner';
import { ChangesPane } from './ChangesPane';
import { ContentPane } from './ContentPane';
import { CopyStatusBanner } from './CopyStatusBanner';
import { ViewerFooter } from './ViewerFooter';

interface DocumentViewerProps {
  document: LibraryDocument;
  /** A tab that the document's format lacks is replaced by its first tab. */
  requestedTab?: ViewerTab;
  /** Defaults to the page that was last shown. */
  initialPageNumber?: number;
  initialQuery?: string;
  onSelectTab: (tab: ViewerTab) => void;
}

/** Downloads `document` when it is missing or outdated, and shows it. */
export function DocumentViewer({
  document,
  requestedTab,
  initialPageNumber,
  initialQuery = '',
  onSelectTab,
}: DocumentViewerProps) {
  const { t } = useTranslation();
  const { id } = document;
  const { downloads, lastPages } = useAppModel().library;
  const localDocument = useLocalDocument(id);
  const shareDocument = useShareDocument(document);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [pageNumber, setPageNumber] = useState(initialPageNumber ?? lastPages.getState()[id] ?? 1);

  const shouldDownload = needsDownload(document, localDocument);
  const tabs = getViewerTabs((localDocument?.snapshot ?? document).format);
  const tab = tabs.find((option) => option === requestedTab) ?? tabs[0];
  const isTypingQuery = tab === 'text' && isKeyboardVisible;
  const openDocument = () => onSelectTab(tabs[0]);

  useEffect(() => {
    if (shouldDownload) downloads.startDownload(id);
  }, [downloads, id, shouldDownload]);
  useEffect(
    () => void lastPages.updateState((state) => ({ ...state, [id]: pageNumber })),
    [lastPages, id, pageNumber],
  );

  function openPage(nextPageNumber: number): void {
    setPageNumber(nextPageNumber);
    openDocument();
  }

  return (
    <Screen>
      <StackHeader title={document.title}>
        <IconButton icon="share-outline" label={t('common.share')} onPress={shareDocument} />
      </StackHeader>
      {!isTypingQuery && (
        <ScreenSection>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`viewer.tab.${value}`) }))}
            selectedValue={tab}
            onSelect={onSelectTab}
          />
        </ScreenSection>
      )}
      {tab === 'changes' ? (
        <View style={styles.pane}>
          <DataAgeBanner />
          <ChangesPane document={document} onOpenPage={openPage} onOpenDocument={openDocument} />
        </View>
      ) : (
        <>
          {!isTypingQuery && <CopyStatusBanner document={document} />}
          <View style={styles.pane}>
            <ContentPane
              document={document}
              tab={tab}
              pageNumber={pageNumber}
              initialQuery={initialQuery}
              onPageChange={setPageNumber}
              onShowPages={openDocument}
            />
          </View>
        </>
      )}
      {!isTypingQuery && <ViewerFooter document={document} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
