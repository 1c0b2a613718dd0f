import { expect, test } from 'vitest';
import { createTextPdf } from '../../dev/sites/files/pdf';
import { extractDocumentText } from '../../functions/src/documents/text/extractDocumentText';
import { fetchResource, fetchText, startSite } from './siteFixture';

async function fetchDocumentText(url: string): Promise<string> {
  return (await extractDocumentText(await fetchResource(url))).pages.join('\n');
}

test('a letter stays in the text layer after an earlier PDF used it as a glyph component', async () => {
  await createTextPdf({ paragraphs: ['Ğ Ş Ç'] });

  const bytes = await createTextPdf({
    paragraphs: ['GSC kodlu salonda ışık ölçümü yapılır ve sonuç tutanağa yazılır.'],
  });

  expect((await extractDocumentText({ url: 'http://127.0.0.1/a.pdf', bytes })).pages[0]).toContain(
    'GSC kodlu',
  );
});

test.each(['pdf', 'docx', 'html'] as const)(
  'an amendment changes the text of a %s document',
  async (format) => {
    const site = await startSite('voleybol');
    const { id, fileUrl } = site.configureDocument('hakem-ve-gozlemci-talimati', { format });
    expect(await fetchDocumentText(fileUrl)).toContain('30 yaşından');

    site.amendDocument(id);

    expect(await fetchDocumentText(fileUrl)).toContain('35 yaşından');
  },
);

test('a re-upload changes the bytes and keeps the text', async () => {
  const site = await startSite('voleybol');
  const [{ id, fileUrl }] = site.listDocuments();
  const original = await fetchResource(fileUrl);

  site.reuploadDocument(id);

  const reuploaded = await fetchResource(fileUrl);
  expect(reuploaded.bytes.equals(original.bytes)).toBe(false);
  expect(await extractDocumentText(reuploaded)).toEqual(await extractDocumentText(original));
});

test('a regenerated document has different bytes on every request', async () => {
  const { fileUrl } = (await startSite('voleybol')).configureDocument('ana-statu', {
    variant: 'regenerated',
  });

  expect((await fetchResource(fileUrl)).bytes.equals((await fetchResource(fileUrl)).bytes)).toBe(false);
});

test.each(['scanned', 'encrypted'] as const)('a %s document has no readable text', async (variant) => {
  const { fileUrl } = (await startSite('voleybol')).configureDocument('ana-statu', { variant });

  expect((await extractDocumentText(await fetchResource(fileUrl))).textStatus).toBe(variant);
});

test('an unlisted document leaves the index page', async () => {
  const site = await startSite('voleybol');
  expect(await fetchText(site.entry.documentUrls[0])).toContain('Ana Statü');

  site.unlistDocument('ana-statu');

  expect(await fetchText(site.entry.documentUrls[0])).not.toContain('Ana Statü');
});

test('a document can be downloaded from another origin', async () => {
  const [{ fileUrl }] = (await startSite('voleybol')).listDocuments();

  expect((await fetch(fileUrl)).headers.get('access-control-allow-origin')).toBe('*');
});

test.each(['pdf', 'xlsx', 'xls', 'docx'] as const)(
  'a moved event changes the %s calendar',
  async (calendarFormat) => {
    const site = await startSite('judo', { calendarFormat });
    const fileUrl = `${site.origin}/dosyalar/faaliyet-programi-2027.${calendarFormat}`;
    const original = await fetchResource(fileUrl);

    site.moveEvent(site.listEvents()[0].id, 7);

    expect(original.status).toBe(200);
    expect((await fetchResource(fileUrl)).bytes.equals(original.bytes)).toBe(false);
  },
);

test('a cancelled event leaves the calendar', async () => {
  const site = await startSite('judo', { calendarFormat: 'html' });
  const [{ id, name }] = site.listEvents();
  expect(await fetchText(site.entry.calendarUrls[0])).toContain(`<td>${name}</td>`);

  site.cancelEvent(id);

  expect(await fetchText(site.entry.calendarUrls[0])).not.toContain(`<td>${name}</td>`);
});
