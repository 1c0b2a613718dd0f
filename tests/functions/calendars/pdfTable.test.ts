import { expect, test } from 'vitest';
import { buildPdfTable } from '../../../functions/src/calendars/tables/pdfTable';

const CHARACTER_WIDTH = 5;

type PositionedText = [text: string, x: number, y: number];

function buildRows(...pages: PositionedText[][]): string[] {
  const pdfPages = pages.map((texts) => ({
    width: 600,
    height: 800,
    items: texts.map(([text, x, y]) => ({ text, x, y, width: text.length * CHARACTER_WIDTH, fontSize: 10 })),
  }));
  return buildPdfTable(pdfPages)
    .rows.filter((cells) => cells.length > 1)
    .map((cells) => cells.join('|'));
}

/** Rows start at y=100 and are 20 points apart. */
function createDayRows(days: string[]): PositionedText[] {
  return days.flatMap((day, index): PositionedText[] => [
    [day, 100, 100 + index * 20],
    ['Kamp', 200, 100 + index * 20],
  ]);
}

test('joins a wrapped cell with the cells that are centred beside it', () => {
  const rows = buildRows([
    ['Bahar', 0, 94],
    ['Kupası', 0, 106],
    ['24 Nisan', 100, 100],
  ]);

  expect(rows).toEqual(['Bahar Kupası|24 Nisan']);
});

test('joins the runs of one word that a font change has split', () => {
  expect(
    buildRows([
      ['Yar', 0, 100],
      ['ış', 15, 100],
      ['24 Nisan', 100, 100],
    ]),
  ).toEqual(['Yarış|24 Nisan']);
});

test('keeps cells apart that are drawn down a column of narrow rows', () => {
  const dates: PositionedText[] = [
    ['3 Mart', 0, 100],
    ['6 Mart', 0, 113],
    ['9 Mart', 0, 126],
  ];
  const places: PositionedText[] = [
    ['Van', 200, 100],
    ['Muş', 200, 113],
    ['Rize', 200, 126],
  ];

  const rows = buildRows([
    ...dates.flatMap((date): PositionedText[] => [date, ['Kamp', 100, date[2]]]),
    ...places,
  ]);

  expect(rows).toEqual(['3 Mart|Kamp|Van', '6 Mart|Kamp|Muş', '9 Mart|Kamp|Rize']);
});

test('splits a run that covers two columns', () => {
  const rows = buildRows([
    ['Kamp', 0, 100],
    ['3 Mayıs', 100, 100],
    ['Rize', 160, 100],
    ['Kurs', 0, 120],
    ['24-25 Nisan Sinop', 100, 120],
  ]);

  expect(rows).toEqual(['Kamp|3 Mayıs|Rize', 'Kurs|24-25 Nisan|Sinop']);
});

test('keeps a column that is empty on a later page', () => {
  const rows = buildRows(
    [
      ['Kamp', 0, 100],
      ['Rize', 100, 100],
      ['3 Mayıs', 200, 100],
    ],
    [
      ['Kurs', 0, 100],
      ['8 Mayıs', 200, 100],
    ],
  );

  expect(rows).toEqual(['Kamp|Rize|3 Mayıs', 'Kurs||8 Mayıs']);
});

test('gives a month that is centred in its merged cell to the rows above it too', () => {
  const rows = buildRows([
    ...createDayRows(['3', '9', '12', '20', '27']),
    ['Mart', 0, 110],
    ['Nisan', 0, 160],
  ]);

  expect(rows).toEqual(['Mart|3|Kamp', 'Mart|9|Kamp', 'Nisan|12|Kamp', 'Nisan|20|Kamp', 'Nisan|27|Kamp']);
});

test('follows a merged month across a page break by the order of the days', () => {
  const rows = buildRows(
    [...createDayRows(['9', '20', '2']), ['Mart', 0, 110]],
    [...createDayRows(['8', '15']), ['Nisan', 0, 100]],
  );

  expect(rows).toEqual(['Mart|9|Kamp', 'Mart|20|Kamp', 'Nisan|2|Kamp', 'Nisan|8|Kamp', 'Nisan|15|Kamp']);
});
