import { z } from 'zod';
import { parseJson } from '../storage/parseJson';

/** Bounds what a cold start reads and what one changed record rewrites, whatever the archive's size. */
export const MAX_SHARD_SIZE = 400;

export interface CatalogEntry<Record> {
  record: Record;
  /** The record's folded text, computed once when it is stored. */
  searchText: string;
}

/** A non-empty range of a sorted collection. */
export interface Shard<Record> {
  /** Absent while the entries differ from every stored file. */
  path?: string;
  entries: CatalogEntry<Record>[];
}

export type CompareRecords<Record> = (left: Record, right: Record) => number;

/** Returns the index of the shard whose range holds `record`. The last shard's range has no end. */
function findShardIndex<Record>(
  shards: Shard<Record>[],
  record: Record,
  compareRecords: CompareRecords<Record>,
): number {
  const index = shards.findIndex(({ entries }) => {
    const lastEntry = entries.at(-1);
    return lastEntry !== undefined && compareRecords(record, lastEntry.record) <= 0;
  });
  return index === -1 ? shards.length - 1 : index;
}

function splitEntries<Record>(entries: CatalogEntry<Record>[]): Shard<Record>[] {
  if (entries.length === 0) return [];
  if (entries.length <= MAX_SHARD_SIZE) return [{ entries }];
  const middleIndex = Math.floor(entries.length / 2);
  return [...splitEntries(entries.slice(0, middleIndex)), ...splitEntries(entries.slice(middleIndex))];
}

interface ShardChanges<Record> {
  addedEntries: CatalogEntry<Record>[];
  replacedRecords: Record[];
}

/** Returns the new shard list. Unchanged shards keep their identity and their `path`. */
export function applyShardChanges<Record>(
  storedShards: Shard<Record>[],
  { addedEntries, replacedRecords }: ShardChanges<Record>,
  compareRecords: CompareRecords<Record>,
): Shard<Record>[] {
  const shards = storedShards.length > 0 ? storedShards : [{ entries: [] }];
  const changedEntriesByIndex = new Map<number, CatalogEntry<Record>[]>();

  function getChangedEntries(record: Record): CatalogEntry<Record>[] {
    const index = findShardIndex(shards, record, compareRecords);
    const entries = changedEntriesByIndex.get(index) ?? [...(shards[index]?.entries ?? [])];
    changedEntriesByIndex.set(index, entries);
    return entries;
  }

  for (const record of replacedRecords) {
    const entries = getChangedEntries(record);
    entries.splice(
      entries.findIndex((entry) => entry.record === record),
      1,
    );
  }
  for (const entry of addedEntries) getChangedEntries(entry.record).push(entry);

  if (changedEntriesByIndex.size === 0) return storedShards;
  return shards.flatMap((shard, index) => {
    const entries = changedEntriesByIndex.get(index);
    return entries
      ? splitEntries(entries.sort((left, right) => compareRecords(left.record, right.record)))
      : [shard];
  });
}

function isCatalogEntry(value: unknown): boolean {
  const entry = value as Partial<CatalogEntry<{ id?: unknown } | null>> | null;
  return typeof entry?.searchText === 'string' && typeof entry.record?.id === 'string';
}

/**
 * Returns `undefined` for a corrupt file. Records were validated when they were synced, so only the
 * structure is checked here: a second full validation costs several times the JSON parsing.
 */
export function parseShardEntries<Record>(json: string): CatalogEntry<Record>[] | undefined {
  const isEntryList = (value: unknown) =>
    Array.isArray(value) && value.length > 0 && value.every(isCatalogEntry);
  return parseJson(json, z.custom<CatalogEntry<Record>[]>(isEntryList));
}
