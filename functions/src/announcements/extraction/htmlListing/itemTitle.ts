import { isNoiseText } from '../../../html/contentLines';
import { getLinkedFileFormat } from '../../../html/fileLinks';
import { findCommonValues, findHighestScoring, sumWeights } from '../collections';
import { isDateText } from '../dateline';
import { getSlugWords, getTextKey, isActionLabel, isGenericLabel, measureSimilarity } from '../titleText';
import type { BlockContent, BlockField } from './blockContent';

const MAX_TYPICAL_TITLE_LENGTH = 200;
const MIN_SENTENCE_LENGTH = 60;
const COUNTER_PATTERN = /^[\d ]+(yorum|comments?|okunma|goruntulenme|views?|[km]b)$/;

const TITLE_WEIGHTS = {
  slugSimilarity: 4,
  isHeading: 4,
  headingLevel: -0.25,
  hasTitleRole: 2,
  isLinked: 2,
  isAttributeText: 1,
  isBold: 1,
  /** Of two otherwise equal fields, the title comes before the excerpt. */
  candidateIndex: -0.3,
  isFileLink: -1,
  isLong: -1.5,
  isSibling: -2,
  isSingleWord: -2,
  hasExcerptRole: -2,
  isSentence: -2,
  hasMetadataRole: -3,
  /** A text that several items share is a category or a department. */
  isRepeatedInList: -3,
  isGenericLabel: -5,
};

function canBeTitle({ text, textKey, heading, link }: BlockField): boolean {
  if (!/\p{L}{2}/u.test(text) || isActionLabel(textKey) || COUNTER_PATTERN.test(textKey)) return false;
  // Editors do title an announcement "Duyuru".
  if (isGenericLabel(textKey)) return textKey === 'duyuru' && (heading ?? link) !== undefined;
  return !isDateText(text) && (heading !== undefined || link !== undefined || !isNoiseText(text));
}

function chooseTitleField(
  block: BlockContent,
  candidates: BlockField[],
  repeatedTextKeys: Set<string>,
): BlockField | undefined {
  if (candidates.length <= 1) return candidates[0];
  // The name of an attached file repeats its own label, and not the item's title.
  const slugs = block.links
    .filter(({ url }) => !getLinkedFileFormat(url))
    .map(({ url }) => getSlugWords(url));
  const slugWords = findHighestScoring(slugs, ({ length }) => length);
  const attributeKeys = new Set(block.attributeTexts.map(getTextKey));

  return findHighestScoring(candidates, (field) =>
    sumWeights(TITLE_WEIGHTS, {
      slugSimilarity: measureSimilarity(field.textKey.split(' '), slugWords ?? []),
      isHeading: field.heading !== undefined,
      headingLevel: Number(field.heading?.name[1] ?? 0),
      hasTitleRole: field.role === 'title',
      isLinked: field.link !== undefined,
      isFileLink: getLinkedFileFormat(field.link?.attribs.href ?? '') !== undefined,
      isAttributeText: attributeKeys.has(field.textKey),
      isBold: field.isBold === true,
      candidateIndex: candidates.indexOf(field),
      isLong: field.text.length > MAX_TYPICAL_TITLE_LENGTH,
      isSibling: field.isSibling,
      isSingleWord: !field.textKey.includes(' '),
      isSentence: field.text.length >= MIN_SENTENCE_LENGTH && /[^.]\.$/.test(field.text),
      hasExcerptRole: field.role === 'excerpt',
      isRepeatedInList: repeatedTextKeys.has(field.textKey),
      hasMetadataRole: field.role === 'metadata',
      isGenericLabel: isGenericLabel(field.textKey),
    }),
  );
}

function getPosition(field: BlockField, candidates: BlockField[]): string {
  const similarFields = candidates.filter(
    ({ path, role, isBold }) => path === field.path && role === field.role && isBold === field.isBold,
  );
  return [field.path, field.role, field.isBold, similarFields.indexOf(field)].join();
}

/** Returns the title of each block. Where a block is ambiguous, the position in the other blocks decides. */
export function findTitleFields(blocks: BlockContent[]): (BlockField | undefined)[] {
  const majorityCount = Math.floor(blocks.length / 2) + 1;
  const candidateLists = blocks.map(({ fields }) => fields.filter(canBeTitle));
  const repeatedTextKeys = findCommonValues(
    candidateLists.map((fields) => fields.map(({ textKey }) => textKey)),
    2,
  );
  const choices = blocks.map((block, index) => {
    const candidates = candidateLists[index] ?? [];
    return { candidates, field: chooseTitleField(block, candidates, repeatedTextKeys) };
  });

  const positions = choices.map(({ candidates, field }) => (field ? [getPosition(field, candidates)] : []));
  const commonPositions = findCommonValues(positions, majorityCount);
  return choices.map(
    ({ candidates, field }) =>
      candidates.find((candidate) => commonPositions.has(getPosition(candidate, candidates))) ?? field,
  );
}
