import { getCyclicElement } from './random';

export type Platform =
  | 'wordpress'
  | 'wordpressPlain'
  | 'rss'
  | 'atom'
  | 'cards'
  | 'tables'
  | 'json'
  | 'rendered'
  | 'headings'
  | 'pdfLinks';

export const CALENDAR_FORMATS = ['html', 'pdf', 'xlsx', 'xls', 'docx'] as const;
export type CalendarFormat = (typeof CALENDAR_FORMATS)[number];

export interface SiteProfile {
  platform: Platform;
  /** Coach and referee items have listings of their own. */
  hasSections: boolean;
  /** The registry has no source URLs, so the crawler must discover them. */
  isHomeUrlOnly: boolean;
  /** Responses carry ETag and Last-Modified. Other sites have counters and tokens that change per request. */
  hasValidators: boolean;
  calendarFormat: CalendarFormat;
}

const COMMON_PLATFORMS: Platform[] = [
  'cards',
  'wordpress',
  'rss',
  'wordpress',
  'tables',
  'wordpressPlain',
  'cards',
];

const FIXED_PROFILES: Record<string, Partial<SiteProfile>> = {
  atletizm: { platform: 'wordpress' },
  basketbol: { platform: 'cards' },
  bric: { platform: 'pdfLinks' },
  curling: { platform: 'cards', isHomeUrlOnly: true },
  futbol: { platform: 'tables', hasSections: true },
  golf: { platform: 'wordpress', isHomeUrlOnly: true },
  gures: { platform: 'wordpressPlain' },
  hentbol: { platform: 'json' },
  izcilik: { platform: 'headings' },
  judo: { platform: 'rss' },
  kano: { platform: 'atom' },
  ragbi: { platform: 'rss', isHomeUrlOnly: true },
  tenis: { platform: 'rendered' },
  voleybol: { platform: 'cards', hasSections: true },
  yelken: { platform: 'rendered' },
  yuzme: { platform: 'wordpress' },
};

/** The profile does not depend on the seed, so the registry can be computed without generating any content. */
export function getDefaultProfile(sportId: string, siteIndex: number): SiteProfile {
  const fixedProfile = FIXED_PROFILES[sportId];
  const platform = fixedProfile?.platform ?? getCyclicElement(COMMON_PLATFORMS, siteIndex);
  return {
    platform,
    hasSections: (platform === 'cards' || platform === 'tables') && siteIndex % 2 === 0,
    isHomeUrlOnly: false,
    hasValidators: siteIndex % 3 !== 0,
    calendarFormat: getCyclicElement(CALENDAR_FORMATS, siteIndex),
    ...fixedProfile,
  };
}

/** False for the platforms whose static pages never link to an item. */
export function hasItemTeasers({ platform }: SiteProfile): boolean {
  return platform !== 'rendered' && platform !== 'headings';
}
