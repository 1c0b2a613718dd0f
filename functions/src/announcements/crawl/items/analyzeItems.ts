import { isDeepStrictEqual } from 'node:util';
import { analyzeArticle } from '../../analysis/analyzeArticle';
import { learnRepeatedText, removeLines, type RepeatedText } from '../content/repeatedText';
import type { CrawlRun } from '../CrawlRun';
import type { ItemChange } from '../state/itemRepository';
import { getFullText, getOwnTextLength, type StoredItem } from '../state/storedItem';

const MIN_STORED_SAMPLE_COUNT = 10;
/** A body this short only points to its attachment: "Duyuru metni için tıklayınız." */
const MAX_POINTER_LENGTH = 120;

/** Derives the summary, classification and deadline of `item` from its stored text. */
export function analyzeItem(item: StoredItem, { templateLines, stockLines }: RepeatedText) {
  const { announcement, documentText, section: sourceSection } = item;
  const { title, publishedAt } = announcement;
  const analyzeText = (body: string) => analyzeArticle({ title, publishedAt, sourceSection, body });

  const body = removeLines(item.body, templateLines);
  const isPointer = getOwnTextLength({ ...item, body }) <= MAX_POINTER_LENGTH;
  const text = isPointer ? getFullText({ body, documentText }) : body;
  const uniqueText = removeLines(text, stockLines);
  const { summary, category, refereeTopic, coachLevels, deadline } = analyzeText(text);
  return {
    summary: uniqueText === text ? summary : analyzeText(uniqueText).summary,
    category,
    refereeTopic,
    coachLevels,
    deadline: deadline ?? (documentText && !isPointer ? analyzeText(documentText).deadline : undefined),
  };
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
