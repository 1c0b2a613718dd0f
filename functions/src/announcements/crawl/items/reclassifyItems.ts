import type { CrawlRun } from '../CrawlRun';
import { commitItems } from '../state/commitItems';
import { createItemRepository } from '../state/itemRepository';
import { PARTITIONS } from '../state/storedItem';
import { updateAnalysis } from './analyzeItems';

/** Analyses every stored item again, one partition at a time, with no request, `revisedAt` or push. */
export async function reclassifyItems({ federationId, store, state, logger }: CrawlRun): Promise<void> {
  let changedCount = 0;
  for (const partition of PARTITIONS) {
    const items = createItemRepository(federationId, store);
    for (const item of await items.findByField('partition', partition))
      updateAnalysis(item, state.repeatedText);
    changedCount += items.getChanges().length;
    await commitItems({ items, store });
  }
  logger.info('Announcements reclassified', { federationId, changedCount });
}
