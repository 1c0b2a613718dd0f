import type { SearchResults } from './searchCatalog';

const RESULT_GROUPS = ['announcements', 'events', 'documents'] as const;
const PREVIEW_RESULT_COUNT = 3;

export type ResultGroup = (typeof RESULT_GROUPS)[number];

export type ResultRow =
  | { type: 'heading'; group: ResultGroup; resultCount: number }
  | { type: 'result'; group: ResultGroup; index: number; isLast: boolean }
  | { type: 'showAll'; group: ResultGroup };

function createGroupRows(group: ResultGroup, resultCount: number, maxCount: number): ResultRow[] {
  if (resultCount === 0) return [];
  const rows: ResultRow[] = [{ type: 'heading', group, resultCount }];
  for (let index = 0; index < Math.min(resultCount, maxCount); index += 1) {
    rows.push({ type: 'result', group, index, isLast: index === resultCount - 1 });
  }
  if (resultCount > maxCount) rows.push({ type: 'showAll', group });
  return rows;
}

/** Returns the first results of every group, or all results of `selectedGroup`. */
export function createResultRows(
  results: SearchResults,
  selectedGroup: ResultGroup | undefined,
): ResultRow[] {
  if (selectedGroup) return createGroupRows(selectedGroup, results[selectedGroup].length, Infinity);
  return RESULT_GROUPS.flatMap((group) =>
    createGroupRows(group, results[group].length, PREVIEW_RESULT_COUNT),
  );
}
