import { federationRecordSchema, type Federation } from '../../../domain/federation';
import type { CatalogChange, CatalogStore } from './CatalogStore';

function isStoredAs(federation: Federation, storedData: unknown): boolean {
  const stored = federationRecordSchema.safeParse(storedData).data;
  return (
    stored?.name === federation.name &&
    stored.branchName === federation.branchName &&
    stored.sourceUrl === federation.sourceUrl &&
    stored.active === federation.active
  );
}

/** Writes the federations that are missing from the `federations` collection or differ from it. */
export async function publishFederations(
  store: CatalogStore,
  federations: readonly Federation[],
): Promise<void> {
  const storedDocuments = await store.readCollection('federations');
  const storedDataById = new Map(storedDocuments.map(({ id, data }) => [id, data]));
  const catalogChanges = federations
    .filter((federation) => !isStoredAs(federation, storedDataById.get(federation.id)))
    .map((record): CatalogChange => ({ collection: 'federations', record }));
  if (catalogChanges.length > 0) await store.commitChanges({ catalogChanges });
}
