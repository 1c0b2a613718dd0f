import { describe, expect, test } from 'vitest';
import { extractEvents } from '../../../functions/src/calendars/events/extractEvents';

const HEADER = 'Faaliyet Adı|Tarih|Yer';
const SPRING_CUP = { name: 'Bahar Kupası', startDate: '2027-04-24', endDate: '2027-04-25', place: 'Sinop' };
const REFEREE_COURSE = {
  name: 'Aday Hakem Kursu',
  startDate: '2027-04-28',
  endDate: '2027-04-28',
  place: 'Rize',
};

/** Each line is a row, with "|" between its cells. */
function extractRows(lines: string[], title = '2027 Faaliyet Programı') {
  return extractEvents([{ titleLines: [title], rows: lines.map((line) => line.split('|')) }]);
}

function extractRanges(lines: string[], title?: string): string[] {
  return extractRows(lines, title).events.map(({ startDate, endDate }) => `${startDate}/${endDate}`);
}

describe('dates', () => {
  test.each([
    ['24-25 Nisan 2027', '2027-04-24/2027-04-25'],
    ['30 Nisan - 2 Mayıs', '2027-04-30/2027-05-02'],
    ['28 Aralık - 3 Ocak', '2027-12-28/2028-01-03'],
    ['24 - 25|NİSAN|2028', '2028-04-24/2028-04-25'],
    ['30 - 02|NİSAN / MAYIS|2027', '2027-04-30/2027-05-02'],
    ['28 - 03|ARALIK / OCAK|2027 / 2028', '2027-12-28/2028-01-03'],
    ['28 - 03|ARALIK / OCAK|2027', '2027-12-28/2028-01-03'],
    ['24|26|Nisan', '2027-04-24/2027-04-26'],
    ['24.04.2027 26.04.2027', '2027-04-24/2027-04-26'],
    ['24 Nisan 2027 Cumartesi 10:00-12:00', '2027-04-24/2027-04-24'],
  ])('reads %j as %s', (cells, expected) => {
    expect(extractRanges([`Bahar Kupası|${cells}|Sinop`])).toEqual([expected]);
  });

  test.each([
    ['24.04', '2027-04-24/2027-04-24'],
    ['30.04-02.05', '2027-04-30/2027-05-02'],
    ['46501', '2027-04-24/2027-04-24'],
  ])('reads %j as a date in a date column', (cell, expected) => {
    expect(extractRanges([HEADER, `Bahar Kupası|${cell}|Sinop`])).toEqual([expected]);
  });

  test('takes a missing year from the season', () => {
    const lines = ['5 Eylül', '9 Ocak', '26 Haziran', '7 Ağustos'].map((date) => `Lig Etabı|${date}`);

    const { events } = extractRows(lines, '2026-2027 Sezonu');

    expect(events.map(({ startDate }) => startDate)).toEqual([
      '2026-09-05',
      '2027-01-09',
      '2027-06-26',
      '2027-08-07',
    ]);
  });

  test('does not take a missing year from the date of a revision', () => {
    expect(extractRanges(['Bahar Kupası|24 Nisan'], 'Revize 15.12.2026 - 2027 Programı')).toEqual([
      '2027-04-24/2027-04-24',
    ]);
  });

  test('reads a table month first when its dates allow no other order', () => {
    const lines = [HEADER, 'Bahar Kupası|4/24/2027|Sinop', 'Yaz Ligi|5/3/2027|Rize'];

    expect(extractRanges(lines)).toEqual(['2027-04-24/2027-04-24', '2027-05-03/2027-05-03']);
  });

  test('skips a row when nothing gives its year', () => {
    expect(extractRows(['Bahar Kupası|24 Nisan'], 'Program')).toEqual({
      events: [],
      skippedRowCounts: { noYear: 1 },
    });
  });

  test('gives one event for each date column of the header', () => {
    const lines = ['Faaliyet|1. Etap Tarihi|2. Etap Tarihi', 'Gençler Ligi|6 Mart|8 Mayıs'];

    expect(extractRanges(lines)).toEqual(['2027-03-06/2027-03-06', '2027-05-08/2027-05-08']);
  });
});

describe('layouts', () => {
  const [springRow, courseRow] = ['Bahar Kupası|24-25 Nisan|Sinop', 'Aday Hakem Kursu|28 Nisan|Rize'];

  test.each([
    ['a clean table', [HEADER, springRow, courseRow]],
    ['title rows', ['KÜREK FEDERASYONU||', 'Güncelleme: 05.01.2027||', HEADER, springRow, courseRow]],
    ['no header', ['1|Sinop|24-25 Nisan|Yarışma|Bahar Kupası', '2|Rize|28 Nisan|Eğitim|Aday Hakem Kursu']],
    ['blank rows', ['||', HEADER, '||', springRow, '', courseRow]],
    ['a repeated header', [HEADER, springRow, 'Sayfa 1 / 2', HEADER, courseRow]],
    [
      'a month cell that is written once',
      ['AY|GÜN|FAALİYET|İL', 'NİSAN|24-25|Bahar Kupası|Sinop', '|28|Aday Hakem Kursu|Rize'],
    ],
    [
      'month headings and row numbers',
      ['NİSAN AYI FAALİYETLERİ', '1|24-25|Bahar Kupası|Sinop', '2|28|Aday Hakem Kursu|Rize'],
    ],
    [
      'numeric day, month and year columns',
      ['Gün|Ay|Yıl|Etkinlik|Şehir', '24-25|4|2027|Bahar Kupası|Sinop', '28|4|2027|Aday Hakem Kursu|Rize'],
    ],
    [
      'start, end and duration columns',
      [
        'Adı|Başlama|Bitiş|Gün|Yeri',
        'Bahar Kupası|24.04.2027|25.04.2027|2|Sinop',
        'Aday Hakem Kursu|28.04.2027||1|Rize',
      ],
    ],
    [
      'the end column before the start column',
      [
        'Adı|Bitiş|Başlama|Yeri',
        'Bahar Kupası|25.04.2027|24.04.2027|Sinop',
        'Aday Hakem Kursu|28.04.2027|28.04.2027|Rize',
      ],
    ],
    [
      'a header of two rows',
      [
        'Faaliyet|Başvuru|Başvuru|Tarih|Tarih|Yer',
        'Faaliyet|Başlangıç|Bitiş|Başlangıç|Bitiş|Yer',
        'Bahar Kupası|1 Nisan|9 Nisan|24 Nisan|25 Nisan|Sinop',
        'Aday Hakem Kursu|||28 Nisan|28 Nisan|Rize',
      ],
    ],
    ['omitted empty cells', ['Bahar Kupası|Gençler|24-25 Nisan|Sinop', courseRow]],
    [
      'the date and the name in one cell',
      ['24-25 Nisan Bahar Kupası|Sinop', '28.04.2027 - Aday Hakem Kursu|Rize'],
    ],
    [
      'an application period without a header',
      ['Bahar Kupası|1-9 Nisan|24-25 Nisan|Sinop', 'Aday Hakem Kursu|28 Nisan|12 Nisan|Rize'],
    ],
    [
      'a deadline in the date cell',
      [HEADER, 'Bahar Kupası|24-25 Nisan (Son başvuru 9 Nisan)|Sinop', courseRow],
    ],
  ])('reads the same events from %s', (_layout, lines) => {
    expect(extractRows(lines).events).toEqual([SPRING_CUP, REFEREE_COURSE]);
  });

  test('keeps a date that is part of a name', () => {
    const { events } = extractRows(['23 Nisan Çocuk Bayramı Kupası|24-25 Nisan|Sinop']);

    expect(events).toEqual([{ ...SPRING_CUP, name: '23 Nisan Çocuk Bayramı Kupası' }]);
  });

  test.each(['Kaş', 'Niş', 'Çarşamba'])('reads %s as a town, not as part of a date', (place) => {
    expect(extractRows([HEADER, `Bahar Kupası|24-25 Nisan|${place}`]).events).toEqual([
      { ...SPRING_CUP, place },
    ]);
  });

  test('finds an unknown town in the column that holds provinces', () => {
    const { events } = extractRows([
      '24 Nisan|Sinop|Bahar Kupası|Türkiye',
      '8 Mayıs|Bled|Dünya Kupası|Slovenya',
    ]);

    expect(events.map(({ place }) => place)).toEqual(['Sinop', 'Bled']);
  });
});

describe('rows that are not events', () => {
  test.each([
    ['noDefiniteDays', [HEADER, 'İl Birincilikleri|Muhtelif|Sinop']],
    ['noDefiniteDays', [HEADER, 'İl Birincilikleri|Nisan 2027|Sinop']],
    ['noDefiniteDays', ['3|NİSAN|Muhtelif|İl Birincilikleri']],
    ['noDefiniteDays', ['İl Birincilikleri|11-12|Sinop|Nisan 2027']],
    ['noDefiniteDays', ['Kurs|Tarih|Başvuru Tarihi', 'Aday Hakem Kursu|Muhtelif|1-9 Nisan']],
    ['noDefiniteDays', [HEADER, 'Bahar Kupası|30 Nisan - 2 Myıs|Sinop']],
    ['invalidDate', [HEADER, 'Bahar Kupası|31 Nisan|Sinop']],
    ['invalidDate', ['Faaliyet|Başlangıç|Bitiş', 'Bahar Kupası|Muhtelif|25.04.2027']],
    ['invalidDate', ['Faaliyet|Başlangıç|Bitiş', 'Bahar Kupası|24.04.2027|25.04.2026']],
    ['holiday', [HEADER, 'Kurban Bayramı|16-19 Mayıs|']],
    ['cancelled', [HEADER, 'Bahar Kupası (İPTAL)|24 Nisan|Sinop']],
    ['note', ['Dosya Adı|Tarih', '2027 Faaliyet Programı|05.01.2027']],
    ['note', [HEADER, 'Hazırlanma tarihi:|05.01.2027|']],
    ['otherTable', ['Kurul Kararları|05.01.2027']],
  ])('counts %s for %j', (reason, lines) => {
    expect(extractRows(lines)).toEqual({ events: [], skippedRowCounts: { [reason]: 1 } });
  });
});
