import { expect, test } from 'vitest';
import { findPageStartIndex, splitIntoParagraphs } from '../../../lib/library/paragraphs';

test('keeps page numbers across a blank page', () => {
  expect(splitIntoParagraphs(['Amaç\n\nKapsam', '', 'Vize'])).toEqual([
    { text: 'Amaç', pageNumber: 1, isPageStart: true },
    { text: 'Kapsam', pageNumber: 1, isPageStart: false },
    { text: 'Vize', pageNumber: 3, isPageStart: true },
  ]);
});

test('splits a long paragraph after sentences without losing text', () => {
  const line = 'Hakemler her sezon vize yaptırır. '.repeat(60).trim();

  const texts = splitIntoParagraphs([line]).map(({ text }) => text);

  expect(texts.join(' ')).toBe(line);
  expect(texts.filter((text) => text.length > 500 || !text.endsWith('.'))).toEqual([]);
});

test('splits a long line that has no spaces', () => {
  expect(splitIntoParagraphs(['x'.repeat(1200)]).map(({ text }) => text.length)).toEqual([500, 500, 200]);
});

test('resolves a blank page to the next page with text', () => {
  expect(findPageStartIndex(splitIntoParagraphs(['Amaç', '', 'Vize']), 2)).toBe(1);
});
