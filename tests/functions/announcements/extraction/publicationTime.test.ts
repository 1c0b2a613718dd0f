import { expect, test } from 'vitest';
import { choosePublicationTime } from '../../../../functions/src/announcements/extraction/publicationTime';

const LISTING_TIME = '2026-11-24T21:00:00.000Z';
const PAGE_TIME = '2024-11-24T21:00:00.000Z';

test('prefers an exact listing date', () => {
  expect(choosePublicationTime({ publishedAt: LISTING_TIME }, { publishedAt: PAGE_TIME })).toBe(LISTING_TIME);
});

test('prefers the page date to an approximate listing date', () => {
  const item = { publishedAt: LISTING_TIME, isDateApproximate: true };

  expect(choosePublicationTime(item, { publishedAt: PAGE_TIME })).toBe(PAGE_TIME);
});

test('keeps an approximate listing date when the page has none', () => {
  expect(choosePublicationTime({ publishedAt: LISTING_TIME, isDateApproximate: true }, {})).toBe(
    LISTING_TIME,
  );
});
