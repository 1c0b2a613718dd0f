import { normalizeWhitespace } from '../../../html/text';
import { countOccurrences, removeDuplicates } from '../collections';
import { findDateText, refineDateText } from '../dateline';
import { completeTitle, getTextKey, isGenericLabel } from '../titleText';
import { readBlockContent, type BlockContent, type BlockField } from './blockContent';
import type { ItemBlock } from './itemBlocks';
import { findItemLink, listBodyFields } from './itemLink';
import { findTitleField } from './itemTitle';
import { separateTitleDates } from './titleDates';

const BULLET_PATTERN = /^[»›>•·►▶→*–-]+ ?/;

export interface CandidateItem {
  block: BlockContent;
  title: string;
  /** Absent when the title comes from an attribute. */
  titleField?: BlockField;
  /** Absent when the block is the whole announcement. */
  url?: string;
  dateText?: string;
  hasBodyText: boolean;
}

interface ListContext {
  repeatedTextKeys: Set<string>;
  sharedUrls: Set<string>;
}

/** Returns the values that occur in at least `minBlockCount` blocks. */
function findCommonValues(valuesByBlock: string[][], minBlockCount: number): Set<string> {
  const counts = countOccurrences(valuesByBlock.flatMap((values) => [...new Set(values)]));
  return new Set([...counts].filter(([, count]) => count >= minBlockCount).map(([value]) => value));
}

function readDateText({ fields }: BlockContent, titleField: BlockField | undefined): string | undefined {
  const texts = fields.map((field) => (field === titleField ? '' : field.text));
  return refineDateText(
    findDateText(texts),
    fields.map(({ lastNode }) => lastNode),
  );
}

function readItem(block: BlockContent, { repeatedTextKeys, sharedUrls }: ListContext): CandidateItem[] {
  const titleField = findTitleField(block, repeatedTextKeys);
  const url = findItemLink(block, titleField, sharedUrls)?.url;
  const attributeTexts = block.attributeTexts.map(normalizeWhitespace);
  const title = titleField?.text ?? attributeTexts.find((text) => text && !isGenericLabel(getTextKey(text)));
  const isTitleMarked =
    titleField?.heading ?? titleField?.link ?? (titleField?.role === 'title' || titleField?.isBold);
  if (!title || !(url ?? isTitleMarked)) return [];
  return [
    {
      block,
      titleField,
      url,
      title: completeTitle(title.replace(BULLET_PATTERN, ''), attributeTexts),
      dateText: readDateText(block, titleField),
      hasBodyText: listBodyFields(block, titleField).length > 0,
    },
  ];
}

/** Reads `itemBlocks` as the items of one list. A block without a title yields no item. */
export function readCandidateItems(itemBlocks: ItemBlock[], baseUrl: string): CandidateItem[] {
  const blocks = itemBlocks.map((block) => readBlockContent(block, baseUrl));
  const textKeysByBlock = blocks.map(({ fields }) => fields.map(({ textKey }) => textKey));
  const urlsByBlock = blocks.map(({ links }) => links.map(({ url }) => url));
  const context = {
    repeatedTextKeys: findCommonValues(textKeysByBlock, Math.max(2, blocks.length / 2)),
    sharedUrls: findCommonValues(urlsByBlock, 2),
  };
  const items = blocks.flatMap((block) => readItem(block, context));
  return separateTitleDates(removeDuplicates(items, (item) => item.url ?? item));
}
