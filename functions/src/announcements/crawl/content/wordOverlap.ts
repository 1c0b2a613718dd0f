import { splitWords } from '../../extraction/titleText';

/** Returns the share of the shorter text's distinct words that the other text has; 1 when a text is empty. */
export function getWordOverlap(leftText: string, rightText: string): number {
  const leftWords = new Set(splitWords(leftText));
  const rightWords = new Set(splitWords(rightText));
  const smallerSize = Math.min(leftWords.size, rightWords.size);
  if (smallerSize === 0) return 1;
  return [...leftWords].filter((word) => rightWords.has(word)).length / smallerSize;
}
