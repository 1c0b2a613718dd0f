import { z } from 'zod';
import { resolveUrl } from '../../html/links';
import { decodeText } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import type { FieldMapping } from '../../sources/registry';
import type { ListingItem } from '../article';
import { readEmbeddedContent, readEmbeddedTitle } from './articleContent';
import { assertWithinItemLimit, ExtractionError } from './errors';
import { parseFirstTime } from './publicationTime';

/** APIs wrap their rows in envelopes such as `{ data: { items: [] } }`. */
const MAX_ENVELOPE_DEPTH = 3;
const TEMPLATE_FIELD_PATTERN = /\{([^{}]+)\}/g;
/** Seconds or milliseconds since the Unix epoch, bare or as ASP.NET's `/Date(…)/`. */
const EPOCH_TIME_PATTERN = /^(?:\/Date\()?(\d{10})(?:\d{3})?(?:(?:[+-]\d{4})?\)\/)?$/;

const renderedFieldSchema = z.object({ rendered: z.string() });
const wordPressPostSchema = z.object({
  link: z.string(),
  title: renderedFieldSchema,
  date: z.string().nullish(),
  date_gmt: z.string().nullish(),
  content: renderedFieldSchema.optional().catch(undefined),
});

export function parseJson(resource: Resource): unknown {
  try {
    return JSON.parse(decodeText(resource));
  } catch (error) {
    throw new ExtractionError(`Listing at ${resource.url} is malformed or truncated JSON`, { cause: error });
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the non-blank values of the fields at `paths`. A path may be nested: `title.tr`. */
export function readFields(row: unknown, paths: string[]): string[] {
  return paths
    .map((path) => path.split('.').reduce((value, key) => (isObject(value) ? value[key] : undefined), row))
    .map((value) => (typeof value === 'string' || typeof value === 'number' ? String(value).trim() : ''))
    .filter(Boolean);
}

function listArrays(value: unknown, depth = 0): unknown[][] {
  if (Array.isArray(value)) return [value];
  if (!isObject(value) || depth === MAX_ENVELOPE_DEPTH) return [];
  return Object.values(value).flatMap((child) => listArrays(child, depth + 1));
}

/** Returns the array whose rows have one of `titlePaths`. */
function findRows(resource: Resource, titlePaths: string[]): unknown[] {
  const arrays = listArrays(parseJson(resource));
  const rows = arrays.find((array) => array.some((row) => readFields(row, titlePaths).length > 0));
  if (!rows && !arrays.some((array) => array.length === 0)) {
    throw new ExtractionError(`JSON at ${resource.url} has no rows with titleField=${titlePaths.join('|')}`);
  }
  assertWithinItemLimit(rows?.length ?? 0, resource.url);
  return rows ?? [];
}

function convertEpochTime(dateText: string): string {
  const epochSeconds = EPOCH_TIME_PATTERN.exec(dateText)?.[1];
  return epochSeconds ? new Date(Number(epochSeconds) * 1000).toISOString() : dateText;
}

/** Returns `undefined` when `row` lacks a field of `template`. */
function fillUrlTemplate(template: string, row: unknown): string | undefined {
  const url = template.replace(
    TEMPLATE_FIELD_PATTERN,
    (placeholder, path: string) => readFields(row, [path])[0] ?? placeholder,
  );
  return url.match(TEMPLATE_FIELD_PATTERN) ? undefined : url;
}

export function extractMappedListing(resource: Resource, mapping: FieldMapping, now: Date): ListingItem[] {
  return findRows(resource, mapping.title).flatMap((row) => {
    const sourceUrl = resolveUrl(fillUrlTemplate(mapping.itemUrlTemplate, row), resource.url);
    if (!sourceUrl) return [];
    return {
      title: readEmbeddedTitle(readFields(row, mapping.title)[0] ?? ''),
      sourceUrl,
      publishedAt: parseFirstTime(readFields(row, mapping.publishedAt).map(convertEpochTime), now),
      content: readEmbeddedContent(readFields(row, mapping.body)[0], sourceUrl),
    };
  });
}

export function extractWordPressListing(resource: Resource, now: Date): ListingItem[] {
  return findRows(resource, ['title.rendered']).flatMap((row) => {
    const post = wordPressPostSchema.safeParse(row).data;
    const sourceUrl = resolveUrl(post?.link, resource.url);
    if (!post || !sourceUrl) return [];
    return {
      title: readEmbeddedTitle(post.title.rendered),
      sourceUrl,
      publishedAt: parseFirstTime([post.date_gmt && `${post.date_gmt}Z`, post.date], now),
      content: readEmbeddedContent(post.content?.rendered, sourceUrl),
    };
  });
}
