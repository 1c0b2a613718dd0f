import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { useLocalDocument } from '../../hooks/useDocuments';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ScreenScrollView, ScreenSection } from '../Screen';
import { CardListSkeleton } from '../Skeleton';
import { ConnectionError } from '../sync/ConnectionError';
import { RevisionList } from './RevisionList';
import { ViewerMessage } from './ViewerMessage';

interface ChangesPaneProps {
  document: LibraryDocument;
  onOpenPage: (pageNumber: number) => void;
  onOpenDocument: () => void;
}

function ChangesSkeleton() {
  return (
    <ScreenScrollView>
      <CardListSkeleton />
    </ScreenScrollView>
  );
}

function ChangeHistory({ document, onOpenPage }: Omit<ChangesPaneProps, 'onOpenDocument'>) {
  const { t } = useTranslation();
  const { library } = useAppModel();
  const readableHash = useLocalDocument(document.id)?.downloadedHash ?? document.contentHash;
  const query = useQuery({
    queryKey: ['revisions', document.id, document.contentHash],
    queryFn: () => library.loadRevisions(document),
    refetchOnReconnect: true,
  });
  const revisions = query.data ?? [];
  const retryFetch = () => void query.refetch();

  if (revisions.length === 0) {
    if (query.isFetching) return <ChangesSkeleton />;
    return (
      <ScreenScrollView>
        <ConnectionError onRetry={retryFetch} />
      </ScreenScrollView>
    );
  }
  return (
    <>
      {!revisions.some(({ contentHash }) => contentHash === document.contentHash) && (
        <ScreenSection>
          <Banner
            icon="cloud-offline"
            title={t('viewer.changes.latestMissing')}
            action={{ label: t('common.refresh'), isBusy: query.isFetching, onPress: retryFetch }}
          />
        </ScreenSection>
      )}
      <RevisionList revisions={revisions} readableHash={readableHash} onOpenPage={onOpenPage} />
    </>
  );
}

export function ChangesPane({ document, onOpenPage, onOpenDocument }: ChangesPaneProps) {
  const { t } = useTranslation();
  const { isSyncing } = useCatalogSync();

  if (document.changedAt) return <ChangeHistory document={document} onOpenPage={onOpenPage} />;
  // A push can open this tab before the sync has delivered the change that it announces.
  if (isSyncing) return <ChangesSkeleton />;
  return (
    <ViewerMessage
      icon="shield-checkmark"
      color="success"
      title={t('viewer.changes.empty.title')}
      message={t('viewer.changes.empty.message')}
    >
      <Button label={t('viewer.changes.empty.action')} onPress={onOpenDocument} />
    </ViewerMessage>
  );
}
