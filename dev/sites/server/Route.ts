import { readFile } from 'node:fs/promises';
import { computeHash } from '../../../functions/src/hash';
import type { SiteState } from '../SiteState';

export interface SiteResponse {
  /** 200 by default. */
  status?: number;
  contentType: string;
  headers?: Record<string, string>;
  body: string | Uint8Array;
}

export interface Route {
  /** Not percent-encoded. A request matches when it has this pathname and at least these parameters. */
  path: string;
  render: (query: URLSearchParams) => SiteResponse | Promise<SiteResponse>;
}

export const FILE_CONTENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  xls: 'application/vnd.ms-excel',
};

export function renderJson(value: unknown): SiteResponse {
  return { contentType: 'application/json; charset=utf-8', body: JSON.stringify(value) };
}

/** Generates the file on its first request, and again only when `input` differs. */
export async function renderFile<Input>(
  { fileCache }: SiteState,
  format: keyof typeof FILE_CONTENT_TYPES,
  input: Input,
  generateFile: (input: NoInfer<Input>) => Buffer | Promise<Buffer>,
): Promise<SiteResponse> {
  const cacheKey = computeHash(JSON.stringify([generateFile.name, input]));
  const file = fileCache.get(cacheKey) ?? Promise.resolve(generateFile(input));
  fileCache.set(cacheKey, file);
  return { contentType: FILE_CONTENT_TYPES[format], body: await file };
}

export async function readAsset(fileUrl: URL, contentType: string): Promise<SiteResponse> {
  return { contentType, body: await readFile(fileUrl) };
}
