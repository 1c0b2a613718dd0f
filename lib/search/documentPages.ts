import { logFailure } from '../async';

/** An unreadable file is skipped: its document is still found by title. */
export async function loadFoldedPages(
  documentIds: string[],
  readFoldedPages: (documentId: string) => Promise<string[]>,
): Promise<Map<string, string[]>> {
  const foldedPagesById = new Map<string, string[]>();
  for (const documentId of documentIds) {
    const pages = await readFoldedPages(documentId).catch((error: unknown) =>
      logFailure(`Reading the text of documentId=${documentId}`, error),
    );
    foldedPagesById.set(documentId, pages ?? []);
  }
  return foldedPagesById;
}
