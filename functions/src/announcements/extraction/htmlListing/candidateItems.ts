import { normalizeWhitespace } from '../../../html/text';
import { countOccurrences, removeDuplicates } from '../collections';
import { completeTitle, getTextKey, isGenericLabel } from '../titleText';
import {
  isEmphasized,
  listBodyFields,
  readBlockContent,
  type BlockContent,
  type BlockField,
} from './blockContent';
import { getSignature, type ItemBlock } from './itemBlocks';
import { findItemDateText } from './itemDate';
import { findItemUrls } from './itemLink';
import { findTitleFields } from './itemTitle';
import { separateTitleDates } from './titleDates';

const MIN_NESTED_LIST_LENGTH = 4;
const MAX_PAGE_SECTION_COUNT = 4;
const BULLET_PATTERN = /^[»›>•·►▶→*–-]+ ?(?!\d+ ?kg)/i;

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

/** True when the title is one of several equal links, which makes the block a list and not an item. */
function holdsList({ block, titleField }: CandidateItem): boolean {
  const similarFields = block.fields.filter(
    ({ path, role }) => path === titleField?.path && role === titleField.role,
  );
  const urls = similarFields.flatMap(
    ({ link }) => block.links.find(({ element }) => element === link)?.url ?? [],
  );
  return new Set(urls).size >= (titleField?.role === 'title' ? 2 : MIN_NESTED_LIST_LENGTH);
}

function createItem(
  block: BlockContent,
  titleField: BlockField | undefined,
  url: string | undefined,
): CandidateItem | undefined {
  const attributeTexts = block.attributeTexts.map(normalizeWhitespace);
  const isImageCard = block.links.every((link) => link.url === url);
  const title =
    titleField?.text ??
    attributeTexts.find((text) => isImageCard && text && !isGenericLabel(getTextKey(text)));
  const isInlineItem = titleField !== undefined && isEmphasized(titleField);
  if (!title || (!url && !isInlineItem)) return undefined;
  return {
    block,
    titleField,
    url,
    title: completeTitle(title.replace(BULLET_PATTERN, ''), attributeTexts),
    dateText: findItemDateText(block, titleField),
    hasBodyText: listBodyFields(block, titleField).length > 0,
  };
}

export function getMarkupKey({ block, titleField }: CandidateItem): string {
  return `${getSignature(block.element)} ${titleField?.path}`;
}

/** An undated row with other markup than the items is a table header, a menu or another part of the page. */
function removeOutliers(items: CandidateItem[]): CandidateItem[] {
  const datedItems = items.filter(({ dateText }) => dateText);
  if (datedItems.length > items.length / 2) {
    const markupKeys = new Set(datedItems.map(getMarkupKey));
    return items.filter((item) => markupKeys.has(getMarkupKey(item)));
  }
  const pathCounts = countOccurrences(items.map(({ titleField }) => titleField?.path));
  return items.filter(({ dateText, titleField }) => dateText ?? pathCounts.get(titleField?.path) !== 1);
}

/** The few columns or sections of a page repeat too, but they hold lists or differ from each other. */
function arePageSections(items: CandidateItem[]): boolean {
  if (items.length > MAX_PAGE_SECTION_COUNT) return false;
  const signatures = new Set(items.map(({ block }) => getSignature(block.element)));
  const hasDistinctMarkup = items.length > 1 && signatures.size === items.length;
  return hasDistinctMarkup || items.some(holdsList);
}

/** Reads `itemBlocks` as the items of one list. A block without a title yields no item. */
export function readCandidateItems(itemBlocks: ItemBlock[], baseUrl: string): CandidateItem[] {
  const blocks = itemBlocks.map((block) => readBlockContent(block, baseUrl));
  const titleFields = findTitleFields(blocks);
  const urls = findItemUrls(blocks, titleFields);
  const items = blocks.flatMap((block, index) => createItem(block, titleFields[index], urls[index]) ?? []);
  if (arePageSections(items)) return [];
  return separateTitleDates(removeDuplicates(removeOutliers(items), (item) => item.url ?? item));
}
