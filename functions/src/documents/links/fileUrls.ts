import { getLinkedFileFormat } from '../../html/fileLinks';
import { resolveUrl } from '../../html/links';

const OTHER_FILE_EXTENSION =
  /\.(?:xls[xm]?|csv|pp[ts]x?|zip|rar|7z|jpe?g|png|gif|webp|svg|mp[34]|avi|mov|apk|exe)$/i;

const DRIVE_HOST = /^(?:drive|docs)\.google\.com$/;
const DRIVE_FILE_PATH = /^\/(?:a\/[^/]+\/)?(file|document)\/(?:u\/\d+\/)?d\/([\w-]{10,})/;

const LEGISLATION_HOST = /^(?:www\.)?mevzuat\.gov\.tr$/;
const LEGISLATION_ORIGIN = 'https://www.mevzuat.gov.tr';
/** mevzuat.gov.tr generates the PDF of these legislation types on request. The others are static files. */
const GENERATED_LEGISLATION_TYPES: Record<string, string> = {
  7: 'KurumVeKurulusYonetmeligi',
  8: 'UniversiteYonetmeligi',
  9: 'Teblig',
};

/** pdf.js, Google's viewer and Office Online take the file as a parameter. */
const VIEWER_PATH = /(?:viewer|gview|\/op\/(?:view|embed))(?:\.\w+)?\/?$/i;
const VIEWER_PARAMETERS = ['file', 'url', 'src'];

function getParameter(url: URL, lowerCaseName: string): string | undefined {
  return [...url.searchParams].find(([name]) => name.toLowerCase() === lowerCaseName)?.[1];
}

function rewriteDriveUrl(url: URL): string | undefined {
  if (!DRIVE_HOST.test(url.hostname)) return undefined;
  const [, type, pathId] = DRIVE_FILE_PATH.exec(url.pathname) ?? [];
  if (type === 'document') return `https://docs.google.com/document/d/${pathId}/export?format=pdf`;
  const id = pathId ?? (/\/(?:open|uc)$/.test(url.pathname) ? getParameter(url, 'id') : undefined);
  if (!id) return undefined;
  const parameters = new URLSearchParams({ export: 'download', id });
  const resourceKey = getParameter(url, 'resourcekey');
  if (resourceKey) parameters.set('resourcekey', resourceKey);
  return `https://drive.google.com/uc?${parameters}`;
}

function rewriteLegislationUrl(url: URL): string | undefined {
  if (!LEGISLATION_HOST.test(url.hostname)) return undefined;
  if (/\/GeneratePdf$/i.test(url.pathname)) return url.href;
  const [type, series, number] =
    getParameter(url, 'mevzuatkod')?.split('.') ??
    ['mevzuattur', 'mevzuattertip', 'mevzuatno'].map((name) => getParameter(url, name));
  const code = `${type}.${series}.${number}`;
  if (!type || !/^\d+\.\d+\.\d+$/.test(code)) return undefined;
  const typeName = GENERATED_LEGISLATION_TYPES[type];
  return typeName
    ? `${LEGISLATION_ORIGIN}/File/GeneratePdf?mevzuatNo=${number}&mevzuatTur=${typeName}&mevzuatTertip=${series}`
    : `${LEGISLATION_ORIGIN}/MevzuatMetin/${code}.pdf`;
}

function rewriteViewerUrl(url: URL): string | undefined {
  if (!VIEWER_PATH.test(url.pathname)) return undefined;
  return resolveUrl(VIEWER_PARAMETERS.map((name) => getParameter(url, name)).find(Boolean), url.href);
}

function rewriteUrl(url: URL): string | undefined {
  return rewriteViewerUrl(url) ?? rewriteDriveUrl(url) ?? rewriteLegislationUrl(url);
}

/** Returns the file behind a viewer, Google Drive or mevzuat.gov.tr link, and any other link without its fragment. */
export function getDownloadUrl(linkUrl: string): string {
  const downloadUrl = new URL(rewriteUrl(new URL(linkUrl)) ?? linkUrl);
  downloadUrl.hash = '';
  return downloadUrl.href;
}

/** True when `linkUrl` promises a PDF or Word file, so that an HTML response is an error page. */
export function isDocumentFileUrl(linkUrl: string): boolean {
  const format = getLinkedFileFormat(linkUrl);
  return format === 'pdf' || format === 'word' || rewriteUrl(new URL(linkUrl)) !== undefined;
}

export function isOtherFileUrl(linkUrl: string): boolean {
  return OTHER_FILE_EXTENSION.test(new URL(getDownloadUrl(linkUrl)).pathname);
}
