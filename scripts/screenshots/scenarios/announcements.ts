import { createStoredEntry } from '../../../dev/preview/previewSession';
import type { Announcement } from '../../../domain/announcement';
import { getDeadlineStatus, type DeadlineStatus } from '../../../lib/feed/announcementDates';
import { createSavedItem, SAVED_ITEMS_STORE } from '../../../lib/feed/savedItems';
import { createCatalogScenarios, waitForRetry, waitForSkeleton, waitForSync } from '../catalogStates';
import {
  createFollowsEntry,
  findSampleRecord,
  SAMPLE_FOLLOWS,
  type SampleCatalog,
  type Scenario,
} from '../scenario';

const LONG_TITLE =
  '2027 YILI TÜRKİYE KULÜPLERARASI YILDIZLAR, GENÇLER VE AÇIK YAŞ UZUN KULVAR ŞAMPİYONASI İLE MİLLÎ TAKIM SEÇMELERİNE KATILACAK ANTRENÖRLERİN DİKKATİNE';

function createSavedEntry(announcements: Announcement[]): Record<string, string> {
  return createStoredEntry(
    SAVED_ITEMS_STORE,
    announcements.map((announcement) => createSavedItem(announcement, new Date())),
  );
}

/** The states that Feed, Courses and Referee share. */
function createListScenarios(path: string): Scenario[] {
  return [
    ...createCatalogScenarios(path),
    {
      name: `${path}-filter`,
      path,
      storage: SAMPLE_FOLLOWS,
      async reachState({ page, waitForFirstSync, pressButton, t }) {
        await waitForFirstSync();
        await pressButton(t('common.filter'));
        await page.getByRole('checkbox', { name: 'Atletizm' }).dispatchEvent('click');
      },
    },
    {
      name: `${path}-no-match`,
      path,
      async reachState({ page, waitForFirstSync, pressButton, t }) {
        await waitForFirstSync();
        await pressButton(t('common.filter'));
        await page.getByRole('searchbox').fill('kizak');
        await page.getByRole('checkbox', { name: 'Kızak' }).click();
        await pressButton(t('feed.showCount', { count: 0 }));
      },
    },
  ];
}

function createSearchScenario(name: string, query: string): Scenario {
  return {
    name,
    path: 'search',
    async reachState({ page, waitForFirstSync }) {
      await waitForFirstSync();
      await page.getByRole('searchbox').fill(query);
      await page.getByRole('heading').first().waitFor();
    },
  };
}

export function createAnnouncementScenarios({ announcements }: SampleCatalog): Scenario[] {
  const hasDeadlineState =
    (state: DeadlineStatus['state']) =>
    ({ deadline }: Announcement) =>
      deadline && getDeadlineStatus(deadline, new Date()).state === state;
  const seminar = findSampleRecord(
    announcements,
    ({ federationId, category }) => federationId === 'yuzme' && category === 'seminar',
  );
  const removedSeminar = { ...seminar, id: 'removed', title: LONG_TITLE, removedAt: seminar.updatedAt };

  function createDetailScenario(name: string, isMatch: (announcement: Announcement) => unknown): Scenario {
    return {
      name,
      path: `announcements/${findSampleRecord(announcements, isMatch).id}`,
      storage: SAMPLE_FOLLOWS,
      reachState: waitForSync,
    };
  }

  return [
    ...['feed', 'courses', 'referee'].flatMap(createListScenarios),
    { name: 'feed-no-follows', path: 'feed', reachState: waitForSync },
    { name: 'feed-server-error', path: 'feed', network: 'serverDown', reachState: waitForRetry },
    {
      name: 'feed-source-blocked',
      path: 'feed',
      storage: createFollowsEntry(['motosiklet', 'gures']),
      reachState: waitForSync,
    },
    {
      name: 'courses-open',
      path: 'courses',
      async reachState({ waitForFirstSync, pressRadio, t }) {
        await waitForFirstSync();
        await pressRadio(t('feed.courses.open'));
      },
    },
    {
      name: 'detail-sample-ad',
      path: 'feed',
      async reachState({ page, waitForFirstSync }) {
        await waitForFirstSync();
        await page.getByRole('link').first().click();
      },
    },
    createDetailScenario('detail-updated', ({ revisedAt }) => revisedAt),
    createDetailScenario('detail-deadline-open', hasDeadlineState('open')),
    createDetailScenario('detail-deadline-today', hasDeadlineState('today')),
    createDetailScenario('detail-deadline-closed', hasDeadlineState('closed')),
    createDetailScenario('detail-no-summary', ({ summary }) => summary === ''),
    {
      name: 'detail-removed-long-title',
      path: 'announcements/removed',
      storage: createSavedEntry([removedSeminar]),
      reachState: waitForSync,
    },
    {
      name: 'detail-loading',
      path: 'announcements/unknown',
      network: 'hanging',
      reachState: waitForSkeleton,
    },
    { name: 'detail-offline', path: 'announcements/unknown', network: 'offline', reachState: waitForRetry },
    {
      name: 'detail-not-found',
      path: 'announcements/unknown',
      reachState: ({ waitForText, t }) => waitForText(t('announcement.notFound.title')),
    },
    {
      name: 'saved',
      path: 'saved',
      storage: createSavedEntry([seminar, removedSeminar, ...announcements.slice(0, 1)]),
      reachState: waitForSync,
    },
    { name: 'saved-empty', path: 'saved', reachState: waitForSync },
    {
      name: 'saved-undo',
      path: 'saved',
      storage: createSavedEntry(announcements.slice(0, 3)),
      reachState: ({ pressButton, t }) => pressButton(t('announcement.unsave')),
    },
    createSearchScenario('search-prompt', ''),
    createSearchScenario('search-results', 'vize'),
    createSearchScenario('search-no-results', 'zeplin'),
  ];
}
