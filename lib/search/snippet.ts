import { foldWords, matchesTerm, type SearchTerm } from './searchText';

const WORD_COUNT_BEFORE_MATCH = 4;
const SNIPPET_WORD_COUNT = 16;

function countMatchingTerms(text: string, terms: SearchTerm[]): number {
  const foldedText = foldWords(text);
  return terms.filter((term) => matchesTerm(foldedText, term)).length;
}

/** Returns the words around the first match in the line that matches the most terms, or `undefined` without a match. */
export function createSnippet(text: string, terms: SearchTerm[]): string | undefined {
  const lines = text.split('\n');
  const matchCounts = lines.map((line) => countMatchingTerms(line, terms));
  const words = (lines[matchCounts.indexOf(Math.max(...matchCounts))] ?? '').trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => countMatchingTerms(word, terms) > 0);
  if (matchIndex === -1) return undefined;

  const startIndex = Math.max(0, matchIndex - WORD_COUNT_BEFORE_MATCH);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex, endIndex).join(' ')}${endIndex < words.length ? '…' : ''}`;
}
