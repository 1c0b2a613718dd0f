import { createRandom } from '../random';
import type { SiteState } from '../SiteState';
import type { SiteItem } from './SiteItem';

export const DEFAULT_PAGE_SIZE = 10;

export function listPublishedItems(site: SiteState): SiteItem[] {
  return site.items.filter(({ isRemoved }) => !isRemoved);
}

export function getPositiveInteger(query: URLSearchParams, name: string, defaultValue = 1): number {
  const value = Number(query.get(name));
  return Number.isInteger(value) && value > 0 ? value : defaultValue;
}

export function getPageItems(
  site: SiteState,
  items: SiteItem[],
  pageNumber: number,
  pageSize = DEFAULT_PAGE_SIZE,
): SiteItem[] {
  const pageItems = items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
  if (site.reorderCount === 0) return pageItems;
  return createRandom(site.seed, 'order', site.reorderCount).shuffleElements(pageItems);
}
