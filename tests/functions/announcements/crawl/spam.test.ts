import { expect, test } from 'vitest';
import { isSpam } from '../../../../functions/src/announcements/crawl/content/spam';

test.each([
  'EN GÜVENİLİR BAHİS SİTELERİ',
  'Yeni üyelere 500 TL hoş geldin bonusu',
  'Best online casino reviews',
  'Kralbet güncel giriş ve bonus fırsatları',
])('recognises "%s"', (title) => {
  expect(isSpam(title)).toBe(true);
});

test.each([
  ['Briç festivali Girne’de', 'Turnuva Liman Hotel Casino salonlarında oynanacaktır.'],
  ['Bonus puan uygulaması', 'Dört deneme yapan takıma bonus puan verilir.'],
  ['Kamuoyuna duyuru', 'Bahis sitelerinde hesabı bulunan hakemler disiplin kuruluna sevk edilmiştir.'],
  ['Antrenman saatleri', 'Her kulübe bir slot ayrılmıştır; bahsi geçen saatler kesindir.'],
])('accepts "%s"', (title, body) => {
  expect(isSpam(title, body)).toBe(false);
});
