import type { SourceSection } from '../../../functions/src/announcements/article';
import { escapeHtml, renderLink } from '../pages/html';
import { renderPage } from '../pages/layout';
import { SECTION_TITLES } from '../pages/navigation';
import { renderJson, type Route, type SiteResponse } from '../server/Route';
import { getListingPath, getSections } from '../sitePaths';
import { hasItemTeasers } from '../siteProfiles';
import type { SiteState } from '../SiteState';
import { renderItemList } from './listingMarkup';
import { DEFAULT_PAGE_SIZE, getPageItems, getPositiveInteger, listPublishedItems } from './paging';
import { getItemSection } from './SiteItem';

const PAGE_PARAMETER = 'sayfa';
const HOME_ITEM_COUNT = 4;

function renderPagination(listingPath: string, pageNumber: number, pageCount: number): string {
  const separator = listingPath.includes('?') ? '&' : '?';
  const getPagePath = (number: number) => `${listingPath}${separator}${PAGE_PARAMETER}=${number}`;
  const links = Array.from({ length: pageCount }, (_, index) =>
    renderLink({ path: getPagePath(index + 1), text: String(index + 1) }),
  );
  if (pageNumber < pageCount)
    links.push(`<a rel="next" href="${escapeHtml(getPagePath(pageNumber + 1))}">Sonraki</a>`);
  return `<div class="sayfalama">${links.join(' ')}</div>`;
}

function renderListing(site: SiteState, section: SourceSection, query: URLSearchParams): string {
  const items = listPublishedItems(site).filter((item) => getItemSection(item, site.profile) === section);
  const pageNumber = getPositiveInteger(query, PAGE_PARAMETER);
  const pageCount = Math.ceil(items.length / DEFAULT_PAGE_SIZE);
  return (
    renderItemList(site, getPageItems(site, items, pageNumber)) +
    renderPagination(getListingPath(site, section), pageNumber, pageCount)
  );
}

function listSectionRoutes(site: SiteState, section: SourceSection): Route[] {
  const path = getListingPath(site, section);
  const title = SECTION_TITLES[section];
  if (site.profile.platform !== 'rendered')
    return [{ path, render: (query) => renderPage(site, title, renderListing(site, section, query)) }];

  const fragmentPath = `/ajax${path}`;
  const placeholder = `<div id="liste">Yükleniyor…</div><script>
    fetch('${fragmentPath}' + location.search).then((response) => response.json())
      .then(({ html }) => { document.getElementById('liste').innerHTML = html; });
  </script>`;
  return [
    { path, render: () => renderPage(site, title, placeholder) },
    { path: fragmentPath, render: (query) => renderJson({ html: renderListing(site, section, query) }) },
  ];
}

export function listListingRoutes(site: SiteState): Route[] {
  return getSections(site.profile).flatMap((section) => listSectionRoutes(site, section));
}

export function renderHomePage(site: SiteState): SiteResponse {
  const teasers = hasItemTeasers(site.profile)
    ? renderItemList(site, listPublishedItems(site).slice(0, HOME_ITEM_COUNT))
    : '';
  return renderPage(site, 'Ana Sayfa', `<p>Federasyonumuzun internet sitesine hoş geldiniz.</p>${teasers}`);
}
