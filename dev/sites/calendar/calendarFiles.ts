import { parseISO } from 'date-fns';
import { shiftDate } from '../../../domain/isoDates';
import { formatDateRange, formatNumericDate, getDateParts } from '../content/dates';
import { createDocx } from '../files/docx';
import { createTablePdf } from '../files/pdf';
import { createSpreadsheet, type SpreadsheetCell } from '../files/spreadsheet';
import type { CalendarFormat } from '../siteProfiles';
import type { SiteEvent } from './generateEvents';

export interface Programme {
  federationName: string;
  year: number;
  /** In chronological order. */
  events: SiteEvent[];
}

/** A row without definite days, which must not become an event. */
const UNDATED_ACTIVITY = 'İl Birincilikleri';
const ENTRY_DEADLINE_OFFSET_DAYS = -10;

function getTitleLines({ federationName, year }: Programme): string[] {
  return [federationName.toLocaleUpperCase('tr'), `${year} YILI FAALİYET PROGRAMI`];
}

function getMonthLabel({ startDate }: SiteEvent): string {
  return getDateParts(startDate).monthName.toLocaleUpperCase('tr');
}

function groupByMonth(events: SiteEvent[]): SiteEvent[][] {
  const months = new Set(events.map(({ startDate }) => startDate.slice(0, 7)));
  return [...months].map((month) => events.filter(({ startDate }) => startDate.startsWith(month)));
}

function formatRangeWithYear({ startDate, endDate }: SiteEvent): string {
  return `${formatDateRange(startDate, endDate)} ${getDateParts(endDate).year}`;
}

/** Omits the year that the programme's title gives. */
function formatShortRange(event: SiteEvent, year: number): string {
  return getDateParts(event.startDate).year === year
    ? formatDateRange(event.startDate, event.endDate)
    : formatRangeWithYear(event);
}

/** Omits the month as well, when the row's month cell gives it. */
function formatDayRange(event: SiteEvent, year: number): string {
  const range = formatShortRange(event, year);
  return /^([\d-]+) \p{L}+$/u.exec(range)?.[1] ?? range;
}

/** Has a title row, a row per month name, a public holiday and an undated row. */
export function getHtmlCalendarRows({ year, events }: Programme): string[][] {
  const eventRows = groupByMonth(events).flatMap((monthEvents) =>
    monthEvents.flatMap((event, index) => [
      ...(index === 0 ? [[getMonthLabel(event)]] : []),
      [event.name, formatRangeWithYear(event), event.place],
    ]),
  );
  return [
    [`${year} Yılı Yurt İçi Faaliyetleri`],
    ['Faaliyetin Adı', 'Tarih', 'Yer'],
    ...eventRows,
    [UNDATED_ACTIVITY, 'Muhtelif', 'Tüm iller'],
    ['Cumhuriyet Bayramı (resmî tatil)', `29 Ekim ${year}`, ''],
  ];
}

/** Has wrapped names, dates without a year, and an entry deadline beside the event's dates. */
function createPdfCalendar(programme: Programme): Promise<Buffer> {
  const rows = programme.events.map((event, index) => [
    String(index + 1),
    formatShortRange(event, programme.year),
    event.name,
    event.place,
    formatNumericDate(shiftDate(event.startDate, ENTRY_DEADLINE_OFFSET_DAYS)),
  ]);
  return createTablePdf({
    titleLines: getTitleLines(programme),
    header: ['NO', 'TARİH', 'FAALİYETİN ADI', 'YER', 'SON BAŞVURU'],
    rows: [...rows, [String(rows.length + 1), 'Muhtelif', UNDATED_ACTIVITY, 'Tüm iller', '']],
    columnWeights: [1, 4, 5, 4, 3],
  });
}

/** Has merged month cells, with the days in a column of their own. */
function createXlsxCalendar(programme: Programme): Buffer {
  const rows: SpreadsheetCell[][] = [
    ...getTitleLines(programme).map((line) => [line]),
    [],
    ['AY', 'GÜN', 'FAALİYET', 'İL'],
  ];
  const merges = ['A1:D1', 'A2:D2'];
  for (const monthEvents of groupByMonth(programme.events)) {
    if (monthEvents.length > 1) merges.push(`A${rows.length + 1}:A${rows.length + monthEvents.length}`);
    for (const [index, event] of monthEvents.entries())
      rows.push([
        index === 0 ? getMonthLabel(event) : '',
        formatDayRange(event, programme.year),
        event.name,
        event.place,
      ]);
  }
  rows.push([], ['Federasyon, tarih ve yerlerde değişiklik yapma hakkını saklı tutar.']);
  return createSpreadsheet({ rows, merges, format: 'xlsx' });
}

/** Has date-typed start and end cells. */
function createXlsCalendar(programme: Programme): Buffer {
  const rows = [
    ...getTitleLines(programme).map((line) => ['', line]),
    ['S.No', 'Faaliyet Adı', 'Yeri', 'Başlama Tarihi', 'Bitiş Tarihi'],
    ...programme.events.map(({ name, place, startDate, endDate }, index) => [
      index + 1,
      name,
      place,
      parseISO(startDate),
      parseISO(endDate),
    ]),
    [programme.events.length + 1, UNDATED_ACTIVITY, 'Tüm iller', 'Muhtelif', ''],
  ];
  return createSpreadsheet({ rows, format: 'xls' });
}

/** Has numeric date ranges and a blank row after each month. */
function createDocxCalendar(programme: Programme): Promise<Buffer> {
  const rows = groupByMonth(programme.events).flatMap((monthEvents) => [
    ...monthEvents.map(({ name, place, startDate, endDate }) => [
      `${formatNumericDate(startDate)} – ${formatNumericDate(endDate)}`,
      name,
      place,
    ]),
    ['', '', ''],
  ]);
  return createDocx({
    paragraphs: getTitleLines(programme),
    rows: [['Tarih', 'Organizasyon', 'Şehir'], ...rows],
  });
}

export const CALENDAR_FILE_GENERATORS: Record<
  Exclude<CalendarFormat, 'html'>,
  (programme: Programme) => Buffer | Promise<Buffer>
> = {
  pdf: createPdfCalendar,
  xlsx: createXlsxCalendar,
  xls: createXlsCalendar,
  docx: createDocxCalendar,
};
