/** A year, unless it is part of a percent escape or the value of an id parameter such as `pageID=2026`. */
const YEAR = /(?:(?<=%20)|(?<![\d%]|(?:id|[?&](?:p|cat))=))20[2-9]\d(?!\d)/gi;
/** `/2026/08/` is the date of an upload or a post. The next edition's path cannot be derived from it. */
const DATED_DIRECTORY = /\/20\d\d[/-]\d\d\//;

/**
 * Returns `url` advanced to each of `targetYears` that is later than its own year. Both years of a season
 * advance: `2025-2026` becomes `2026-2027` for 2027.
 */
export function getRolledOverUrls(url: string, targetYears: readonly number[]): string[] {
  const { origin, pathname, search } = new URL(url);
  const path = pathname + search;
  const years = (path.match(YEAR) ?? []).map(Number);
  if (years.length === 0 || DATED_DIRECTORY.test(pathname)) return [];

  const latestYear = Math.max(...years);
  return targetYears
    .filter((targetYear) => targetYear > latestYear)
    .map(
      (targetYear) => origin + path.replace(YEAR, (year) => String(Number(year) + targetYear - latestYear)),
    );
}
