import { eventSchema } from '../../../../domain/event';
import { computeHash } from '../../hash';
import type { JobContext } from '../../jobs/FederationJob';
import { getCalendarStatePath, type CalendarState } from './calendarState';
import { planUpdate } from './planUpdate';
import { isFileUrl } from './programmeLinks';
import { removeSupersededProgrammes } from './programmeVersions';
import type { Programme } from './readProgrammes';

const MAX_SUPERSEDED_URL_COUNT = 100;

/** Writes what changed, in one commit. Returns the programmes that were refused because they list too few events. */
export async function storeProgrammes(
  federationId: string,
  allProgrammes: Programme[],
  state: CalendarState,
  { store, getCurrentTime }: JobContext,
): Promise<Programme[]> {
  const programmes = removeSupersededProgrammes(allProgrammes);
  const supersededUrls = allProgrammes
    .filter((programme) => !programmes.includes(programme))
    .map(({ url }) => url)
    .filter(isFileUrl);
  const contentHash = computeHash(JSON.stringify(programmes.map(({ url, events }) => [url, events])));
  if (contentHash === state.contentHash && supersededUrls.length === 0) return [];

  const storedDocuments = await store.readCollection('events', {
    field: 'federationId',
    value: federationId,
  });
  const { changedRecords, storedProgrammes, truncatedProgrammes } = planUpdate({
    federationId,
    programmes,
    storedProgrammes: state.programmes,
    storedEvents: storedDocuments.map(({ data }) => eventSchema.parse(data)),
    now: getCurrentTime(),
  });
  const newState: CalendarState = {
    // Without a hash, the next run compares again and reports the truncated programme again.
    contentHash: truncatedProgrammes.length === 0 ? contentHash : undefined,
    programmes: storedProgrammes,
    supersededUrls: [...new Set([...state.supersededUrls, ...supersededUrls])]
      .filter((url) => programmes.every((programme) => programme.url !== url))
      .slice(-MAX_SUPERSEDED_URL_COUNT),
  };
  if (changedRecords.length > 0 || JSON.stringify(newState) !== JSON.stringify(state)) {
    await store.commitChanges({
      catalogChanges: changedRecords.map((record) => ({ collection: 'events', record })),
      writes: [{ path: getCalendarStatePath(federationId), data: newState }],
    });
  }
  return truncatedProgrammes;
}
