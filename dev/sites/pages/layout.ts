import iconv from 'iconv-lite';
import { computeHash } from '../../../functions/src/hash';
import { listPublishedItems } from '../announcements/paging';
import type { SiteResponse } from '../server/Route';
import { getItemPath, SOURCE_PATHS } from '../sitePaths';
import { hasItemTeasers, type Platform } from '../siteProfiles';
import type { SiteState } from '../SiteState';
import { escapeHtml, HTML_CONTENT_TYPE, renderLink, renderLinkList } from './html';
import { INFORMATION_PAGES, listMenuLinks } from './navigation';

export const STYLESHEET_PATH = '/tema/stil.css';

const SIDEBAR_ITEM_COUNT = 3;
const LEGACY_ENCODING = 'windows-1254';

const DISCOVERY_LINKS: Partial<Record<Platform, string>> = {
  wordpress: `<link rel="https://api.w.org/" href="/wp-json/">
    <link rel="alternate" type="application/rss+xml" href="${SOURCE_PATHS.wordpressFeed}">`,
  wordpressPlain: `<link rel="https://api.w.org/" href="/?rest_route=/">
    <link rel="alternate" type="application/rss+xml" href="${SOURCE_PATHS.wordpressPlainFeed}">`,
  rss: `<link rel="alternate" type="application/rss+xml" href="${SOURCE_PATHS.rss}">`,
  atom: `<link rel="alternate" type="application/atom+xml" href="${SOURCE_PATHS.atom}">`,
};

/** Longer than most announcements, so an extractor that takes the longest text picks the wrong block. */
const FOOTER_TEXT = `<p>Federasyonumuz, sporun her yaştan yurttaşa ulaşması, kulüplerin güçlenmesi ve sporcularımızın
  uluslararası alanda başarıyla yarışması için il temsilcilikleri ve gönüllüleriyle birlikte çalışmaktadır.
  Sitemizde, kullanım deneyiminizi iyileştirmek amacıyla çerezlerden yararlanılmaktadır. Yazı ve görseller
  kaynak gösterilmeden kullanılamaz. Tüm hakları saklıdır.</p>
  <p>Bu site geliştirme amacıyla üretilmiş bir örnektir. Kişiler, duyurular ve belgeler gerçek değildir.</p>`;

export function renderViewCounter({ profile, totalRequestCount }: SiteState, initialCount: number): string {
  return profile.hasValidators
    ? ''
    : `<span class="sayac">${initialCount + totalRequestCount} kez okundu</span>`;
}

function renderSearchForm({ profile, totalRequestCount }: SiteState): string {
  const token = computeHash(String(profile.hasValidators ? 0 : totalRequestCount));
  return `<form action="/"><input type="hidden" name="_token" value="${token}">
    <input name="s" aria-label="Sitede ara" placeholder="Sitede ara"></form>`;
}

function renderSidebar(site: SiteState): string {
  const quickLinks = `${renderSearchForm(site)}<h4>Kurumsal</h4>${renderLinkList(INFORMATION_PAGES)}`;
  if (!hasItemTeasers(site.profile)) return quickLinks;
  const itemLinks = listPublishedItems(site)
    .slice(0, SIDEBAR_ITEM_COUNT)
    .map((item) => ({ path: getItemPath(site, item), text: item.title }));
  return `${quickLinks}<h4>Son Eklenenler</h4>${renderLinkList(itemLinks)}`;
}

/** Has no semantic elements, and its `<title>` is the site's name on every page. */
function renderTableLayout(site: SiteState, title: string, content: string): SiteResponse {
  const siteName = escapeHtml(site.federation.name);
  const menuRows = listMenuLinks(site).map((link) => `<tr><td>${renderLink(link)}</td></tr>`);
  const html = `<html><head><meta http-equiv="Content-Type" content="text/html; charset=${LEGACY_ENCODING}">
    <title>${siteName}</title><link rel="stylesheet" href="${STYLESHEET_PATH}"></head><body>
    <table width="960" align="center" cellpadding="10"><tr><td colspan="3" class="ust">${siteName}</td></tr>
    <tr valign="top"><td width="150"><table>${menuRows.join('')}</table></td>
    <td><table width="100%"><tr><td class="baslik"><font size="4"><b>${escapeHtml(title)}</b></font></td></tr>
    <tr><td>${content}</td></tr></table></td><td width="200">${renderSidebar(site)}</td></tr>
    <tr><td colspan="3" class="alt">${FOOTER_TEXT}</td></tr></table></body></html>`;
  return { contentType: 'text/html', body: iconv.encode(html, LEGACY_ENCODING) };
}

/** Wraps `content`, which is HTML, in the site's header, menu, sidebar and footer. */
export function renderPage(site: SiteState, title: string, content: string): SiteResponse {
  if (site.profile.platform === 'tables') return renderTableLayout(site, title, content);
  const siteName = escapeHtml(site.federation.name);
  const body = `<!doctype html><html lang="tr"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} | ${siteName}</title><link rel="stylesheet" href="${STYLESHEET_PATH}">
    ${DISCOVERY_LINKS[site.profile.platform] ?? ''}</head><body>
    <header class="ust"><a href="/">${siteName}</a><nav>${renderLinkList(listMenuLinks(site))}</nav></header>
    <div class="sayfa"><main><h1>${escapeHtml(title)}</h1>${content}</main><aside>${renderSidebar(site)}</aside></div>
    <footer class="alt">${FOOTER_TEXT}${renderLinkList(INFORMATION_PAGES)}</footer></body></html>`;
  return { contentType: HTML_CONTENT_TYPE, body };
}
