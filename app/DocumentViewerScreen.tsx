import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { Screen, ScreenScrollView } from '../components/Screen';
import { ConnectionError } from '../components/sync/ConnectionError';
import { DocumentViewer } from '../components/viewer/DocumentViewer';
import { TextSkeleton } from '../components/viewer/TextSkeleton';
import { useAppModel } from '../contexts/AppModelContext';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { useDocument, useLocalDocument } from '../hooks/useDocuments';
import type { StackScreenProps } from './routes';

/** A notification or a link can name a document that has not synced yet, or that no longer exists. */
function MissingDocument({ isRemoved, onBrowse }: { isRemoved: boolean; onBrowse: () => void }) {
  const { t } = useTranslation();
  const isCatalogLoaded = useStore(useAppModel().catalog.documents, ({ isLoaded }) => isLoaded);
  const { isSyncing, hasSyncFailed, refreshCatalog } = useCatalogSync();
  const action = { label: t('library.browse'), onPress: onBrowse };

  if (isRemoved) {
    return (
      <EmptyState
        icon="archive"
        title={t('common.removedAtSource')}
        message={t('viewer.removed.noCopy')}
        action={action}
      />
    );
  }
  if (!isCatalogLoaded || isSyncing) return <TextSkeleton />;
  if (hasSyncFailed) return <ConnectionError onRetry={() => void refreshCatalog()} />;
  return (
    <EmptyState
      icon="document-text"
      title={t('viewer.notFound.title')}
      message={t('viewer.notFound.message')}
      action={action}
    />
  );
}

export function DocumentViewerScreen({ navigation, route }: StackScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const { documentId, tab, pageNumber, query } = route.params;
  const document = useDocument(documentId);
  const localDocument = useLocalDocument(documentId);

  if (!document || (document.removedAt && !localDocument)) {
    return (
      <Screen>
        <StackHeader title={document?.title ?? t('viewer.title')} />
        <ScreenScrollView>
          <MissingDocument
            isRemoved={document !== undefined}
            onBrowse={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  // A Search hit without a page matched only the title.
  const textQuery = pageNumber === undefined ? undefined : query;
  return (
    <DocumentViewer
      key={documentId}
      document={document}
      requestedTab={tab ?? (textQuery ? 'text' : undefined)}
      initialPageNumber={pageNumber}
      initialQuery={textQuery}
      onSelectTab={(nextTab) => navigation.setParams({ tab: nextTab, query: undefined })}
    />
  );
}
