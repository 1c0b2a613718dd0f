import { z } from 'zod';
import { announcementSchema, type Announcement } from './announcement';
import { documentSchema, type LibraryDocument } from './document';
import { eventSchema, type FederationEvent } from './event';
import { federationRecordSchema, type FederationRecord } from './federation';
import { timestampSchema } from './primitives';

/** The public Firestore collections that the phone syncs, with their record types. */
export interface CatalogRecords {
  federations: FederationRecord;
  announcements: Announcement;
  events: FederationEvent;
  documents: LibraryDocument;
}
export type CatalogCollection = keyof CatalogRecords;

export const CATALOG_COLLECTIONS = ['announcements', 'federations', 'events', 'documents'] as const;

export const CATALOG_SCHEMAS: { [Name in CatalogCollection]: z.ZodType<CatalogRecords[Name]> } = {
  federations: federationRecordSchema,
  announcements: announcementSchema,
  events: eventSchema,
  documents: documentSchema,
};

/** The document `status/cursors`: the newest `updatedAt` of each collection. */
export const cursorsSchema = z
  .object({
    federations: timestampSchema,
    announcements: timestampSchema,
    events: timestampSchema,
    documents: timestampSchema,
  })
  .partial();
export type Cursors = z.infer<typeof cursorsSchema>;
