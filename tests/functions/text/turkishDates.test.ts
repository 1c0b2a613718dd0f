import { describe, expect, test } from 'vitest';
import { findDates, parsePublicationTime } from '../../../functions/src/text/turkishDates';

const NOW = new Date('2027-03-01T06:00:00Z');

function findRanges(text: string, referenceDate = '2027-03-01'): string[] {
  return findDates(text, referenceDate).map(({ startDate, endDate }) => `${startDate}/${endDate}`);
}

describe('parsePublicationTime', () => {
  test.each([
    ['18/6/2026', '2026-06-18T00:00+03:00'],
    ['03.04.26', '2026-04-03T00:00+03:00'],
    ['25 Kas 2026', '2026-11-25T00:00+03:00'],
    ['25Kas2026', '2026-11-25T00:00+03:00'],
    ['25\n Kasım\n 2026', '2026-11-25T00:00+03:00'],
    ['13 Temmuz 2026 Pazartesi', '2026-07-13T00:00+03:00'],
    ['15 NİSAN 2027', '2027-04-15T00:00+03:00'],
    ['15 NISAN 2027', '2027-04-15T00:00+03:00'],
    ['Yayın: 4 Şubat 2027, Perşembe - 14:05', '2027-02-04T14:05+03:00'],
    ['04.02.2027 saat 09.30', '2027-02-04T09:30+03:00'],
    ['Şubat 4, 2027', '2027-02-04T00:00+03:00'],
    ['February 4th, 2027 at 2:15 pm', '2027-02-04T14:15+03:00'],
    ['2027-02-04T10:30:15', '2027-02-04T10:30:15+03:00'],
    ['2027-02-04 10:30:15', '2027-02-04T10:30:15+03:00'],
    ['2027-02-04T10:30:15.000Z', '2027-02-04T10:30:15Z'],
    ['2027-02-04T10:30:15-05:00', '2027-02-04T15:30:15Z'],
    ['Thu, 04 Feb 2027 10:30:15 +0100', '2027-02-04T09:30:15Z'],
    ['Per, 04 Şub 2027 10:30:15 GMT', '2027-02-04T10:30:15Z'],
    ['04.02.2027 09:00-12:00', '2027-02-04T09:00+03:00'],
    ['15.01.2015 12:00', '2015-01-15T12:00+02:00'],
    ['3 saat önce', '2027-03-01T03:00Z'],
    ['Dün', '2027-02-28T00:00+03:00'],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePublicationTime(text, NOW)).toBe(new Date(expected).toISOString());
  });

  test('puts a date without a year in the past', () => {
    expect(parsePublicationTime('20 Nis', NOW)).toBe('2026-04-19T21:00:00.000Z');
  });

  test.each(['', 'Kasım 2026', '31.04.2027', '24-25 Nisan 2027', '2 ay önce', 'Yarıştan 3 gün önce'])(
    'finds no publication time in %j',
    (text) => {
      expect(parsePublicationTime(text, NOW)).toBeUndefined();
    },
  );
});

describe('findDates', () => {
  test.each([
    ['24-25 Nisan 2027', '2027-04-24/2027-04-25'],
    ['24 – 25.04.2027', '2027-04-24/2027-04-25'],
    ['9-10-11 Nisan 2027', '2027-04-09/2027-04-11'],
    ['23, 24 ve 25 Nisan', '2027-04-23/2027-04-25'],
    ['30 Nisan - 2 Mayıs', '2027-04-30/2027-05-02'],
    ['30 Nisan-12 Mayıs', '2027-04-30/2027-05-12'],
    ['30-02 Mayıs 2027', '2027-04-30/2027-05-02'],
    ['30.04-02.05.2027', '2027-04-30/2027-05-02'],
    ['08.05.2027 - 10.05.2027', '2027-05-08/2027-05-10'],
    ['08.05.2027-10.05.2027', '2027-05-08/2027-05-10'],
    ['29 - 02 NİSAN / MAYIS 2027', '2027-04-29/2027-05-02'],
    ['28 Aralık - 3 Ocak', '2026-12-28/2027-01-03'],
    ['28 Aralık - 3 Ocak 2028', '2027-12-28/2028-01-03'],
    ['28 Aralık 2027 - 3 Ocak', '2027-12-28/2028-01-03'],
    ['2 Mart Salı saat 09.00 ile 5 Mart Cuma günü saat 17.00 arasında', '2027-03-02/2027-03-05'],
    ['2 Mart’tan 5 Mart’a kadar', '2027-03-02/2027-03-05'],
    ['24.04.2027-26.04.227', '2027-04-24/2027-04-26'],
    ['5 Martta', '2027-03-05/2027-03-05'],
    ['24-Nis-27', '2027-04-24/2027-04-24'],
    ['U-17 - 25 Nisan 2027', '2027-04-25/2027-04-25'],
  ])('reads %j as %s', (text, expected) => {
    expect(findRanges(text)).toEqual([expected]);
  });

  test.each([
    '2026-2027 sezonu',
    '2 ara sınav',
    '3 martı',
    'saat 10.05',
    '4.000 TL',
    'sürüm 1.2.27',
    '0312 310 12 27',
    '29 Şubat 2027',
  ])('finds no date in %j', (text) => {
    expect(findRanges(text)).toEqual([]);
  });

  test('keeps dates in different table cells apart', () => {
    expect(findRanges('02.03.2027\t05.03.2027')).toEqual(['2027-03-02/2027-03-02', '2027-03-05/2027-03-05']);
  });

  test('returns indexes into the original text in any script', () => {
    const text = '태권도 İzmir: 5 Mart 2027 Cuma saat 17.00’ye kadar';

    const matchedTexts = findDates(text, '2027-03-01').map((match) =>
      text.slice(match.startIndex, match.endIndex),
    );

    expect(matchedTexts).toEqual(['5 Mart 2027 Cuma saat 17.00']);
  });
});
