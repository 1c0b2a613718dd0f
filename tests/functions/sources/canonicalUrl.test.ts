import { expect, test } from 'vitest';
import { canonicalizeUrl } from '../../../functions/src/sources/canonicalUrl';

test.each([
  ['the scheme', 'http://spor.example/a', 'https://spor.example/a'],
  ['www', 'https://www.spor.example/a', 'https://SPOR.example/a'],
  ['extra slashes', 'https://spor.example//a/b/', 'https://spor.example/a/b'],
  ['tracking parameters', 'https://spor.example/a?utm_source=rss&fbclid=1&p=4', 'https://spor.example/a?p=4'],
  ['a session id', 'https://spor.example/a;jsessionid=F1?PHPSESSID=9', 'https://spor.example/a'],
  ['parameter order', 'https://spor.example/?pageID=2&ftxtID=7', 'https://spor.example/?ftxtID=7&pageID=2'],
  ['percent-encoding', 'https://spor.example/k%c4%b1%c5%9f%2Dkupas%C4%B1', 'https://spor.example/kış-kupası'],
  ['an anchor', 'https://spor.example/a#yorumlar', 'https://spor.example/a'],
])('ignores %s', (_, leftUrl, rightUrl) => {
  expect(canonicalizeUrl(leftUrl)).toBe(canonicalizeUrl(rightUrl));
});

test.each(['/?p=', '/default.aspx?pageID=2&ftxtID=', '/#/haber/', '/haberler#item-', ':808'])(
  'keeps the number after %s',
  (prefix) => {
    expect(canonicalizeUrl(`https://spor.example${prefix}1`)).not.toBe(
      canonicalizeUrl(`https://spor.example${prefix}2`),
    );
  },
);

test('accepts a path that is percent-encoded in windows-1254', () => {
  expect(canonicalizeUrl('https://spor.example/k%fd%fe')).toBe('https://spor.example/k%FD%FE');
});
