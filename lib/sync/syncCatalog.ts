import { subDays } from 'date-fns';
import { z } from 'zod';
import {
  CATALOG_COLLECTIONS,
  CATALOG_SCHEMAS,
  cursorsSchema,
  type CatalogCollection,
  type CatalogRecords,
} from '../../domain/catalog';
import { timestampSchema, type Timestamp } from '../../domain/primitives';
import { sourceStatusesSchema, type SourceStatuses } from '../../domain/sourceStatus';
import type { CatalogApi } from '../../services/catalog/CatalogApi';
import type { LocalCatalog } from './localCatalog';
import { ZERO_CURSOR } from './localCollection';

export const SYNC_PAGE_SIZE = 400;
const PREVIEW_ANNOUNCEMENT_COUNT = 50;
const INITIAL_ANNOUNCEMENT_DAYS = 180;

const versionedRecordSchema = z.object({ updatedAt: timestampSchema });

/** Skips invalid records, so that one of them cannot stop the sync. */
function parseRecords<Name extends CatalogCollection>(name: Name, values: unknown[]): CatalogRecords[Name][] {
  return values.flatMap((value) => {
    const result = CATALOG_SCHEMAS[name].safeParse(value);
    return result.success ? [result.data] : [];
  });
}

function getInitialCursor(name: CatalogCollection, serverCursor: Timestamp): Timestamp {
  return name === 'announcements'
    ? subDays(serverCursor, INITIAL_ANNOUNCEMENT_DAYS).toISOString()
    : ZERO_CURSOR;
}

async function syncCollection<Name extends CatalogCollection>(
  name: Name,
  serverCursor: Timestamp,
  catalog: LocalCatalog,
  api: CatalogApi,
): Promise<void> {
  let cursor = (await catalog[name].getCursor()) ?? getInitialCursor(name, serverCursor);
  while (cursor < serverCursor) {
    const page = await api.fetchChanges(name, cursor, SYNC_PAGE_SIZE);
    if (page.length === 0) return;
    cursor = versionedRecordSchema.parse(page.at(-1)).updatedAt;
    await catalog[name].storeRecords(parseRecords(name, page), cursor);
  }
}

/**
 * Copies the server's changes into `catalog` and returns the source statuses.
 * Cursors are the server's `updatedAt` values, so the phone's clock has no effect.
 */
export async function syncCatalog(catalog: LocalCatalog, api: CatalogApi): Promise<SourceStatuses> {
  const status = await api.fetchStatus();
  const serverCursors = cursorsSchema.parse(status.cursors ?? {});

  if (serverCursors.announcements && (await catalog.announcements.getCursor()) === undefined) {
    const preview = await api.fetchNewestAnnouncements(PREVIEW_ANNOUNCEMENT_COUNT);
    await catalog.announcements.storeRecords(parseRecords('announcements', preview));
  }
  for (const name of CATALOG_COLLECTIONS) {
    const serverCursor = serverCursors[name];
    if (serverCursor) await syncCollection(name, serverCursor, catalog, api);
  }
  return sourceStatusesSchema.parse(status.sources ?? {});
}

/** Fetches one announcement ahead of the sync, for a notification or a link. Resolves to whether it exists. */
export async function syncAnnouncement(
  announcementId: string,
  catalog: LocalCatalog,
  api: CatalogApi,
): Promise<boolean> {
  const records = parseRecords('announcements', [await api.fetchAnnouncement(announcementId)]);
  await catalog.announcements.storeRecords(records);
  return records.length > 0;
}
