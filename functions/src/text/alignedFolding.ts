import { foldText } from '../../../domain/turkishText';

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

const PUNCTUATION_VARIANTS = { '-': '‐‑‒–—―−', "'": '‘’´ʼ′', '"': '“”«»', ' ': '\u00a0\u2009\u202f' };

const foldedCharacters = new Map(
  Object.entries(PUNCTUATION_VARIANTS).flatMap(([replacement, variants]) =>
    [...variants].map((variant) => [variant, replacement]),
  ),
);

function foldCharacter(character: string): string {
  const cachedCharacter = foldedCharacters.get(character);
  if (cachedCharacter) return cachedCharacter;
  const foldedText = foldText(character);
  const foldedCharacter = foldedText.length === 1 ? foldedText : character;
  foldedCharacters.set(character, foldedCharacter);
  return foldedCharacter;
}

/**
 * Folds like `foldText`, and maps typographic dashes, quotes and spaces to ASCII. Every character keeps its
 * index in any script, so the indexes of a match in the result are valid in `text`.
 */
export function foldAligned(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

/** Equal for two spellings of a name that differ in case, diacritics, spacing or punctuation. */
export function getNameKey(name = ''): string {
  return foldAligned(name).replace(/[^\p{L}\d]/gu, '');
}
