import type { PreviewSession, SessionOptions } from '../../dev/preview/previewSession';
import { createStoredEntry } from '../../dev/preview/previewSession';
import type { CatalogCollection, CatalogRecords } from '../../domain/catalog';
import { FOLLOWS_STORE } from '../../lib/federations/follows';

/** What the crawler stored from the simulated sites. */
export type SampleCatalog = { [Name in Exclude<CatalogCollection, 'federations'>]: CatalogRecords[Name][] };

/** One screen in one state. */
export interface Scenario extends Pick<SessionOptions, 'path' | 'settings' | 'storage' | 'network'> {
  name: string;
  /** Brings the app into the state and resolves once the state is visible. */
  reachState: (session: PreviewSession) => Promise<unknown>;
}

export function createFollowsEntry(federationIds: string[]): Record<string, string> {
  const followedAt = new Date().toISOString();
  return createStoredEntry(
    FOLLOWS_STORE,
    federationIds.map((federationId) => ({ federationId, followedAt })),
  );
}

export const SAMPLE_FOLLOWS = createFollowsEntry(['yuzme', 'voleybol', 'atletizm']);

export function findSampleRecord<Record>(records: Record[], isMatch: (record: Record) => unknown): Record {
  const record = records.find(isMatch);
  if (!record) throw new Error(`No sample record satisfies isMatch=${isMatch.toString()}`);
  return record;
}
