import type { DocumentWrite } from '../../../catalog/CatalogStore';
import { createOutboxWrite } from '../../../notifications/pushRequest';
import type { CrawlRun } from '../CrawlRun';
import type { PlannedPush } from '../planPushes';

const ITEMS_PER_COMMIT = 50;

/**
 * Commits the changed items in batches, each with the pushes that its items cause. `finalWrites` go into the last
 * batch: if an earlier one fails, the next run starts from the old state and finds what is still missing.
 */
export async function commitItems(
  { items, store }: Pick<CrawlRun, 'items' | 'store'>,
  pushes: readonly PlannedPush[] = [],
  finalWrites: readonly DocumentWrite[] = [],
): Promise<void> {
  const remainingChanges = items.getChanges();
  do {
    const batch = remainingChanges.splice(0, ITEMS_PER_COMMIT);
    const ids = new Set(batch.map(({ current }) => current.announcement.id));
    const { catalogChanges, writes } = items.createChangeSet(batch);
    for (const { announcementId, request } of pushes) {
      if (ids.has(announcementId)) writes.push(createOutboxWrite(request));
    }
    if (remainingChanges.length === 0) writes.push(...finalWrites);
    if (writes.length > 0) await store.commitChanges({ catalogChanges, writes });
  } while (remainingChanges.length > 0);
}
