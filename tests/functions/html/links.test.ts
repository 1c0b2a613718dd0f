import { expect, test } from 'vitest';
import { extractLinks, resolveUrl } from '../../../functions/src/html/links';
import { loadHtmlFragment } from '../../../functions/src/html/loadHtml';

const PAGE_URL = 'https://federasyon.example/tr/duyurular';

test.each([
  [' ../Ana Statü.pdf ', 'https://federasyon.example/Ana%20Stat%C3%BC.pdf'],
  ['/Ana%20Stat%C3%BC.pdf', 'https://federasyon.example/Ana%20Stat%C3%BC.pdf'],
  ['#/haber/4', `${PAGE_URL}#/haber/4`],
  ['#icerik', undefined],
  ['', undefined],
  ['JavaScript:void(0)', undefined],
  ['file:///C:/liste.pdf', undefined],
  ['mailto:bilgi@federasyon.example', undefined],
  ['http://', undefined],
])('resolves "%s" to %s', (href, expectedUrl) => {
  expect(resolveUrl(href, PAGE_URL)).toBe(expectedUrl);
});

test('extracts links against the base element', () => {
  const $ = loadHtmlFragment(
    '<base href="/belge/"><a href="a.pdf"> Ana\n<b>Statü</b></a><a href="#">Yukarı</a>',
  );

  expect(extractLinks($, PAGE_URL)).toMatchObject([
    { url: 'https://federasyon.example/belge/a.pdf', text: 'Ana Statü' },
  ]);
});

test('extracts a link that a script opens from data-href', () => {
  const $ = loadHtmlFragment('<a data-href="/a.pdf">Ana Statü</a>');

  expect(extractLinks($, PAGE_URL)).toMatchObject([{ url: 'https://federasyon.example/a.pdf' }]);
});
