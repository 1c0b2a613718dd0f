import { textChunkSchema, type TextChunk } from '../../../../domain/document';
import type { CatalogStore, ChangeSet } from '../../catalog/CatalogStore';
import type { DocumentVersion } from './documentVersion';
import type { TrackedDocument } from './trackedDocuments';

const TARGET_CHUNK_BYTES = 250_000;
/** A page is never divided, and a Firestore document holds 1 MiB. */
const MAX_PAGE_BYTES = 900_000;
/** A version's chunks, revision and record are one commit, and a commit holds 10 MiB. */
const MAX_TEXT_BYTES = 8_500_000;

function getChunksPath(documentId: string): string {
  return `documents/${documentId}/textChunks`;
}

/** Packs the pages that have text into chunks. `isTextComplete` is false when a size limit cut them off. */
export function createTextChunks({
  pages,
  contentHash,
  textStatus,
}: Pick<DocumentVersion, 'pages' | 'contentHash' | 'textStatus'>): {
  chunks: TextChunk[];
  isTextComplete: boolean;
} {
  const chunks: TextChunk[] = [];
  let textBytes = 0;
  let chunkBytes = Infinity;
  for (const [index, text] of pages.entries()) {
    if (textStatus !== 'available' || text === '') continue;
    const pageBytes = Buffer.byteLength(text);
    textBytes += pageBytes;
    if (pageBytes > MAX_PAGE_BYTES || textBytes > MAX_TEXT_BYTES) return { chunks, isTextComplete: false };
    if (chunkBytes + pageBytes > TARGET_CHUNK_BYTES) {
      chunks.push({ index: chunks.length, contentHash, pages: [] });
      chunkBytes = 0;
    }
    chunks.at(-1)?.pages.push({ pageNumber: index + 1, text });
    chunkBytes += pageBytes;
  }
  return { chunks, isTextComplete: true };
}

export function createChunkChanges(
  documentId: string,
  chunks: TextChunk[],
  previousChunkCount: number,
): ChangeSet {
  const getPath = (index: number) => `${getChunksPath(documentId)}/${index}`;
  return {
    writes: chunks.map((chunk) => ({ path: getPath(chunk.index), data: chunk })),
    deletedPaths: Array.from({ length: previousChunkCount }, (_, index) => getPath(index)).slice(
      chunks.length,
    ),
  };
}

export async function readStoredPages(store: CatalogStore, { record }: TrackedDocument): Promise<string[]> {
  const pages = Array.from({ length: record.pageCount }, () => '');
  for (const { data } of await store.readCollection(getChunksPath(record.id))) {
    for (const { pageNumber, text } of textChunkSchema.parse(data).pages) pages[pageNumber - 1] = text;
  }
  return pages;
}
