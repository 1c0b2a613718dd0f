import { computeHash } from '../../../hash';
import { findDates } from '../../../text/turkishDates';
import type { CrawlState } from '../state/crawlState';
import { PAGE_ROUTE, type StoredItem } from '../state/storedItem';

/**
 * Hashes of the lines that a site repeats. `templateLines` are on nearly every page and belong to no announcement.
 * `stockLines` are on several pages: a footer that fills pages without text, or a stock sentence.
 */
export type RepeatedText = CrawlState['repeatedText'];

const MIN_TITLE_COUNT = 3;
const TEMPLATE_SHARE = 0.8;
const MAX_LINE_COUNT = 500;
const LINE_HASH_LENGTH = 12;
/** Whether a line has a date does not depend on the year. */
const ANY_REFERENCE_DATE = '2000-01-01';

function hashLine(line: string): string {
  return computeHash(line).slice(0, LINE_HASH_LENGTH);
}

/** Table headers and labels repeat, but the deadline next to them cannot be read without them. */
function isLabel(line: string): boolean {
  return line.includes('\t') || line.endsWith(':');
}

/** Keeps the order of `knownHashes`, so that the result is equal to it when `lines` has nothing new. */
function mergeLines(lines: string[], knownHashes: string[]): string[] {
  return [...new Set([...knownHashes, ...lines.map(hashLine)])].slice(-MAX_LINE_COUNT);
}

/** Returns `known` with the lines that repeat in `samples`. Weekly items with one title count once. */
export function learnRepeatedText(known: RepeatedText, samples: readonly StoredItem[]): RepeatedText {
  const distinctSamples = [...new Map(samples.map((item) => [item.titleKey, item])).values()];
  const itemsByLine = new Map<string, StoredItem[]>();
  for (const item of distinctSamples) {
    for (const line of new Set(item.body.split('\n'))) {
      const items = itemsByLine.get(line) ?? [];
      items.push(item);
      itemsByLine.set(line, items);
    }
  }

  const templateLines: string[] = [];
  const stockLines: string[] = [];
  for (const [line, items] of itemsByLine) {
    if (!line || items.length < MIN_TITLE_COUNT || isLabel(line)) continue;
    const pageCount = items.filter(({ contentRoute }) => contentRoute === PAGE_ROUTE).length;
    if (items.length >= distinctSamples.length * TEMPLATE_SHARE) templateLines.push(line);
    // Courses in several cities share the sentence that holds their deadline.
    else if (pageCount >= MIN_TITLE_COUNT && findDates(line, ANY_REFERENCE_DATE).length === 0)
      stockLines.push(line);
  }
  return {
    templateLines: mergeLines(templateLines, known.templateLines),
    stockLines: mergeLines(stockLines, known.stockLines),
  };
}

export function removeLines(text: string, lineHashes: readonly string[]): string {
  if (lineHashes.length === 0) return text;
  const hashes = new Set(lineHashes);
  return text
    .split('\n')
    .filter((line) => !hashes.has(hashLine(line)))
    .join('\n');
}
