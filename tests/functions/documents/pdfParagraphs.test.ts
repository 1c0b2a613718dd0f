import { expect, test } from 'vitest';
import { buildPdfParagraphs } from '../../../functions/src/documents/text/pdfParagraphs';

type Item = [text: string, x: number, y: number, width: number];

function buildParagraphs(...items: Item[]): string[] {
  return buildPdfParagraphs({
    width: 600,
    height: 840,
    items: items.map(([text, x, y, width]) => ({ text, x, y, width, fontSize: 10 })),
  });
}

test('joins adjacent runs of one word and separates distant ones', () => {
  expect(buildParagraphs(['Lisa', 50, 200, 20], ['ns', 70, 200, 10], ['vizesi', 83, 200, 30])).toEqual([
    'Lisans vizesi',
  ]);
});

test('joins a full line with a next line that starts in upper case', () => {
  expect(
    buildParagraphs(['Karar, gerekçesiyle', 50, 200, 500], ['Federasyona bildirilir.', 50, 213, 110]),
  ).toEqual(['Karar, gerekçesiyle Federasyona bildirilir.']);
});

test('ends a paragraph at a short line', () => {
  expect(buildParagraphs(['Karar kesindir.', 50, 200, 200], ['İtiraz edilemez.', 50, 213, 80])).toHaveLength(
    2,
  );
});

test('ends a paragraph before an indented line', () => {
  expect(buildParagraphs(['Karar kesindir.', 50, 200, 500], ['İtiraz edilemez.', 80, 213, 80])).toHaveLength(
    2,
  );
});

test.each(['b) diploma,', '(2) Ücret ödenir.', '4.2 Saha', 'MADDE 5 – (1) Süre'])(
  'starts a paragraph at "%s"',
  (text) => {
    expect(buildParagraphs(['a) sağlık raporu,', 50, 200, 500], [text, 50, 213, 80])).toEqual([
      'a) sağlık raporu,',
      text,
    ]);
  },
);

test('joins a word that is hyphenated at the line end', () => {
  expect(buildParagraphs(['Başvuru, yönet-', 50, 200, 500], ['meliğe uygundur.', 50, 213, 80])).toEqual([
    'Başvuru, yönetmeliğe uygundur.',
  ]);
});

test('reads two columns one after the other', () => {
  const paragraphs = buildParagraphs(
    ['Sol sütun', 50, 200, 230],
    ['biter.', 50, 213, 30],
    ['Sağ sütun', 320, 200, 230],
    ['başlar.', 320, 213, 30],
  );

  expect(paragraphs).toEqual(['Sol sütun biter.', 'Sağ sütun başlar.']);
});

test('moves a footer that is drawn first to the end', () => {
  expect(buildParagraphs(['- 1 -', 290, 810, 20], ['Amaç', 50, 200, 30])).toEqual(['Amaç', '- 1 -']);
});
