import { load, loadBuffer, type CheerioAPI } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import type { Resource } from '../http/HttpClient';
import { DEFAULT_LIMITS } from '../http/limits';

/** HTML parsing is quadratic in the nesting depth, and the extractors walk the tree recursively. */
const MAX_NESTING_DEPTH = 1000;
const LEADING_BYTE_COUNT = 4096;

export class HtmlLimitError extends Error {
  override name = 'HtmlLimitError';
}

function createDepthLimitedAdapter(): typeof adapter {
  let depth = 0;
  return {
    ...adapter,
    onItemPush() {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw new HtmlLimitError(`HTML exceeds maxNestingDepth=${MAX_NESTING_DEPTH}`);
      }
    },
    onItemPop() {
      depth -= 1;
    },
  };
}

function getEncodingOptions({ contentType }: Resource) {
  return {
    transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([\w-]+)/i)?.[1],
    defaultEncoding: 'utf-8',
  };
}

export function loadHtml(resource: Resource): CheerioAPI {
  const { maxBytes } = DEFAULT_LIMITS.page;
  // A URL that was requested under the document limit can return a page too.
  if (resource.bytes.length > maxBytes)
    throw new HtmlLimitError(`Page at ${resource.url} exceeds maxBytes=${maxBytes}`);
  return loadBuffer(resource.bytes, {
    encoding: getEncodingOptions(resource),
    treeAdapter: createDepthLimitedAdapter(),
  });
}

/** Parses markup that a feed or an API embeds. */
export function loadHtmlFragment(html: string): CheerioAPI {
  return load(html, { treeAdapter: createDepthLimitedAdapter() }, false);
}

/** Decodes XML or JSON by the rules that `loadHtml` applies to a page. */
export function decodeText(resource: Resource): string {
  return decodeBuffer(resource.bytes, getEncodingOptions(resource));
}

/** Decodes enough of `resource` to tell its format. */
export function decodeLeadingText(resource: Resource): string {
  return decodeText({ ...resource, bytes: resource.bytes.subarray(0, LEADING_BYTE_COUNT) });
}

/** True when `resource` starts like HTML or XML. A server's warning or blank lines may precede the first tag. */
export function isMarkup(resource: Resource): boolean {
  const text = decodeLeadingText(resource);
  const isBinary = text.startsWith('%PDF') || text.includes('\0');
  return !isBinary && /^[^<{]*<[!?a-z]|^\s+$/i.test(text);
}
