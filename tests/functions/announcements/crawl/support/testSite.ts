import { computeHash } from '../../../../../functions/src/hash';
import { startTestServer } from '../../../../support/testServer';
import {
  renderArticle,
  renderCards,
  renderFeed,
  renderPage,
  renderWordpressPosts,
  type Post,
} from './sitePages';

interface Reply {
  status?: number;
  contentType?: string;
  body?: string | Buffer;
  location?: string;
}

/** A string is the main content of an HTML page, and a number is a status without a body. */
type Route = (url: URL) => Reply | string | number | undefined;

export const PAGE_SIZE = 6;
export const LISTING_PATH = '/duyurular';
export const FEED_PATH = '/rss.xml';
export const WORDPRESS_PATH = '/wp-json/wp/v2/posts';

function getPageNumber(url: URL): number {
  return Number(url.searchParams.get('page') ?? 1);
}

function selectPage(posts: Post[], url: URL): Post[] {
  return posts.slice((getPageNumber(url) - 1) * PAGE_SIZE, getPageNumber(url) * PAGE_SIZE);
}

export function createListingReply(posts: Post[], url: URL): string {
  const hasNextPage = posts.length > getPageNumber(url) * PAGE_SIZE;
  return renderCards(
    selectPage(posts, url),
    hasNextPage ? `${url.pathname}?page=${getPageNumber(url) + 1}` : undefined,
  );
}

export function createFeedReply(posts: Post[], url: URL): Reply {
  return { contentType: 'application/rss+xml', body: renderFeed(posts.slice(0, PAGE_SIZE), url.origin) };
}

export function createWordpressReply(posts: Post[], url: URL): Reply {
  const pagePosts = selectPage(posts, url);
  const status = pagePosts.length === 0 && getPageNumber(url) > 1 ? 400 : 200;
  return { status, contentType: 'application/json', body: renderWordpressPosts(pagePosts, url.origin) };
}

/** A site that a test edits directly. It serves `posts` as an HTML listing, a feed and a WordPress API. */
export async function startTestSite() {
  const site = {
    /** Newest first. */
    posts: [] as Post[],
    menu: {} as Record<string, string>,
    head: '',
    /** Answers before `routes`, unless it returns `undefined`. */
    intercept: undefined as Route | undefined,
    routes: new Map<string, Route>(),
  };
  site.routes
    .set('/', () => '<h1>Hoş geldiniz</h1>')
    .set(LISTING_PATH, (url) => createListingReply(site.posts, url))
    .set(FEED_PATH, (url) => createFeedReply(site.posts, url))
    .set(WORDPRESS_PATH, (url) => createWordpressReply(site.posts, url));

  function createReply(url: URL): Reply {
    if (url.pathname === '/robots.txt') return { status: 404 };
    const post = site.posts.find(({ path }) => path === url.pathname);
    const reply =
      site.intercept?.(url) ?? site.routes.get(url.pathname)?.(url) ?? (post ? renderArticle(post) : 404);
    if (typeof reply === 'number') return { status: reply };
    return typeof reply === 'string' ? { body: renderPage(reply, site) } : reply;
  }

  const responses: { path: string; status: number }[] = [];
  const server = await startTestServer((request, response) => {
    const reply = createReply(new URL(request.url ?? '/', server.url));
    const { status = 200, contentType = 'text/html; charset=utf-8', body = '', location } = reply;
    const etag = `"${computeHash(body)}"`;
    const isUnmodified = status === 200 && request.headers['if-none-match'] === etag;
    response.writeHead(isUnmodified ? 304 : status, {
      'content-type': contentType,
      etag,
      ...(location && { location }),
    });
    response.end(isUnmodified ? undefined : body);
    responses.push({ path: request.url ?? '/', status: response.statusCode });
  });
  return Object.assign(site, { origin: server.url, responses });
}
