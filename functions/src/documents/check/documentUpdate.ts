import type { Revision } from '../../../../domain/document';
import type { Timestamp } from '../../../../domain/primitives';
import type { ChangeSet, DocumentWrite } from '../../catalog/CatalogStore';
import { createRecordId } from '../../hash';
import { getLinkKey } from '../links/extractDocumentLinks';
import { countChanges } from '../revisions/compareVersions';
import { TEXT_VERSION } from '../text/extractDocumentText';
import type { ListedDocument } from './crawlIndexPages';
import type { Finding } from './detectChange';
import type { Download } from './downloadDocument';
import { createChunkChanges, createTextChunks } from './textChunks';
import { createTrackingChanges, type TrackedDocument } from './trackedDocuments';

export interface DocumentCheck {
  id: string;
  federationId: string;
  link: ListedDocument;
  download: Download;
  previous?: TrackedDocument;
  now: Timestamp;
}

export interface DocumentUpdate {
  document: TrackedDocument;
  /** To be applied in one commit, so that a reader never sees a record without its text. */
  changeSets: ChangeSet[];
  hasTextChange: boolean;
}

type VersionFinding = Exclude<Finding, { type: 'unchanged' }>;

/** The fields that every successful check sets. */
function getCheckedFields({ link, download }: DocumentCheck, { hasUnstableBytes }: Finding) {
  return {
    record: { title: link.title, kind: link.kind, fileUrl: download.fileUrl, removedAt: undefined },
    state: {
      linkKey: getLinkKey(link.linkUrl),
      indexKey: link.indexKey,
      bytesHash: download.bytesHash,
      hasUnstableBytes,
      missingSince: undefined,
    },
  };
}

function createRevisionWrite(
  { record, state }: TrackedDocument,
  { version, comparison }: VersionFinding & { type: 'changed' },
  now: Timestamp,
): DocumentWrite {
  const revision: Revision = {
    id: createRecordId(record.federationId, `${state.versionSeenAt} ${version.contentHash}`),
    contentHash: version.contentHash,
    detectedAt: now,
    previousVersionAt: state.versionSeenAt,
    ...(comparison ?? { changes: [], omittedChangeCount: 0 }),
  };
  return { path: `documents/${record.id}/revisions/${revision.id}`, data: revision };
}

function createUnchangedUpdate(
  check: DocumentCheck,
  previous: TrackedDocument,
  finding: Finding,
): DocumentUpdate {
  const { record, state } = getCheckedFields(check, finding);
  const document = { record: { ...previous.record, ...record }, state: { ...previous.state, ...state } };
  return {
    document,
    changeSets: [createTrackingChanges(previous, document, check.now)],
    hasTextChange: false,
  };
}

function createVersionUpdate(check: DocumentCheck, finding: VersionFinding): DocumentUpdate {
  const { id, federationId, previous, now } = check;
  const { format, sizeBytes, pages, textStatus, textHash } = finding.version;
  // A baseline keeps the stored `contentHash`, which changes only together with `changedAt`.
  const { contentHash } = previous && finding.type === 'baseline' ? previous.record : finding.version;
  const { chunks, isTextComplete } = createTextChunks({ pages, contentHash, textStatus });
  const checkedFields = getCheckedFields(check, finding);
  const record: TrackedDocument['record'] = {
    ...(previous?.record ?? { id, federationId, contentHash, sizeBytes, lastCheckedAt: now }),
    ...checkedFields.record,
    format,
    textStatus,
    pageCount: pages.length,
    textChunkCount: chunks.length,
  };
  const versionSeenAt = previous?.state.versionSeenAt ?? now;
  const state = {
    ...checkedFields.state,
    textHash,
    textVersion: TEXT_VERSION,
    isTextComplete,
    versionSeenAt,
  };
  const chunkChanges = createChunkChanges(id, chunks, previous?.record.textChunkCount ?? 0);
  if (!previous || finding.type === 'baseline') {
    const document = { record, state };
    return {
      document,
      changeSets: [chunkChanges, createTrackingChanges(previous, document, now)],
      hasTextChange: false,
    };
  }

  const changeSummary = finding.comparison?.changeSummary;
  const document = {
    record: { ...record, contentHash, sizeBytes, changedAt: now, changeSummary },
    state: { ...state, versionSeenAt: now },
  };
  return {
    document,
    changeSets: [
      chunkChanges,
      createTrackingChanges(previous, document, now),
      { writes: [createRevisionWrite(previous, finding, now)] },
    ],
    hasTextChange: changeSummary !== undefined && countChanges(changeSummary) > 0,
  };
}

/** Turns the finding of a successful check into the document's next state and the writes that store it. */
export function createDocumentUpdate(check: DocumentCheck, finding: Finding): DocumentUpdate {
  return finding.type === 'unchanged'
    ? createUnchangedUpdate(check, finding.tracked, finding)
    : createVersionUpdate(check, finding);
}
