import { unescape } from 'node:querystring';
import { normalizeWhitespace } from '../../html/text';
import { foldAligned } from '../../text/alignedFolding';
import { repairText } from '../text/repairText';
import { DECORATION, LEADING_DECORATIONS, TRAILING_DECORATIONS } from './decorations';
import { endsWithNormativeNoun, findKnownName } from './titleRules';

export const MAX_TITLE_LENGTH = 300;
const MIN_DESCRIPTION_WORD_COUNT = 4;

function trimDecorations(text: string): string {
  const foldedText = foldAligned(text);
  for (const pattern of TRAILING_DECORATIONS) {
    const match = pattern.exec(foldedText);
    if (match) return trimDecorations(text.slice(0, match.index));
  }
  for (const pattern of LEADING_DECORATIONS) {
    const match = pattern.exec(foldedText);
    if (match) return trimDecorations(text.slice(match[0].length));
  }
  return text;
}

/** A card that is one link runs its badges, its name, its date and its description together. */
function splitAtDecorations(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const match of foldAligned(text).matchAll(DECORATION)) {
    parts.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  return [...parts, text.slice(startIndex)].map(trimDecorations).filter((part) => /\p{L}{3}/u.test(part));
}

function isSentence([firstWord = '', ...otherWords]: string[]): boolean {
  const lowerCaseCount = otherWords.filter((word) => /^\p{Ll}/u.test(word)).length;
  return (
    /^\p{Lu}/u.test(firstWord) &&
    lowerCaseCount >= Math.max(MIN_DESCRIPTION_WORD_COUNT, otherWords.length / 2)
  );
}

/** Cuts a complete name from a repetition of itself, or from a sentence that describes it. */
function removeDescription(text: string): string {
  const words = text.split(' ');
  for (let wordCount = 2; wordCount < words.length; wordCount += 1) {
    const name = words.slice(0, wordCount).join(' ');
    const isRepeated = text.startsWith(name, name.length + 1);
    if ((isRepeated || isSentence(words.slice(wordCount))) && endsWithNormativeNoun(name)) return name;
  }
  return text;
}

/** Returns the name in `text` without link decoration and approval date, or '' when it holds no name. */
export function cleanTitle(text: string): string {
  const parts = splitAtDecorations(normalizeWhitespace(repairText(text)).slice(0, MAX_TITLE_LENGTH));
  const names = parts.map((part) =>
    removeDescription(part.replace(part.includes(' ') ? /_+/g : /[-_]+/g, ' ')),
  );
  return findKnownName(names) ?? names.toSorted((left, right) => right.length - left.length)[0] ?? '';
}

/** Returns the words of the file name in `url`, without the numbers and hashes that an upload adds. */
export function getFileNameTitle(url: string): string {
  const fileName = unescape(new URL(url).pathname.split('/').findLast(Boolean) ?? '');
  const words = cleanTitle(fileName.replace(/\.\w{3,4}$/, '')).replace(/[-_+]+/g, ' ');
  return cleanTitle(words.replace(/\b(?=[a-f]*\d)[\da-f]{6,}\b|\d{5,}|\(\d\)/g, ''));
}
