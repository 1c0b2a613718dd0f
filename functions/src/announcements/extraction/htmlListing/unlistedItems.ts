import { parseFirstTime } from '../publicationTime';
import { getMarkupKey, type CandidateItem } from './candidateItems';
import { getBlockRegion } from './itemBlocks';

/** Reduces the URLs of one kind of item to one text: `/haber/12/kis-kampi` gives `/haber/0/`. */
function getUrlShape(url: string): string {
  const { host, pathname, searchParams } = new URL(url);
  const directory = pathname.replace(/[^/]+\/?$/, '').replace(/\d+/g, '0');
  return `${host}${directory}?${[...searchParams.keys()].join('&')}`;
}

/** Returns the dated items of `otherItems` that the list lacks and whose URLs look like those of the list. */
function findUnlistedItems(listItems: CandidateItem[], otherItems: CandidateItem[]): CandidateItem[] {
  const firstUrl = listItems[0]?.url;
  if (!firstUrl) return [];
  const urlShape = getUrlShape(firstUrl);
  const listedUrls = new Set(listItems.flatMap(({ block }) => block.links.map(({ url }) => url)));
  return otherItems.filter(({ url, dateText, block }) => {
    if (!url || !dateText || listedUrls.has(url) || getUrlShape(url) !== urlShape) return false;
    return ['content', 'slider'].includes(getBlockRegion(block.element));
  });
}

/** Many themes show the newest items above the list in a layout of their own, and leave them out of it. */
export function findFeaturedItems(
  listItems: CandidateItem[],
  precedingItems: CandidateItem[],
  now: Date,
): CandidateItem[] {
  const newestTime = parseFirstTime([listItems[0]?.dateText], now);
  if (!newestTime) return [];
  return findUnlistedItems(listItems, precedingItems).filter(
    ({ dateText }) => (parseFirstTime([dateText], now) ?? '') >= newestTime,
  );
}

/** Returns the cards of the list's own template that stand in another column. */
export function findContinuationItems(
  listItems: CandidateItem[],
  otherItems: CandidateItem[],
): CandidateItem[] {
  const [firstItem] = listItems;
  if (!firstItem?.block.element.attribs.class) return [];
  return findUnlistedItems(listItems, otherItems).filter(
    (item) =>
      getMarkupKey(item) === getMarkupKey(firstItem) && getBlockRegion(item.block.element) === 'content',
  );
}
