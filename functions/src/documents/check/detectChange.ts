import type { JobContext } from '../../jobs/FederationJob';
import type { DocumentLink } from '../links/extractDocumentLinks';
import { compareVersions, countChanges, type Comparison } from '../revisions/compareVersions';
import { UnreadableDocumentError } from '../text/errors';
import { TEXT_VERSION } from '../text/extractDocumentText';
import { readVersion, type DocumentVersion } from './documentVersion';
import { downloadDocument, type Download } from './downloadDocument';
import { readStoredPages } from './textChunks';
import type { TrackedDocument } from './trackedDocuments';

/** New timestamps and ids change a file's size by a few bytes. A new diagram changes it by more. */
const MAX_METADATA_DIFFERENCE_BYTES = 256;

export type Finding = { hasUnstableBytes: boolean } & (
  | { type: 'unchanged'; tracked: TrackedDocument }
  /** A text to store without a revision: a new document, a new layout, or the output of a newer extractor. */
  | { type: 'baseline'; version: DocumentVersion }
  /** `comparison` is absent when either version has no text to compare. */
  | { type: 'changed'; version: DocumentVersion; comparison?: Comparison }
);

/** Downloads the document a second time, and tells whether its bytes differ again. */
async function isRegenerated(
  link: DocumentLink,
  download: Download,
  { textHash }: DocumentVersion,
  context: JobContext,
): Promise<boolean> {
  const secondDownload = await downloadDocument(link, context.httpClient);
  if (secondDownload.bytesHash === download.bytesHash) return false;
  if ((await readVersion(secondDownload.resource)).textHash === textHash) return true;
  throw new UnreadableDocumentError(`Text of ${download.fileUrl} differs between two consecutive requests`);
}

/** A file that a cache regenerates once a day passes the second download, but differs on consecutive checks. */
function isStillUnstable({ record, state }: TrackedDocument, { sizeBytes }: DocumentVersion): boolean {
  return state.hasUnstableBytes && Math.abs(sizeBytes - record.sizeBytes) <= MAX_METADATA_DIFFERENCE_BYTES;
}

async function compareWithStored(
  tracked: TrackedDocument,
  version: DocumentVersion,
  { store }: JobContext,
): Promise<Comparison | undefined> {
  const hasStoredText = tracked.record.textStatus === 'available' && tracked.state.isTextComplete;
  if (!hasStoredText || version.textStatus !== 'available') return undefined;
  return compareVersions(await readStoredPages(store, tracked), version.pages);
}

/** Decides whether `download` is a new version of `tracked`. It extracts text only when the bytes differ. */
export async function detectChange(
  link: DocumentLink,
  download: Download,
  tracked: TrackedDocument | undefined,
  context: JobContext,
): Promise<Finding> {
  const hasSameBytes = download.bytesHash === tracked?.state.bytesHash;
  const hasCurrentText = tracked?.state.textVersion === TEXT_VERSION;
  if (hasSameBytes && hasCurrentText) return { type: 'unchanged', tracked, hasUnstableBytes: false };

  const version = await readVersion(download.resource);
  if (!tracked || hasSameBytes) return { type: 'baseline', version, hasUnstableBytes: false };

  const hasSameText = version.textHash === tracked.state.textHash;
  const isPage = download.format === 'html';
  const isKnownVolatile = hasSameText && (isPage || isStillUnstable(tracked, version));
  const hasVolatileBytes =
    isKnownVolatile || (await isRegenerated(link, download, version, context)) || isPage;
  const isComparedByText = hasVolatileBytes && download.format === tracked.record.format;
  if (isComparedByText && !hasCurrentText) return { type: 'baseline', version, hasUnstableBytes: true };
  if (isComparedByText && hasSameText) return { type: 'unchanged', tracked, hasUnstableBytes: true };

  const comparison = await compareWithStored(tracked, version, context);
  const differsOnlyInLayout = comparison !== undefined && countChanges(comparison.changeSummary) === 0;
  if (isComparedByText && differsOnlyInLayout) return { type: 'baseline', version, hasUnstableBytes: true };
  return { type: 'changed', version, comparison, hasUnstableBytes: isComparedByText || hasSameText };
}
