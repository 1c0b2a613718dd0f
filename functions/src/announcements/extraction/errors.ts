/** The input is malformed or exceeds a limit. */
export class ExtractionError extends Error {
  override name = 'ExtractionError';
}

export const MAX_LISTING_ITEM_COUNT = 500;

export function assertWithinItemLimit(itemCount: number, url: string): void {
  if (itemCount > MAX_LISTING_ITEM_COUNT) {
    throw new ExtractionError(`Listing at ${url} exceeds maxItems=${MAX_LISTING_ITEM_COUNT}`);
  }
}
