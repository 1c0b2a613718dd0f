import { expect, test } from 'vitest';
import { getRolledOverUrls } from '../../../functions/src/sources/yearRollover';

const ORIGIN = 'https://spor2024.example';

test.each([
  ['/duyurular?yil=2026', '/duyurular?yil=2028'],
  ['/2026-kural-kitaplari/', '/2028-kural-kitaplari/'],
  ['/2025-2026-sezonu/', '/2027-2028-sezonu/'],
  ['/Takvim%202026.pdf', '/Takvim%202028.pdf'],
])('advances %s', (path, expectedPath) => {
  expect(getRolledOverUrls(ORIGIN + path, [2028])).toEqual([ORIGIN + expectedPath]);
});

test.each([
  '/duyurular',
  '/takvim?yil=2028',
  '/default.aspx?pageID=2026',
  '/haber/120265',
  '/uploads/2026/08/takvim.pdf',
  '/Ek%2025.pdf',
])('derives nothing from %s', (path) => {
  expect(getRolledOverUrls(ORIGIN + path, [2028])).toEqual([]);
});
