import { foldText } from '../../domain/turkishText';

const NON_WORD_CHARACTERS = /[^a-z0-9]+/g;
const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const FIELD_SEPARATOR = '\n';

/** Turkish voices a word's last consonant before a suffix: yönetmelik, yönetmeliği; kulüp, kulübü. */
const VOICED_CONSONANTS: Record<string, string> = { k: 'g', p: 'b', t: 'd' };
const MIN_VOICED_WORD_LENGTH = 4;

/** The spellings of one query word. Each starts with a space, so that it matches only at the start of a word. */
export type SearchTerm = string[];

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the folded words of `text`, each preceded by a space. Every search box uses this form. */
export function foldWords(text: string): string {
  return ` ${foldText(text)}`.replace(NON_WORD_CHARACTERS, ' ');
}

export function createSearchText(title: string, detail = ''): string {
  return foldWords(title) + FIELD_SEPARATOR + foldWords(detail);
}

export function getTitleText(searchText: string): string {
  return searchText.slice(0, searchText.indexOf(FIELD_SEPARATOR));
}

function createTerm(word: string): SearchTerm {
  const voicedConsonant = word.length >= MIN_VOICED_WORD_LENGTH && VOICED_CONSONANTS[word.slice(-1)];
  return voicedConsonant ? [` ${word}`, ` ${word.slice(0, -1)}${voicedConsonant}`] : [` ${word}`];
}

export function parseQuery(query: string): SearchTerm[] {
  return foldWords(query).split(' ').filter(Boolean).map(createTerm);
}

export function matchesTerm(foldedText: string, term: SearchTerm): boolean {
  return term.some((spelling) => foldedText.includes(spelling));
}

/** `foldedText` comes from `foldWords` or `createSearchText`. */
export function matchesAllTerms(foldedText: string, terms: SearchTerm[]): boolean {
  return terms.every((term) => matchesTerm(foldedText, term));
}

/** Splits unfolded `text` into the words that match any term and the text between them. */
export function splitByMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let segmentStart = 0;
  for (const { 0: word, index } of text.matchAll(WORDS)) {
    const foldedWord = foldWords(word);
    if (!terms.some((term) => matchesTerm(foldedWord, term))) continue;
    segments.push({ text: text.slice(segmentStart, index), isMatch: false }, { text: word, isMatch: true });
    segmentStart = index + word.length;
  }
  return [...segments, { text: text.slice(segmentStart), isMatch: false }].filter((segment) => segment.text);
}
