import { utils, write, type WorkBook } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createScannedPdf, createTablePdf } from '../../../dev/sites/files/pdf';
import { createSpreadsheet } from '../../../dev/sites/files/spreadsheet';
import { extractCalendar } from '../../../functions/src/calendars/extractCalendar';

const HEADER = ['Faaliyet', 'Tarih', 'Yer'];
const SPRING_CUP_ROW = ['Bahar Kupası', '24-25 Nisan', 'Sinop'];
const SPRING_CUP = { name: 'Bahar Kupası', startDate: '2027-04-24', endDate: '2027-04-25', place: 'Sinop' };
const APRIL_24_SERIAL = 46501;

async function extractFile(content: Buffer | string, path = 'program') {
  return (await extractCalendar({ url: `https://federasyon.example/${path}`, bytes: Buffer.from(content) }))
    .events;
}

describe('HTML', () => {
  const table = '<table><tr><td>Bahar<br>Kupası<td>24-25 Nisan<td>Sinop</table>';

  test('takes a missing year from the heading above the table', async () => {
    expect(await extractFile(`<h2>2027 Takvimi</h2>${table}`)).toEqual([SPRING_CUP]);
  });

  test('takes a missing year from the title of the page', async () => {
    expect(await extractFile(`<title>2027 Takvimi</title>${table}`)).toEqual([SPRING_CUP]);
  });

  test('takes a missing year from the file name, not from the upload directory', async () => {
    expect(await extractFile(table, '2026/12/takvim-2027')).toEqual([SPRING_CUP]);
  });

  test('reads a table inside a layout table once', async () => {
    expect(await extractFile(`<h1>2027</h1><table><tr><td>Menü<td>${table}</table>`)).toEqual([SPRING_CUP]);
  });

  test('ignores a table in the sidebar', async () => {
    const sidebar = '<aside><table><tr><td>Kış Kupası sona erdi<td>05.01.2027</table></aside>';

    expect(await extractFile(`<h1>2027</h1>${table}${sidebar}`)).toEqual([SPRING_CUP]);
  });

  test('repeats a merged cell in each of its rows', async () => {
    const rows =
      '<tr><td rowspan=2>24-25 Nisan 2027<td>Bahar Kupası<td rowspan=2>Sinop<tr><td>Hakem Semineri';

    expect(await extractFile(`<table>${rows}</table>`)).toEqual([
      SPRING_CUP,
      { ...SPRING_CUP, name: 'Hakem Semineri' },
    ]);
  });

  test('ignores dates that are struck out', async () => {
    const row = '<tr><td>Bahar Kupası<td><s>8-9 Mayıs 2027</s> 24-25 Nisan 2027<td>Sinop';

    expect(await extractFile(`<table>${row}</table>`)).toEqual([SPRING_CUP]);
  });
});

describe.each(['xlsx', 'xls'] as const)('%s', (format) => {
  function createWorkbook(rowsBySheetName: Record<string, unknown[][]>): WorkBook {
    const workbook = utils.book_new();
    for (const [name, rows] of Object.entries(rowsBySheetName))
      utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
    return workbook;
  }

  function extractWorkbook(workbook: WorkBook) {
    return extractFile(write(workbook, { type: 'buffer', bookType: format }));
  }

  test('reads date cells by value, whatever their display format', async () => {
    const dateCells = [
      { t: 'n', v: APRIL_24_SERIAL, z: 'm/d/yy' },
      { t: 'n', v: APRIL_24_SERIAL + 1, z: 'd-mmm' },
    ];
    const rows = [
      ['Faaliyet', 'Başlangıç', 'Bitiş', 'Yer'],
      ['Bahar Kupası', ...dateCells, 'Sinop'],
    ];

    expect(await extractWorkbook(createWorkbook({ Sayfa1: rows }))).toEqual([SPRING_CUP]);
  });

  test('invents no day for a date cell that shows only its month', async () => {
    const monthRow = ['Yaz Kampı', { t: 'n', v: APRIL_24_SERIAL, z: 'mmmm yyyy' }, 'Rize'];

    expect(await extractWorkbook(createWorkbook({ 2027: [HEADER, SPRING_CUP_ROW, monthRow] }))).toEqual([
      SPRING_CUP,
    ]);
  });

  test('reads every sheet with the year of its name', async () => {
    const events = await extractWorkbook(createWorkbook({ 2027: [SPRING_CUP_ROW], 2028: [SPRING_CUP_ROW] }));

    expect(events.map(({ startDate }) => startDate)).toEqual(['2027-04-24', '2028-04-24']);
  });

  test('ignores a hidden sheet', async () => {
    const workbook = createWorkbook({ 2027: [SPRING_CUP_ROW], Taslak: [['Bahar Kupası', '8 Mayıs 2027']] });
    utils.book_set_sheet_visibility(workbook, 'Taslak', 1);

    expect(await extractWorkbook(workbook)).toEqual([SPRING_CUP]);
  });

  test('reads merged title and month cells', async () => {
    const rows = [
      ['2027 Programı'],
      [],
      ['Ay', 'Gün', 'Faaliyet', 'İl'],
      ['Nisan', 3, 'Hakem Kursu', 'Rize'],
      ['', '24-25', 'Bahar Kupası', 'Sinop'],
    ];

    const events = await extractFile(createSpreadsheet({ rows, format, merges: ['A1:D1', 'A4:A5'] }));

    expect(events).toMatchObject([{ startDate: '2027-04-03' }, SPRING_CUP]);
  });
});

test('reads a DOCX table with the year of the paragraph above it', async () => {
  const bytes = await createDocx({ paragraphs: ['2027 Yılı Programı'], rows: [HEADER, SPRING_CUP_ROW] });

  expect(await extractFile(bytes)).toEqual([SPRING_CUP]);
});

test('reads a PDF with wrapped cells and a header on every page', async () => {
  const names = Array.from(
    { length: 30 },
    (_, index) => `${index + 1}. Kulüpler Arası Gençler ve Yıldızlar Türkiye Şampiyonası Elemeleri`,
  );
  const rows = names.map((name) => [name, '24-25 Nisan', 'Sinop']);

  const events = await extractFile(
    await createTablePdf({ titleLines: ['2027 Programı'], header: HEADER, rows }),
  );

  expect(events).toEqual(names.map((name) => ({ ...SPRING_CUP, name })));
});

test.each([
  ['a scan', () => createScannedPdf(), /no text layer/],
  ['an image', () => Buffer.from('\x89PNG\r\n', 'latin1'), /format=image/],
  [
    'a truncated workbook',
    () => Buffer.from('PK\x03\x04xl/workbook.xml'),
    /Cannot parse file with format=xlsx/,
  ],
  ['a page without a table', () => '<p>Program hazırlanıyor.</p>', /no table/],
  ['a table without days', () => '<table><tr><td>Bahar Kupası<td>Muhtelif</table>', /noDefiniteDays=1/],
])('names the cause for %s', async (_description, createContent, expectedMessage) => {
  await expect(extractFile(await createContent())).rejects.toThrow(expectedMessage);
});
