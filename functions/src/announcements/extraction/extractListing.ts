import { isMarkup } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import type { FieldMapping } from '../../sources/registry';
import type { ListingItem } from '../article';
import { ExtractionError } from './errors';
import { extractFeedListing } from './feedListing';
import { extractHtmlListing } from './htmlListing/extractHtmlListing';
import { disambiguateInlineUrls } from './inlineItemUrl';
import { extractMappedListing, extractWordPressListing } from './jsonListing';
import { detectListingFormat } from './listingFormat';
import { removeDuplicates } from './collections';

const FALLBACK_TITLE_WORD_COUNT = 12;

export interface ListingOptions {
  now: Date;
  /** JSON without a mapping is read as WordPress posts. */
  fieldMapping?: FieldMapping;
}

function extractItems(resource: Resource, { now, fieldMapping }: ListingOptions): ListingItem[] {
  switch (detectListingFormat(resource)) {
    case 'json':
      return fieldMapping
        ? extractMappedListing(resource, fieldMapping, now)
        : extractWordPressListing(resource, now);
    case 'feed':
      return extractFeedListing(resource, now);
    case 'html':
      if (!isMarkup(resource))
        throw new ExtractionError(`Listing at ${resource.url} is not HTML, a feed or JSON`);
      return extractHtmlListing(resource, now);
  }
}

/** A CMS accepts a post without a title. Its first words then stand in for one. */
function addMissingTitle(item: ListingItem): ListingItem {
  if (item.title) return item;
  const [firstLine = ''] = item.content?.body.split('\n', 1) ?? [];
  return { ...item, title: firstLine.split(' ', FALLBACK_TITLE_WORD_COUNT).join(' ') };
}

/** Returns the items of a listing in any format, in its own order and with distinct URLs. */
export function extractListing(resource: Resource, options: ListingOptions): ListingItem[] {
  const items = extractItems(resource, options)
    .map(addMissingTitle)
    .filter(({ title }) => title);
  return removeDuplicates(disambiguateInlineUrls(items), ({ sourceUrl }) => sourceUrl);
}
