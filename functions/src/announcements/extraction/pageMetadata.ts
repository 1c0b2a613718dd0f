import { isText, type Element } from 'domhandler';
import { normalizeWhitespace, readLines } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import { splitLine } from './metadataLines';

const PUBLICATION_META_NAMES = [
  'article:published_time',
  'datepublished',
  'dc.date.issued',
  'dcterms.created',
  'pubdate',
  'publishdate',
  'publish_date',
];

/** Sites publish JSON-LD with raw line breaks and trailing commas, which `JSON.parse` rejects. */
const JSON_LD_DATE_PATTERN = /"datePublished"\s*:\s*"([^"]{8,40})"/;

/** What a page declares about itself outside its content. */
export interface PageMetadata {
  /** `og:title` and `<title>`. Either can include, or be, the site's name. */
  titles: string[];
  siteName?: string;
  lastBreadcrumb?: string;
  publicationDateTexts: string[];
}

function getRawText(element: Element | undefined): string {
  return (element?.children ?? []).map((child) => (isText(child) ? child.data : '')).join('');
}

function findLastBreadcrumb(elements: Element[]): string | undefined {
  const breadcrumbs = elements.find(
    (element) =>
      /crumb/i.test(element.attribs.class ?? '') &&
      element.name !== 'body' &&
      !getTextStatistics(element).hasArticleMarkup,
  );
  const text = breadcrumbs && readLines([breadcrumbs]).flatMap(splitLine).at(-1);
  return text?.replace(/^[>»›/| ]+/, '');
}

export function readPageMetadata(elements: Element[]): PageMetadata {
  const metaValues = new Map<string, string>();
  const jsonLdDates: (string | undefined)[] = [];
  for (const element of elements) {
    const { property, name, itemprop, content, type } = element.attribs;
    const key = content && (property ?? name ?? itemprop)?.toLowerCase();
    if (key && !metaValues.has(key)) metaValues.set(key, normalizeWhitespace(content));
    if (type === 'application/ld+json') jsonLdDates.push(JSON_LD_DATE_PATTERN.exec(getRawText(element))?.[1]);
  }

  const documentTitle = normalizeWhitespace(getRawText(elements.find(({ name }) => name === 'title')));
  const dateTexts = [...PUBLICATION_META_NAMES.map((name) => metaValues.get(name)), ...jsonLdDates];
  return {
    titles: [metaValues.get('og:title') ?? '', documentTitle].filter(Boolean),
    siteName: metaValues.get('og:site_name'),
    lastBreadcrumb: findLastBreadcrumb(elements),
    publicationDateTexts: dateTexts.filter((text) => text !== undefined),
  };
}
