import { expect, test } from 'vitest';
import { computeContentHash } from '../../../../functions/src/announcements/extraction/contentHash';

function hashArticle({
  title = 'Kış kampı',
  body = 'Kamp 2 Nisan’da başlıyor.\nKontenjan 24 kişidir.',
  url = 'https://federasyon.example/indir/liste-ş.pdf?id=4',
}) {
  return computeContentHash({ title, body, attachments: [{ title: 'Liste', url, format: 'pdf' }] });
}

test.each([
  { title: 'Kış kampı ertelendi' },
  { body: 'Kamp 9 Nisan’da başlıyor.\nKontenjan 24 kişidir.' },
  { url: 'https://federasyon.example/indir/liste-2.pdf?id=4' },
  { url: 'https://federasyon.example/indir/liste-ş.pdf?id=5' },
])('changes with %o', (change) => {
  expect(hashArticle(change)).not.toBe(hashArticle({}));
});

test.each([
  { body: 'Kamp 2 Nisan’da başlıyor.  Kontenjan 24 kişidir.' },
  { url: 'http://cdn.federasyon.example/indir/liste-%C5%9F.pdf?id=4' },
  { url: 'https://federasyon.example/indir/liste-ş.pdf?v=1805362200&id=4&csrf_token=f3a' },
])('stays the same with %o', (change) => {
  expect(hashArticle(change)).toBe(hashArticle({}));
});
