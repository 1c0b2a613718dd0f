import type { CheerioAPI } from 'cheerio';
import { resolveUrl } from '../../html/links';
import { countSharedWords, getSimilarity, getWordSet } from '../text/similarity';
import { getDownloadUrl, isDocumentFileUrl, isOtherFileUrl } from './fileUrls';
import { extractTitledLinks, type TitledLink } from './titledLinks';
import { getTitleSubject, namesAnnex } from './titleRules';
import { getFileNameTitle } from './titles';

const DOWNLOAD_ENDPOINT = /download|indir\b|wpdmdl|getfile|\/(?:dosya|file)s?\/|\.ashx/i;
const REFRESH_URL = /url\s*=\s*['"]?([^'"]+)/i;

function isFileLink({ url, isEmbedded }: TitledLink): boolean {
  return isEmbedded || isDocumentFileUrl(url) || (DOWNLOAD_ENDPOINT.test(url) && !isOtherFileUrl(url));
}

function compareWithTitle(link: TitledLink, titleWords: Set<string>) {
  // On a page about one document, the text around any link is that document's name.
  const name = link.hasOwnTitle ? link.title : getFileNameTitle(getDownloadUrl(link.url));
  const words = getWordSet(name);
  return {
    ...link,
    isAnnex: namesAnnex(name) || namesAnnex(link.title),
    similarity: getSimilarity(words, titleWords),
    isNameVariant: countSharedWords(words, titleWords) === Math.min(words.size, titleWords.size),
  };
}

/** Returns the link to the file that a detail page offers for the document named `title`. */
export function findWrappedFileUrl($: CheerioAPI, pageUrl: string, title: string): string | undefined {
  const refreshContent = $('meta[http-equiv="refresh" i]').attr('content') ?? '';
  const refreshUrl = resolveUrl(REFRESH_URL.exec(refreshContent)?.[1], pageUrl);
  if (refreshUrl && isDocumentFileUrl(refreshUrl)) return refreshUrl;

  const titleWords = getWordSet(title);
  const links = extractTitledLinks($, pageUrl)
    .filter((link) => !link.isBoilerplate && link.url !== pageUrl && isFileLink(link))
    .map((link) => compareWithTitle(link, titleWords))
    .filter(({ isAnnex }) => !isAnnex || namesAnnex(title))
    .sort((left, right) => right.similarity - left.similarity);

  // A longer or shorter name can be a related document, so the page's own viewer or button ranks above it.
  const link =
    links.find(({ similarity }) => similarity === 1) ??
    links.find(({ hasOwnTitle }) => !hasOwnTitle) ??
    links.find(({ isNameVariant }) => isNameVariant) ??
    links.find((onlyLink) => links.length === 1 && getTitleSubject(onlyLink.title) === 'unknown');
  return link?.url;
}
