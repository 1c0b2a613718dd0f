import type { Federation } from '../../../domain/federation';
import { getIstanbulDate } from '../../../domain/isoDates';
import type { ChangeSet } from '../catalog/CatalogStore';
import type { FederationJob } from '../jobs/FederationJob';
import { createOutboxWrite } from '../notifications/pushRequest';
import { getFailureState } from '../sources/failureState';
import { getSourceUrls } from '../sources/sourceUrls';
import {
  checkDocuments,
  commitChangeSets,
  type FailedCheck,
  type FederationCheck,
} from './check/checkDocuments';
import { crawlIndexPages } from './check/crawlIndexPages';
import { createDocumentPush } from './check/documentPush';
import { createJobStateChanges, loadJobState } from './check/jobState';
import { createRemovalChanges } from './check/removals';
import { loadTrackedDocuments } from './check/trackedDocuments';

/** Ends the run and plans its push. A change found after the day's push waits for the next day's. */
function createFinalChanges(
  federation: Federation,
  { jobState, documentsById }: FederationCheck,
  now: Date,
): ChangeSet[] {
  const date = getIstanbulDate(now);
  const changedRecords = [...new Set(jobState.pendingDocumentIds)].flatMap(
    (id) => documentsById.get(id)?.record ?? [],
  );
  if (changedRecords.length === 0 || jobState.lastPushDate === date) {
    return [createJobStateChanges(federation.id, { ...jobState, run: undefined })];
  }
  return [
    createJobStateChanges(federation.id, { pendingDocumentIds: [], lastPushDate: date }),
    { writes: [createOutboxWrite(createDocumentPush(federation, changedRecords, date))] },
  ];
}

/** A link that never gave a document does not count: it can be a dead link or a news item. */
function hasCheckedMostDocuments(
  { documentsById, listing }: FederationCheck,
  failures: FailedCheck[],
): boolean {
  const failedLinkKeys = new Set(failures.map(({ linkKey }) => linkKey));
  const linkKeys = [...documentsById.values()]
    .filter(({ record }) => !record.removedAt)
    .map(({ state }) => state.linkKey);
  const checkedCount = linkKeys.filter(
    (key) => listing.documentsByLinkKey.has(key) && !failedLinkKeys.has(key),
  ).length;
  return checkedCount > 0 && checkedCount >= linkKeys.length / 2;
}

export const documentJob: FederationJob = {
  name: 'documents',

  async processFederation(entry, context) {
    const { store, getCurrentTime } = context;
    const federationId = entry.federation.id;
    const indexUrls = await getSourceUrls(entry, 'documents', context);
    if (indexUrls.length === 0) return { state: 'notConfigured' };

    const listing = await crawlIndexPages(indexUrls, context);
    const storedDocuments = await loadTrackedDocuments(store, federationId);
    const check: FederationCheck = {
      federationId,
      listing,
      documentsById: new Map(storedDocuments.map((document) => [document.record.id, document])),
      jobState: await loadJobState(store, federationId, getCurrentTime().toISOString()),
    };
    const failures = await checkDocuments(check, context);

    // When most documents vanish or fail at once, the site is at fault and nothing is removed.
    const isSuccess = hasCheckedMostDocuments(check, failures);
    const now = getCurrentTime();
    await commitChangeSets(store, [
      ...(isSuccess
        ? createRemovalChanges([...check.documentsById.values()], listing, now.toISOString())
        : []),
      ...createFinalChanges(entry.federation, check, now),
    ]);
    const errors = [...listing.errors, ...failures.map(({ error }) => error)];
    return { state: isSuccess ? 'ok' : getFailureState(errors) };
  },
};
