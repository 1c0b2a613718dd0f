import { differenceInHours } from 'date-fns/differenceInHours';
import type { Timestamp } from '../../../../domain/primitives';
import type { ChangeSet } from '../../catalog/CatalogStore';
import type { DocumentListing } from './crawlIndexPages';
import { createTrackingChanges, type TrackedDocument } from './trackedDocuments';

/** A task that is delivered twice is one check, not two. */
const MIN_HOURS_BETWEEN_CHECKS = 1;

function isAbsent(
  { state }: TrackedDocument,
  { documentsByLinkKey, outcomesByIndexKey }: DocumentListing,
): boolean {
  if (documentsByLinkKey.has(state.linkKey)) return false;
  const outcome = outcomesByIndexKey.get(state.indexKey);
  // A page that was not visited is no longer linked, unless the page that links to it failed.
  return outcome
    ? outcome === 'read' || outcome === 'missing'
    : ![...outcomesByIndexKey.values()].includes('failed');
}

function recordAbsence({ record, state }: TrackedDocument, now: Timestamp): TrackedDocument {
  const { missingSince = now } = state;
  const isConfirmed = differenceInHours(now, missingSince) >= MIN_HOURS_BETWEEN_CHECKS;
  return {
    record: { ...record, removedAt: isConfirmed ? now : undefined },
    state: { ...state, missingSince },
  };
}

/** Notes the documents that a successful check did not find, and removes those that the check before missed too. */
export function createRemovalChanges(
  documents: TrackedDocument[],
  listing: DocumentListing,
  now: Timestamp,
): ChangeSet[] {
  return documents.flatMap((document) => {
    const { record, state } = document;
    if (record.removedAt) return [];
    if (isAbsent(document, listing))
      return createTrackingChanges(document, recordAbsence(document, now), now);
    if (!listing.documentsByLinkKey.has(state.linkKey)) return [];
    return createTrackingChanges(document, { record, state: { ...state, missingSince: undefined } }, now);
  });
}
