import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { SourceProblemBanner } from '../components/federations/SourceProblemBanner';
import { SearchButton, StackHeader } from '../components/Header';
import { DocumentList } from '../components/library/DocumentList';
import { DownloadAllButton } from '../components/library/DownloadAllButton';
import { FederationHeading } from '../components/library/FederationHeading';
import { KindControl } from '../components/library/KindControl';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/Screen';
import { RowListSkeleton } from '../components/Skeleton';
import { CatalogPlaceholder } from '../components/sync/CatalogPlaceholder';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { GAP } from '../constants/theme';
import type { DocumentKind } from '../domain/document';
import type { Federation } from '../domain/federation';
import { useAvailableDocuments } from '../hooks/useDocuments';
import { useExternalActions } from '../hooks/useExternalActions';
import { useFederation } from '../hooks/useFederations';
import { useNow } from '../hooks/useNow';
import { useSyncRefreshControl } from '../hooks/useSyncRefreshControl';
import { sortDocuments } from '../lib/library/documentSelection';
import type { StackScreenProps } from './routes';

interface FederationDocumentsProps {
  federation: Federation;
  kind: DocumentKind;
  onSelectKind: (kind: DocumentKind) => void;
}

function FederationDocuments({ federation, kind, onSelectKind }: FederationDocumentsProps) {
  const { t } = useTranslation();
  const { openWebPage } = useExternalActions();
  const now = useNow();
  const { id, sourceUrl } = federation;
  const documents = sortDocuments(
    useAvailableDocuments().filter(({ federationId }) => federationId === id),
    now,
  );
  const documentsOfKind = documents.filter((document) => document.kind === kind);

  return (
    <>
      <DataAgeBanner />
      <DocumentList
        documents={documentsOfKind}
        refreshControl={useSyncRefreshControl()}
        ListHeaderComponent={
          <View style={styles.header}>
            <FederationHeading federation={federation} />
            <SourceProblemBanner federationIds={[id]} job="documents" />
            <KindControl documents={documents} kind={kind} onSelect={onSelectKind} />
          </View>
        }
        ListEmptyComponent={
          <CatalogPlaceholder collection="documents" skeleton={<RowListSkeleton />}>
            <EmptyState
              icon="library"
              title={t(`library.emptyKind.${kind}`)}
              message={t('library.emptyKind.message')}
              action={
                sourceUrl
                  ? { label: t('federations.openSite'), onPress: () => openWebPage(sourceUrl) }
                  : undefined
              }
            />
          </CatalogPlaceholder>
        }
      />
      {documents.length > 0 && (
        <ScreenFooter>
          <DownloadAllButton documents={documents} />
        </ScreenFooter>
      )}
    </>
  );
}

export function FederationDocumentsScreen({ navigation, route }: StackScreenProps<'FederationDocuments'>) {
  const { t } = useTranslation();
  const federation = useFederation(route.params.federationId);
  return (
    <Screen>
      <StackHeader title={t('common.tabs.Library')}>
        <SearchButton />
      </StackHeader>
      {federation ? (
        <FederationDocuments
          federation={federation}
          kind={route.params.kind ?? 'regulation'}
          onSelectKind={(kind) => navigation.setParams({ kind })}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="library"
            title={t('federations.noMatch.title')}
            message={t('library.unknownFederation')}
            action={{
              label: t('library.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
            }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
});
