import { createStore } from 'zustand/vanilla';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import type { Federation } from '../../domain/federation';
import { compareTurkishText } from '../../domain/turkishText';
import { moveMatchesFirst } from '../arrays';
import { createSearchText, matchesAllTerms, parseQuery } from '../search/searchText';
import type { ReadonlyStore } from '../storage/persistedStore';
import type { LocalCatalog } from '../sync/localCatalog';

function mergeFederations(syncedFederations: readonly Federation[]): Federation[] {
  const federationsById = new Map(
    [...BUNDLED_FEDERATIONS, ...syncedFederations].map((federation) => [federation.id, federation]),
  );
  return [...federationsById.values()].sort((left, right) =>
    compareTurkishText(left.branchName, right.branchName),
  );
}

/** The bundled federations, overridden by the synced ones, in Turkish alphabetical order. */
export function createFederationList(collection: LocalCatalog['federations']): ReadonlyStore<Federation[]> {
  const store = createStore(() => mergeFederations(collection.getState().records));
  collection.subscribe(({ records }) => store.setState(mergeFederations(records), true));
  return store;
}

export function searchFederations(federations: readonly Federation[], query: string): Federation[] {
  const terms = parseQuery(query);
  return federations.filter(({ branchName, name }) =>
    matchesAllTerms(createSearchText(branchName, name), terms),
  );
}

export function moveFederationsFirst(
  federations: readonly Federation[],
  firstIds: readonly string[],
): Federation[] {
  return moveMatchesFirst(federations, ({ id }) => firstIds.includes(id));
}
