import { formatIstanbulTime, getIstanbulDate } from '../../../domain/isoDates';
import { formatClockTime, formatLongDate, formatNumericDate } from '../content/dates';
import type { Paragraph } from '../files/paragraph';
import { createTextPdf } from '../files/pdf';
import { escapeHtml, renderLink, renderTable } from '../pages/html';
import { renderPage, renderViewCounter } from '../pages/layout';
import { POSTER_PATH } from '../pages/staticRoutes';
import { renderFile, type Route, type SiteResponse } from '../server/Route';
import { getItemPath, resolveUrl } from '../sitePaths';
import type { SiteState } from '../SiteState';
import { listAttachments } from './attachments';
import { getItemTableRows } from './itemTables';
import { listPublishedItems } from './paging';
import { getItemParagraphs, type SiteItem } from './SiteItem';

/** Links are absolute, because feeds and APIs carry this markup too. */
export function renderItemBody(site: SiteState, item: SiteItem): string {
  const blocks = getItemParagraphs(item).map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  const tableRows = getItemTableRows(site, item);
  if (tableRows.length > 0) blocks.push(renderTable(tableRows));
  if (item.template.layout === 'poster')
    blocks.push(`<p><img src="${resolveUrl(site, POSTER_PATH)}" width="600" height="800" alt=""></p>`);
  for (const { path, text } of listAttachments(site, item))
    blocks.push(`<p>${renderLink({ path: resolveUrl(site, path), text })}</p>`);
  return blocks.join('\n');
}

function renderPublicationTime({ profile }: SiteState, { publishedAt }: SiteItem): string {
  const date = getIstanbulDate(publishedAt);
  const clockTime = formatClockTime(publishedAt);
  return profile.platform === 'tables'
    ? `<span class="tarih">${formatNumericDate(date)} ${clockTime}</span>`
    : `<time datetime="${formatIstanbulTime(publishedAt)}+03:00">${formatLongDate(date)} ${clockTime}</time>`;
}

function renderItemPage(site: SiteState, item: SiteItem): SiteResponse {
  return renderPage(
    site,
    item.title,
    `<div class="meta">${renderPublicationTime(site, item)} ${renderViewCounter(site, Number(item.id))}</div>
    <div class="icerik">${renderItemBody(site, item)}</div>
    <div class="paylas"><a href="#paylas">Paylaş</a> <a href="javascript:print()">Yazdır</a></div>`,
  );
}

function renderItemPdf(site: SiteState, item: SiteItem): Promise<SiteResponse> {
  const paragraphs: Paragraph[] = [
    { text: item.title, style: 'title' },
    ...getItemParagraphs(item),
    ...getItemTableRows(site, item).map((row) => row.join('   ')),
  ];
  if (item.deadline && item.template.layout === 'deadlinePdf')
    paragraphs.push(`Son başvuru tarihi: ${formatLongDate(item.deadline)}`);
  return renderFile(site, 'pdf', { paragraphs }, createTextPdf);
}

export function listItemRoutes(site: SiteState): Route[] {
  const { platform } = site.profile;
  const renderItem = platform === 'pdfLinks' ? renderItemPdf : renderItemPage;
  return listPublishedItems(site).flatMap((item) => [
    ...listAttachments(site, item),
    ...(platform === 'headings'
      ? []
      : [{ path: getItemPath(site, item), render: () => renderItem(site, item) }]),
  ]);
}
