import { readAsset, type Route } from '../server/Route';
import type { SiteState } from '../SiteState';
import { renderPage, STYLESHEET_PATH } from './layout';
import { INFORMATION_PAGES } from './navigation';

export const POSTER_PATH = '/dosyalar/gorseller/senlik-afisi.png';

export function listStaticRoutes(site: SiteState): Route[] {
  return [
    {
      path: '/robots.txt',
      render: () => ({ contentType: 'text/plain', body: 'User-agent: *\nDisallow: /yonetim/\n' }),
    },
    { path: STYLESHEET_PATH, render: () => readAsset(new URL('site.css', import.meta.url), 'text/css') },
    { path: POSTER_PATH, render: () => readAsset(new URL('poster.png', import.meta.url), 'image/png') },
    ...INFORMATION_PAGES.map(({ path, text, content }) => ({
      path,
      render: () => renderPage(site, text, `<p>${content}</p>`),
    })),
  ];
}
