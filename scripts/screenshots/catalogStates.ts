import { createStoredEntry, type PreviewSession } from '../../dev/preview/previewSession';
import { SYNC_STATUS_STORE } from '../../lib/sync/syncStatus';
import { SAMPLE_FOLLOWS, type Scenario } from './scenario';

export const waitForSync = ({ waitForFirstSync }: PreviewSession) => waitForFirstSync();
export const waitForSkeleton = ({ page }: PreviewSession) => page.getByRole('progressbar').first().waitFor();
export const waitForRetry = ({ waitForText, t }: PreviewSession) => waitForText(t('common.retry'));

/** The states that every list of synced records has. */
export function createCatalogScenarios(path: string): Scenario[] {
  return [
    { name: path, path, storage: SAMPLE_FOLLOWS, reachState: waitForSync },
    { name: `${path}-loading`, path, network: 'hanging', reachState: waitForSkeleton },
    {
      name: `${path}-empty`,
      path,
      // A phone whose last sync succeeded and found nothing.
      network: 'hanging',
      storage: createStoredEntry(SYNC_STATUS_STORE, {
        lastSyncedAt: new Date().toISOString(),
        sourceStatuses: {},
      }),
      reachState: ({ waitForText, t }) => waitForText(t('common.refresh')),
    },
    { name: `${path}-first-launch-offline`, path, network: 'offline', reachState: waitForRetry },
    {
      name: `${path}-offline`,
      path,
      storage: SAMPLE_FOLLOWS,
      async reachState({ waitForFirstSync, setNetwork }) {
        await waitForFirstSync();
        await setNetwork('offline');
      },
    },
  ];
}
