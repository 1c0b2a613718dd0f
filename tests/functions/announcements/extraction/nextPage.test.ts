import { expect, test } from 'vitest';
import { findNextPageUrl } from '../../../../functions/src/announcements/extraction/nextPage';
import { createResource, ORIGIN } from './support';

const WORDPRESS_POSTS = '[{"link":"/a","title":{"rendered":"Kış kampı"}}]';

function renderRss(channelFields: string): string {
  return `<rss version="2.0" xmlns:atom="http://www.w3.org/2005/Atom"><channel>${channelFields}<item><title>Kış kampı</title></item></channel></rss>`;
}

test.each([
  ['rel=next', '/d', '<link rel="next" href="/d/page/2/">', '/d/page/2/'],
  ['a label', '/d', '<a href="?start=10">Sonraki »</a><a href="?start=90">Son</a>', '/d?start=10'],
  ['an arrow', '/d', '<a href="/d/2">›</a><a href="/d/9">»</a>', '/d/2'],
  [
    'a highlighted number',
    '/d/2',
    '<a href="/d/1">1</a><b class="current">2</b><a href="/d/3">3</a><a href="/d/9">»</a>',
    '/d/3',
  ],
  [
    'a zero-based parameter',
    '/d?page=1',
    '<b class="active">2</b><a href="?page=2">3</a><a href="?page=3">4</a>',
    '/d?page=2',
  ],
  [
    'the page parameter of an icon link',
    '/d?sayfa=4',
    '<a href="?sayfa=3"></a><a href="?sayfa=5"></a>',
    '/d?sayfa=5',
  ],
  [
    'WordPress posts',
    '/wp-json/wp/v2/posts?per_page=20',
    WORDPRESS_POSTS,
    '/wp-json/wp/v2/posts?per_page=20&page=2',
  ],
  [
    'a later page of WordPress posts',
    '/wp-json/wp/v2/posts?page=2',
    WORDPRESS_POSTS,
    '/wp-json/wp/v2/posts?page=3',
  ],
  ['a link in a JSON envelope', '/api', '{"data":[],"links":{"next":"/api?cursor=9"}}', '/api?cursor=9'],
  ['a WordPress feed', '/feed/', renderRss('<generator>WordPress</generator>'), '/feed/?paged=2'],
  ['a paged feed', '/rss', renderRss('<atom:link rel="next" href="/rss/2"/>'), '/rss/2'],
])('finds the next page from %s', (_, path, content, expectedPath) => {
  expect(findNextPageUrl(createResource(content, path))).toBe(ORIGIN + expectedPath);
});

test.each([
  [
    'the last page',
    '/d?page=2',
    '<a href="?page=1">1</a><b class="active">2</b><a href="?page=2">Sonraki</a>',
  ],
  [
    'a calendar widget',
    '/d',
    '<div class="calendar"><a href="/2027/03/02">2</a><a href="/2027/04">›</a></div>',
  ],
  ['a link to another site', '/d', '<a class="next" href="https://sosyal.example/tkf"></a>'],
  ['an empty page of posts', '/wp-json/wp/v2/posts?page=3', '[]'],
  ['an API without paging', '/api', '[{"name":"Kış kampı"}]'],
  ['a feed without paging', '/rss', renderRss('')],
])('finds no next page for %s', (_, path, content) => {
  expect(findNextPageUrl(createResource(content, path))).toBeUndefined();
});
