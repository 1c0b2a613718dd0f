import { useDeferredValue, useMemo, useState } from 'react';
import { createTextFinder, findFirstMatchIndex } from '../lib/library/findInText';
import type { Paragraph } from '../lib/library/paragraphs';

/** Finds from `pageNumber` onwards. `initialQuery` is a Search query that has a hit on the initial page. */
export function useTextFind(paragraphs: Paragraph[], pageNumber: number, initialQuery: string) {
  const [input, setInput] = useState({ query: initialQuery, startPageNumber: pageNumber, isSearchHit: true });
  const [stepCount, setStepCount] = useState(0);
  const { query, startPageNumber, isSearchHit } = useDeferredValue(input);
  const findMatches = useMemo(() => createTextFinder(paragraphs), [paragraphs]);
  const matches = useMemo(
    () => findMatches(query, isSearchHit ? startPageNumber : undefined),
    [findMatches, query, isSearchHit, startPageNumber],
  );
  const activeMatch = matches.at(
    (findFirstMatchIndex(matches, startPageNumber) + stepCount) % matches.length,
  );

  function setQuery(nextQuery: string): void {
    setInput({ query: nextQuery, startPageNumber: pageNumber, isSearchHit: false });
    setStepCount(0);
  }

  return {
    query: input.query,
    setQuery,
    matches,
    activeMatch,
    goToNextMatch: () => setStepCount(stepCount + 1),
    goToPreviousMatch: () => setStepCount(stepCount - 1),
  };
}
export type TextFind = ReturnType<typeof useTextFind>;
