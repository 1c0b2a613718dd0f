import { describe, expect, test } from 'vitest';
import { splitParagraphs, splitSentences } from '../../../functions/src/text/sentences';

describe('splitSentences', () => {
  test.each([
    'Sinop’ta 2. Kademe ve III. Kademe kursları açılacaktır.',
    'T.C. Gençlik ve Spor Bakanlığı onaylamıştır.',
    'Dersi Prof. Dr. A. Demir verecektir.',
    'Salon, Liman Mah. Sahil Cad. No. 4 adresindedir.',
    'Ücret 4.000 TL. olarak belirlenmiştir.',
    'Dersler başlıyor, saat 17.00.',
    'Son gün 12.03.2027.',
  ])('keeps %j whole and apart from the next sentence', (sentence) => {
    expect(splitSentences(`${sentence} Katılım zorunludur.`)).toEqual([sentence, 'Katılım zorunludur.']);
  });

  test('splits sentences that have no space between them', () => {
    expect(splitSentences('Kurs açılacaktır.Katılım zorunludur.')).toEqual([
      'Kurs açılacaktır.',
      'Katılım zorunludur.',
    ]);
  });
});

describe('splitParagraphs', () => {
  test.each([
    ['Federasyonumuzun faaliyet programında yer alan Kürek Temel Antrenör', 'Yetiştirme Kursu açılacaktır.'],
    ['Federasyonumuzun bu yılki faaliyet programında yer alan Kürek 2.', 'Kademe Kursu açılacaktır.'],
    ['FEDERASYONUMUZUN FAALİYET PROGRAMINDA YER ALAN KÜREK ANTRENÖR', 'KURSU SİNOP’TA AÇILACAKTIR.'],
  ])('joins the wrapped line %j', (line, nextLine) => {
    expect(splitParagraphs(`${line}\n${nextLine}`)).toEqual([`${line} ${nextLine}`]);
  });

  test('keeps a long heading apart from the first paragraph', () => {
    const lines = ['Kürek 2. Kademe Temel Antrenör Yetiştirme Kursu ve Sınavı Duyurusu', 'Kurs açılacaktır.'];

    expect(splitParagraphs(lines.join('\n'))).toEqual(lines);
  });
});
