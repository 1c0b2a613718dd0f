import { describe, expect, test } from 'vitest';
import { analyzeArticle } from '../../../../functions/src/announcements/analysis/analyzeArticle';

function getDeadline(
  body: string,
  { title = 'Kurs Duyurusu', publishedAt = '2027-03-01T06:00:00.000Z' } = {},
) {
  return analyzeArticle({ title, body, publishedAt }).deadline;
}

test.each([
  'Kurs 20-25 Mart 2027 tarihlerinde yapılacaktır. Son başvuru tarihi: 12.03.2027',
  'Formun 12 Mart 2027 tarihine (bu tarih dahil) kadar doldurulması rica olunur.',
  'SON KAYIT TARİHİ VE SAATİ : 12 MART 2027 17:00',
  'Başvurular 2-12 Mart tarihleri arasında alınacak olup kurs Van’da düzenlenecektir.',
  'Son başvuru tarihi 12 Mart 2027 olan kurs Van’da yapılacaktır.',
  'Katılmak isteyenlerin 12 Mart’a kadar il temsilcisini aramaları gerekir.',
  'Başvurular için son gün 12 Mart.',
  '12 Mart 2027 son başvuru tarihidir.',
  'Başvurular 2-12 Mart 2027 tarihleri arasında e-Devlet üzerinden alınacaktır.',
  'Ön kayıt: 2 Mart 2027 (Saat 10.00) - 12 Mart 2027 (Saat 17.00)',
  'Adaylar 2-12 Mart tarihleri arasında başvuru yapabilirler.',
  'Kayıtlar 2 Mart’ta başlayıp 12 Mart’ta sona erecektir.',
  'Başvuru başlangıç tarihi: 02.03.2027 Bitiş tarihi: 12.03.2027',
  'Vize işlemleri 2 Mart tarihinden itibaren 12 Mart tarihine kadar sürecektir.',
  'Evrakların en geç 12 Mart Cuma günü mesai bitimine kadar gönderilmesi gerekmektedir.',
  'Seminer ücreti 12/03/2027 saat 23:59’a kadar yatırılmalıdır.',
  '20-25 Mart tarihlerinde yapılacak kursa 12 Mart’a kadar başvurulabilir.',
  '12 Mart 2027 tarihinden sonra yapılan başvurular kabul edilmeyecektir.',
  'Kursa katılmak isteyen adayların başvuru belgelerini eksiksiz olarak 12 Mart\n2027 tarihine kadar göndermeleri gerekir.',
])('finds the deadline in %j', (body) => {
  expect(getDeadline(body)).toBe('2027-03-12');
});

test.each([
  'Kurs yeterli başvuru olması halinde 20-25 Mart 2027 tarihleri arasında yapılacaktır.',
  'Başvuruları devam eden kurs 25 Mart’ta sona erecektir.',
  '20-25 Mart tarihleri arasında yapılacak kurs için başvuru yapılması gerekmektedir.',
  'Başvurular Başladı Federasyonumuzca 20-25 Mart 2027 tarihlerinde Aday Hakem Kursu',
  'Başvuru formu Tarih: 20-25 Mart 2027',
  'Kurs ücreti: 3.000 TL Tarih: 20-25 Mart 2027',
  'Başvurular 12 Mart 2027 tarihinde başlayacaktır.',
  'Başvuru başlangıç tarihi 12 Mart olarak güncellenmiştir.',
  'Başvurular incelenerek 12 Mart’a kadar ilan edilecektir.',
  'Adaylar evraklarıyla en geç 20 Mart saat 09.00’da salonda hazır bulunmalıdır.',
  'Vizeler 31 Aralık 2027 tarihine kadar geçerlidir.',
  '31 Ocak 2027 tarihine kadar lisans almış olanlar başvurabilir.',
  'Kamp 12 Mart’a kadar sürecek, ücretler federasyonca ödenecektir.',
  'Vize işlemleri her yıl 1 Ocak - 31 Mart tarihleri arasında yapılır.',
  'Son başvuru tarihi: 12 Mart 2026',
])('finds no deadline in %j', (body) => {
  expect(getDeadline(body)).toBeUndefined();
});

describe('extensions', () => {
  test.each([
    'Son başvuru tarihi: 5 Mart 2027\nBaşvuru süresi 19 Mart 2027 tarihine kadar uzatılmıştır.',
    'Son başvuru tarihi 5 Mart 2027 olan kursun başvuruları 19 Mart’a uzatıldı.',
    'Son başvuru tarihi 5 Mart’tan 19 Mart’a ertelenmiştir.',
    'Son başvuru: 5 Mart\nYeni son başvuru tarihi: 19 Mart',
  ])('takes the new date in %j', (body) => {
    expect(getDeadline(body)).toBe('2027-03-19');
  });

  test('takes the new date from the title when the body is unchanged', () => {
    expect(getDeadline('Son başvuru: 5 Mart', { title: 'Başvurular 19 Mart’a Kadar Uzatıldı' })).toBe(
      '2027-03-19',
    );
  });
});

describe('tables', () => {
  test.each([
    [
      'beside the date',
      'Başvuru şekli\tOnline başvuru\nKurs tarihi\t20-25 Mart 2027\nSon başvuru\t12.03.2027',
    ],
    ['above the date', 'İl\tKurs Tarihi\tBaşvuru Tarihleri\nSinop\t20-25 Mart 2027\t2-12 Mart 2027'],
    [
      'both beside and above the date',
      'Aşama\tBaşlangıç\tBitiş\nBaşvuru\t02.03.2027\t12.03.2027\nKurs\t20.03.2027\t25.03.2027',
    ],
    ['on the line before the date', 'Kurs Tarihi\n20-25 Mart 2027\nSon Başvuru Tarihi\n12 Mart 2027'],
  ])('reads a label %s', (_position, body) => {
    expect(getDeadline(body)).toBe('2027-03-12');
  });

  test('gives no deadline when the rows have different ones', () => {
    expect(getDeadline('İl\tSon Başvuru\nSinop\t12.03.2027\nRize\t19.03.2027')).toBeUndefined();
  });
});

test('prefers the application to a payment that is named first', () => {
  expect(getDeadline('Ücret 15 Mart’a kadar yatırılmalıdır. Başvurular 12 Mart’a kadar alınacaktır.')).toBe(
    '2027-03-12',
  );
});

test('puts a deadline without a year in the year nearest to publication', () => {
  expect(getDeadline('Son başvuru 4 Ocak', { publishedAt: '2026-12-20T06:00:00.000Z' })).toBe('2027-01-04');
});
