import { getIsoYear, getIstanbulDate } from '../../../../domain/isoDates';
import { getDownloadUrl } from '../../documents/links/fileUrls';
import { detectFileFormat } from '../../documents/text/fileFormat';
import type { JobContext } from '../../jobs/FederationJob';
import { canonicalizeUrl } from '../../sources/canonicalUrl';
import { captureError } from '../../sources/errors';
import { assertNotRedirectedHome } from '../../sources/homePage';
import type { EventExtraction } from '../events/extractEvents';
import { extractCalendar } from '../extractCalendar';
import type { CalendarState } from './calendarState';
import { findProgrammeLinks, isFileUrl, namesProgramme, type ProgrammeLink } from './programmeLinks';

/** The events of one page or file. */
export interface Programme extends EventExtraction {
  url: string;
}

export interface ReadFailure {
  url: string;
  error: Error;
  /** True for the file that a page without a table of its own presents as its newest programme. */
  isNewestFile: boolean;
}

/** From a list of posts to a post, and from there to its file. */
const MAX_LINK_DEPTH = 2;
const MAX_REQUEST_COUNT = 30;
/** No request starts after this time, so that a slow site cannot reach the task's timeout. */
const MAX_DURATION_MS = 5 * 60_000;

/** Reads `sourceUrls` and the programmes that they link to. A programme comes before the ones that it can supersede. */
export async function readProgrammes(
  sourceUrls: string[],
  state: CalendarState,
  { httpClient, getCurrentTime }: JobContext,
) {
  const programmes: Programme[] = [];
  const failures: ReadFailure[] = [];
  const requestedUrls = new Set<string>();
  const startTime = getCurrentTime();
  const currentYear = getIsoYear(getIstanbulDate(startTime));

  function hasReachedLimit(): boolean {
    const durationMs = getCurrentTime().getTime() - startTime.getTime();
    return requestedUrls.size >= MAX_REQUEST_COUNT || durationMs > MAX_DURATION_MS;
  }

  async function fetchResource(url: string) {
    const resource = await httpClient.fetchResource(url, isFileUrl(url) ? 'document' : 'page');
    assertNotRedirectedHome(url, resource);
    return resource;
  }

  async function readLink({ url, title }: ProgrammeLink, depth: number, isNewest: boolean): Promise<void> {
    const isNewestFile = isNewest && depth > 0 && isFileUrl(url);
    if (state.supersededUrls.includes(url) && !isNewestFile) return;
    if (requestedUrls.has(canonicalizeUrl(url)) || hasReachedLimit()) return;
    requestedUrls.add(canonicalizeUrl(url));

    const resource = await captureError(fetchResource(url));
    const extraction =
      resource instanceof Error ? resource : await captureError(extractCalendar(resource, title));
    const hasEvents = !(extraction instanceof Error);
    if (hasEvents) programmes.push({ url, ...extraction });

    const canHaveLinks =
      !(resource instanceof Error) &&
      depth < MAX_LINK_DEPTH &&
      !isFileUrl(url) &&
      detectFileFormat(resource) === 'html';
    // Beside a table, a file without a programme's name belongs to one of its events.
    const links = (canHaveLinks ? findProgrammeLinks(resource, title, currentYear, state) : []).filter(
      (link) => !hasEvents || namesProgramme(link),
    );
    if (!hasEvents && links.length === 0) failures.push({ url, error: extraction, isNewestFile });
    for (const [index, link] of links.entries())
      await readLink(link, depth + 1, isNewest && !hasEvents && index === 0);
  }

  // A file in the registry can be an old revision of the one that a page links to now.
  const urls = sourceUrls
    .map(getDownloadUrl)
    .sort((left, right) => Number(isFileUrl(left)) - Number(isFileUrl(right)));
  for (const url of urls) await readLink({ url, title: '' }, 0, true);
  return { programmes, failures };
}
