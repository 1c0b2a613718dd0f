import mammoth from 'mammoth';
import WordExtractor from 'word-extractor';
import { loadHtmlFragment } from '../../html/loadHtml';
import { getBlockText } from '../../html/text';
import { createParseError, DocumentTooLargeError, EncryptedDocumentError } from './errors';

/** Parsing takes many times the XML's size in memory, and a small archive can inflate to any size. */
const MAX_XML_BYTES = 30 * 1024 * 1024;
const BODY_ENTRY_NAME = 'word/document.xml';
/** In a ZIP central directory record, the uncompressed size is this many bytes before the entry name. */
const ENTRY_SIZE_OFFSET = 22;

// The File Information Block, which starts the main stream of a DOC file at a sector boundary.
const SECTOR_LENGTH = 512;
const FIB_SIGNATURE = 0xa5ec;
const FIB_FLAGS_OFFSET = 10;
const FIB_ENCRYPTED_FLAG = 0x0100;

const OMITTED_IMAGES = mammoth.images.imgElement(() => Promise.resolve({ src: '' }));

function getBodyXmlSize(bytes: Buffer): number {
  const sizeOffset = bytes.lastIndexOf(BODY_ENTRY_NAME) - ENTRY_SIZE_OFFSET;
  return sizeOffset < 0 ? 0 : bytes.readUInt32LE(sizeOffset);
}

function isEncryptedDoc(bytes: Buffer): boolean {
  for (let offset = SECTOR_LENGTH; offset + SECTOR_LENGTH <= bytes.length; offset += SECTOR_LENGTH) {
    if (bytes.readUInt16LE(offset) !== FIB_SIGNATURE) continue;
    return (bytes.readUInt16LE(offset + FIB_FLAGS_OFFSET) & FIB_ENCRYPTED_FLAG) !== 0;
  }
  return false;
}

/** Returns the body as an HTML fragment without images. Rejects with an `UnreadableDocumentError`. */
export async function convertDocxToHtml(bytes: Buffer): Promise<string> {
  if (bytes.includes('EncryptedPackage', 0, 'utf16le'))
    throw new EncryptedDocumentError('DOCX requires a password');
  const xmlSize = getBodyXmlSize(bytes);
  if (xmlSize > MAX_XML_BYTES) {
    throw new DocumentTooLargeError(
      `DOCX body with xmlBytes=${xmlSize} exceeds maxXmlBytes=${MAX_XML_BYTES}`,
    );
  }
  try {
    return (await mammoth.convertToHtml({ buffer: bytes }, { convertImage: OMITTED_IMAGES })).value;
  } catch (error) {
    throw createParseError('docx', error);
  }
}

export async function readDocxText(bytes: Buffer): Promise<string> {
  return getBlockText(
    loadHtmlFragment(await convertDocxToHtml(bytes))
      .root()
      .toArray(),
  );
}

export async function readDocText(bytes: Buffer): Promise<string> {
  if (isEncryptedDoc(bytes)) throw new EncryptedDocumentError('DOC requires a password');
  try {
    // The type declarations lack this option. Without it, dashes and quotation marks become ASCII.
    const document: { getBody(options: { filterUnicode: boolean }): string } =
      await new WordExtractor().extract(bytes);
    return document.getBody({ filterUnicode: false });
  } catch (error) {
    throw createParseError('doc', error);
  }
}
