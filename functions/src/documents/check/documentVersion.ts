import { computeHash } from '../../hash';
import type { Resource } from '../../http/HttpClient';
import { redactPersonalData } from '../../text/redaction';
import { computeTextHash } from '../revisions/compareVersions';
import { extractDocumentText, type DocumentText } from '../text/extractDocumentText';

export interface DocumentVersion extends DocumentText {
  /** The hash of the bytes, or for HTML of the main text. */
  contentHash: string;
  /** Equal for two files with the same wording. Without text, only the page count can be compared. */
  textHash: string;
  sizeBytes: number;
}

/** Returns a file's redacted text and its hashes. */
export async function readVersion(resource: Resource): Promise<DocumentVersion> {
  const { format, textStatus, pages: sourcePages } = await extractDocumentText(resource);
  const pages = sourcePages.map(redactPersonalData);
  const textHash =
    textStatus === 'available' ? computeTextHash(pages) : computeHash(`${textStatus} ${pages.length}`);
  const contentHash = format === 'html' ? textHash : computeHash(resource.bytes);
  return { format, textStatus, pages, textHash, contentHash, sizeBytes: resource.bytes.length };
}
