import { expect, test } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createSpreadsheet } from '../../../dev/sites/files/spreadsheet';
import { detectFileFormat } from '../../../functions/src/documents/text/fileFormat';
import { createDoc } from './support/compoundFiles';
import { createPageHtml, createRegulationPdf, createResource } from './support/regulations';

test.each([
  ['pdf', () => createRegulationPdf()],
  ['docx', () => createDocx({ paragraphs: ['Metin'] })],
  ['doc', () => createDoc(['Metin'])],
  ['xlsx', () => createSpreadsheet({ rows: [['Metin']], format: 'xlsx' })],
  ['xls', () => createSpreadsheet({ rows: [['Metin']], format: 'xls' })],
  ['html', () => createPageHtml('Sayfa bulunamadı', '')],
  ['image', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ['unknown', () => Buffer.alloc(0)],
])('detects %s from the bytes, whatever the URL and the content type say', async (format, createContent) => {
  const resource = createResource(await createContent(), 'https://federasyon.example/belge.pdf');

  expect(detectFileFormat({ ...resource, contentType: 'application/pdf' })).toBe(format);
});
