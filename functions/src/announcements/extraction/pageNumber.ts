/** Query parameters that select a page of a listing. */
const PAGE_PARAMETER_PATTERN = /^(page|paged|pg|page_?(no|num|number|index)|sayfa(_?no)?|syf)$/i;
const OFFSET_PARAMETER_PATTERN = /^(start|limitstart|offset)$/i;
const PAGE_PATH_PATTERN = /\/(?:page|sayfa)[/-](\d+)(?=\/?$)/i;

/** Returns the name of the parameter that holds the page number of `url`. */
export function findPageParameter(url: URL): string | undefined {
  return [...url.searchParams].find(
    ([name, value]) => PAGE_PARAMETER_PATTERN.test(name) && /^\d+$/.test(value),
  )?.[0];
}

export function getPageNumber(url: URL): number | undefined {
  const parameter = findPageParameter(url);
  const value = parameter ? url.searchParams.get(parameter) : PAGE_PATH_PATTERN.exec(url.pathname)?.[1];
  return value ? Number(value) : undefined;
}

/** Returns the URL of the first page of the listing that `pageUrl` belongs to. */
export function getFirstPageUrl(pageUrl: string): URL {
  const url = new URL(pageUrl);
  const pageParameter = findPageParameter(url);
  for (const name of [...url.searchParams.keys()]) {
    if (name === pageParameter || OFFSET_PARAMETER_PATTERN.test(name)) url.searchParams.delete(name);
  }
  url.pathname = url.pathname.replace(PAGE_PATH_PATTERN, '');
  return url;
}
