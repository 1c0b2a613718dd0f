import type { CacheValidators } from '../../../http/HttpClient';
import type { Article } from '../../article';
import { EXTRACTOR_VERSION } from '../../extraction/contentHash';
import { computeFingerprint } from '../content/articleContent';
import { checkAttachedFiles } from '../content/attachedFiles';
import type { CrawlRun } from '../CrawlRun';
import { setContent, setPublicationTime, type StoredItem } from '../state/storedItem';
import { analyzeItem } from './analyzeItems';

/** The content of `item` as one route gave it in this run. */
export interface Reading {
  item: StoredItem;
  route: string;
  article: Article;
  validators?: CacheValidators;
}

const MIN_TEMPLATE_CHANGE_COUNT = 3;

/** A baseline of another extractor version is not comparable, and counts as absent. */
export function findBaseline({ baselines }: StoredItem, route: string) {
  return baselines.find(
    (baseline) => baseline.route === route && baseline.extractorVersion === EXTRACTOR_VERSION,
  );
}

export function setBaseline({ item, route, article, validators }: Reading): void {
  const baseline = {
    route,
    hash: computeFingerprint(article),
    extractorVersion: EXTRACTOR_VERSION,
    validators,
  };
  const index = item.baselines.findIndex((other) => other.route === route);
  item.baselines = index < 0 ? [...item.baselines, baseline] : item.baselines.with(index, baseline);
}

export function differsFromBaseline({ item, route, article }: Reading): boolean {
  const baseline = findBaseline(item, route);
  return baseline !== undefined && baseline.hash !== computeFingerprint(article);
}

/** When most items change at once, the site's template changed and its announcements did not. */
export function isTemplateChange(readings: readonly Reading[], comparedCount: number): boolean {
  const changedCount = readings.filter(differsFromBaseline).length;
  return changedCount >= MIN_TEMPLATE_CHANGE_COUNT && changedCount > comparedCount / 2;
}

/** Makes `reading` the item's content and the baseline of its route. */
export async function adoptReading(reading: Reading, run: CrawlRun): Promise<void> {
  const { item, route, article } = reading;
  setContent(item, article);
  setPublicationTime(item, article.publishedAt);
  setBaseline(reading);
  item.contentRoute = route;
  await checkAttachedFiles(item, run);
}

async function applyRevision(reading: Reading, run: CrawlRun): Promise<void> {
  // The other routes will show the same edit. Without a baseline they do not report it again.
  reading.item.baselines = [];
  await adoptReading(reading, run);
  reading.item.announcement.revisedAt = run.now.toISOString();
}

/** Neither a template nor a counter moves a deadline, so such a change is always an edit. */
export function movesDeadline({ item, route, article }: Reading, { state }: CrawlRun): boolean {
  const previousDeadline = item.announcement.deadline;
  if (!previousDeadline || item.contentRoute !== route) return false;
  const { deadline } = analyzeItem({ ...item, body: article.body }, state.repeatedText);
  return deadline !== undefined && deadline !== previousDeadline;
}

/** Records `reading` as a revision, as content that needs no `revisedAt`, or only as its route's baseline. */
export async function applyReading(reading: Reading, hasNewTemplate: boolean, run: CrawlRun): Promise<void> {
  const { item, route } = reading;
  const isChanged = differsFromBaseline(reading);
  const isContentRoute = (item.contentRoute ?? route) === route;
  if (isChanged && (!hasNewTemplate || movesDeadline(reading, run))) await applyRevision(reading, run);
  else if (isContentRoute && (isChanged || !findBaseline(item, route))) await adoptReading(reading, run);
  else setBaseline(reading);
}
