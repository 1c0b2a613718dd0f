import { createStore } from 'zustand/vanilla';
import type { CatalogCollection } from '../../domain/catalog';
import type { Timestamp } from '../../domain/primitives';
import { createMutex, runInBackground, yieldToEventLoop } from '../async';
import type { ReadonlyStore } from '../storage/persistedStore';
import { applyShardChanges, type CatalogEntry, type CompareRecords, type Shard } from './shards';
import { openShardStorage, type CatalogStorage } from './shardStorage';

export const ZERO_CURSOR = new Date(0).toISOString();

export interface CollectionDefinition<Record> {
  name: CatalogCollection;
  /** A total order. The records that sort first are available first after a cold start. */
  compareRecords: CompareRecords<Record>;
  getSearchText: (record: Record) => string;
  /** Returns a test for the records that are too old to keep at the server time `cursor`. */
  createExpiryTest?: (cursor: Timestamp) => (record: Record) => boolean;
}

export interface CollectionState<Record> {
  /** In `compareRecords` order, including the records that have `removedAt`. */
  records: readonly Record[];
  /** False while only the first shard has been read from storage. */
  isLoaded: boolean;
}

/** The phone's copy of one public collection. */
export interface LocalCollection<Record> extends ReadonlyStore<CollectionState<Record>> {
  getRecord(id: string): Record | undefined;
  /** Returns the entries in `records` order, grouped by shard. */
  getEntryGroups(): CatalogEntry<Record>[][];
  /** Waits for the stored shards to load. Resolves to `undefined` before the first stored page. */
  getCursor(): Promise<Timestamp | undefined>;
  /** Stores `records` and `nextCursor` atomically. Without `nextCursor` the cursor does not move. */
  storeRecords(records: Record[], nextCursor?: Timestamp): Promise<void>;
  getSizeBytes(): Promise<number>;
}

/** Resolves after the first shard is read. The other shards load in the background. */
export async function openLocalCollection<Record extends { id: string; updatedAt: Timestamp }>(
  { name, compareRecords, getSearchText, createExpiryTest }: CollectionDefinition<Record>,
  catalogStorage: CatalogStorage,
): Promise<LocalCollection<Record>> {
  const storage = await openShardStorage<Record>(name, catalogStorage);
  const { setState, ...store } = createStore<CollectionState<Record>>(() => ({
    records: [],
    isLoaded: false,
  }));
  const runExclusive = createMutex();
  const recordsById = new Map<string, Record>();
  const recordsByEntries = new WeakMap<CatalogEntry<Record>[], Record[]>();
  const { shardPaths } = storage.getManifest();
  let { cursor } = storage.getManifest();
  let shards: Shard<Record>[] = [];

  function getShardRecords({ entries }: Shard<Record>): Record[] {
    const records = recordsByEntries.get(entries) ?? entries.map(({ record }) => record);
    recordsByEntries.set(entries, records);
    return records;
  }

  function publishRecords(isLoaded: boolean): void {
    // `concat` copies natively; `flatMap` visits every record of the archive.
    setState({ records: new Array<Record>().concat(...shards.map(getShardRecords)), isLoaded });
  }

  async function loadShard(path: string): Promise<void> {
    const shard = await storage.readShard(path);
    if (!shard) {
      // The lost records can have any `updatedAt`, so the next sync starts again from the beginning.
      cursor = ZERO_CURSOR;
      return;
    }
    shards.push(shard);
    for (const { record } of shard.entries) recordsById.set(record.id, record);
  }

  async function loadRemainingShards(): Promise<void> {
    for (const path of shardPaths.slice(1)) {
      await yieldToEventLoop();
      await loadShard(path);
    }
    publishRecords(true);
    await storage.deleteOrphanedFiles();
  }

  async function commitRecords(records: Record[], nextCursor = cursor): Promise<void> {
    const isExpired = createExpiryTest?.(nextCursor ?? ZERO_CURSOR) ?? (() => false);
    const newerRecords = records.filter(
      ({ id, updatedAt }) => updatedAt > (recordsById.get(id)?.updatedAt ?? ''),
    );
    const changes = {
      addedEntries: newerRecords.map((record) => ({ record, searchText: getSearchText(record) })),
      replacedRecords: newerRecords.flatMap(({ id }) => recordsById.get(id) ?? []),
    };
    const nextShards = applyShardChanges(shards, changes, compareRecords);
    const expiredShards = nextShards.filter((shard) => getShardRecords(shard).every(isExpired));

    shards = await storage.commitShards(
      nextShards.filter((shard) => !expiredShards.includes(shard)),
      nextCursor,
    );
    cursor = nextCursor;
    for (const record of newerRecords) recordsById.set(record.id, record);
    for (const { id } of expiredShards.flatMap(getShardRecords)) recordsById.delete(id);
    publishRecords(true);
  }

  if (shardPaths[0]) await loadShard(shardPaths[0]);
  publishRecords(false);
  runInBackground(`Loading collection=${name}`, runExclusive(loadRemainingShards));

  return {
    ...store,
    getRecord: (id) => recordsById.get(id),
    getEntryGroups: () => shards.map(({ entries }) => entries),
    getCursor: () => runExclusive(() => Promise.resolve(cursor)),
    storeRecords: (records, nextCursor) => runExclusive(() => commitRecords(records, nextCursor)),
    getSizeBytes: () => storage.getSizeBytes(),
  };
}
