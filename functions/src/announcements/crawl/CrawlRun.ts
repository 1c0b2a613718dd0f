import type { JobContext } from '../../jobs/FederationJob';
import type { RegistryEntry } from '../../sources/registry';
import type { CrawlState } from './state/crawlState';
import type { ItemRepository } from './state/itemRepository';

/** What the stages of one run for one federation share. */
export interface CrawlRun extends JobContext {
  entry: RegistryEntry;
  federationId: string;
  /** The start of the run. */
  now: Date;
  /** The state that the previous run committed. */
  state: Readonly<CrawlState>;
  items: ItemRepository;
  /** True once the run must stop sending optional requests to commit before the task's timeout. */
  isOutOfTime: () => boolean;
}
