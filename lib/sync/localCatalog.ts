import { subMonths } from 'date-fns';
import type { Announcement } from '../../domain/announcement';
import type { CatalogCollection, CatalogRecords } from '../../domain/catalog';
import { createSearchText } from '../search/searchText';
import { openLocalCollection, type CollectionDefinition, type LocalCollection } from './localCollection';
import type { CatalogStorage } from './shardStorage';

const ANNOUNCEMENT_RETENTION_MONTHS = 12;

/** Announcements are sorted newest first, events by `startDate`, and the other collections by `id`. */
export type LocalCatalog = { [Name in CatalogCollection]: LocalCollection<CatalogRecords[Name]> };

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getSortTime({ publishedAt, isDateUnknown }: Announcement): string {
  return isDateUnknown ? '' : publishedAt;
}

const DEFINITIONS: { [Name in CatalogCollection]: CollectionDefinition<CatalogRecords[Name]> } = {
  announcements: {
    name: 'announcements',
    compareRecords: (left, right) =>
      compareStrings(getSortTime(right), getSortTime(left)) || compareStrings(left.id, right.id),
    getSearchText: ({ title, summary }) => createSearchText(title, summary),
    createExpiryTest(cursor) {
      const oldestKeptAt = subMonths(cursor, ANNOUNCEMENT_RETENTION_MONTHS).toISOString();
      return ({ publishedAt }) => publishedAt < oldestKeptAt;
    },
  },
  events: {
    name: 'events',
    compareRecords: (left, right) =>
      compareStrings(left.startDate, right.startDate) || compareStrings(left.id, right.id),
    getSearchText: ({ name, place }) => createSearchText(name, place),
  },
  documents: {
    name: 'documents',
    compareRecords: (left, right) => compareStrings(left.id, right.id),
    getSearchText: ({ title }) => createSearchText(title),
  },
  federations: {
    name: 'federations',
    compareRecords: (left, right) => compareStrings(left.id, right.id),
    getSearchText: ({ name }) => createSearchText(name),
  },
};

export async function openLocalCatalog(storage: CatalogStorage): Promise<LocalCatalog> {
  const [announcements, events, documents, federations] = await Promise.all([
    openLocalCollection(DEFINITIONS.announcements, storage),
    openLocalCollection(DEFINITIONS.events, storage),
    openLocalCollection(DEFINITIONS.documents, storage),
    openLocalCollection(DEFINITIONS.federations, storage),
  ]);
  return { announcements, events, documents, federations };
}

export async function getCatalogSizeBytes(catalog: LocalCatalog): Promise<number> {
  const sizes = await Promise.all(Object.values(catalog).map((collection) => collection.getSizeBytes()));
  return sizes.reduce((sum, size) => sum + size, 0);
}
