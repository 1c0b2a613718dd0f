import { expect, test } from 'vitest';
import { createTextFinder, splitIntoSpans } from '../../../lib/library/findInText';
import { splitIntoParagraphs } from '../../../lib/library/paragraphs';

function findTexts(pages: string[], query: string, hitPageNumber?: number): string[] {
  const paragraphs = splitIntoParagraphs(pages);
  return createTextFinder(paragraphs)(query, hitPageNumber).map(({ paragraphIndex, startIndex, endIndex }) =>
    paragraphs[paragraphIndex].text.slice(startIndex, endIndex),
  );
}

test.each([
  ['isik', 'İl IŞIK kuralı', 'IŞIK'],
  ['antrenor', 'İZMİR antrenörleri', 'antrenörleri'],
  ['yönetmelik', 'Ceza yönetmeliği', 'yönetmeliği'],
  ['vize', 'i\u0307l vizesi revize edildi', 'vizesi'],
  ['(a+', 'a bendi', 'a'],
])('finds %s in "%s"', (query, text, expectedText) => {
  expect(findTexts([text], query)).toEqual([expectedText]);
});

test.each(['', 'v', '**'])('finds nothing for the query "%s"', (query) => {
  expect(findTexts(['vize'], query)).toEqual([]);
});

test('prefers the phrase to its separate words', () => {
  expect(findTexts(['Madde 3: 12 kişi\nMADDE 12'], 'madde 12')).toEqual(['MADDE 12']);
});

test('finds the separate words when the phrase does not occur', () => {
  expect(findTexts(['Vize için hakem başvurur'], 'hakem vize')).toEqual(['Vize', 'hakem']);
});

test('finds the separate words when the page of a Search hit lacks the phrase', () => {
  expect(findTexts(['Vize için hakem', 'hakem vizesi'], 'hakem vize', 1)).toContain('Vize');
});

test('splits a paragraph at its article label and at each match', () => {
  const match = { startIndex: 10, endIndex: 14 };

  expect(splitIntoSpans('MADDE 9 - Vize şarttır', [match])).toEqual([
    { text: 'MADDE 9', isArticleLabel: true },
    { text: ' - ', isArticleLabel: false },
    { text: 'Vize', isArticleLabel: false, match },
    { text: ' şarttır', isArticleLabel: false },
  ]);
});
