import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { getIstanbulDate } from '../domain/isoDates';
import { loadFoldedPages } from '../lib/search/documentPages';
import { searchCatalog } from '../lib/search/searchCatalog';
import { parseQuery } from '../lib/search/searchText';
import { useFollowedIds } from './useFederations';

const MIN_QUERY_LENGTH = 2;

/** Searches the local catalog. Matches inside documents join the results once their text has been read. */
export function useSearch(query: string) {
  const { catalog, library, syncStatus } = useAppModel();
  const followedIds = useFollowedIds();
  const localDocuments = useStore(library.localDocuments);
  const { lastSyncedAt } = useStore(syncStatus);
  const collectionStates = [
    useStore(catalog.announcements),
    useStore(catalog.events),
    useStore(catalog.documents),
  ];
  const isQueryValid = query.trim().length >= MIN_QUERY_LENGTH;

  const pagesQuery = useQuery({
    queryKey: ['foldedPages', Object.values(localDocuments).map(({ localPath }) => localPath)],
    queryFn: () => loadFoldedPages(Object.keys(localDocuments), library.readFoldedPages),
    placeholderData: keepPreviousData,
  });
  const resultsQuery = useQuery({
    queryKey: [
      'search',
      query,
      lastSyncedAt,
      collectionStates.map(({ records }) => records.length),
      pagesQuery.dataUpdatedAt,
    ],
    async queryFn({ signal }) {
      const terms = parseQuery(query);
      const sources = {
        catalog,
        foldedPagesById: pagesQuery.data ?? new Map(),
        followedIds,
        today: getIstanbulDate(new Date()),
      };
      return { query, terms, ...(await searchCatalog(sources, terms, signal)) };
    },
    enabled: isQueryValid,
    placeholderData: keepPreviousData,
    // A deep comparison of thousands of records would cost more than the search.
    structuralSharing: false,
  });

  return {
    isQueryValid,
    results: isQueryValid ? resultsQuery.data : undefined,
    areSourcesLoaded: !pagesQuery.isPending && collectionStates.every(({ isLoaded }) => isLoaded),
  };
}
