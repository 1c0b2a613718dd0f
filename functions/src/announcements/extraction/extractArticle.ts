import type { CheerioAPI } from 'cheerio';
import { readContentLines } from '../../html/contentLines';
import { listElements } from '../../html/dom';
import { getBaseUrl } from '../../html/links';
import { loadHtml } from '../../html/loadHtml';
import { findMainContent } from '../../html/mainContent';
import type { Resource } from '../../http/HttpClient';
import type { Article } from '../article';
import { createContent, trimBodyLines } from './articleContent';
import { findDisplayedDateText } from './articleDate';
import { findArticleScope, type ArticleScope } from './articleScope';
import { findArticleTitle } from './articleTitle';
import { readPageMetadata } from './pageMetadata';
import { parseFirstTime } from './publicationTime';

export interface ArticleOptions {
  now: Date;
  /** The title under which a listing links to the page. It identifies the page's own heading. */
  listingTitle?: string;
}

/** The scope of a page that displays no title. Its dateline can stand just outside the main content. */
function findUntitledScope($: CheerioAPI): ArticleScope {
  const nodes = findMainContent($);
  const precedingNodes = $(nodes[0]).parent().prevAll().toArray().reverse();
  return { nodes, lines: readContentLines(nodes), precedingNodes };
}

/** Reads an announcement from its own HTML page. */
export function extractArticle(resource: Resource, { now, listingTitle }: ArticleOptions): Article {
  const $ = loadHtml(resource);
  const rootNodes = $.root().contents().toArray();
  const baseUrl = getBaseUrl($, resource.url);
  const metadata = readPageMetadata(listElements(rootNodes));
  const title = findArticleTitle(rootNodes, { url: resource.url, metadata, listingTitle });
  const scope = title.lastNode ? findArticleScope(title.lastNode, baseUrl) : findUntitledScope($);
  return {
    title: title.text,
    publishedAt:
      parseFirstTime(metadata.publicationDateTexts, now) ??
      parseFirstTime([findDisplayedDateText(scope)], now),
    ...createContent(trimBodyLines(scope.lines, title.text), scope.nodes, baseUrl),
  };
}
