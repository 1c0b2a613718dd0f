import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { HttpClient, Resource, ResourceKind } from '../../functions/src/http/HttpClient';
import { DEFAULT_LIMITS } from '../../functions/src/http/limits';

/** The base of a file's relative links when `--url` is absent. `.invalid` is reserved and never resolves. */
const PLACEHOLDER_ORIGIN = 'https://saved-file.invalid';

export interface InputOptions {
  url?: string;
  contentType?: string;
}

let httpClient: Promise<HttpClient> | undefined;

async function createPublicHttpClient(): Promise<HttpClient> {
  const { createHttpClient } = await import('../../functions/src/http/createHttpClient');
  const { publicAddressPolicy } = await import('../../functions/src/http/addressPolicy');
  return createHttpClient({ addressPolicy: publicAddressPolicy });
}

async function readSavedFile(path: string, kind: ResourceKind, options: InputOptions): Promise<Resource> {
  const { maxBytes } = DEFAULT_LIMITS[kind];
  // `end` is inclusive, so an oversized file yields one byte more than the limit.
  const bytes = await buffer(createReadStream(path, { end: maxBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot read file ${path}: ${error.message}`, { cause: error });
    },
  );
  if (bytes.length > maxBytes) throw new Error(`File ${path} exceeds maxBytes=${maxBytes}`);
  if (bytes.length === 0) throw new Error(`File ${path} is empty`);
  const url = options.url ?? `${PLACEHOLDER_ORIGIN}/${encodeURIComponent(basename(path))}`;
  return { url: new URL(url).href, contentType: options.contentType, bytes };
}

/** Reads a file, or fetches a URL as the crawler does. Both are held to the crawler's size limits. */
export async function loadResource(
  input: string,
  kind: ResourceKind,
  options: InputOptions,
): Promise<Resource> {
  if (!/^[a-z][a-z\d+.-]+:\/\//i.test(input)) return readSavedFile(input, kind, options);
  httpClient ??= createPublicHttpClient();
  return (await httpClient).fetchResource(input, kind);
}
