import { expect, test } from 'vitest';
import { getDownloadUrl } from '../../../functions/src/documents/links/fileUrls';

test.each([
  [
    'https://drive.google.com/file/d/1AbCdEfGhIjK/view?usp=sharing',
    'https://drive.google.com/uc?export=download&id=1AbCdEfGhIjK',
  ],
  [
    'https://drive.google.com/open?id=1AbCdEfGhIjK&resourcekey=0-x',
    'https://drive.google.com/uc?export=download&id=1AbCdEfGhIjK&resourcekey=0-x',
  ],
  [
    'https://docs.google.com/document/d/1AbCdEfGhIjK/edit',
    'https://docs.google.com/document/d/1AbCdEfGhIjK/export?format=pdf',
  ],
  [
    'https://www.mevzuat.gov.tr/mevzuat?MevzuatNo=1234&MevzuatTur=1&MevzuatTertip=5',
    'https://www.mevzuat.gov.tr/MevzuatMetin/1.5.1234.pdf',
  ],
  [
    'http://mevzuat.gov.tr/Metin.Aspx?MevzuatKod=7.5.4321&MevzuatIliski=0',
    'https://www.mevzuat.gov.tr/File/GeneratePdf?mevzuatNo=4321&mevzuatTur=KurumVeKurulusYonetmeligi&mevzuatTertip=5',
  ],
  [
    'https://docs.google.com/viewer?url=https%3A%2F%2Ffederasyon.example%2Fa.pdf',
    'https://federasyon.example/a.pdf',
  ],
  [
    'https://federasyon.example/pdfjs/viewer.html?file=/dosya/a.pdf',
    'https://federasyon.example/dosya/a.pdf',
  ],
  ['https://federasyon.example/a.pdf#page=2', 'https://federasyon.example/a.pdf'],
])('resolves %s to its file', (linkUrl, expectedUrl) => {
  expect(getDownloadUrl(linkUrl)).toBe(expectedUrl);
});

test.each([
  'https://drive.google.com/drive/folders/1AbCdEfGhIjK',
  'https://www.mevzuat.gov.tr/',
  'https://federasyon.example/file/d/1AbCdEfGhIjK/view',
  'https://federasyon.example/viewer.html?file=javascript:void(0)',
])('leaves %s as it is', (linkUrl) => {
  expect(getDownloadUrl(linkUrl)).toBe(linkUrl);
});
