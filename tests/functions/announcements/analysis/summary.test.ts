import { expect, test } from 'vitest';
import { MAX_SUMMARY_LENGTH } from '../../../../domain/announcement';
import { analyzeArticle } from '../../../../functions/src/announcements/analysis/analyzeArticle';

const INTRODUCTION = 'Kurs Sinop Spor Salonu’nda yapılacaktır.';
const LONG_PARAGRAPH = Array.from(
  { length: 30 },
  (_, index) => `Programın ${index + 1}. Bölümü salonda işlenecektir.`,
).join(' ');

function getSummary(body: string, title = 'Aday Hakem Kursu Açılıyor'): string {
  return analyzeArticle({ title, body, publishedAt: '2027-03-01T06:00:00.000Z' }).summary;
}

test('ends at the last whole sentence within the limit', () => {
  const summary = getSummary(LONG_PARAGRAPH);

  expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  expect(summary).toMatch(/^Programın 1\. .* 11\. Bölümü salonda işlenecektir\.$/);
});

test('keeps a deadline sentence from the end of a long body', () => {
  const summary = getSummary(`${LONG_PARAGRAPH}\nBaşvurular 12 Mart’a kadar alınacaktır.`);

  expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  expect(summary).toMatch(/^Programın 1\. .*işlenecektir\. Başvurular 12 Mart’a kadar alınacaktır\.$/);
});

test('keeps the order of the sentences around the deadline', () => {
  const body = `Başvurular 12 Mart’a kadar alınacaktır. ${INTRODUCTION}`;

  expect(getSummary(body)).toBe(body);
});

test('writes a deadline from a table with its label', () => {
  expect(getSummary(`${INTRODUCTION}\nİl\tSon Başvuru\nSinop\t12.03.2027`)).toBe(
    `${INTRODUCTION} Son Başvuru: 12.03.2027.`,
  );
});

test.each([
  ['the title', 'Aday hakem kursu açılıyor!'],
  ['a letterhead', 'T.C.\nTÜRKİYE KÜREK FEDERASYONU BAŞKANLIĞI'],
  ['a link label', 'Başvuru formu için tıklayınız.'],
  ['a closing formula', 'İlgililere önemle duyurulur.'],
  ['a copyright notice', 'Sitemizin tüm hakları saklıdır.'],
  ['a sentence that the source cut off', 'Kursa katılacak adayların yanlarında […]'],
  ['table rows', '1\tAli Demir\tKatılmaya hak kazanmıştır.'],
  ['numbered rows', '1. Ali Demir başarılı oldu.\n2. Ece Kaya sınavdan kaldı.'],
  ['rows with one result', 'ALİ DEMİR HAK KAZANMIŞTIR\nECE KAYA HAK KAZANMIŞTIR'],
  ['names on their own lines', 'Ali Bahadır\nEce Kaya Sinop Geçti'],
  ['names in one paragraph', 'Katılımcılar: Ali Demir, Ece Kaya, Can Ak ve Nur Er.'],
])('leaves out %s', (_description, text) => {
  expect(getSummary(`${text}\n${INTRODUCTION}`)).toBe(INTRODUCTION);
});

test('is empty when the body has no prose', () => {
  expect(getSummary('KATILIMCI LİSTESİ\n1 Ali Demir Sinop\n2 Ece Kaya Rize')).toBe('');
});

test('holds no personal data', () => {
  expect(getSummary('Bilgi için 0555 000 11 22 aranabilir.')).toBe('Bilgi için [gizlendi] aranabilir.');
});

test('cuts at a word when the only sentence exceeds the limit', () => {
  const summary = getSummary(`Kursta ${'kurallar, '.repeat(80)}anlatılacaktır.`);

  expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  expect(summary).toMatch(/^Kursta .*kurallar,…$/);
});
