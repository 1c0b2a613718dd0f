import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { CatalogStore, ChangeSet, StoredDocument } from '../../../catalog/CatalogStore';
import { omitUndefinedFields } from '../../../catalog/omitUndefinedFields';
import { getItemKey, storedItemSchema, type StoredItem } from './storedItem';

export interface ItemChange {
  /** Absent for an item that this run created. */
  previous?: StoredItem;
  current: StoredItem;
}

export type ItemRepository = ReturnType<typeof createItemRepository>;

const aliasSchema = z.object({ itemId: z.string() });

/** Compares values as the store does, which omits `undefined` fields. */
function isStoredEqual(left: object | undefined, right: object): boolean {
  return left !== undefined && isDeepStrictEqual(omitUndefinedFields(left), omitUndefinedFields(right));
}

/**
 * A unit of work over one federation's items, with one document per item. Each item is read at most once, the
 * stages of a run change it in place, and `getChanges` reports the result.
 */
export function createItemRepository(federationId: string, store: CatalogStore) {
  const itemsPath = `crawlState/${federationId}/announcementItems`;
  const aliasesPath = `crawlState/${federationId}/announcementAliases`;
  const loadedById = new Map<string, ItemChange>();
  const idsByAliasKey = new Map<string, string>();
  const invalidIds = new Set<string>();
  let isFullyLoaded = false;

  function getAliasKeys({ announcement, aliasUrls }: StoredItem): string[] {
    if (aliasUrls.length === 0) return [];
    const keys = [announcement.sourceUrl, ...aliasUrls].map((url) => getItemKey(federationId, url));
    return keys.filter((key) => key !== announcement.id);
  }

  /** Registers a new item, or the new URLs of a loaded one. */
  function registerItem(item: StoredItem): void {
    const { id } = item.announcement;
    loadedById.set(id, { previous: loadedById.get(id)?.previous, current: item });
    for (const key of getAliasKeys(item)) idsByAliasKey.set(key, id);
  }

  function loadDocument({ id, data }: StoredDocument): void {
    if (data === undefined || loadedById.has(id)) return;
    const item = storedItemSchema.safeParse(data).data;
    if (!item) {
      invalidIds.add(id);
      return;
    }
    loadedById.set(id, { previous: structuredClone(item), current: item });
    registerItem(item);
  }

  async function findById(id: string): Promise<StoredItem | undefined> {
    if (!isFullyLoaded && !loadedById.has(id)) {
      loadDocument({ id, data: await store.readDocument(`${itemsPath}/${id}`) });
    }
    return loadedById.get(id)?.current;
  }

  async function findByKey(key: string): Promise<StoredItem | undefined> {
    const item = await findById(idsByAliasKey.get(key) ?? key);
    if (item || isFullyLoaded) return item;
    const alias = aliasSchema.safeParse(await store.readDocument(`${aliasesPath}/${key}`)).data;
    return alias && findById(alias.itemId);
  }

  return {
    /** Documents that exist but do not match the schema. Look-ups treat them as absent. */
    invalidIds,
    registerItem,
    findByKey,

    /** Returns each stored item once. An id is a valid key. */
    async findByKeys(keys: readonly string[]): Promise<StoredItem[]> {
      const items = await Promise.all([...new Set(keys)].map(findByKey));
      return [...new Set(items)].filter((item) => item !== undefined);
    },

    async findByField(
      field: 'titleKey' | 'publishedDay' | 'partition',
      value: string,
    ): Promise<StoredItem[]> {
      const documents = isFullyLoaded ? [] : await store.readCollection(itemsPath, { field, value });
      for (const document of documents) loadDocument(document);
      return [...loadedById.values()].map(({ current }) => current).filter((item) => item[field] === value);
    },

    /** Replaces every later look-up with one query. It suits a first crawl, when the collection is empty. */
    async loadAll(): Promise<void> {
      for (const document of await store.readCollection(itemsPath)) loadDocument(document);
      isFullyLoaded = true;
    },

    getLoadedItems: (): ItemChange[] => [...loadedById.values()],

    getChanges: (): ItemChange[] =>
      [...loadedById.values()].filter(({ previous, current }) => !isStoredEqual(previous, current)),

    /** The public record is written only when it differs, so a check alone never moves `updatedAt`. */
    createChangeSet(changes: readonly ItemChange[]): Required<Omit<ChangeSet, 'deletedPaths'>> {
      return {
        catalogChanges: changes
          .filter(({ previous, current }) => !isStoredEqual(previous?.announcement, current.announcement))
          .map(({ current }) => ({ collection: 'announcements', record: current.announcement })),
        writes: changes.flatMap(({ current }) => {
          const itemId = current.announcement.id;
          const aliasWrites = getAliasKeys(current).map((key) => ({
            path: `${aliasesPath}/${key}`,
            data: { itemId },
          }));
          return [{ path: `${itemsPath}/${itemId}`, data: current }, ...aliasWrites];
        }),
      };
    },
  };
}
