import { unescape } from 'node:querystring';
import { UnreadableDocumentError } from '../documents/text/errors';
import type { Resource } from '../http/HttpClient';
import { extractEvents, type EventExtraction } from './events/extractEvents';
import { findPeriod, type Period } from './events/period';
import { readTables } from './tables/readTables';

export class EmptyCalendarError extends UnreadableDocumentError {}

/** Returns the last path segment and the query. The directories above it carry the upload date. */
export function getFileName(url: string): string {
  const { pathname, search } = new URL(url);
  return unescape(
    `${pathname.split('/').findLast(Boolean) ?? ''}${search.replace(/[?&]\w*(?:id|\bp)=\d+/gi, '')}`,
  );
}

/** Returns the year or the season that a link names. */
export function findLinkPeriod(url: string, linkTitle: string): Period | undefined {
  return findPeriod(linkTitle) ?? findPeriod(getFileName(url));
}

function describeSkippedRows({ skippedRowCounts }: EventExtraction): string {
  const counts = Object.entries(skippedRowCounts).map(([reason, rowCount]) => `${reason}=${rowCount}`);
  return counts.length > 0
    ? `every row was skipped (${counts.join(', ')})`
    : 'it has no table with data rows';
}

/** Reads a programme in any format. Rejects with an `UnreadableDocumentError` that names the cause when it has no event. */
export async function extractCalendar(resource: Resource, linkTitle = ''): Promise<EventExtraction> {
  const extraction = extractEvents(await readTables(resource), findLinkPeriod(resource.url, linkTitle));
  if (extraction.events.length > 0) return extraction;
  throw new EmptyCalendarError(`Calendar ${resource.url} has no events: ${describeSkippedRows(extraction)}`);
}
