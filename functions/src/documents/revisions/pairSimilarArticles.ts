import { getSimilarity, getWordSet } from '../text/similarity';
import { joinParagraphs } from './articleText';
import { groupBy } from '../../groupBy';
import type { Counterparts } from './matchArticles';
import type { Article } from './splitArticles';

/** Within a group, an article is compared with this many neighbours on each side. It keeps the time linear. */
const NEIGHBOUR_COUNT = 4;
const AFFIX_LENGTH = 30;
const MIN_SCORE = 0.6;
/** Added to the word similarity. A label at an unchanged position is enough, as for a repealed article. */
const SCORE_WEIGHTS = { sameLabel: 0.3, sameAnchor: 0.3, sameHeading: 0.4, otherHeading: -0.5 };

interface Candidate {
  article: Article;
  text: string;
  words: Set<string>;
  /** The last unchanged article before this one, as it is in the previous version. */
  anchor: Article | 'start';
}

/** Only articles that share one of these keys are compared. */
const GROUP_KEYS: ((candidate: Candidate) => unknown)[] = [
  ({ anchor }) => anchor,
  ({ article }) => article.label,
  ({ article }) => article.heading,
  ({ text }) => text.slice(0, AFFIX_LENGTH),
  ({ text }) => text.slice(-AFFIX_LENGTH),
];

function listCandidates(
  articles: Article[],
  getAnchor: (article: Article) => Article | undefined,
): Candidate[] {
  let anchor: Candidate['anchor'] = 'start';
  return articles.flatMap((article) => {
    const nextAnchor = getAnchor(article);
    anchor = nextAnchor ?? anchor;
    if (nextAnchor) return [];
    const text = joinParagraphs(article.paragraphs);
    return [{ article, text, words: getWordSet(text), anchor }];
  });
}

function scorePair(previous: Candidate, current: Candidate): number {
  const { label, heading } = previous.article;
  let score = getSimilarity(previous.words, current.words);
  if (previous.anchor === current.anchor) score += SCORE_WEIGHTS.sameAnchor;
  if (label && label === current.article.label) score += SCORE_WEIGHTS.sameLabel;
  if (!heading || !current.article.heading) return score;
  return (
    score + (heading === current.article.heading ? SCORE_WEIGHTS.sameHeading : SCORE_WEIGHTS.otherHeading)
  );
}

function scoreGroup(previousGroup: Candidate[], currentGroup: Candidate[]) {
  return currentGroup.flatMap((current, index) =>
    previousGroup
      .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1)
      .map((previous) => ({
        previous: previous.article,
        current: current.article,
        score: scorePair(previous, current),
      }))
      .filter(({ score }) => score >= MIN_SCORE),
  );
}

/** Pairs the articles outside `unchanged` that are versions of each other, best pair first. */
export function pairSimilarArticles(
  previousArticles: Article[],
  currentArticles: Article[],
  unchanged: Counterparts,
): Counterparts {
  const previousCandidates = listCandidates(previousArticles, (article) =>
    unchanged.has(article) ? article : undefined,
  );
  const currentCandidates = listCandidates(currentArticles, (article) => unchanged.get(article));
  const scoredPairs = GROUP_KEYS.flatMap((getKey) => {
    const previousGroups = groupBy(previousCandidates, getKey);
    previousGroups.delete(undefined);
    return [...groupBy(currentCandidates, getKey)].flatMap(([key, group]) =>
      scoreGroup(previousGroups.get(key) ?? [], group),
    );
  });

  const counterparts: Counterparts = new Map();
  for (const { previous, current } of scoredPairs.sort((left, right) => right.score - left.score)) {
    if (counterparts.has(previous) || counterparts.has(current)) continue;
    counterparts.set(previous, current).set(current, previous);
  }
  return counterparts;
}
