import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { useColors } from '../../contexts/ThemeContext';
import { webUrlSchema } from '../../domain/primitives';
import { useExternalActions } from '../../hooks/useExternalActions';
import { logFailure } from '../../lib/async';
import type { LocalDocument } from '../../lib/library/localDocuments';
import type { PageNavigator } from '../../services/library/PdfView';
import { PageIndicator } from './PageIndicator';
import { UnreadableMessage } from './UnreadableMessage';

interface PdfPaneProps {
  localDocument: LocalDocument;
  pageNumber: number;
  onPageChange: (pageNumber: number) => void;
}

export function PdfPane({ localDocument: { localPath, snapshot }, pageNumber, onPageChange }: PdfPaneProps) {
  const { PdfView } = useAppModel().services;
  const { background } = useColors();
  const { openWebPage } = useExternalActions();
  const navigatorRef = useRef<PageNavigator>(null);
  const [pageCount, setPageCount] = useState(snapshot.pageCount);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    logFailure(`Rendering localPath=${localPath}`, error);
    setHasFailed(true);
  }

  function handleLinkPress(url: string): void {
    if (webUrlSchema.safeParse(url).success) openWebPage(url);
  }

  function goToPage(nextPageNumber: number): void {
    navigatorRef.current?.goToPage(nextPageNumber);
    onPageChange(nextPageNumber);
  }

  if (hasFailed) return <UnreadableMessage document={snapshot} />;
  return (
    <>
      <PdfView
        ref={navigatorRef}
        path={localPath}
        initialPageNumber={pageNumber}
        backgroundColor={background}
        onLoad={setPageCount}
        onPageChange={onPageChange}
        onLinkPress={handleLinkPress}
        onError={handleError}
      />
      <PageIndicator
        pageNumber={pageNumber}
        pageCount={pageCount}
        onSelect={goToPage}
        style={styles.indicator}
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', right: SCREEN_MARGIN, bottom: GAP },
});
