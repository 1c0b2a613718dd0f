import { getNameKey } from '../../text/alignedFolding';
import { getLinkKey, type DocumentLink } from '../links/extractDocumentLinks';
import type { DocumentListing } from './crawlIndexPages';
import type { Download } from './downloadDocument';
import type { TrackedDocument } from './trackedDocuments';

function findByUniqueTitle(
  link: DocumentLink,
  documents: TrackedDocument[],
  listing: DocumentListing,
): TrackedDocument | undefined {
  const titleKey = getNameKey(link.title);
  const listedLinks = [...listing.documentsByLinkKey.values()].filter(
    (other) => getNameKey(other.title) === titleKey,
  );
  const titleMatches = documents.filter(({ record }) => getNameKey(record.title) === titleKey);
  const candidates =
    titleMatches.length > 1 ? titleMatches.filter(({ record }) => !record.removedAt) : titleMatches;
  return listedLinks.length === 1 && candidates.length === 1 ? candidates[0] : undefined;
}

/**
 * Returns the stored document that `link` leads to: by its link, then by its file, then by its title when that
 * is unique. `duplicate` means that another listed link already leads to the same file.
 */
export function matchDocument(
  link: DocumentLink,
  download: Download,
  documents: TrackedDocument[],
  listing: DocumentListing,
): TrackedDocument | 'duplicate' | undefined {
  const linkKey = getLinkKey(link.linkUrl);
  const linkMatch = documents.find(({ state }) => state.linkKey === linkKey);
  if (linkMatch) return linkMatch;

  const isListed = ({ state }: TrackedDocument) => listing.documentsByLinkKey.has(state.linkKey);
  const fileKey = getLinkKey(download.fileUrl);
  if (fileKey !== linkKey && listing.documentsByLinkKey.has(fileKey)) return 'duplicate';
  const fileMatch = documents.find(({ record }) => getLinkKey(record.fileUrl) === fileKey);
  if (fileMatch) return isListed(fileMatch) ? 'duplicate' : fileMatch;

  const bytesMatches = documents.filter(({ state }) => state.bytesHash === download.bytesHash);
  return [findByUniqueTitle(link, documents, listing), ...bytesMatches].find(
    (match) => match && !isListed(match),
  );
}
