import type { CatalogStore, ChangeSet } from '../../catalog/CatalogStore';
import { createRecordId } from '../../hash';
import { RequestTimeoutError } from '../../http/errors';
import type { JobContext } from '../../jobs/FederationJob';
import { getLinkKey } from '../links/extractDocumentLinks';
import type { DocumentListing, ListedDocument } from './crawlIndexPages';
import { detectChange } from './detectChange';
import { createDocumentUpdate, type DocumentUpdate } from './documentUpdate';
import { downloadDocument } from './downloadDocument';
import { createJobStateChanges, needsAttempt, type JobState, type RunProgress } from './jobState';
import { matchDocument } from './matchDocument';
import type { TrackedDocument } from './trackedDocuments';

/** Each timeout takes two minutes, so a host that hangs would otherwise use up the task's time. */
const MAX_TIMEOUT_COUNT_PER_HOST = 3;

/** The state of one federation's daily check. `documentsById` and `jobState` follow each commit. */
export interface FederationCheck {
  federationId: string;
  listing: DocumentListing;
  documentsById: Map<string, TrackedDocument>;
  jobState: JobState & { run: RunProgress };
}

export interface FailedCheck {
  linkKey: string;
  error: unknown;
}

export function commitChangeSets(store: CatalogStore, changeSets: ChangeSet[]): Promise<void> {
  return store.commitChanges({
    catalogChanges: changeSets.flatMap(({ catalogChanges = [] }) => catalogChanges),
    writes: changeSets.flatMap(({ writes = [] }) => writes),
    deletedPaths: changeSets.flatMap(({ deletedPaths = [] }) => deletedPaths),
  });
}

function createDocumentId({ federationId, documentsById }: FederationCheck, link: ListedDocument): string {
  let id = createRecordId(federationId, getLinkKey(link.linkUrl));
  // A document keeps its id when its link changes, and the old link can be listed again later.
  while (documentsById.has(id)) id = createRecordId(federationId, id);
  return id;
}

async function checkDocument(
  link: ListedDocument,
  check: FederationCheck,
  context: JobContext,
): Promise<DocumentUpdate | undefined> {
  const download = await downloadDocument(link, context.httpClient);
  const previous = matchDocument(link, download, [...check.documentsById.values()], check.listing);
  if (previous === 'duplicate') return undefined;
  const finding = await detectChange(link, download, previous, context);
  const id = previous?.record.id ?? createDocumentId(check, link);
  const now = context.getCurrentTime().toISOString();
  return createDocumentUpdate(
    { id, federationId: check.federationId, link, download, previous, now },
    finding,
  );
}

async function commitUpdate(
  { document, changeSets, hasTextChange }: DocumentUpdate,
  check: FederationCheck,
  store: CatalogStore,
): Promise<void> {
  const { federationId, documentsById, jobState } = check;
  documentsById.set(document.record.id, document);
  if (hasTextChange) jobState.pendingDocumentIds.push(document.record.id);
  const hasWrites = changeSets.some(
    ({ catalogChanges = [], writes = [] }) => catalogChanges.length + writes.length > 0,
  );
  if (hasWrites)
    await commitChangeSets(store, [...changeSets, createJobStateChanges(federationId, jobState)]);
}

function listHostTimeouts(failures: FailedCheck[], linkKey: string): FailedCheck[] {
  const { host } = new URL(linkKey);
  return failures.filter(
    (failure) => failure.error instanceof RequestTimeoutError && new URL(failure.linkKey).host === host,
  );
}

/** Checks and commits one document at a time, so that a timeout or a bad file loses no other result. */
export async function checkDocuments(check: FederationCheck, context: JobContext): Promise<FailedCheck[]> {
  const { federationId, listing, jobState } = check;
  const failures: FailedCheck[] = [];
  for (const [linkKey, link] of listing.documentsByLinkKey) {
    const linkId = createRecordId(federationId, linkKey);
    if (!needsAttempt(jobState.run, linkId)) continue;
    const hostTimeouts = listHostTimeouts(failures, linkKey);
    if (hostTimeouts.length >= MAX_TIMEOUT_COUNT_PER_HOST) {
      failures.push({ linkKey, error: hostTimeouts[0]?.error });
      continue;
    }
    jobState.run.attemptedLinkIds.push(linkId);
    await context.store.commitChanges(createJobStateChanges(federationId, jobState));

    const update = await checkDocument(link, check, context).catch((error: unknown) => {
      failures.push({ linkKey, error });
      context.logger.warn('Document check failed', { federationId, url: link.linkUrl, error: String(error) });
    });
    if (update) await commitUpdate(update, check, context.store);
  }
  return failures;
}
