import { parseFirstTime } from '../publicationTime';
import type { CandidateItem } from './candidateItems';
import { getBlockRegion } from './itemBlocks';

/** Reduces the URLs of one kind of item to one text: `/haber/12/kis-kampi` gives `/haber/0/`. */
function getUrlShape(url: string): string {
  const { host, pathname, searchParams } = new URL(url);
  const directory = pathname.replace(/[^/]+\/?$/, '').replace(/\d+/g, '0');
  return `${host}${directory}?${[...searchParams.keys()].join('&')}`;
}

/**
 * Many themes show the newest items in a layout of their own and leave them out of the list. Returns the
 * items of `otherItems` that continue `listItems`: the same kind of URL, and a date that is no older.
 */
export function findFeaturedItems(
  listItems: CandidateItem[],
  otherItems: CandidateItem[],
  now: Date,
): CandidateItem[] {
  const [firstItem] = listItems;
  const newestTime = parseFirstTime([firstItem?.dateText], now);
  if (!firstItem?.url || !newestTime) return [];
  const urlShape = getUrlShape(firstItem.url);
  const listedUrls = new Set(listItems.flatMap(({ block }) => block.links.map(({ url }) => url)));

  return otherItems.filter((item) => {
    if (!item.url || !item.dateText || listedUrls.has(item.url) || getUrlShape(item.url) !== urlShape)
      return false;
    const isBesideList = ['content', 'slider'].includes(getBlockRegion(item.block.element));
    return isBesideList && (parseFirstTime([item.dateText], now) ?? '') >= newestTime;
  });
}
