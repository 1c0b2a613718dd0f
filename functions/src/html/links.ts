import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { getInlineText } from './text';

export interface Link {
  url: string;
  text: string;
  element: Element;
}

/** Returns the absolute http(s) URL of `href`, or `undefined` for another scheme or a same-page anchor. */
export function resolveUrl(href: string | undefined, baseUrl: string): string | undefined {
  const reference = href?.trim();
  // `#/path` and `#!path` are routes of a single-page application.
  if (!reference || /^#(?![/!].)/.test(reference)) return undefined;
  const url = URL.parse(reference, baseUrl);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url.href : undefined;
}

export function getBaseUrl($: CheerioAPI, pageUrl: string): string {
  return resolveUrl($('base[href]').attr('href'), pageUrl) ?? pageUrl;
}

/** Returns the target of a link, or of an element that a script opens from `data-href`. */
export function getLinkUrl({ name, attribs }: Element, baseUrl: string): string | undefined {
  return (
    resolveUrl(name === 'a' ? attribs.href : undefined, baseUrl) ?? resolveUrl(attribs['data-href'], baseUrl)
  );
}

/** Returns every `<a>` that leads to an http(s) URL, in document order. */
export function extractLinks($: CheerioAPI, pageUrl: string): Link[] {
  const baseUrl = getBaseUrl($, pageUrl);
  return $('a[href], a[data-href]')
    .toArray()
    .flatMap((element) => {
      const url = getLinkUrl(element, baseUrl);
      return url ? [{ url, text: getInlineText(element), element }] : [];
    });
}
