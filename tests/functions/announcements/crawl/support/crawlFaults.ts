import { listAnnouncements, type CrawlContext } from './crawlSetup';
import type { SiteActivity } from './siteActivity';

/** Returns the elements of `left` that remain after each element of `right` cancels one equal element. */
function subtractLists(left: string[], right: string[]): string[] {
  const remaining = [...left];
  for (const element of right) {
    if (remaining.includes(element)) remaining.splice(remaining.indexOf(element), 1);
  }
  return remaining;
}

function getTitles(items: { title: string }[]): string[] {
  return items.map(({ title }) => title);
}

/** Compares what the crawler stored and pushed for one site with what happened on that site. */
export function findCrawlFaults(
  { site, initialTitles, movedDeadlineTitles }: SiteActivity,
  context: CrawlContext,
) {
  const items = site.listItems();
  const announcements = listAnnouncements(context).filter(
    ({ federationId }) => federationId === site.federationId,
  );
  const revisedTitles = getTitles(announcements.filter(({ revisedAt }) => revisedAt));
  const removedTitles = getTitles(announcements.filter(({ removedAt }) => removedAt));
  const expectedRevisedTitles = getTitles(items.filter(({ revisionCount }) => revisionCount > 0));
  const expectedRemovedTitles = getTitles(items.filter(({ isRemoved }) => isRemoved));

  // A digest does not name its items, so general items are compared by their number.
  const newItems = items.filter(({ title }) => !initialTitles.includes(title));
  const generalTitles = getTitles(newItems.filter(({ category }) => category === 'general'));
  const describeNewItem = (title: string) => (generalTitles.includes(title) ? 'general item' : title);
  const expectedPushes = [
    ...getTitles(newItems).map(describeNewItem),
    ...movedDeadlineTitles.map((title) => `deadline of ${title}`),
  ];
  const pushes = context.pushRequests
    .filter(({ federationId }) => federationId === site.federationId)
    .flatMap(({ target, body }) =>
      target.type === 'digest'
        ? Array<string>(Number.parseInt(body)).fill('general item')
        : describeNewItem(body.replace(/^Son başvuru tarihi .+? olarak değişti:/, 'deadline of')),
    );

  return {
    lostAnnouncements: getTitles(items).filter((title) => !getTitles(announcements).includes(title)),
    duplicates: subtractLists(getTitles(announcements), getTitles(items)),
    falseRevisions: subtractLists(revisedTitles, expectedRevisedTitles),
    missedRevisions: subtractLists(expectedRevisedTitles, revisedTitles),
    falseRemovals: subtractLists(removedTitles, expectedRemovedTitles),
    missedRemovals: subtractLists(expectedRemovedTitles, removedTitles),
    unwarrantedPushes: subtractLists(pushes, expectedPushes),
    missedPushes: subtractLists(expectedPushes, pushes),
    outdatedUrls: subtractLists(
      announcements.filter(({ removedAt }) => !removedAt).map(({ sourceUrl }) => sourceUrl),
      items.map(({ url }) => url),
    ),
  };
}
