import { z } from 'zod';
import { revisionSchema, textChunkSchema, type LibraryDocument, type Revision } from '../../domain/document';
import type { CatalogApi } from '../../services/catalog/CatalogApi';

const MAX_REVISION_COUNT = 10;

/** The server's text belongs to another version than the phone's record. */
export class StaleRecordError extends Error {}

/** Returns the text of each page, at index `pageNumber - 1`. A page without text is an empty string. */
export async function fetchPages(api: CatalogApi, document: LibraryDocument): Promise<string[]> {
  const { id, contentHash, pageCount, textChunkCount } = document;
  if (textChunkCount === 0) return [];

  const chunks = z.array(textChunkSchema).parse(await api.fetchTextChunks(id));
  if (chunks.length !== textChunkCount || chunks.some((chunk) => chunk.contentHash !== contentHash)) {
    throw new StaleRecordError(
      `Text of documentId=${id} does not match contentHash=${contentHash} and textChunkCount=${textChunkCount}`,
    );
  }
  const textsByPageNumber = new Map(
    chunks.flatMap(({ pages }) => pages).map(({ pageNumber, text }) => [pageNumber, text]),
  );
  return Array.from({ length: pageCount }, (_, index) => textsByPageNumber.get(index + 1) ?? '');
}

/** Returns the latest revisions, newest first. An invalid record is skipped. */
export async function fetchRevisions(api: CatalogApi, document: LibraryDocument): Promise<Revision[]> {
  if (!document.changedAt) return [];
  const values = await api.fetchRevisions(document.id, MAX_REVISION_COUNT);
  return values.flatMap((value) => revisionSchema.safeParse(value).data ?? []);
}
