import { describe, expect, test } from 'vitest';
import { AccessBlockedError } from '../../../functions/src/http/errors';
import { createCalendarSite, ORIGIN, PAGE_PATH } from './calendarSite';

const FILE_URL = `${ORIGIN}/program.xlsx`;
const SPRING_CUP = 'Bahar Kupası|24-25 Nisan 2027|Sinop';
const OTHER_ROWS = [
  'Kış Kampı|6-9 Mart 2027|Bolu',
  'Yaz Ligi|3 Temmuz 2027|Rize',
  'Güz Turnuvası|18 Aralık 2027|Van',
];

async function crawlProgramme(lines = [SPRING_CUP, ...OTHER_ROWS]) {
  const site = createCalendarSite();
  site.publishFile(lines);
  const result = await site.runJob();
  return { site, result, initialEvents: site.listEvents() };
}

test('stores the events of the linked file', async () => {
  const { result, initialEvents } = await crawlProgramme([SPRING_CUP]);

  expect(result).toEqual({ state: 'ok', originalUrl: FILE_URL });
  expect(initialEvents).toMatchObject([
    {
      federationId: 'kurek',
      name: 'Bahar Kupası',
      startDate: '2027-04-24',
      endDate: '2027-04-25',
      year: 2027,
    },
  ]);
});

test('logs the skipped rows by reason', async () => {
  const { site } = await crawlProgramme([
    SPRING_CUP,
    'İl Yarışları|Muhtelif|',
    'Zafer Bayramı|30 Ağustos 2027|',
  ]);

  expect(site.context.logEntries).toMatchObject([
    { eventCount: 1, skippedRowCounts: { noDefiniteDays: 1, holiday: 1 } },
  ]);
});

test('reads one document and writes none when nothing changed', async () => {
  const { site } = await crawlProgramme();
  const { readCount, writeCount } = site.context.store.counters;

  await site.runJob();

  expect(site.context.store.counters).toMatchObject({ readCount: readCount + 1, writeCount });
});

describe('a revised file', () => {
  async function reviseProgramme(oldRows: string[], newRows: string[]) {
    const { site, initialEvents } = await crawlProgramme([...oldRows, ...OTHER_ROWS]);
    site.publishFile([...OTHER_ROWS, ...newRows], '/program-revize.xlsx');
    await site.runJob();
    const springCups = site.listEvents().filter(({ name }) => name === 'Bahar Kupası');
    return { site, initialEvents, springCups };
  }

  test('moves an event under its id', async () => {
    const { initialEvents, springCups } = await reviseProgramme(
      [SPRING_CUP],
      ['Bahar Kupası|8-9 Mayıs 2027|Sinop'],
    );

    expect(springCups).toMatchObject([
      {
        id: initialEvents[0]?.id,
        startDate: '2027-05-08',
        endDate: '2027-05-09',
        previousStartDate: '2027-04-24',
      },
    ]);
  });

  test('changes the place of an event under its id', async () => {
    const { initialEvents, springCups } = await reviseProgramme(
      [SPRING_CUP],
      ['Bahar Kupası|24-25 Nisan 2027|Ordu'],
    );

    expect(springCups).toMatchObject([{ id: initialEvents[0]?.id, place: 'Ordu' }]);
  });

  test('leaves the records of unchanged events as they are', async () => {
    const { site, initialEvents } = await reviseProgramme([SPRING_CUP], [SPRING_CUP]);

    expect(site.listEvents()).toEqual(initialEvents);
  });

  test('matches exact dates first among events with one name and place', async () => {
    const { springCups } = await reviseProgramme(
      [SPRING_CUP, 'Bahar Kupası|8 Mayıs 2027|Sinop'],
      ['Bahar Kupası|3 Nisan 2027|Sinop', SPRING_CUP],
    );

    expect(springCups).toMatchObject([
      { startDate: '2027-04-24' },
      { startDate: '2027-04-03', previousStartDate: '2027-05-08' },
    ]);
  });

  test('does not guess an ambiguous move', async () => {
    const { springCups } = await reviseProgramme(
      [SPRING_CUP, 'Bahar Kupası|8 Mayıs 2027|Sinop'],
      ['Bahar Kupası|1 Mayıs 2027|Sinop'],
    );

    expect(
      springCups.map(({ startDate, removedAt }) => `${startDate} ${removedAt ? 'removed' : 'listed'}`),
    ).toEqual(['2027-04-24 removed', '2027-05-08 removed', '2027-05-01 listed']);
  });

  test('sets removedAt on an event that it no longer lists', async () => {
    const { springCups } = await reviseProgramme([SPRING_CUP], []);

    expect(springCups).toMatchObject([{ removedAt: '2027-03-01T06:00:00.000Z' }]);
  });

  test('restores a cancelled event that returns with new dates', async () => {
    const { site, initialEvents } = await reviseProgramme([SPRING_CUP], []);
    site.publishFile(['Bahar Kupası|5 Haziran 2027|Sinop', ...OTHER_ROWS]);

    await site.runJob();

    const listedEvents = site.listEvents().filter(({ removedAt }) => !removedAt);
    expect(listedEvents[0]).toMatchObject({ id: initialEvents[0]?.id, startDate: '2027-06-05' });
  });

  test('keeps past events that a list of upcoming events has dropped', async () => {
    const { site, initialEvents } = await crawlProgramme();
    site.context.advanceHours(24 * 200);
    site.publishFile(OTHER_ROWS.slice(-1));

    expect((await site.runJob()).state).toBe('ok');
    expect(site.listEvents()).toEqual(initialEvents);
  });
});

test('a new year’s file neither moves nor cancels the events of the file that it replaces', async () => {
  const { site, initialEvents } = await crawlProgramme();
  site.publishFile([SPRING_CUP, ...OTHER_ROWS].map((line) => line.replace('2027', '2028')));

  await site.runJob();

  expect(site.listEvents().filter(({ year }) => year === 2027)).toEqual(initialEvents);
  expect(site.listEvents().filter(({ year }) => year === 2028)).toHaveLength(4);
});

describe('source failures keep the events', () => {
  test.each([
    ['a corrupt file', Buffer.from('PK\x03\x04xl/workbook.xml'), 'failing'],
    ['an error page', '<html><p>Bakımdayız</p></html>', 'failing'],
    ['a refusal', new AccessBlockedError('status=403'), 'blocked'],
  ])('%s', async (_description, response, state) => {
    const { site, initialEvents } = await crawlProgramme();
    site.responses.set('/program.xlsx', response);

    expect(await site.runJob()).toEqual({ state, originalUrl: FILE_URL });
    expect(site.listEvents()).toEqual(initialEvents);
  });

  test('a file that yields almost nothing, in every run', async () => {
    const { site, initialEvents } = await crawlProgramme();
    site.publishFile([SPRING_CUP]);

    const results = [await site.runJob(), await site.runJob()];

    expect(results).toEqual(Array(2).fill({ state: 'failing', originalUrl: FILE_URL }));
    expect(site.listEvents()).toEqual(initialEvents);
  });

  test('a page that is gone, which is not offered as the original', async () => {
    const { site, initialEvents } = await crawlProgramme();
    site.responses.delete(PAGE_PATH);

    expect(await site.runJob()).toEqual({ state: 'failing' });
    expect(site.listEvents()).toEqual(initialEvents);
  });
});

test('reports a federation without a calendar source as not configured', async () => {
  expect(await createCalendarSite([]).runJob()).toEqual({ state: 'notConfigured' });
});
