import { readVersion } from '../../functions/src/documents/check/documentVersion';
import { extractDocumentLinks } from '../../functions/src/documents/links/extractDocumentLinks';
import type { Resource } from '../../functions/src/http/HttpClient';

export function inspectDocuments(resource: Resource) {
  return { items: extractDocumentLinks(resource).documents };
}

export async function inspectDocument(resource: Resource) {
  const { format, contentHash, textStatus, pages } = await readVersion(resource);
  return { format, contentHash, textStatus, pages };
}
