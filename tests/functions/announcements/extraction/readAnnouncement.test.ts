import { expect, test } from 'vitest';
import { createDocx } from '../../../../dev/sites/files/docx';
import { createScannedPdf, createTextPdf } from '../../../../dev/sites/files/pdf';
import { readAnnouncement } from '../../../../functions/src/announcements/extraction/readAnnouncement';
import { createResource, NOW, ORIGIN } from './support';

const TITLE = 'Hakem vize semineri';
const TEXT = 'Seminer 10 Nisan 2027 günü Şanlıurfa’da yapılacaktır. Bütün hakemlerin katılımı zorunludur.';

function readResource(content: string | Buffer, path: string) {
  return readAnnouncement(createResource(content, path), { now: NOW, listingTitle: TITLE });
}

test('reads a page', async () => {
  expect(await readResource(`<section><b>${TITLE}</b><br>${TEXT}</section>`, '/duyuru/4')).toEqual({
    title: TITLE,
    body: TEXT,
    attachments: [],
  });
});

test.each([
  ['pdf', createTextPdf],
  ['word', createDocx],
])('reads the text of a %s file whatever its URL, and attaches the file', async (format, createFile) => {
  expect(await readResource(await createFile({ paragraphs: [TEXT] }), '/duyuru/4')).toEqual({
    title: TITLE,
    body: TEXT,
    attachments: [{ title: TITLE, url: `${ORIGIN}/duyuru/4`, format }],
  });
});

test('reads a scan as an attachment with an empty body', async () => {
  expect(await readResource(await createScannedPdf(), '/yazi.pdf')).toMatchObject({
    body: '',
    attachments: [{ format: 'pdf' }],
  });
});

test('reads an image as an attachment with an empty body', async () => {
  expect(await readResource(Buffer.from('\x89PNG\r\n', 'latin1'), '/afis.png')).toMatchObject({
    body: '',
    attachments: [{ format: 'image' }],
  });
});

test('rejects an error page in place of a PDF', async () => {
  await expect(readResource('<p>Dosya bulunamadı.</p>', '/yazi.pdf')).rejects.toThrow(
    'format=html; expected pdf',
  );
});

test('rejects an empty response in place of a page', async () => {
  await expect(readResource('', '/duyuru/4')).rejects.toThrow('format=unknown; expected html');
});
