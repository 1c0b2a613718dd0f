import { expect, test } from 'vitest';
import { classifyKind, getTitleSubject } from '../../../functions/src/documents/links/titleRules';
import { cleanTitle } from '../../../functions/src/documents/links/titles';

test.each([
  'Gözlemci Talimatı PDF İndir',
  'PDF Gözlemci Talimatı Belgeyi aç →',
  'Gözlemci Talimatı (PDF, 1,2 MB)',
  '📄 Gözlemci Talimatı 340 KB',
  'Gözlemci Talimatı (Onay Tarihi: 3 Mart 2026)',
  'Gözlemci Talimatı – Yürürlük tarihi 03.03.2026',
  'Gözlemci Talimatı 03.03.2026 tarih ve 118 sayılı Bakanlık Oluru',
  '03.03.2026 Gözlemci Talimatı',
  '12- Gözlemci Talimatı',
  'Dosyayı Görüntüle: Gözlemci Talimatı',
  'Gözlemci Talimatı Yayın Tarihi: 03.03.2026 İDARİ METİNLER',
  'Gözlemci Talimatı (03.03.2026 tarihinde yürürlüğe girmiştir)',
  'Talimat · 4 sayfa Gözlemci Talimatı',
  'TALİMATLAR Gözlemci Talimatı',
  'Talimat Gözlemci Talimatı Mart 3, 2026 Mevzuat',
  'Gözlemci Talimatı Gözlemcilerin görev ve yetkilerini düzenler.',
  'Gözlemci Talimatı Gözlemci Talimatı',
  'picture_as_pdf Gözlemci Talimatı 1 file(s) 88 downloads',
  '40213Gözlemci Talimatı 7f3a91c2',
  'Gözlemci Talimatı için tıklayınız.',
  'Gözlemci_Talimatı.pdf',
])('cleans "%s"', (text) => {
  expect(cleanTitle(text)).toBe('Gözlemci Talimatı');
});

test.each([
  '1. Lig Statüsü',
  '6222 Sayılı Kanun',
  '03 Mart 2026 tarihli Statü Değişikliği',
  '3x3 Oyun Kuralları 2026',
  'Kamp Genelgesi (2025)',
  '2026-2027 Sezonu Reglamanı',
])('keeps the numbers of "%s"', (title) => {
  expect(cleanTitle(title)).toBe(title);
});

test.each(['İndir', 'DOSYAYI GÖRÜNTÜLE', 'İndirmek için tıklayınız', 'PDF (2 MB)'])(
  'finds no name in "%s"',
  (text) => {
    expect(cleanTitle(text)).toBe('');
  },
);

test.each([
  'Plaj Hentbolu Oyun Kuralları',
  'Kürek Müsabaka Talimatı',
  'Açık Su Teknik Kuralları',
  'Resmî Yorumlar',
  'Competition Rules',
])('classifies "%s" as a game rule', (title) => {
  expect(classifyKind(title)).toBe('gameRule');
});

test.each([
  'Ana Statü',
  'Cumhuriyet Kupası Müsabaka Talimatı',
  '2026-2027 Sezonu Yarışma Talimatı',
  'Etik Kuralları',
  'Müsabaka Görevlileri Talimatı',
])('classifies "%s" as a regulation', (title) => {
  expect(classifyKind(title)).toBe('regulation');
});

test.each(['Teşkilat Şeması', 'İletişim Bilgileri', 'Faal Hakemler 2027', 'Türkiye Rekorları'])(
  '"%s" names no normative text',
  (title) => {
    expect(getTitleSubject(title)).toBe('other');
  },
);
