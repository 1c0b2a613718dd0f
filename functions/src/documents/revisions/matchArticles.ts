import { computeHash } from '../../hash';
import { getContentKey } from './articleText';
import { groupBy } from '../../groupBy';
import { pairSimilarArticles } from './pairSimilarArticles';
import type { Article } from './splitArticles';

/** A page break or another line wrap divides a paragraph into at most this many parts. */
const MAX_PART_COUNT = 3;

/** Both sides for a changed article, and one side for an added or a removed one. */
export interface ArticlePair {
  previous?: Article;
  current?: Article;
}

/** Maps each matched article, of either version, to its counterpart. */
export type Counterparts = Map<Article, Article>;

function matchEqualSpans(
  previousSpans: Article[][],
  currentSpans: Article[][],
  getKey: (span: Article[]) => string,
  counterparts: Counterparts,
): void {
  const isUnmatched = (span: Article[]) => span.every((article) => !counterparts.has(article));
  const previousSpansByKey = groupBy(previousSpans.filter(isUnmatched).reverse(), getKey);
  for (const currentSpan of currentSpans) {
    if (!isUnmatched(currentSpan)) continue;
    const previousSpan = previousSpansByKey.get(getKey(currentSpan))?.pop() ?? [];
    const [previous] = previousSpan;
    const [current] = currentSpan;
    if (!previous || !current || !isUnmatched(previousSpan)) continue;
    for (const article of previousSpan) counterparts.set(article, current);
    for (const article of currentSpan) counterparts.set(article, previous);
  }
}

function listSpans(articles: Article[], maxLength: number): Article[][] {
  return articles.flatMap((_, index) =>
    Array.from({ length: Math.min(maxLength, articles.length - index) }, (_, offset) =>
      articles.slice(index, index + offset + 1),
    ),
  );
}

function matchUnchangedArticles(previous: Article[], current: Article[]): Counterparts {
  const counterparts: Counterparts = new Map();
  const getSourceKey = (span: Article[]) => computeHash(span.map(({ sourceKey }) => sourceKey).join(''));
  const passes = [
    // The same text under the same label.
    { spanLength: 1, getKey: getSourceKey },
    // The same text under another number.
    { spanLength: 1, getKey: (span: Article[]) => span.map(getContentKey).join('') },
    // The same text, divided differently.
    { spanLength: MAX_PART_COUNT, getKey: getSourceKey },
  ];
  for (const { spanLength, getKey } of passes) {
    matchEqualSpans(listSpans(previous, spanLength), listSpans(current, spanLength), getKey, counterparts);
  }
  return counterparts;
}

function listRenumberedArticles(articles: Article[], unchanged: Counterparts): ArticlePair[] {
  return articles.flatMap((current) => {
    const previous = unchanged.get(current);
    const isRenumbered = previous?.label && current.label && previous.label !== current.label;
    return isRenumbered && getContentKey(previous) === getContentKey(current) ? [{ previous, current }] : [];
  });
}

/**
 * Returns the articles that differ, in the order of the current version. An article that only has a new
 * number is returned only when nothing else differs.
 */
export function matchArticles(previous: Article[], current: Article[]): ArticlePair[] {
  const unchanged = matchUnchangedArticles(previous, current);
  const changed = pairSimilarArticles(previous, current, unchanged);

  // A removed article is listed after the counterpart of the last article that precedes it.
  let predecessor: Article | undefined;
  const removals = previous.flatMap((article) => {
    const counterpart = unchanged.get(article) ?? changed.get(article);
    predecessor = counterpart ?? predecessor;
    return counterpart ? [] : [{ previous: article, predecessor }];
  });
  const removalsByPredecessor = groupBy(removals, (removal) => removal.predecessor);
  const pairs = [undefined, ...current].flatMap((article): ArticlePair[] => [
    ...(article && !unchanged.has(article) ? [{ previous: changed.get(article), current: article }] : []),
    ...(removalsByPredecessor.get(article) ?? []),
  ]);
  return pairs.length > 0 ? pairs : listRenumberedArticles(current, unchanged);
}
