import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { SearchButton, TabHeader } from '../../components/Header';
import { KindControl } from '../../components/library/KindControl';
import { LibraryFederationRow } from '../../components/library/LibraryFederationRow';
import { RecentUpdates } from '../../components/library/RecentUpdates';
import { LIST_CONTENT_STYLE, Screen, ScreenSection } from '../../components/Screen';
import { RowListSkeleton } from '../../components/Skeleton';
import { CatalogPlaceholder } from '../../components/sync/CatalogPlaceholder';
import { DataAgeBanner } from '../../components/sync/DataAgeBanner';
import { useAppModel } from '../../contexts/AppModelContext';
import type { DocumentKind } from '../../domain/document';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { useAvailableDocuments } from '../../hooks/useDocuments';
import { useFederations, useFollowedIds } from '../../hooks/useFederations';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { createFederationRows, type FederationRowData } from '../../lib/library/federationRows';

function EmptyLibrary() {
  const { t } = useTranslation();
  const { refreshCatalog } = useCatalogSync();
  return (
    <CatalogPlaceholder collection="documents" skeleton={<RowListSkeleton rowCount={9} />}>
      <EmptyState
        icon="library"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        action={{ label: t('common.refresh'), onPress: () => void refreshCatalog() }}
      />
    </CatalogPlaceholder>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<FederationRowData>>(null);
  const [kind, setKind] = useState<DocumentKind>('regulation');
  const localDocuments = useStore(useAppModel().library.localDocuments);
  const documents = useAvailableDocuments();
  const documentsOfKind = documents.filter((document) => document.kind === kind);
  const rows = createFederationRows(useFederations(), useFollowedIds(), documentsOfKind, localDocuments);
  useScrollToTop(listRef);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Library')}>
        <SearchButton />
      </TabHeader>
      <DataAgeBanner />
      <ScreenSection>
        <KindControl documents={documents} kind={kind} onSelect={setKind} />
      </ScreenSection>
      <FlashList
        ref={listRef}
        data={documents.length > 0 ? rows : []}
        keyExtractor={({ federation }) => federation.id}
        renderItem={({ item }) => <LibraryFederationRow {...item} kind={kind} />}
        ListHeaderComponent={<RecentUpdates documents={documentsOfKind} />}
        ListEmptyComponent={EmptyLibrary}
        refreshControl={useSyncRefreshControl()}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
