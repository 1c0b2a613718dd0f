import { CFB } from '@e965/xlsx';

const TEXT_OFFSET = 2048;
/** A shorter stream would be stored in the container's mini stream, which Word never does. */
const STREAM_LENGTH = 8192;

export function createCompoundFile(streams: Record<string, Buffer>): Buffer {
  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) CFB.utils.cfb_add(container, name, content);
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}

/** Returns a minimal Word 97 file: a File Information Block, and a piece table with one UTF-16 piece. */
export function createDoc(paragraphs: string[], { isEncrypted = false } = {}): Buffer {
  const text = `${paragraphs.join('\r')}\r`;
  const mainStream = Buffer.alloc(STREAM_LENGTH);
  mainStream.writeUInt16LE(0xa5ec, 0); // wIdent
  mainStream.writeUInt16LE(isEncrypted ? 0x0100 : 0, 0x0a); // fEncrypted
  mainStream.writeUInt32LE(TEXT_OFFSET, 0x18); // fcMin
  mainStream.writeUInt32LE(text.length, 0x4c); // ccpText
  mainStream.write(text, TEXT_OFFSET, 'utf16le');

  const tableStream = Buffer.alloc(STREAM_LENGTH);
  tableStream.writeUInt8(2, 0); // Pcdt.clxt
  tableStream.writeUInt32LE(16, 1); // Pcdt.lcb
  tableStream.writeUInt32LE(text.length, 9); // PlcPcd.aCP[1]
  tableStream.writeUInt32LE(TEXT_OFFSET, 15); // Pcd.fc
  return createCompoundFile({ WordDocument: mainStream, '0Table': tableStream });
}
