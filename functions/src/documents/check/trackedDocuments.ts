import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { documentSchema } from '../../../../domain/document';
import { timestampSchema, type Timestamp } from '../../../../domain/primitives';
import type { CatalogStore, ChangeSet } from '../../catalog/CatalogStore';

const recordSchema = documentSchema.omit({ updatedAt: true });

const documentStateSchema = z.object({
  linkKey: z.string(),
  indexKey: z.string(),
  /** The hash of the last download. For a regenerated file it differs from the record's `contentHash`. */
  bytesHash: z.string(),
  textHash: z.string(),
  textVersion: z.int(),
  /** False when the chunks lack the last pages, because the text exceeds one commit. */
  isTextComplete: z.boolean(),
  /** True when the last check found new bytes that the text does not explain. */
  hasUnstableBytes: z.boolean(),
  versionSeenAt: timestampSchema,
  /** The first check of the current series that did not find the document listed. */
  missingSince: timestampSchema.optional(),
});

/** A public `documents` record with the crawl state behind it. */
export interface TrackedDocument {
  record: z.infer<typeof recordSchema>;
  state: z.infer<typeof documentStateSchema>;
}

function getStatesPath(federationId: string): string {
  return `crawlState/${federationId}/documentStates`;
}

export async function loadTrackedDocuments(
  store: CatalogStore,
  federationId: string,
): Promise<TrackedDocument[]> {
  const [records, states] = await Promise.all([
    store.readCollection('documents', { field: 'federationId', value: federationId }),
    store.readCollection(getStatesPath(federationId)),
  ]);
  const statesById = new Map(states.map(({ id, data }) => [id, data]));
  return records.flatMap(({ id, data }) => {
    const record = recordSchema.safeParse(data).data;
    const state = documentStateSchema.safeParse(statesById.get(id)).data;
    return record && state ? [{ record, state }] : [];
  });
}

function hasSameFields(left: object, right: object = {}): boolean {
  const omitUndefined = (fields: object) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  return isDeepStrictEqual(omitUndefined(left), omitUndefined(right));
}

/** Writes only what differs from `previous`, so that a check without a change causes no sync. */
export function createTrackingChanges(
  previous: TrackedDocument | undefined,
  { record, state }: TrackedDocument,
  now: Timestamp,
): ChangeSet {
  const statePath = `${getStatesPath(record.federationId)}/${record.id}`;
  return {
    catalogChanges: hasSameFields(record, previous?.record)
      ? []
      : [{ collection: 'documents', record: { ...record, lastCheckedAt: now } }],
    writes: hasSameFields(state, previous?.state) ? [] : [{ path: statePath, data: state }],
  };
}
