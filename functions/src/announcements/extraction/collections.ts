import { groupBy } from '../../groupBy';

/** Returns the first of `values` with the highest score, unless that score is below `minScore`. */
export function findHighestScoring<Value>(
  values: Iterable<Value>,
  getScore: (value: Value) => number,
  minScore = -Infinity,
): Value | undefined {
  let best: { value: Value; score: number } | undefined;
  for (const value of values) {
    const score = getScore(value);
    if (score >= minScore && (!best || score > best.score)) best = { value, score };
  }
  return best?.value;
}

/** Returns the weighted sum of `features`. A boolean counts as 0 or 1. */
export function sumWeights<Name extends string>(
  weights: Record<Name, number>,
  features: Record<NoInfer<Name>, boolean | number>,
): number {
  let score = 0;
  for (const name in weights) score += weights[name] * Number(features[name]);
  return score;
}

export function countOccurrences<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Keeps the first value of each key. */
export function removeDuplicates<Value>(values: Value[], getKey: (value: Value) => unknown): Value[] {
  const valuesByKey = new Map<unknown, Value>();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()];
}

export function groupByKey<Value>(values: Value[], getKey: (value: Value) => unknown): Value[][] {
  return [...groupBy(values, getKey).values()];
}

/** Returns the values that occur in at least `minListCount` of `lists`. */
export function findCommonValues<Value>(lists: Value[][], minListCount: number): Set<Value> {
  const counts = countOccurrences(lists.flatMap((values) => [...new Set(values)]));
  return new Set([...counts].filter(([, count]) => count >= minListCount).map(([value]) => value));
}
