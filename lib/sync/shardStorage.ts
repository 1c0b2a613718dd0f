import { z } from 'zod';
import type { CatalogCollection } from '../../domain/catalog';
import { timestampSchema, type Timestamp } from '../../domain/primitives';
import type { FileStorage } from '../../services/storage/FileStorage';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { logFailure } from '../async';
import { parseJson } from '../storage/parseJson';
import { parseShardEntries, type Shard } from './shards';

/**
 * Raise this when a record schema or the search text changes. The catalog is then fetched again,
 * including the records that the previous release skipped as invalid.
 */
const CATALOG_FORMAT_VERSION = 1;

const manifestSchema = z.object({
  version: z.literal(CATALOG_FORMAT_VERSION),
  cursor: timestampSchema.optional(),
  shardPaths: z.array(z.string()),
  nextShardNumber: z.int(),
});
type Manifest = z.infer<typeof manifestSchema>;

export interface CatalogStorage {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
}

/**
 * Shard files are never overwritten. A commit writes new files and then replaces the manifest, which holds
 * the shard list and the cursor. An interrupted commit therefore leaves the previous data and cursor.
 */
export async function openShardStorage<Record>(
  collection: CatalogCollection,
  { keyValueStorage, fileStorage }: CatalogStorage,
) {
  const manifestKey = `syncState.${collection}`;
  const directoryPath = `catalog/${collection}`;
  const manifestJson = await keyValueStorage
    .getItem(manifestKey)
    .catch((error: unknown) => logFailure(`Reading key=${manifestKey}`, error));
  let manifest: Manifest = parseJson(manifestJson ?? '', manifestSchema) ?? {
    version: CATALOG_FORMAT_VERSION,
    shardPaths: [],
    nextShardNumber: 0,
  };

  async function deleteUnlistedFiles(paths: string[]): Promise<void> {
    const listedPaths = new Set(manifest.shardPaths);
    for (const path of paths) {
      if (!listedPaths.has(path)) await fileStorage.deleteFile(path);
    }
  }

  return {
    getManifest: () => manifest,

    /** Resolves to `undefined` when the file is missing or corrupt. */
    async readShard(path: string): Promise<Shard<Record> | undefined> {
      const json = await fileStorage
        .readText(path)
        .catch((error: unknown) => logFailure(`Reading path=${path}`, error));
      const entries = parseShardEntries<Record>(json ?? '');
      return entries && { path, entries };
    },

    /** Writes the shards that have no `path`, and returns all of them with their paths. */
    async commitShards(shards: Shard<Record>[], cursor: Timestamp | undefined): Promise<Shard<Record>[]> {
      const previousPaths = manifest.shardPaths;
      let { nextShardNumber } = manifest;
      const storedShards = [];
      for (const shard of shards) {
        const path = shard.path ?? `${directoryPath}/${nextShardNumber++}.json`;
        if (!shard.path) await fileStorage.writeText(path, JSON.stringify(shard.entries));
        storedShards.push({ path, entries: shard.entries });
      }
      const nextManifest = {
        ...manifest,
        cursor,
        nextShardNumber,
        shardPaths: storedShards.map(({ path }) => path),
      };
      await keyValueStorage.setItem(manifestKey, JSON.stringify(nextManifest));
      manifest = nextManifest;
      await deleteUnlistedFiles(previousPaths).catch((error: unknown) =>
        logFailure('Deleting replaced shards', error),
      );
      return storedShards;
    },

    /** Deletes the files that an interrupted commit left behind. */
    async deleteOrphanedFiles(): Promise<void> {
      const files = await fileStorage.listFiles(directoryPath);
      await deleteUnlistedFiles(files.map(({ path }) => path));
    },

    async getSizeBytes(): Promise<number> {
      const files = await fileStorage.listFiles(directoryPath);
      return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    },
  };
}
