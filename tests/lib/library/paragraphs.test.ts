import { expect, test } from 'vitest';
import { findPageStartIndex, splitIntoParagraphs } from '../../../lib/library/paragraphs';

test('keeps page numbers across a blank page', () => {
  expect(splitIntoParagraphs(['Amaç\n\nKapsam', '', 'Vize'])).toMatchObject([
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

test('marks lines in capitals and article titles as headings', () => {
  const paragraphs = splitIntoParagraphs([
    'BİRİNCİ BÖLÜM\nAmaç\nMADDE 1 - Vize yıllıktır.\nMADDE 2 - Ücret ödenir.',
  ]);

  expect(paragraphs.map(({ role }) => role)).toEqual(['heading', 'heading', 'body', 'body']);
});

test('marks the header and the numbered footer that pages repeat', () => {
  const paragraphs = splitIntoParagraphs(['Talimat\nAmaç\nSayfa 1', 'Talimat\nKapsam\nSayfa 2']);

  expect(paragraphs.slice(0, 3).map(({ role }) => role)).toEqual(['runningLine', 'body', 'runningLine']);
});

test('splits a long line that has no spaces', () => {
  expect(splitIntoParagraphs(['x'.repeat(1200)]).map(({ text }) => text.length)).toEqual([500, 500, 200]);
});

test('resolves a blank page to the next page with text', () => {
  expect(findPageStartIndex(splitIntoParagraphs(['Amaç', '', 'Vize']), 2)).toBe(1);
});
