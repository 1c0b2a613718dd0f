import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { loadHtml } from '../../../functions/src/html/loadHtml';

const PAGE_URL = 'https://federasyon.example/';

test.each([
  ['no declaration', 'utf-8', '', undefined],
  ['a meta element', 'windows-1254', '<meta charset="windows-1254">', 'text/html'],
  [
    'a header that contradicts the meta element',
    'iso-8859-9',
    '<meta charset="utf-8">',
    'text/html; Charset="ISO-8859-9"',
  ],
])('decodes a page with %s', (_, encoding, head, contentType) => {
  const bytes = iconv.encode(`${head}<p>Iğdır Şenliği</p>`, encoding);

  expect(loadHtml({ url: PAGE_URL, contentType, bytes })('p').text()).toBe('Iğdır Şenliği');
});

test('rejects a page over the size limit', () => {
  expect(() => loadHtml({ url: PAGE_URL, bytes: Buffer.alloc(6_000_000) })).toThrow('maxBytes=5242880');
});

test('rejects a page over the nesting limit', () => {
  const bytes = Buffer.from('<div>'.repeat(500_000));

  expect(() => loadHtml({ url: PAGE_URL, bytes })).toThrow('maxNestingDepth=');
});
