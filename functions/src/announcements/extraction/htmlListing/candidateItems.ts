import { normalizeWhitespace } from '../../../html/text';
import { findCommonValues, removeDuplicates } from '../collections';
import { completeTitle, getTextKey, isGenericLabel } from '../titleText';
import { listBodyFields, readBlockContent, type BlockContent, type BlockField } from './blockContent';
import { getSignature, type ItemBlock } from './itemBlocks';
import { findItemDateText } from './itemDate';
import { findItemUrls } from './itemLink';
import { findTitleFields } from './itemTitle';
import { separateTitleDates } from './titleDates';

const MIN_NESTED_LIST_LENGTH = 4;
/** Up to this many blocks can be the columns or sections of a page. */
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

function isEmphasized({ heading, link, role, isBold }: BlockField): boolean {
  return heading !== undefined || link !== undefined || role === 'title' || isBold === true;
}

/** True when the title is one of several equal links, which makes the block a list and not an item. */
function holdsList({ block, titleField }: CandidateItem): boolean {
  const similarFields = block.fields.filter(
    ({ path, role }) => path === titleField?.path && role === titleField.role,
  );
  const hrefs = similarFields.flatMap(({ link }) => link?.attribs.href ?? []);
  return new Set(hrefs).size >= MIN_NESTED_LIST_LENGTH;
}

function createItem(
  block: BlockContent,
  titleField: BlockField | undefined,
  url: string | undefined,
): CandidateItem | undefined {
  const attributeTexts = block.attributeTexts.map(normalizeWhitespace);
  const title = titleField?.text ?? attributeTexts.find((text) => text && !isGenericLabel(getTextKey(text)));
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

function getMarkupKey({ block, titleField }: CandidateItem): string {
  return `${getSignature(block.element)} ${titleField?.path}`;
}

/** An undated row with other markup than the items is a table header, a menu or another part of the page. */
function removeOutliers(items: CandidateItem[]): CandidateItem[] {
  const datedItems = items.filter(({ dateText }) => dateText);
  const itemKeys =
    datedItems.length > items.length / 2
      ? new Set(datedItems.map(getMarkupKey))
      : findCommonValues(
          items.map((item) => [getMarkupKey(item)]),
          2,
        );
  return items.filter((item) => item.dateText ?? itemKeys.has(getMarkupKey(item)));
}

/** Reads `itemBlocks` as the items of one list. A block without a title yields no item. */
export function readCandidateItems(itemBlocks: ItemBlock[], baseUrl: string): CandidateItem[] {
  const blocks = itemBlocks.map((block) => readBlockContent(block, baseUrl));
  const titleFields = findTitleFields(blocks);
  const urls = findItemUrls(blocks, titleFields);
  const items = blocks.flatMap((block, index) => createItem(block, titleFields[index], urls[index]) ?? []);
  if (items.length <= MAX_PAGE_SECTION_COUNT && items.some(holdsList)) return [];
  return separateTitleDates(removeDuplicates(removeOutliers(items), (item) => item.url ?? item));
}
