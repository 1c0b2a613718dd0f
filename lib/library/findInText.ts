import { foldText } from '../../domain/turkishText';
import { parseQuery, type SearchTerm } from '../search/searchText';
import { getArticleLabelLength, type Paragraph } from './paragraphs';

const MIN_QUERY_LENGTH = 2;
const WORD_SEPARATOR_PATTERN = '[^a-z0-9]+';

export interface TextMatch {
  paragraphIndex: number;
  pageNumber: number;
  startIndex: number;
  endIndex: number;
}

export interface TextSpan {
  text: string;
  isArticleLabel: boolean;
  match?: TextMatch;
}

export function isFindQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Spellings contain only letters and digits, so they need no escaping. */
function createWordPattern(term: SearchTerm): string {
  return `\\b(?:${term.map((spelling) => spelling.trim()).join('|')})[a-z0-9]*`;
}

/**
 * Returns a function that finds a query as a phrase, or its separate words when the phrase does not occur.
 * Words match as in Search. With `hitPageNumber`, the page of a Search hit, the phrase must occur on that page.
 */
export function createTextFinder(paragraphs: readonly Paragraph[]) {
  let foldedTexts: string[] | undefined;

  function findPattern(pattern: string): TextMatch[] {
    // One call folds the whole text, because each call crosses into the platform's locale library.
    foldedTexts ??= foldText(paragraphs.map(({ text }) => text).join('\n')).split('\n');
    const expression = new RegExp(pattern, 'g');
    return paragraphs.flatMap(({ pageNumber }, paragraphIndex) =>
      Array.from(foldedTexts?.[paragraphIndex]?.matchAll(expression) ?? [], ({ 0: text, index }) => ({
        paragraphIndex,
        pageNumber,
        startIndex: index,
        endIndex: index + text.length,
      })),
    );
  }

  return (query: string, hitPageNumber?: number): TextMatch[] => {
    const wordPatterns = isFindQuery(query) ? parseQuery(query).map(createWordPattern) : [];
    if (wordPatterns.length === 0) return [];
    const phraseMatches = findPattern(wordPatterns.join(WORD_SEPARATOR_PATTERN));
    const hasPhrase = phraseMatches.some(({ pageNumber }) => !hitPageNumber || pageNumber === hitPageNumber);
    return hasPhrase || wordPatterns.length === 1 ? phraseMatches : findPattern(wordPatterns.join('|'));
  };
}

/** Returns the index of the first match on or after `pageNumber`, wrapping around to the first match. */
export function findFirstMatchIndex(matches: readonly TextMatch[], pageNumber: number): number {
  return Math.max(
    0,
    matches.findIndex((match) => match.pageNumber >= pageNumber),
  );
}

/** Splits a paragraph wherever its style changes. `matches` are those of this paragraph. */
export function splitIntoSpans(text: string, matches: readonly TextMatch[]): TextSpan[] {
  const labelLength = getArticleLabelLength(text);
  const matchBoundaries = matches.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex]);
  const startIndexes = [...new Set([0, labelLength, ...matchBoundaries])]
    .filter((index) => index < text.length)
    .sort((left, right) => left - right);
  return startIndexes.map((startIndex, spanIndex) => ({
    text: text.slice(startIndex, startIndexes[spanIndex + 1]),
    isArticleLabel: startIndex < labelLength,
    match: matches.find((match) => match.startIndex <= startIndex && startIndex < match.endIndex),
  }));
}
