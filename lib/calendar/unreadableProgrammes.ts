import type { Federation } from '../../domain/federation';
import { getSourceProblem } from '../federations/sourceState';
import type { SyncStatus } from '../sync/syncStatus';

export interface UnreadableProgramme {
  federation: Federation;
  /** The programme's own file or page, or else the federation's site. */
  link?: { type: 'original' | 'site'; url: string };
}

function getLink({ id, sourceUrl }: Federation, syncStatus: SyncStatus): UnreadableProgramme['link'] {
  const originalUrl = syncStatus.sourceStatuses[id]?.calendar?.originalUrl;
  if (originalUrl) return { type: 'original', url: originalUrl };
  return sourceUrl ? { type: 'site', url: sourceUrl } : undefined;
}

/** An empty `federationIds` selects every federation. */
export function getUnreadableProgrammes(
  federations: readonly Federation[],
  federationIds: readonly string[],
  syncStatus: SyncStatus,
): UnreadableProgramme[] {
  return federations
    .filter(({ id }) => federationIds.length === 0 || federationIds.includes(id))
    .filter((federation) => getSourceProblem(federation, 'calendar', syncStatus))
    .map((federation) => ({ federation, link: getLink(federation, syncStatus) }));
}
