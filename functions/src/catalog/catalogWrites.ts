import { cursorsSchema } from '../../../domain/catalog';
import type { CatalogChange, DocumentWrite } from './CatalogStore';

export const CURSORS_PATH = 'status/cursors';

/**
 * Gives each change an `updatedAt` later than every earlier one in its collection, and advances the cursors.
 * The caller must read `storedCursors` and apply the writes in one transaction. Commit order then equals
 * `updatedAt` order, so a reader on `updatedAt > cursor` misses nothing. `serverTimestamp()` is request
 * time and does not give that guarantee.
 */
export function createCatalogWrites(
  changes: CatalogChange[],
  storedCursors: unknown,
  now: Date,
): DocumentWrite[] {
  const cursors = cursorsSchema.parse(storedCursors ?? {});
  const writes: DocumentWrite[] = [];
  for (const { collection, record } of changes) {
    const previousTime = new Date(cursors[collection] ?? 0).getTime();
    const updatedAt = new Date(Math.max(now.getTime(), previousTime + 1)).toISOString();
    cursors[collection] = updatedAt;
    writes.push({ path: `${collection}/${record.id}`, data: { ...record, updatedAt } });
  }
  return [...writes, { path: CURSORS_PATH, data: cursors }];
}
