import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { isSyncStale } from '../../lib/sync/syncStatus';
import { Banner } from '../Banner';
import { ScreenSection } from '../Screen';

/** Shows the time of the last sync while the phone is offline, the server is unreachable or the copy is stale. */
export function DataAgeBanner() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const model = useAppModel();
  const now = useNow();
  const isOnline = useStore(model.isOnline);
  const { lastSyncedAt } = useStore(model.syncStatus);
  const { isSyncing, hasSyncFailed, refreshCatalog } = useCatalogSync();

  const isDisconnected = !isOnline || hasSyncFailed;
  if (!lastSyncedAt || !(isDisconnected || isSyncStale(lastSyncedAt, now))) return null;
  return (
    <ScreenSection>
      <Banner
        icon={isDisconnected ? 'cloud-offline' : 'time'}
        title={t('common.dataAsOf', { time: formatDate(lastSyncedAt, 'dd.MM HH:mm') })}
        action={{ label: t('common.refresh'), isBusy: isSyncing, onPress: () => void refreshCatalog() }}
      />
    </ScreenSection>
  );
}
