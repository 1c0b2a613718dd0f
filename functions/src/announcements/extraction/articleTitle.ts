import { isTag, type AnyNode, type Element } from 'domhandler';
import { getRegion } from '../../html/boilerplate';
import { findClosest } from '../../html/dom';
import { resolveUrl } from '../../html/links';
import { isDateText } from './dateline';
import type { PageMetadata } from './pageMetadata';
import { findHighestScoring, sumWeights } from './collections';
import { readTextFields, type TextField } from './textFields';
import {
  completeTitle,
  getSlugWords,
  getTextKey,
  getUrlStem,
  isGenericLabel,
  isTruncated,
  measureSimilarity,
  splitWords,
} from './titleText';

/** A title precedes its body, so the rest of a long page holds none. */
const MAX_FIELD_COUNT = 400;
const MAX_UNMARKED_TITLE_LENGTH = 300;
const MIN_LISTING_SIMILARITY = 0.7;
const MIN_DISPLAYED_TITLE_SCORE = 1;
const MIN_PARAGRAPH_LENGTH = 120;

const TITLE_WEIGHTS = {
  listingSimilarity: 12,
  slugSimilarity: 5,
  isDeclaredTitle: 3,
  isBreadcrumb: 2,
  isFirstLevelHeading: 1,
  isHeading: 2,
  hasTitleRole: 1.5,
  isBold: 0.5,
  followsParagraph: -1.5,
  isLinkToOtherPage: -3,
  isOutsideContent: -3,
  isTruncated: -4,
  isSiteName: -6,
  isGenericLabel: -8,
};

const TITLE_SEPARATOR_PATTERN = / (?:[-–—|»•·]|::) /g;
/** Announcements in the form of an official letter state their title within the body. */
const SUBJECT_LINE_PATTERN = /^konu ?: ?(.+?)\.?$/i;
const ORGANIZATION_NAME_PATTERN =
  /\b(federasyonu|mudurlugu|baskanligi|bakanligi|universitesi|fakultesi|kurumu|dernegi|birligi|belediyesi|valiligi|lisesi|(web|internet) sitesi)$/;

export interface TitleContext {
  url: string;
  metadata: PageMetadata;
  listingTitle?: string;
}

export interface ArticleTitle {
  text: string;
  /** The end of the title on the page. Absent when the page displays no title above the text. */
  lastNode?: AnyNode;
}

type TitleCandidate = Partial<TextField> & { text: string; followsParagraph?: boolean };

/** Returns the texts before and after each separator that may set off the site's name, longest first. */
function splitDeclaredTitle(title: string): string[] {
  const separators = [...title.slice(0, MAX_UNMARKED_TITLE_LENGTH).matchAll(TITLE_SEPARATOR_PATTERN)];
  const parts = separators.flatMap((match) => [
    title.slice(0, match.index),
    title.slice(match.index + match[0].length),
  ]);
  return [...parts.sort((left, right) => right.length - left.length), title];
}

function isOutsideContent({ lastNode }: TitleCandidate): boolean {
  const element = lastNode && findClosest(lastNode, isTag);
  return element !== undefined && getRegion(element) !== 'content';
}

function isMenu(element: Element): boolean {
  return ['ul', 'ol', 'a'].includes(element.name) && getRegion(element) === 'navigation';
}

function isMarkedAsTitle({ heading, role }: TitleCandidate): boolean {
  return heading !== undefined || role === 'title';
}

function measureListingSimilarity(text: string, listingTitle: string | undefined): number {
  if (!listingTitle) return 0;
  const isCompletion = completeTitle(listingTitle, [text]) === text;
  return isCompletion ? 1 : measureSimilarity(splitWords(text), splitWords(listingTitle));
}

function createScorer({ url, metadata, listingTitle }: TitleContext): (candidate: TitleCandidate) => number {
  const slugWords = getSlugWords(url);
  const declaredKeys = new Set(metadata.titles.flatMap(splitDeclaredTitle).map(getTextKey));
  const breadcrumbKey = metadata.lastBreadcrumb && getTextKey(metadata.lastBreadcrumb);
  const siteNameKey = metadata.siteName && getTextKey(metadata.siteName);
  return (candidate) => {
    const words = splitWords(candidate.text);
    const textKey = words.join(' ');
    const linkUrl = resolveUrl(candidate.link?.attribs.href, url);
    return sumWeights(TITLE_WEIGHTS, {
      listingSimilarity: measureListingSimilarity(candidate.text, listingTitle),
      slugSimilarity: measureSimilarity(words, slugWords) ** 2,
      isDeclaredTitle: declaredKeys.has(textKey),
      isBreadcrumb: textKey === breadcrumbKey,
      isFirstLevelHeading: candidate.heading?.name === 'h1',
      isHeading: candidate.heading !== undefined,
      hasTitleRole: candidate.role === 'title',
      isBold: candidate.isBold === true,
      followsParagraph: candidate.followsParagraph === true,
      isLinkToOtherPage: linkUrl !== undefined && getUrlStem(linkUrl) !== getUrlStem(url),
      isOutsideContent: isOutsideContent(candidate),
      isTruncated: isTruncated(candidate.text),
      isSiteName: textKey === siteNameKey || ORGANIZATION_NAME_PATTERN.test(textKey),
      isGenericLabel: isGenericLabel(textKey),
    });
  };
}

function listDisplayedCandidates(nodes: AnyNode[]): TitleCandidate[] {
  const fields = readTextFields(nodes, MAX_FIELD_COUNT, isMenu);
  const paragraphIndex = fields.findIndex(
    (field) => field.text.length >= MIN_PARAGRAPH_LENGTH && !field.link && !isOutsideContent(field),
  );
  return fields
    .map((field, index) => ({ ...field, followsParagraph: paragraphIndex >= 0 && index > paragraphIndex }))
    .filter((field) => {
      if (isMarkedAsTitle(field)) return !isDateText(field.text) && !(field.link && isOutsideContent(field));
      return field.text.length <= MAX_UNMARKED_TITLE_LENGTH && !isOutsideContent(field);
    });
}

/** Chooses among the page's headings and metadata. With a `listingTitle`, only similar texts qualify. */
export function findArticleTitle(nodes: AnyNode[], context: TitleContext): ArticleTitle {
  const { metadata, listingTitle } = context;
  const scoreCandidate = createScorer(context);
  const agreesWithListing = ({ text }: TitleCandidate) =>
    !listingTitle || measureListingSimilarity(text, listingTitle) >= MIN_LISTING_SIMILARITY;
  // The first sentence of a body often restates the title.
  const isSentence = (candidate: TitleCandidate) =>
    !isMarkedAsTitle(candidate) && candidate.text.endsWith('.') && candidate.text !== listingTitle;

  const fields = listDisplayedCandidates(nodes);
  const candidates = fields.filter((field) => !isSentence(field) && !SUBJECT_LINE_PATTERN.test(field.text));
  const displayedTitle = findHighestScoring(
    candidates.filter(agreesWithListing),
    scoreCandidate,
    MIN_DISPLAYED_TITLE_SCORE,
  );
  if (displayedTitle) return { text: displayedTitle.text, lastNode: displayedTitle.lastNode };
  if (listingTitle && !isTruncated(listingTitle)) return { text: listingTitle };

  const subjects = fields.flatMap(({ text }) => SUBJECT_LINE_PATTERN.exec(text)?.[1] ?? []);
  const declaredTitles = [
    ...subjects,
    ...metadata.titles.flatMap(splitDeclaredTitle),
    metadata.lastBreadcrumb ?? '',
  ]
    .filter(Boolean)
    .map((text) => ({ text }));
  return (
    findHighestScoring(declaredTitles.filter(agreesWithListing), scoreCandidate) ?? {
      text: listingTitle ?? '',
    }
  );
}
