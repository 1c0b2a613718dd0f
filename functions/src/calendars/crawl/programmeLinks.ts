import { getDownloadUrl } from '../../documents/links/fileUrls';
import { extractTitledLinks } from '../../documents/links/titledLinks';
import { getLinkedFileFormat } from '../../html/fileLinks';
import { extractLinks } from '../../html/links';
import { loadHtml } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import { isSameSite } from '../../sources/menuLinks';
import { foldAligned } from '../../text/alignedFolding';
import { findDates } from '../../text/turkishDates';
import { EVENT_WORD } from '../events/vocabulary';
import { findLinkPeriod, getFileName } from '../extractCalendar';
import type { CalendarState } from './calendarState';

export interface ProgrammeLink {
  url: string;
  title: string;
}

const MAX_LINK_COUNT = 12;

const PROGRAMME_NAME = /faa?liyet[-_ ]*(?:program|takvim|plan)|takvim|calendar/;
const PROGRAMME_PAGE_NAME = /faa?liyet|takvim|calendar|etkinlikler|yarisma[- ]programlari/;
const OTHER_DOCUMENT_NAME =
  /talimat|yonetmeli|yonerge|reglaman|rapor|\bform(?:u|lari)?\b|dilekce|sonuc|liste|kvkk/;
const REVISION_WORD = /reviz|guncel|yeni|\bson\b/;
const REVISION_NUMBER = /(?:\bv|rev[a-z]*)[-_. ]?(\d\d?)(?![.\d]\d)|(?<![-_]\d\d)[-_(](\d\d?)\)?\.[a-z]+$/;
const UPLOAD_MONTH = /\/(20\d\d)[-/](\d\d)\//;

export function isFileUrl(url: string): boolean {
  return getLinkedFileFormat(url) !== undefined;
}

function getFoldedName({ url, title }: ProgrammeLink): string {
  return foldAligned(`${title} ${getFileName(url)}`);
}

export function namesProgramme(link: ProgrammeLink): boolean {
  return PROGRAMME_NAME.test(getFoldedName(link));
}

/** A link that earlier runs did not see appeared after the one in use, and a superseded one before it. */
function getAppearanceOrder(url: string, { programmes, supersededUrls }: CalendarState): number {
  if (supersededUrls.includes(url)) return 0;
  return programmes.some((programme) => programme.url === url) ? 1 : 2;
}

/** Returns a string that sorts by year, revision date, revision word, revision number and order of appearance. */
function getRecencyKey(link: ProgrammeLink, currentYear: number, state: CalendarState): string {
  const name = getFoldedName(link);
  const year = findLinkPeriod(link.url, link.title)?.lastYear ?? currentYear;
  const revisionDate = findDates(name, `${year}-01-01`).find(({ hasYear }) => hasYear)?.startDate;
  const uploadMonth = UPLOAD_MONTH.exec(link.url)?.slice(1).join('-');
  const revisionNumber = REVISION_NUMBER.exec(name)?.slice(1).join('') ?? '';
  return [
    year,
    (revisionDate ?? uploadMonth ?? '').padEnd(10),
    Number(REVISION_WORD.test(name)),
    revisionNumber.padStart(2),
    getAppearanceOrder(link.url, state),
  ].join();
}

/**
 * Returns the links of `page` to programmes of last year and later, newest first: its files, or else the pages
 * that announce them.
 */
export function findProgrammeLinks(
  page: Resource,
  pageLinkTitle: string,
  currentYear: number,
  state: CalendarState,
): ProgrammeLink[] {
  const $ = loadHtml(page);
  // A cleaned title has lost its revision date, which the link text still has.
  const linkTexts = new Map(extractLinks($, page.url).map(({ url, text }) => [url, text]));
  const links = extractTitledLinks($, page.url)
    .map((link) => ({
      ...link,
      url: getDownloadUrl(link.url),
      title: `${link.title}; ${linkTexts.get(link.url) ?? ''}`,
    }))
    .filter((link) => !OTHER_DOCUMENT_NAME.test(getFoldedName(link)))
    .filter(({ url, title }) => (findLinkPeriod(url, title)?.lastYear ?? currentYear) >= currentYear - 1);
  const namedLinks = links.filter(namesProgramme);
  const isProgrammePage = PROGRAMME_PAGE_NAME.test(
    getFoldedName({ url: page.url, title: `${pageLinkTitle} ${$('title, h1').text()}` }),
  );

  const candidateGroups = [
    namedLinks.filter(({ url }) => isFileUrl(url)),
    links.filter(
      (link) =>
        isProgrammePage &&
        isFileUrl(link.url) &&
        !link.isBoilerplate &&
        !EVENT_WORD.test(getFoldedName(link)),
    ),
    namedLinks.filter(
      ({ url, isBoilerplate }) => !isBoilerplate && url !== page.url && isSameSite(url, page.url),
    ),
  ];
  return (candidateGroups.find((group) => group.length > 0) ?? [])
    .map((link) => ({ link, key: getRecencyKey(link, currentYear, state) }))
    .sort((left, right) => Number(left.key < right.key) - Number(left.key > right.key))
    .slice(0, MAX_LINK_COUNT)
    .map(({ link: { url, title } }) => ({ url, title }));
}
