import { foldAligned } from '../../text/alignedFolding';

/** Turkish inflects by suffix, so the first letters of a word approximate its stem. */
const WORD_STEM = /([\p{L}\d]{1,6})[\p{L}\d]*/gu;

export function getWordSet(text: string): Set<string> {
  return new Set(Array.from(foldAligned(text).matchAll(WORD_STEM), ([, stem = '']) => stem));
}

export function countSharedWords(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const word of left) if (right.has(word)) sharedCount += 1;
  return sharedCount;
}

/** Returns the Dice coefficient: 0 for disjoint sets and 1 for equal ones. */
export function getSimilarity(left: Set<string>, right: Set<string>): number {
  return (2 * countSharedWords(left, right)) / Math.max(1, left.size + right.size);
}
