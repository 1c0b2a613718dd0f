import { expect, test } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createTextPdf } from '../../../dev/sites/files/pdf';
import { isCompleteFile, SAMPLE_HEAD_BYTES, SAMPLE_TAIL_BYTES } from '../../../lib/library/fileValidation';
import { buildDocument } from '../../support/records';

const paragraphs = ['MADDE 1 - Bu talimat hakemleri kapsar.'];
const FILES = {
  pdf: await createTextPdf({ paragraphs }),
  docx: await createDocx({ paragraphs }),
  doc: Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 4096),
};
const FORMATS = Object.keys(FILES);

function validateBytes(bytes: Buffer, format): boolean {
  return isCompleteFile(
    {
      head: bytes.subarray(0, SAMPLE_HEAD_BYTES),
      tail: bytes.subarray(-SAMPLE_TAIL_BYTES),
      sizeBytes: bytes.length,
    },
    buildDocument({ format, sizeBytes: FILES[format].length }),
  );
}

test.each(FORMATS)('accepts a complete %s', (format) => {
  expect(validateBytes(FILES[format], format)).toBe(true);
});

test.each(FORMATS)('rejects a truncated %s', (format) => {
  expect(validateBytes(FILES[format].subarray(0, -100), format)).toBe(false);
});

test.each(FORMATS)('rejects an error page in place of a %s', (format) => {
  expect(validateBytes(Buffer.from('<html>404</html>'), format)).toBe(false);
});

test('accepts a PDF that a download script surrounds with its own output', () => {
  const bytes = Buffer.concat([Buffer.from('\r\n'), FILES.pdf, Buffer.from('<p>menü</p>'.repeat(2000))]);

  expect(validateBytes(bytes, 'pdf')).toBe(true);
});

test('rejects a PDF that ends inside an incremental update', () => {
  expect(validateBytes(Buffer.concat([FILES.pdf, Buffer.from('40 0 obj\n<<')]), 'pdf')).toBe(false);
});

test('accepts an encrypted DOCX, which is a compound file', () => {
  expect(validateBytes(FILES.doc, 'docx')).toBe(true);
});
