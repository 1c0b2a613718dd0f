import { findClosest } from '../../../html/dom';
import { getLinkedFileFormat } from '../../../html/fileLinks';
import { findCommonValues } from '../collections';
import { isActionLabel, isTruncated } from '../titleText';
import {
  isEmphasized,
  listBodyFields,
  type BlockContent,
  type BlockField,
  type BlockLink,
} from './blockContent';

/** A template links every item, whereas editors add a link to only some of them. */
const MIN_LINKED_BLOCK_SHARE = 0.6;
const TAXONOMY_URL_PATTERN =
  /\/(category|kategori|tag|etiket|author|yazar)\/[^/]+\/?$|[?&](cat|tag|author)=[^&]*$/i;
const READ_MORE_PATTERN = /devam|read more|daha fazla/;

function getLinkTextKey({ fields }: BlockContent, { element }: BlockLink): string {
  return fields.find(({ link }) => link === element)?.textKey ?? '';
}

function findTitleLink({ links }: BlockContent, titleField: BlockField): BlockLink | undefined {
  return links.findLast((link) => findClosest(titleField.lastNode, (element) => element === link.element));
}

/** Returns the button or image among `links` that opens an item whose title is not a link. */
function findDetailLink(
  block: BlockContent,
  titleField: BlockField | undefined,
  links: BlockLink[],
): BlockLink | undefined {
  const pageLinks = links.filter(({ url, isInProse }) => !isInProse && !getLinkedFileFormat(url));
  const pageLink = pageLinks.find((link) => isActionLabel(getLinkTextKey(block, link))) ?? pageLinks[0];
  const hasWholeBody = listBodyFields(block, titleField).some(
    ({ text, link }) => !link && !isTruncated(text),
  );
  const isInlineItem = hasWholeBody && titleField !== undefined && isEmphasized(titleField);
  return pageLink ?? (isInlineItem ? undefined : links[0]);
}

/**
 * Returns the URL of each block's own page or file. It is `undefined` for a block that is the whole
 * announcement, whose links are part of its text.
 */
export function findItemUrls(
  blocks: BlockContent[],
  titleFields: (BlockField | undefined)[],
): (string | undefined)[] {
  const sharedUrls = findCommonValues(
    blocks.map(({ links }) => links.map(({ url }) => url)),
    2,
  );
  const identifiesItem = ({ url }: BlockLink) => !sharedUrls.has(url) && !TAXONOMY_URL_PATTERN.test(url);
  const linkedBlockCount = blocks.filter(({ links }) => links.some(identifiesItem)).length;
  const hasTemplateLinks = linkedBlockCount >= titleFields.filter(Boolean).length * MIN_LINKED_BLOCK_SHARE;

  return blocks.map((block, index) => {
    const titleField = titleFields[index];
    const links = block.links.filter(identifiesItem);
    const link =
      (titleField && findTitleLink(block, titleField)) ??
      links.find((candidate) => READ_MORE_PATTERN.test(getLinkTextKey(block, candidate))) ??
      (hasTemplateLinks ? findDetailLink(block, titleField, links) : undefined);
    return link?.url;
  });
}
