import { createSpreadsheet } from '../../../dev/sites/files/spreadsheet';
import { eventSchema } from '../../../domain/event';
import { calendarJob } from '../../../functions/src/calendars/calendarJob';
import { HttpStatusError } from '../../../functions/src/http/errors';
import { createTestJobContext } from '../../support/jobContext';

export const ORIGIN = 'https://federasyon.example';
export const PAGE_PATH = '/faaliyet-programi';

/** An in-memory federation site with the calendar job that reads it. The clock starts on 1 March 2027. */
export function createCalendarSite(sourcePaths = [PAGE_PATH]) {
  const responses = new Map<string, Buffer | string | Error>();
  async function fetchResource(url: string) {
    const response = responses.get(url.slice(ORIGIN.length)) ?? new HttpStatusError(url, 404);
    if (response instanceof Error) throw response;
    return { url, bytes: Buffer.from(response), validators: {} };
  }
  const context = createTestJobContext({ fetchResource, fetchIfModified: fetchResource });
  const entry = {
    federation: { id: 'kurek', name: 'Kürek Federasyonu', branchName: 'Kürek', active: true },
    announcementSources: [],
    documentUrls: [],
    calendarUrls: sourcePaths.map((path) => ORIGIN + path),
  };

  /** Each line is "name|dates|place". */
  function setFile(path: string, lines: string[]): void {
    const rows = ['Faaliyet|Tarih|Yer', ...lines].map((line) => line.split('|'));
    responses.set(path, createSpreadsheet({ rows, format: 'xlsx' }));
  }

  function setLinks(textsByPath: Record<string, string>, pagePath = PAGE_PATH): void {
    const links = Object.entries(textsByPath).map(([path, text]) => `<li><a href="${path}">${text}</a>`);
    responses.set(pagePath, `<main><ul>${links.join('')}</ul></main>`);
  }

  return {
    context,
    responses,
    setFile,
    setLinks,
    /** Makes the file the page's only link. */
    publishFile(lines: string[], path = '/program.xlsx'): void {
      setFile(path, lines);
      setLinks({ [path]: 'Faaliyet Programı' });
    },
    runJob: () => calendarJob.processFederation(entry, context),
    listEvents: () => context.store.listData('events').map((data) => eventSchema.parse(data)),
  };
}
