import { expect, test, vi } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createScannedPdf, createTextPdf } from '../../../dev/sites/files/pdf';
import { createSpreadsheet } from '../../../dev/sites/files/spreadsheet';
import { UnreadableDocumentError } from '../../../functions/src/documents/text/errors';
import { extractDocumentText } from '../../../functions/src/documents/text/extractDocumentText';
import { createCompoundFile, createDoc } from './support/compoundFiles';
import {
  createArticles,
  createPageHtml,
  createParagraphsHtml,
  createRegulationPdf,
  createResource,
} from './support/regulations';

const paragraphs = createArticles();

function extractText(content: Buffer | string) {
  return extractDocumentText(createResource(content));
}

test.each([
  ['pdf', () => createTextPdf({ paragraphs })],
  ['docx', () => createDocx({ paragraphs })],
  ['doc', () => createDoc(paragraphs)],
])('reads one paragraph per line from a %s file', async (format, createFile) => {
  expect(await extractText(await createFile())).toEqual({
    format,
    textStatus: 'available',
    pages: [paragraphs.join('\n')],
  });
});

test('reads only the main text of an HTML page', async () => {
  const { pages } = await extractText(
    createPageHtml('Hakem Talimatı', createParagraphsHtml(paragraphs), 'Son haberler'),
  );

  expect(pages).toEqual([['Hakem Talimatı', ...paragraphs].join('\n')]);
});

test('puts the header first and the footer last on a PDF page', async () => {
  const { pages } = await extractText(await createTextPdf({ paragraphs, header: 'Hakem Talimatı' }));

  expect(pages).toEqual([['Hakem Talimatı', ...paragraphs, 'Sayfa 1 / 1'].join('\n')]);
});

test('divides a long Word text into pages between paragraphs', async () => {
  const { pages } = await extractText(await createDocx({ paragraphs: createArticles(40) }));

  expect(pages).toHaveLength(3);
  expect(pages.join('\n')).toBe(createArticles(40).join('\n'));
});

test('repairs Ġ, ġ and Ģ', async () => {
  const { pages } = await extractText(await createTextPdf({ paragraphs: ['LĠSANS ĠġLEMLERĠ', 'BaĢvuru'] }));

  expect(pages).toEqual(['LİSANS İŞLEMLERİ\nBaşvuru']);
});

test('composes decomposed letters', async () => {
  const { pages } = await extractText(createDoc(['Yönetmeliğin içeriği'.normalize('NFD')]));

  expect(pages).toEqual(['Yönetmeliğin içeriği']);
});

test('reports a PDF without a text layer as scanned', async () => {
  expect(await extractText(await createScannedPdf({ pageCount: 2 }))).toEqual({
    format: 'pdf',
    textStatus: 'scanned',
    pages: ['', ''],
  });
});

test.each([
  ['pdf', () => createTextPdf({ paragraphs, password: 'parola' })],
  ['docx', () => createCompoundFile({ EncryptedPackage: Buffer.alloc(64) })],
  ['doc', () => createDoc(paragraphs, { isEncrypted: true })],
])('reports a %s file with a password as encrypted', async (format, createFile) => {
  expect(await extractText(await createFile())).toEqual({ format, textStatus: 'encrypted', pages: [] });
});

test.each([
  ['pdf', () => createTextPdf({ paragraphs })],
  ['docx', () => createDocx({ paragraphs })],
  ['doc', () => createDoc(paragraphs)],
])('rejects a truncated %s file', async (_format, createFile) => {
  const bytes = await createFile();

  await expect(extractText(bytes.subarray(0, bytes.length * 0.7))).rejects.toThrow(UnreadableDocumentError);
});

test('reports a scan with the same stamp on every page as scanned', async () => {
  const header = 'Bu belge güvenli elektronik imza ile imzalanmıştır';
  const bytes = await createTextPdf({ paragraphs: Array(60).fill(' '), header });

  expect(await extractText(bytes)).toMatchObject({ textStatus: 'scanned' });
});

test('rejects a PDF that is truncated inside an incremental update', async () => {
  const bytes = Buffer.concat([await createRegulationPdf(), Buffer.from('40 0 obj\n<< /Type /Pa')]);

  await expect(extractText(bytes)).rejects.toThrow('truncated');
});

test('reads a PDF that a script has wrapped in HTML, without printing a warning', async () => {
  const log = vi.spyOn(console, 'log');
  const warn = vi.spyOn(console, 'warn');
  const bytes = Buffer.concat([Buffer.from('<br>\n'), await createRegulationPdf(), Buffer.from('</html>')]);

  expect((await extractText(bytes)).pages).toEqual([paragraphs.join('\n')]);
  expect([...log.mock.calls, ...warn.mock.calls]).toEqual([]);
});

test('leaves the input bytes usable', async () => {
  const resource = createResource(await createRegulationPdf());

  await extractDocumentText(resource);

  expect(resource.bytes.equals(await createRegulationPdf())).toBe(true);
});

test('names the page limit when a PDF exceeds it', async () => {
  await expect(extractText(await createScannedPdf({ pageCount: 2001 }))).rejects.toThrow('maxPageCount=2000');
});

test('names the size limit when the body of a DOCX inflates beyond it', async () => {
  const bytes = await createDocx({ paragraphs: ['a'.repeat(31 * 1024 * 1024)] });

  await expect(extractText(bytes)).rejects.toThrow('maxXmlBytes');
});

test('names the format of a file that is not a document', async () => {
  await expect(extractText(createSpreadsheet({ rows: [['Ad']], format: 'xlsx' }))).rejects.toThrow(
    'format=xlsx',
  );
});
