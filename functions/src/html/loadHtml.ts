import { load, loadBuffer, type CheerioAPI } from 'cheerio';
import type { Resource } from '../http/HttpClient';

export function getCharset({ contentType }: Resource): string | undefined {
  return contentType?.match(/charset\s*=\s*["']?([\w-]+)/i)?.[1];
}

export function loadHtml(resource: Resource): CheerioAPI {
  return loadBuffer(resource.bytes, {
    encoding: { transportLayerEncodingLabel: getCharset(resource), defaultEncoding: 'utf-8' },
  });
}

/** Parses markup that a feed or an API embeds. */
export function loadHtmlFragment(html: string): CheerioAPI {
  return load(html, null, false);
}
