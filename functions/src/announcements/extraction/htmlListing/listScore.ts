import type { Element } from 'domhandler';
import type { Region } from '../../../html/boilerplate';
import { findClosest, getElementNames } from '../../../html/dom';
import { countOccurrences, sumWeights } from '../collections';
import { isActionLabel } from '../titleText';
import type { CandidateItem } from './candidateItems';
import { getBlockRegion } from './itemBlocks';

/** A menu entry scores about 0.2, a bare headline 1, and a dated card 3. */
const ITEM_WEIGHTS = { titleLength: 1, hasDate: 1.5, hasBodyText: 0.3, hasTitleMarkup: 0.2 };
/** `titleLength` by word count. Longer titles get 1. */
const TITLE_LENGTH_VALUES = [0, 0.05, 0.1, 0.3, 0.6];
const UNLINKED_ITEM_FACTOR = 0.6;
const SINGLE_ITEM_FACTOR = 0.5;
const MAX_TEASER_FIELD_COUNT = 12;
const TOPIC_MATCH_FACTOR = 1.5;

/** The farther a list is from the content, the more its items must look like announcements. */
const REGION_RULES: Record<Region, { factor: number; minMeanScore: number; maxCountedItems: number }> = {
  content: { factor: 1, minMeanScore: 0.6, maxCountedItems: Infinity },
  slider: { factor: 0.6, minMeanScore: 0.7, maxCountedItems: 6 },
  sidebar: { factor: 0.25, minMeanScore: 0.8, maxCountedItems: 6 },
  navigation: { factor: 0.1, minMeanScore: 2, maxCountedItems: 20 },
};

const ANNOUNCEMENT_TOPIC_PATTERN = /duyuru|announce/i;
const NEWS_TOPIC_PATTERN = /haber|news/i;

function scoreItem({ title, titleField, url, dateText, hasBodyText }: CandidateItem): number {
  if (!url && !dateText && !hasBodyText) return 0;
  const score = sumWeights(ITEM_WEIGHTS, {
    titleLength: TITLE_LENGTH_VALUES[title.split(' ').length] ?? 1,
    hasDate: dateText !== undefined,
    hasBodyText,
    hasTitleMarkup: titleField?.heading !== undefined || titleField?.role === 'title',
  });
  return url ? score : score * UNLINKED_ITEM_FACTOR;
}

function countMostCommon(values: string[]): number {
  return [...countOccurrences(values).values()].reduce((maxCount, count) => Math.max(maxCount, count), 0);
}

/** Links to sponsors and other institutions each have a host of their own. Returns 0 to 1. */
function measureHostUniformity(items: CandidateItem[]): number {
  const hosts = items.flatMap(({ url, dateText }) => (url && !dateText ? new URL(url).hostname : []));
  return Math.sqrt(1 - Math.max(new Set(hosts).size - 1, 0) / items.length);
}

/** One template gives its items the same markup, whereas the sections of a page differ. Returns 0 to 1. */
function measureMarkupUniformity(items: CandidateItem[]): number {
  if (items.length === 1) return 1;
  const markupKeys = items.map(({ titleField }) => [titleField?.heading?.name, titleField?.role].join());
  return Math.sqrt((countMostCommon(markupKeys) - 1) / (items.length - 1));
}

/** A page that holds both news and announcements lists the kind that its URL names. */
function matchesPageTopic({ block, url = '' }: CandidateItem, pageUrl: string): boolean {
  const isNewsPage = NEWS_TOPIC_PATTERN.test(pageUrl) && !ANNOUNCEMENT_TOPIC_PATTERN.test(pageUrl);
  const pattern = isNewsPage ? NEWS_TOPIC_PATTERN : ANNOUNCEMENT_TOPIC_PATTERN;
  const hasTopicName = (element: Element) =>
    element.name !== 'body' && pattern.test(getElementNames(element));
  return pattern.test(url) || findClosest(block.element, hasTopicName) !== undefined;
}

/** Without repetition, only a dated block with a linked title or a "Devamı" link counts as a list. */
function isTeaser({ url, dateText, titleField, block }: CandidateItem): boolean {
  const hasActionLink = block.fields.some(({ link, textKey }) => link && isActionLabel(textKey));
  const isSmall = block.fields.length <= MAX_TEASER_FIELD_COUNT;
  return Boolean(url && dateText && isSmall && (titleField?.link ?? hasActionLink));
}

/** Returns how likely `items` is the page's list of announcements, or 0 when it is no such list. */
export function scoreList(items: CandidateItem[], pageUrl: string): number {
  const [firstItem] = items;
  if (!firstItem) return 0;
  const { factor, minMeanScore, maxCountedItems } = REGION_RULES[getBlockRegion(firstItem.block.element)];
  const totalScore = items.reduce((sum, item) => sum + scoreItem(item), 0);
  const meanScore =
    (totalScore / items.length) * measureHostUniformity(items) * measureMarkupUniformity(items);
  const isSingleItem = items.length === 1;
  if (meanScore < minMeanScore || (isSingleItem && !isTeaser(firstItem))) return 0;

  // The square root keeps a long list of weak items from outscoring a short list of strong ones.
  const sizeFactor = isSingleItem ? SINGLE_ITEM_FACTOR : Math.sqrt(Math.min(items.length, maxCountedItems));
  const topicShare = items.filter((item) => matchesPageTopic(item, pageUrl)).length / items.length;
  return meanScore * sizeFactor * factor * (topicShare > 0.5 ? TOPIC_MATCH_FACTOR : 1);
}
