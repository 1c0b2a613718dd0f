import { expect, test } from 'vitest';
import { findWrappedFileUrl } from '../../../functions/src/documents/links/wrapperPage';
import { loadHtml } from '../../../functions/src/html/loadHtml';
import { createPageHtml, createResource } from './support/regulations';

function findFilePath(body: string, sidebar?: string): string | undefined {
  const resource = createResource(createPageHtml('Hakem Talimatı', body, sidebar));
  return findWrappedFileUrl(loadHtml(resource), resource.url, 'Hakem Talimatı')?.replace(
    'https://federasyon.example',
    '',
  );
}

test.each([
  '<a href="/1.pdf">İndir</a>',
  '<a href="/1.pdf">Talimata ulaşmak için tıklayınız</a>',
  '<a href="/1.pdf">Türkiye Yüzme Federasyonu Hakem Talimatı</a>',
  '<a href="/1.pdf">tyf_hkm_2026_son.pdf</a>',
  '<iframe src="/1.pdf"></iframe>',
  '<object data="/1.pdf"></object>',
  '<meta http-equiv="Refresh" content="0; url=/1.pdf">',
])('finds the file in %s', (body) => {
  expect(findFilePath(body)).toBe('/1.pdf');
});

test('finds a download endpoint without an extension', () => {
  expect(findFilePath('<a href="/belge/7/download">Belgeyi aç</a>')).toBe('/belge/7/download');
});

test('prefers the download button to a related document', () => {
  expect(
    findFilePath('<p><a href="/2.pdf">Plaj Hakem Talimatı</a></p><p><a href="/1.pdf">İndir</a></p>'),
  ).toBe('/1.pdf');
});

test('ignores an annex', () => {
  expect(findFilePath('<p>EK-1 Başvuru Formu <a href="/2.pdf">İndir</a></p>')).toBeUndefined();
});

test('ignores another document', () => {
  expect(findFilePath('<a href="/2.pdf">Ödül Talimatı</a>')).toBeUndefined();
});

test('ignores a file in the sidebar', () => {
  expect(findFilePath('', '<a href="/2.pdf">İndir</a>')).toBeUndefined();
});
