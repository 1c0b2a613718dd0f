import type { AnyNode, Element } from 'domhandler';
import { getRegion } from '../../html/boilerplate';
import { isNoiseText } from '../../html/contentLines';
import { findClosest } from '../../html/dom';
import { BLOCK_TAGS, readLines } from '../../html/text';
import {
  createTitleScorer,
  isMarkedAsTitle,
  isOutsideContent,
  measureListingSimilarity,
  splitDeclaredTitle,
  type TitleCandidate,
  type TitleContext,
} from './articleTitleScore';
import { findHighestScoring } from './collections';
import { isDateText } from './dateline';
import { readTextFields, type TextField } from './textFields';
import { isTruncated } from './titleText';

/** A title precedes its body, so the rest of a long page holds none. */
const MAX_FIELD_COUNT = 300;
const MAX_UNMARKED_TITLE_LENGTH = 300;
const MIN_LISTING_SIMILARITY = 0.7;
const MIN_DISPLAYED_TITLE_SCORE = 1;
const MIN_PARAGRAPH_LENGTH = 120;
const MAX_SECTION_NAME_WORD_COUNT = 3;

const SUBJECT_LABEL_PATTERN = /^konu\s?:\s?/i;
const BODY_TEXT_PATTERN = /[.,:;]$|^(konu|say[ıI]|tar[iİ]h|yer|saat) ?:/i;

export interface ArticleTitle {
  text: string;
  /** The end of the title on the page. Absent when the page displays no title above the text. */
  lastNode?: AnyNode;
}

function isMenu(element: Element): boolean {
  return ['ul', 'ol', 'a'].includes(element.name) && getRegion(element) === 'navigation';
}

/** A sentence, a salutation or a labelled value is part of the body, even when it restates the title. */
function canBeTitle(field: TextField, listingTitle: string | undefined): boolean {
  const { text, link } = field;
  if (isMarkedAsTitle(field)) return !isDateText(text) && !(link && isOutsideContent(field));
  if (text.length > MAX_UNMARKED_TITLE_LENGTH || isOutsideContent(field)) return false;
  return text === listingTitle || !(BODY_TEXT_PATTERN.test(text) || isDateText(text) || isNoiseText(text));
}

/** True for a short heading that a longer one follows: "Antrenör Duyuruları" above the item's own title. */
function isSectionName(field: TextField, nextField: TextField | undefined): boolean {
  if (!nextField || !isMarkedAsTitle(nextField) || nextField.text.endsWith('.')) return false;
  return (
    field.text.split(' ').length <= MAX_SECTION_NAME_WORD_COUNT && nextField.text.length > field.text.length
  );
}

function listDisplayedCandidates(fields: TextField[], listingTitle: string | undefined): TitleCandidate[] {
  const isContent = (field: TextField) => !field.link && !isOutsideContent(field);
  const contentFields = fields.filter(isContent);
  const nextFields = new Map(contentFields.map((field, index) => [field, contentFields[index + 1]]));
  const paragraphIndex = fields.findIndex(
    (field) => field.text.length >= MIN_PARAGRAPH_LENGTH && isContent(field),
  );
  return fields.flatMap((field, index) => {
    const followsParagraph = paragraphIndex >= 0 && index > paragraphIndex;
    const isWithinBody = followsParagraph && !isMarkedAsTitle(field) && field.text !== listingTitle;
    if (isWithinBody || !canBeTitle(field, listingTitle)) return [];
    return {
      ...field,
      followsParagraph,
      isFirstText: field === contentFields[0],
      isSectionName: isSectionName(field, nextFields.get(field)),
    };
  });
}

/** An announcement in the form of an official letter states its title within the body. */
function findSubject(fields: TextField[]): string | undefined {
  const field = fields.find(({ text }) => SUBJECT_LABEL_PATTERN.test(text));
  const block = field && findClosest(field.lastNode, ({ name }) => BLOCK_TAGS.has(name));
  const line = block && readLines([block]).find(({ text }) => SUBJECT_LABEL_PATTERN.test(text));
  return line?.text.replace(SUBJECT_LABEL_PATTERN, '').replace(/\.$/, '');
}

/** Chooses among the page's headings and metadata. With a `listingTitle`, only similar texts qualify. */
export function findArticleTitle(nodes: AnyNode[], context: TitleContext): ArticleTitle {
  const { metadata, listingTitle } = context;
  const scoreCandidate = createTitleScorer(context);
  const agreesWithListing = ({ text }: TitleCandidate) =>
    !listingTitle || measureListingSimilarity(text, listingTitle) >= MIN_LISTING_SIMILARITY;

  const fields = readTextFields(nodes, MAX_FIELD_COUNT, isMenu);
  const candidates = listDisplayedCandidates(fields, listingTitle).filter(agreesWithListing);
  const displayedTitle = findHighestScoring(candidates, scoreCandidate, MIN_DISPLAYED_TITLE_SCORE);
  if (displayedTitle && (listingTitle || isMarkedAsTitle(displayedTitle))) return displayedTitle;
  if (listingTitle && !isTruncated(listingTitle)) return { text: listingTitle };

  const declaredTitles = [
    findSubject(fields),
    ...metadata.titles.flatMap(splitDeclaredTitle),
    metadata.lastBreadcrumb,
  ]
    .flatMap((text) => (text ? { text } : []))
    .filter(agreesWithListing);
  const remainingCandidates = displayedTitle ? [displayedTitle, ...declaredTitles] : declaredTitles;
  return findHighestScoring(remainingCandidates, scoreCandidate) ?? { text: listingTitle ?? '' };
}
