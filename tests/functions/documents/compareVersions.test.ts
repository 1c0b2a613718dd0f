import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareVersions } from '../../../functions/src/documents/revisions/compareVersions';
import { diffTexts } from '../../../functions/src/documents/revisions/wordDifference';
import { createArticles, replaceText } from './support/regulations';

function compareParagraphs(previous: string[], current: string[]) {
  return compareVersions([previous.join('\n')], [current.join('\n')]);
}

function listChanges(previous: string[], current: string[]): string[] {
  return compareParagraphs(previous, current).changes.map(
    ({ type, label = 'paragraph' }) => `${type} ${label}`,
  );
}

function renumberArticles(paragraphs: string[]): string[] {
  let articleCount = 0;
  return paragraphs.map((text) => text.replace(/^MADDE \d+/, () => `MADDE ${(articleCount += 1)}`));
}

test('reports a changed article with its label, heading, page and words', () => {
  const { changes } = compareParagraphs(
    ['İtiraz', 'MADDE 9 – (1) İtiraz süresi beş gündür.'],
    ['İtiraz', 'MADDE 9 – (1) İtiraz süresi on gündür.'],
  );

  expect(changes).toEqual([
    {
      type: 'changed',
      label: 'Madde 9',
      heading: 'İtiraz',
      pageNumber: 1,
      segments: [
        { type: 'unchanged', text: '(1) İtiraz süresi ' },
        { type: 'removed', text: 'beş ' },
        { type: 'added', text: 'on ' },
        { type: 'unchanged', text: 'gündür.' },
      ],
    },
  ]);
});

test.each([
  ['Madde 3-', 'Madde 3'],
  ['MADDE-3:', 'Madde 3'],
  ['MADDE 12/A –', 'Madde 12/A'],
  ['GEÇİCİ MADDE 1 –', 'Geçici Madde 1'],
  ['Ek Madde 2.', 'Ek Madde 2'],
  ['KURAL 4.2', 'Kural 4.2'],
  ['7.3.1.', '7.3.1'],
  ['Genel olarak', 'paragraph'],
])('labels a change after "%s" as %s', (prefix, label) => {
  expect(
    listChanges([`${prefix} Mola süresi bir dakikadır.`], [`${prefix} Mola süresi iki dakikadır.`]),
  ).toEqual([`changed ${label}`]);
});

test('does not start an article at a reference to one', () => {
  const paragraphs = ['MADDE 8 – (1) Süre uzatılabilir.', 'Madde 5 hükmü bir yıl uygulanır.'];

  expect(listChanges(paragraphs, replaceText(paragraphs, 'bir yıl', 'iki yıl'))).toEqual(['changed Madde 8']);
});

test('reports an inserted article and not the articles that it renumbers', () => {
  const current = renumberArticles(
    createArticles(30).toSpliced(4, 0, 'Sigorta', 'MADDE 0 – (1) Sporcular sigortalanır.'),
  );

  expect(listChanges(createArticles(30), current)).toEqual(['added Madde 3']);
});

test('reports a removed article without a page', () => {
  const { changes } = compareParagraphs(
    createArticles(5),
    renumberArticles(createArticles(5).toSpliced(2, 2)),
  );

  expect(changes).toMatchObject([
    { type: 'removed', label: 'Madde 2', heading: 'Kapsam', pageNumber: undefined },
  ]);
});

test('follows an article that is both renumbered and changed', () => {
  const current = renumberArticles(replaceText(createArticles(5), '103 gün', '7 gün').toSpliced(2, 2));

  expect(listChanges(createArticles(5), current)).toEqual(['removed Madde 2', 'changed Madde 2']);
});

test('ignores clause numbers that follow their renumbered rule', () => {
  const previous = ['Kural 1 Saha', '1.1 Saha düzdür.', 'Kural 2 Top', '2.1 Top yuvarlaktır.'];
  const current = [
    'Kural 1 Saha',
    '1.1 Saha düzdür.',
    'Kural 2 File',
    '2.1 File gergindir.',
    'Kural 3 Top',
    '3.1 Top yuvarlaktır.',
  ];

  expect(listChanges(previous, current)).toEqual(['added Kural 2']);
});

test('reports a corrected article number when nothing else differs', () => {
  expect(listChanges(replaceText(createArticles(), 'MADDE 3', 'MADDE 2'), createArticles())).toEqual([
    'changed Madde 3',
  ]);
});

test('reports a repealed article as changed', () => {
  expect(listChanges(createArticles(), createArticles().with(3, 'MADDE 2 – (Mülga)'))).toEqual([
    'changed Madde 2',
  ]);
});

test('keeps a chapter heading out of the article before it', () => {
  const previous = createArticles(4).toSpliced(4, 0, 'İKİNCİ BÖLÜM', 'Son Hükümler');

  expect(
    listChanges(previous, previous.toSpliced(4, 0, 'Sigorta', 'EK MADDE 1 – (1) Sporcular sigortalanır.')),
  ).toEqual(['added Ek Madde 1']);
});

test('compares a text without numbers by paragraph', () => {
  const previous = [
    'Oyun iki takım arasında oynanır.',
    'Her takımda altı oyuncu bulunur.',
    'Hakemin kararı kesindir.',
  ];
  const current = [
    'Her takımda yedi oyuncu bulunur.',
    'Hakemin kararı kesindir.',
    'Forma numaraları okunaklı olmalıdır.',
  ];

  expect(compareParagraphs(previous, current).changeSummary).toEqual({
    addedCount: 1,
    removedCount: 1,
    changedCount: 1,
  });
});

test('gives the page of the first changed word in an article that spans pages', () => {
  const pages = ['MADDE 1 – (1) Başvuru yazılı yapılır.', '(2) Ücret peşin ödenir.', '(3) Süre beş gündür.'];

  expect(compareVersions(pages, replaceText(pages, 'beş', 'on')).changes).toMatchObject([{ pageNumber: 3 }]);
});

test('shortens the unchanged text around a change', () => {
  const context = 'Kurul toplanır. '.repeat(100);
  const paragraphs = [`MADDE 1 – ${context}Süre beş gündür. ${context}`];

  const { changes } = compareParagraphs(paragraphs, replaceText(paragraphs, 'beş', 'on'));

  expect(changes[0]?.segments.map(({ text }) => text).join('')).toMatch(/^… .{80,100}beş on .{80,100} …$/);
});

test('keeps the record of two unrelated 2,000-page texts within one Firestore document', () => {
  const createPages = (word: string) =>
    Array.from(
      { length: 2000 },
      (_, index) => `MADDE ${index + 1} – ${`${word}${index} `.repeat(150)}uygulanır.`,
    );

  const comparison = compareVersions(createPages('Önceki'), createPages('Şimdiki'));

  expect(comparison.changes.length + comparison.omittedChangeCount).toBe(2000);
  expect(Buffer.byteLength(JSON.stringify(comparison))).toBeLessThan(1_000_000);
});

test('the segments of a difference rebuild both texts', () => {
  const texts = fc
    .array(fc.constantFrom('süre', 'beş', 'on', 'gündür.'), { minLength: 1, maxLength: 30 })
    .map((words) => words.join(' '));

  fc.assert(
    fc.property(texts, texts, (previous, current) => {
      const joinSegments = (omittedType: string) =>
        diffTexts(previous, current)
          .flatMap(({ type, text }) => (type === omittedType ? [] : text))
          .join('')
          .trim();

      expect([joinSegments('added'), joinSegments('removed')]).toEqual([previous, current]);
    }),
  );
});
