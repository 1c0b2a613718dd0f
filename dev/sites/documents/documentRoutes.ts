import { DOCUMENT_KINDS, type DocumentKind } from '../../../domain/document';
import { MINUTE_MS } from '../content/dates';
import { createDocx } from '../files/docx';
import { DEFAULT_CREATION_TIME, normalizeParagraph, type Paragraph } from '../files/paragraph';
import { createScannedPdf, createTextPdf } from '../files/pdf';
import { escapeHtml, renderLink, renderLinkList } from '../pages/html';
import { renderPage, renderViewCounter } from '../pages/layout';
import { DOCUMENT_INDEX_TITLES } from '../pages/navigation';
import { FILE_CONTENT_TYPES, renderFile, type Route, type SiteResponse } from '../server/Route';
import { DOCUMENT_INDEX_PATHS } from '../sitePaths';
import type { SiteState } from '../SiteState';
import { getDocumentParagraphs } from './documentText';
import type { SiteDocument } from './generateDocuments';

const HTML_TAGS = { title: 'h2', heading: 'h3', body: 'p' };
const ENCRYPTED_FILE_PASSWORD = 'kurul';

function getVersionSuffix({ urlChangeCount }: SiteDocument): string {
  return urlChangeCount === 0 ? '' : `-${urlChangeCount + 1}`;
}

function getPagePath(document: SiteDocument): string {
  return `${DOCUMENT_INDEX_PATHS[document.kind]}${document.id}${getVersionSuffix(document)}/`;
}

/** Every third site names its files after their titles, with spaces and Turkish letters. */
export function getFilePath(site: SiteState, document: SiteDocument): string {
  if (document.format === 'html') return getPagePath(document);
  const fileName = site.siteIndex % 3 === 1 ? document.title : document.id;
  return `/dosyalar/belgeler/${fileName}${getVersionSuffix(document)}.${document.format}`;
}

export function getLinkPath(site: SiteState, document: SiteDocument): string {
  return document.isWrapped ? getPagePath(document) : getFilePath(site, document);
}

function renderParagraph(paragraph: Paragraph): string {
  const { text, style } = normalizeParagraph(paragraph);
  return `<${HTML_TAGS[style]}>${escapeHtml(text)}</${HTML_TAGS[style]}>`;
}

function getCreationTime(versionNumber: number): Date {
  return new Date(DEFAULT_CREATION_TIME.getTime() + versionNumber * MINUTE_MS);
}

async function renderDocument(site: SiteState, document: SiteDocument): Promise<SiteResponse> {
  const paragraphs = getDocumentParagraphs(document, site.federation.name);
  if (document.format === 'html')
    return renderPage(
      site,
      document.title,
      `<div class="icerik">${paragraphs.map(renderParagraph).join('\n')}</div>`,
    );

  const options = {
    paragraphs,
    header: `${site.federation.name} · ${document.title}`,
    createdAt: getCreationTime(document.uploadCount),
  };
  if (document.format === 'docx') return renderFile(site, 'docx', options, createDocx);
  switch (document.variant) {
    case 'plain':
      return renderFile(site, 'pdf', options, createTextPdf);
    case 'scanned':
      return renderFile(site, 'pdf', options, createScannedPdf);
    case 'encrypted':
      return renderFile(site, 'pdf', { ...options, password: ENCRYPTED_FILE_PASSWORD }, createTextPdf);
    case 'regenerated': {
      const body = await createTextPdf({ ...options, createdAt: getCreationTime(site.totalRequestCount) });
      return { contentType: FILE_CONTENT_TYPES.pdf, body };
    }
  }
}

function renderWrapperPage(site: SiteState, document: SiteDocument): SiteResponse {
  const link = renderLink({ path: getFilePath(site, document), text: 'Dosyayı indir' });
  return renderPage(
    site,
    document.title,
    `<div class="meta">${renderViewCounter(site, document.title.length)}</div><p>${link}</p>`,
  );
}

/** Odd sites use a table whose links say only "İndir". */
function renderIndexPage(site: SiteState, kind: DocumentKind): SiteResponse {
  const links = site.documents
    .filter((document) => document.isListed && document.kind === kind)
    .map((document) => ({ path: getLinkPath(site, document), text: document.title }));
  const rows = links.map(
    ({ path, text }) =>
      `<tr><td>${escapeHtml(text)}</td><td>${renderLink({ path, text: 'İndir' })}</td></tr>`,
  );
  const content =
    site.siteIndex % 2 === 0 ? renderLinkList(links) : `<table class="tablo">${rows.join('\n')}</table>`;
  return renderPage(site, DOCUMENT_INDEX_TITLES[kind], content);
}

export function listDocumentRoutes(site: SiteState): Route[] {
  return [
    ...DOCUMENT_KINDS.map((kind) => ({
      path: DOCUMENT_INDEX_PATHS[kind],
      render: () => renderIndexPage(site, kind),
    })),
    ...site.documents.map((document) => ({
      path: getFilePath(site, document),
      render: () => renderDocument(site, document),
    })),
    ...site.documents
      .filter(({ isWrapped }) => isWrapped)
      .map((document) => ({ path: getPagePath(document), render: () => renderWrapperPage(site, document) })),
  ];
}
