import { getOwnRegion } from '../../html/boilerplate';
import { findClosest, getElementNames } from '../../html/dom';
import { resolveUrl } from '../../html/links';
import { sumWeights } from './collections';
import type { PageMetadata } from './pageMetadata';
import type { TextField } from './textFields';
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

const MAX_DECLARED_TITLE_LENGTH = 400;

const TITLE_WEIGHTS = {
  listingSimilarity: 12,
  slugSimilarity: 5,
  isDeclaredTitle: 3,
  isBreadcrumb: 2,
  isFirstLevelHeading: 1,
  isHeading: 2,
  hasTitleRole: 1.5,
  isBold: 1,
  isFirstText: 1,
  followsParagraph: -1.5,
  isSingleWord: -2,
  isLinkToOtherPage: -3,
  isOutsideContent: -3,
  isSectionName: -4,
  isTruncated: -4,
  isSiteName: -6,
  isGenericLabel: -8,
};

const BANNER_NAME_PATTERN = /crumb|banner|hero|page-?(header|title)/;
const TITLE_SEPARATOR_PATTERN = / (?:[-–—|»•·]|::) /g;
const ORGANIZATION_NAME_PATTERN =
  /\b(federasyonu|mudurlugu|baskanligi|bakanligi|universitesi|fakultesi|kurumu|dernegi|birligi|belediyesi|valiligi|lisesi|(web|internet) sitesi)$/;

export interface TitleContext {
  url: string;
  metadata: PageMetadata;
  listingTitle?: string;
}

export type TitleCandidate = Partial<TextField> & {
  text: string;
  isFirstText?: boolean;
  isSectionName?: boolean;
  followsParagraph?: boolean;
};

/** Returns the texts before and after each separator that may set off the site's name, longest first. */
export function splitDeclaredTitle(title: string): string[] {
  const separators = [...title.slice(0, MAX_DECLARED_TITLE_LENGTH).matchAll(TITLE_SEPARATOR_PATTERN)];
  const parts = separators.flatMap((match) => [
    title.slice(0, match.index),
    title.slice(match.index + match[0].length),
  ]);
  return [...parts.sort((left, right) => right.length - left.length), title];
}

/** A banner below the site's header displays the page's title, often together with the breadcrumbs. */
export function isOutsideContent({ lastNode, heading }: TitleCandidate): boolean {
  const regionElement = lastNode && findClosest(lastNode, (element) => getOwnRegion(element) !== 'content');
  if (!regionElement) return false;
  return !(heading && BANNER_NAME_PATTERN.test(getElementNames(regionElement)));
}

export function isMarkedAsTitle({ heading, role }: TitleCandidate): boolean {
  return heading !== undefined || role === 'title';
}

export function measureListingSimilarity(text: string, listingTitle: string | undefined): number {
  if (!listingTitle) return 0;
  const isCompletion = completeTitle(listingTitle, [text]) === text;
  return isCompletion ? 1 : measureSimilarity(splitWords(text), splitWords(listingTitle));
}

export function createTitleScorer({
  url,
  metadata,
  listingTitle,
}: TitleContext): (candidate: TitleCandidate) => number {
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
      isBold: candidate.isBold === true && !candidate.heading,
      isFirstText: candidate.isFirstText === true,
      followsParagraph: candidate.followsParagraph === true,
      isSingleWord: words.length <= 1,
      isLinkToOtherPage: linkUrl !== undefined && getUrlStem(linkUrl) !== getUrlStem(url),
      isOutsideContent: isOutsideContent(candidate),
      isSectionName: candidate.isSectionName === true,
      isTruncated: isTruncated(candidate.text),
      isSiteName: textKey === siteNameKey || ORGANIZATION_NAME_PATTERN.test(textKey),
      isGenericLabel: isGenericLabel(textKey),
    });
  };
}
