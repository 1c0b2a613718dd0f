import { getIstanbulDate } from '../../../domain/isoDates';
import { formatLongDate, formatNumericDate, getDateParts } from '../content/dates';
import { escapeHtml, renderLink } from '../pages/html';
import { renderViewCounter } from '../pages/layout';
import { getItemPath } from '../sitePaths';
import type { SiteState } from '../SiteState';
import { renderItemBody } from './itemRoutes';
import { getItemParagraphs, type SiteItem } from './SiteItem';

const EXCERPT_WORD_COUNT = 9;

export function getExcerpt(item: SiteItem): string {
  const [firstParagraph] = getItemParagraphs(item);
  return firstParagraph ? `${firstParagraph.split(' ').slice(0, EXCERPT_WORD_COUNT).join(' ')}…` : '';
}

function renderItemLink(site: SiteState, item: SiteItem, text = item.title): string {
  return renderLink({ path: getItemPath(site, item), text });
}

function renderCard(site: SiteState, item: SiteItem): string {
  return `<div class="kart"><h3>${renderItemLink(site, item)}</h3>
    <div class="meta"><span>${formatLongDate(getIstanbulDate(item.publishedAt))}</span> ${renderViewCounter(site, Number(item.id))}</div>
    <p>${escapeHtml(getExcerpt(item))}</p></div>`;
}

/** The date is a three-part badge, and the only link says "Devamı". */
function renderBadgeCard(site: SiteState, item: SiteItem): string {
  const { day, monthName, year } = getDateParts(getIstanbulDate(item.publishedAt));
  return `<div class="kart"><div class="meta"><b>${day}</b> <span>${monthName.slice(0, 3)}</span> <span>${year}</span></div>
    <h3>${escapeHtml(item.title)}</h3><p>${escapeHtml(getExcerpt(item))}</p>${renderItemLink(site, item, 'Devamı')}</div>`;
}

function renderTableRow(site: SiteState, item: SiteItem): string {
  return `<tr><td><table width="100%"><tr>
    <td width="90"><font size="2">${formatNumericDate(getIstanbulDate(item.publishedAt))}</font></td>
    <td><b>${renderItemLink(site, item)}</b></td></tr></table></td></tr>`;
}

function renderHeadingBlock(site: SiteState, item: SiteItem): string {
  return `<div class="kart"><h3>${escapeHtml(item.title)}</h3>
    <div class="meta">${formatNumericDate(getIstanbulDate(item.publishedAt))}</div>${renderItemBody(site, item)}</div>`;
}

function renderFileRow(site: SiteState, item: SiteItem): string {
  const { day, month, year } = getDateParts(getIstanbulDate(item.publishedAt));
  return `<li>${renderItemLink(site, item)} <small>${day}/${month}/${year}</small></li>`;
}

export function renderItemList(site: SiteState, items: SiteItem[]): string {
  const renderItems = (renderItem: typeof renderCard) =>
    items.map((item) => renderItem(site, item)).join('\n');
  switch (site.profile.platform) {
    case 'tables':
      return `<table width="100%" cellpadding="2">${renderItems(renderTableRow)}</table>`;
    case 'headings':
      return `<div>${renderItems(renderHeadingBlock)}</div>`;
    case 'pdfLinks':
      return `<ul>${renderItems(renderFileRow)}</ul>`;
    default:
      return `<div>${renderItems(site.siteIndex % 4 === 1 ? renderBadgeCard : renderCard)}</div>`;
  }
}
