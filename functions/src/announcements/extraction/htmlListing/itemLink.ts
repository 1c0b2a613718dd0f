import { findClosest } from '../../../html/dom';
import { getLinkedFileFormat } from '../../../html/fileLinks';
import { isActionLabel, isTruncated } from '../titleText';
import type { BlockContent, BlockField, BlockLink } from './blockContent';

const MIN_BODY_TEXT_LENGTH = 40;
const TAXONOMY_URL_PATTERN =
  /\/(category|kategori|tag|etiket|author|yazar)\/[^/]+\/?$|[?&](cat|tag|author)=[^&]*$/i;
const READ_MORE_PATTERN = /devam|read more|daha fazla/;

export function listBodyFields({ fields }: BlockContent, titleField: BlockField | undefined): BlockField[] {
  return fields.filter((field) => field !== titleField && field.text.length >= MIN_BODY_TEXT_LENGTH);
}

function getLinkTextKey({ fields }: BlockContent, { element }: BlockLink): string {
  return fields.find(({ link }) => link === element)?.textKey ?? '';
}

/**
 * Returns the link to the item's own page or file, or `undefined` when the block is the whole announcement
 * and its links are part of the text. `sharedUrls` occur in several items, so they identify none.
 */
export function findItemLink(
  block: BlockContent,
  titleField: BlockField | undefined,
  sharedUrls: Set<string>,
): BlockLink | undefined {
  const titleLink = block.links.findLast(
    (link) => titleField && findClosest(titleField.lastNode, (element) => element === link.element),
  );
  if (titleLink) return titleLink;

  const links = block.links.filter(({ url }) => !sharedUrls.has(url) && !TAXONOMY_URL_PATTERN.test(url));
  const readMoreLink = links.find((link) => READ_MORE_PATTERN.test(getLinkTextKey(block, link)));
  if (readMoreLink) return readMoreLink;

  const pageLinks = links.filter(({ url, isInProse }) => !isInProse && !getLinkedFileFormat(url));
  const pageLink = pageLinks.find((link) => isActionLabel(getLinkTextKey(block, link))) ?? pageLinks[0];
  const hasWholeBody = listBodyFields(block, titleField).some(
    ({ text, link }) => !link && !isTruncated(text),
  );
  return pageLink ?? (hasWholeBody ? undefined : links[0]);
}
