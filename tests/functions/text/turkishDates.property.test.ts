import { addDays, format, type Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDates, parsePublicationTime } from '../../../functions/src/text/turkishDates';

const PARAMETERS = { seed: 20270301, numRuns: 500 };
const NOW = new Date('2027-03-01T06:00:00Z');

const dates = fc.integer({ min: 0, max: 7000 }).map((dayCount) => addDays(new Date(2018, 0, 1), dayCount));
const locales = fc.constantFrom(tr, enUS);
const letterCases = fc.constantFrom(
  (text: string) => text,
  (text: string) => text.toLocaleUpperCase('tr'),
  (text: string) => text.toUpperCase(),
  (text: string) => text.toLocaleLowerCase('tr'),
);
const singleFormats = fc.constantFrom(
  'dd.MM.yyyy',
  'd/M/yyyy',
  'dd-MM-yyyy',
  'dd.MM.yy',
  'yyyy-MM-dd',
  'd MMMM yyyy',
  'dd MMM yyyy',
  'd MMMM yyyy EEEE',
  'EEE, d MMM yyyy',
  'MMMM d, yyyy',
);
const rangeFormats = fc.constantFrom(
  ['d MMMM', 'd MMMM yyyy'],
  ['d MMMM yyyy', 'd MMMM'],
  ['dd MMM yyyy', 'dd MMM yyyy'],
  ['dd.MM', 'dd.MM.yyyy'],
  ['dd.MM.yyyy', 'dd.MM.yyyy'],
);

function formatDate(date: Date, pattern = 'yyyy-MM-dd', locale: Locale = tr): string {
  return format(date, pattern, { locale });
}

test('reads any formatted date as midnight in Istanbul', () => {
  fc.assert(
    fc.property(dates, singleFormats, locales, letterCases, (date, pattern, locale, changeCase) => {
      const timestamp = parsePublicationTime(changeCase(formatDate(date, pattern, locale)), NOW);

      expect(timestamp).toBe(new Date(`${formatDate(date)}T00:00+03:00`).toISOString());
    }),
    PARAMETERS,
  );
});

test('reads any instant from its ISO 8601 and RFC 822 forms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1e9, max: 2e9 }), (epochSeconds) => {
      const time = new Date(epochSeconds * 1000);

      expect(parsePublicationTime(time.toISOString(), NOW)).toBe(time.toISOString());
      expect(parsePublicationTime(time.toUTCString(), NOW)).toBe(time.toISOString());
    }),
    PARAMETERS,
  );
});

test('reads both ends of any range, across months and years', () => {
  const dashes = fc.constantFrom('-', ' - ', ' – ', '—');
  fc.assert(
    fc.property(
      dates,
      fc.integer({ min: 1, max: 90 }),
      rangeFormats,
      dashes,
      (start, dayCount, patterns, dash) => {
        const end = addDays(start, dayCount);
        const text = `Kurs ${formatDate(start, patterns[0])}${dash}${formatDate(end, patterns[1])} tarihlerinde`;

        expect(findDates(text, '2027-03-01')).toMatchObject([
          { startDate: formatDate(start), endDate: formatDate(end) },
        ]);
      },
    ),
    PARAMETERS,
  );
});

test('gives a date without a year its occurrence nearest to the reference date', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -180, max: 180 }), (referenceDate, offsetDays) => {
      const date = addDays(referenceDate, offsetDays);

      const matches = findDates(formatDate(date, 'd MMMM'), formatDate(referenceDate));

      expect(matches).toMatchObject([{ startDate: formatDate(date), hasYear: false }]);
    }),
    PARAMETERS,
  );
});

test('returns ordered, disjoint and valid ranges for any text', () => {
  const tokens = fc.oneof(
    fc.nat(40).map(String),
    fc.constantFrom('2027', 'Şubat', 'ARA', 'Cuma', 'saat', 'ile', ' ', ' ', '-', '.', '/', ':'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(tokens, { minLength: 40, maxLength: 80 }), (parts) => {
      const text = parts.join('');
      let previousEndIndex = 0;

      for (const { startIndex, endIndex, startDate, endDate } of findDates(text, '2027-03-01')) {
        expect(startIndex).toBeGreaterThanOrEqual(previousEndIndex);
        expect(endIndex).toBeLessThanOrEqual(text.length);
        expect(Date.parse(startDate)).toBeLessThanOrEqual(Date.parse(endDate));
        previousEndIndex = endIndex;
      }
    }),
    PARAMETERS,
  );
});
