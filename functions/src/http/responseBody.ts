import type { Readable, Transform } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { ResponseTooLargeError } from './errors';
import type { RawRequest } from './messages';

export const ACCEPT_ENCODING = 'gzip, br';

const DECOMPRESSOR_FACTORIES = new Map<string, () => Transform>([
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

async function collectBytes(stream: AsyncIterable<Buffer>, { url, limits }: RawRequest): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    assertWithinSizeLimit(byteCount, { url, limits });
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, byteCount);
}

export function assertWithinSizeLimit(byteCount: number, { url, limits }: RawRequest): void {
  if (byteCount > limits.maxBytes) {
    throw new ResponseTooLargeError(`Response from ${url.href} exceeds maxBytes=${limits.maxBytes}`);
  }
}

/** Reads and decompresses `body`. The size limit applies both before and after decompression. */
export async function readResponseBody(
  body: Readable,
  contentEncoding: string | undefined,
  request: RawRequest,
): Promise<Buffer> {
  const bytes = await collectBytes(body, request);
  const createDecompressor = DECOMPRESSOR_FACTORIES.get(contentEncoding?.toLowerCase() ?? '');
  if (!createDecompressor || bytes.length === 0) return bytes;
  return collectBytes(createDecompressor().end(bytes), request);
}
