import { isDeepStrictEqual } from 'node:util';
import { analyzeArticle } from '../analysis/analyzeArticle';
import type { CrawlRun } from './CrawlRun';
import type { ItemChange } from './itemRepository';
import { learnRepeatedText, removeLines, type RepeatedText } from './repeatedText';
import { getFullText, type StoredItem } from './storedItem';

const MIN_STORED_SAMPLE_COUNT = 10;

/** Derives the summary, classification and deadline of `item` from its stored text. */
export function analyzeItem(item: StoredItem, { templateLines, stockLines }: RepeatedText) {
  const { title, publishedAt } = item.announcement;
  const analyzeBody = (body: string) =>
    analyzeArticle({ title, publishedAt, sourceSection: item.section, body: getFullText({ ...item, body }) });

  const ownBody = removeLines(item.body, templateLines);
  const uniqueBody = removeLines(ownBody, stockLines);
  const analysis = analyzeBody(ownBody);
  const { category, refereeTopic, coachLevels, deadline } = analysis;
  const { summary } = uniqueBody === ownBody ? analysis : analyzeBody(uniqueBody);
  return { summary, category, refereeTopic, coachLevels, deadline };
}

export function updateAnalysis(item: StoredItem, repeatedText: RepeatedText): void {
  item.announcement = { ...item.announcement, ...analyzeItem(item, repeatedText) };
}

function getAnalysisInput({ announcement, body, documentText, section }: StoredItem) {
  return [announcement.title, announcement.publishedAt, body, documentText, section];
}

function needsAnalysis({ previous, current }: ItemChange): boolean {
  return !previous || !isDeepStrictEqual(getAnalysisInput(previous), getAnalysisInput(current));
}

/** Analyses the items whose text this run changed. Resolves to the site's repeated text, with what they add. */
export async function analyzeChangedItems({ items, state }: CrawlRun): Promise<RepeatedText> {
  const changes = items.getLoadedItems().filter(needsAnalysis);
  if (changes.length === 0) return state.repeatedText;

  // Stored samples keep a batch of similar announcements from looking like the site's template.
  const sampleCount = Math.max(MIN_STORED_SAMPLE_COUNT, changes.length);
  await items.findByKeys(state.schedule.slice(0, sampleCount).map(({ id }) => id));
  const samples = items.getLoadedItems();
  const repeatedText = learnRepeatedText(
    state.repeatedText,
    samples.map(({ current }) => current),
  );

  const hasNewLines = !isDeepStrictEqual(repeatedText, state.repeatedText);
  for (const { current } of hasNewLines ? samples : changes) updateAnalysis(current, repeatedText);
  return repeatedText;
}
