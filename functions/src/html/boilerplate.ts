import { isTag, type Element } from 'domhandler';
import { foldAligned } from '../text/alignedFolding';
import { findClosest, getElementNames, getParentElement, memoizeByElement } from './dom';
import { getInlineText } from './text';
import { getTextStatistics } from './textStatistics';

/** In order of distance from the page's own content. `navigation` includes headers, footers and dialogs. */
const REGIONS = ['content', 'slider', 'sidebar', 'navigation'] as const;
export type Region = (typeof REGIONS)[number];

interface RegionRule {
  region: Region;
  tags: string[];
  roles: string[];
  namePattern: RegExp;
}

const REGION_RULES: RegionRule[] = [
  {
    region: 'navigation',
    tags: ['nav'],
    roles: ['navigation', 'menu', 'menubar', 'banner', 'contentinfo', 'search'],
    namePattern:
      /menu|\bnav(bar|igation)?\b|crumb|pagination|\bpager\b|pagenav|\btop-?bar\b|masthead|copyright|off-?canvas(?!-(wrap|content))|hizli-?(erisim|link)|quick-?(links|access)/,
  },
  {
    region: 'navigation',
    tags: ['dialog'],
    roles: ['dialog', 'alertdialog'],
    namePattern:
      /modal|pop-?up|dialog|cookie|cerez|consent|accessibility|erisilebilirlik|newsletter|\bdonat|\bbagis\b/,
  },
  {
    region: 'sidebar',
    tags: ['aside'],
    roles: ['complementary'],
    namePattern:
      /side-?bar|\bwidget-area|related|\bbenzer|\b(diger|ilgili|other)-?(haber|duyuru|icerik|news|post)|\bpopul[ae]r|\bcomments?\b|\byorumlar\b/,
  },
  {
    region: 'slider',
    tags: ['marquee'],
    roles: ['marquee'],
    namePattern: /slider|carousel|swiper|slick|\bticker|marquee|manset/,
  },
];

/** The header or footer of a component, as in `card-header`, belongs to the content. */
const COMPONENT_NAME_PATTERN =
  /(card|entry|post|panel|accordion|content|icerik|article|news|haber|duyuru|announcement|detail|detay|section|box|item|list|blog|single|table|tab|widget|title|inner)s?-*(header|footer)|page-?header/;

const ATTACHMENT_HEADING_PATTERN =
  /^((duyuru |haber )?ekler|(ekli|ek|ilgili) (dosya|belge|dokuman)|dosyalar|attachments)/;

export const MIN_MENU_LINK_COUNT = 4;

const NARROW_COLUMN_PATTERN = /\bcol-((sm|md|lg|xl|span)-)?[2-4]\b/;
const WIDE_COLUMN_PATTERN = /\bcol-((sm|md|lg|xl|span)-)?(8|9|10)\b/;

const hasWideColumn = memoizeByElement((row) =>
  row.children.some((child) => isTag(child) && WIDE_COLUMN_PATTERN.test(child.attribs.class ?? '')),
);

/** A narrow grid column of links beside a wide column. */
function isSideColumn(element: Element, names: string): boolean {
  if (!NARROW_COLUMN_PATTERN.test(names) || WIDE_COLUMN_PATTERN.test(names)) return false;
  const row = getParentElement(element);
  return row !== undefined && hasWideColumn(row) && getTextStatistics(element).pageLinkCount > 1;
}

/** A site's header links at least to the home page, and has a menu when it stands within `<main>`. */
function isSiteHeader(element: Element): boolean {
  if (getParentElement(element)?.name === 'body') return true;
  const isWithinMain = findClosest(element, ({ name }) => name === 'main') !== undefined;
  return getTextStatistics(element).pageLinkCount >= (isWithinMain ? MIN_MENU_LINK_COUNT : 1);
}

function isSiteHeaderOrFooter(element: Element, names: string): boolean {
  const isHeader = element.name === 'header' || names.includes('header');
  const isFooter = element.name === 'footer' || names.includes('footer');
  if (!(isHeader || isFooter) || COMPONENT_NAME_PATTERN.test(names)) return false;
  if (findClosest(element, ({ name }) => name === 'article')) return false;
  return isFooter || isSiteHeader(element);
}

/** Themes put names such as `right-sidebar` or `header-fixed` on an element that wraps the content too. */
function isLayoutWrapper(element: Element): boolean {
  const { hasMainElement, hasArticleMarkup, plainTextLength, pageLinkCount } = getTextStatistics(element);
  const body = findClosest(element, ({ name }) => name === 'body');
  if (hasMainElement || !body) return hasMainElement;
  const pageStatistics = getTextStatistics(body);
  const hasAllLinks =
    element.name === 'div' && pageLinkCount > 0 && pageLinkCount === pageStatistics.pageLinkCount;
  if (hasAllLinks && plainTextLength > 0 && plainTextLength === pageStatistics.plainTextLength) return true;
  return hasArticleMarkup && plainTextLength > pageStatistics.plainTextLength / 2;
}

/** Templates put a page's own attachments in a box beside the text. */
function isAttachmentBox(element: Element): boolean {
  const { fileLinkCount, pageLinkCount } = getTextStatistics(element);
  return (
    fileLinkCount > 0 &&
    pageLinkCount === 0 &&
    ATTACHMENT_HEADING_PATTERN.test(foldAligned(getInlineText(element)))
  );
}

function findDeclaredRegion(element: Element): Region | undefined {
  const { name, attribs } = element;
  if (name === 'html' || name === 'body') return undefined;
  const names = getElementNames(element);
  if (isSiteHeaderOrFooter(element, names)) return 'navigation';
  const rule = REGION_RULES.find(
    ({ tags, roles, namePattern }) =>
      tags.includes(name) || roles.includes(attribs.role ?? '') || namePattern.test(names),
  );
  return rule?.region ?? (isSideColumn(element, names) ? 'sidebar' : undefined);
}

/** Classifies `element` by its own markup, whatever its ancestors are. */
export const getOwnRegion = memoizeByElement((element): Region => {
  const region = findDeclaredRegion(element);
  return region && !isLayoutWrapper(element) && !isAttachmentBox(element) ? region : 'content';
});

/** Classifies `element` together with its ancestors. The region farthest from the content wins. */
export const getRegion: (element: Element) => Region = memoizeByElement((element) => {
  const parent = getParentElement(element);
  const parentRegion = parent ? getRegion(parent) : 'content';
  if (parentRegion === 'navigation') return parentRegion;
  const ownRegion = getOwnRegion(element);
  return REGIONS.indexOf(ownRegion) > REGIONS.indexOf(parentRegion) ? ownRegion : parentRegion;
});

/** True inside a site header, menu, footer, dialog or sidebar. */
export function isInsideBoilerplate(element: Element): boolean {
  const region = getRegion(element);
  return region === 'navigation' || region === 'sidebar';
}
