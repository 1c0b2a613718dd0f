import type { CheerioAPI } from 'cheerio';
import type { SourceSection } from '../announcements/article';
import { getTextKey, getUrlStem } from '../announcements/extraction/titleText';
import { extractLinks, type Link } from '../html/links';
import { getInlineText } from '../html/text';
import { canonicalizeUrl } from './canonicalUrl';

/** A `listing` label names a list of announcements. A `section` label can also lead to a static page. */
export type MenuLinkKind = 'listing' | 'section' | 'documents' | 'calendar';

export interface MenuLink {
  url: string;
  kind: MenuLinkKind;
  section: SourceSection;
}

/** A longer label is the title of an announcement. */
const MAX_LABEL_WORD_COUNT = 6;

/** The first rule that matches the folded label wins. Plural nouns tell an index page from a single item. */
const LABEL_RULES: [MenuLinkKind, RegExp][] = [
  ['listing', /\b(duyurular|haberler|kurslar|seminerler|atamalar|gorevlendirmeler)(i|imiz)?$/],
  ['listing', /^(duyuru|haber|guncel|blog)( arsivi)?$/],
  ['section', /^(egitim|antrenor|hakem)(ler|lik|luk)?( (egitimi|egitimleri|dairesi|kurulu|kosesi|mhg?k))?$/],
  ['section', /^(mhg?k|merkez hakem (ve gozlemci )?(kurulu|komitesi)( mhg?k)?)$/],
  ['documents', /\b(mevzuat(lar)?|talimatlar|yonetmelikler|yonergeler)i?( ve \w+| formlar| \d+)?$/],
  ['documents', /^(talimat|yonetmelik|kurallar|kural kitabi)$|\b(oyun|yarisma|musabaka) kurallari$/],
  [
    'calendar',
    /\b(faaliyet (program|takvim)|(yarisma|etkinlik|turnuva|musabaka) takvim)(i|lari|leri)( \d{4}){0,2}$/,
  ],
  ['calendar', /^(faaliyetler|takvim)$/],
];

/** A page for coaches and referees together is `education`: its titles then decide the audience. */
const SECTION_RULES: [SourceSection, RegExp][] = [
  ['education', /antrenor/],
  ['referee', /hakem|\bmhg?k\b/],
  ['education', /\b(egitim|kurs|seminer)/],
];

function classifyLabel(text: string): MenuLinkKind | undefined {
  const label = getTextKey(text);
  if (label.split(' ').length > MAX_LABEL_WORD_COUNT) return undefined;
  return LABEL_RULES.find(([, pattern]) => pattern.test(label))?.[0];
}

function getParentMenuLabel($: CheerioAPI, { element }: Link): string {
  return getInlineText($(element).parents('li').eq(1).children('a, span, button').first().toArray());
}

export function isSameSite(url: string, pageUrl: string): boolean {
  const { host } = new URL(canonicalizeUrl(url));
  const pageHost = new URL(canonicalizeUrl(pageUrl)).host;
  return host === pageHost || host.endsWith(`.${pageHost}`);
}

/** Returns the section that a listing's URL or menu label names. */
export function getSourceSection(url: string, label = ''): SourceSection {
  const text = getTextKey(`${label} ${url}`);
  return SECTION_RULES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'news';
}

/** Returns the page's links to listings, sections, regulations and calendars of the same site, each once. */
export function findMenuLinks($: CheerioAPI, pageUrl: string): MenuLink[] {
  const linksByUrl = new Map<string, MenuLink>();
  for (const link of extractLinks($, pageUrl)) {
    const { url, text } = link;
    // The last path segment labels a link whose text is an icon or "Tümünü gör".
    const kind = classifyLabel(text) ?? classifyLabel(getUrlStem(url));
    if (!kind || !isSameSite(url, pageUrl) || linksByUrl.has(canonicalizeUrl(url))) continue;
    const section = getSourceSection(url, `${getParentMenuLabel($, link)} ${text}`);
    linksByUrl.set(canonicalizeUrl(url), { url, kind, section });
  }
  linksByUrl.delete(canonicalizeUrl(pageUrl));
  return [...linksByUrl.values()];
}
