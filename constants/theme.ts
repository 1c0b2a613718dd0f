const DARK_COLORS = {
  background: '#04101c',
  surface: '#122a36',
  surfaceRaised: '#1c3a47',
  tabBar: '#091826',
  sheet: '#091826',
  divider: '#23424f',
  backdrop: '#000000a6',
  switchThumb: '#f5f8fb',
  text: '#f5f8fb',
  textSecondary: '#c6d2dd',
  textMuted: '#9aacba',
  accent: '#f7a61b',
  onAccent: '#06101a',
  accentText: '#f7a61b',
  course: '#4cc3fa',
  seminar: '#a8e04a',
  level: '#bfa8ff',
  referee: '#ff94b8',
  general: '#b4c3cf',
  success: '#5fdc9b',
  danger: '#ff8f85',
  teal: '#4adbc8',
  orange: '#ffa463',
};
export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#eef2f5',
  surface: '#ffffff',
  surfaceRaised: '#e6ecf1',
  tabBar: '#ffffff',
  sheet: '#eef2f5',
  divider: '#d3dce4',
  backdrop: '#04101c80',
  switchThumb: '#ffffff',
  text: '#0b1b28',
  textSecondary: '#364a5a',
  textMuted: '#526575',
  accent: '#f7a61b',
  onAccent: '#06101a',
  accentText: '#8a5200',
  course: '#075f91',
  seminar: '#3d6608',
  level: '#6034c4',
  referee: '#ad1a55',
  general: '#485b6b',
  success: '#0d6b3f',
  danger: '#b0261b',
  teal: '#08665c',
  orange: '#973f06',
};

export const THEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ThemeName = keyof typeof THEME_COLORS;

/** The colours that chips and icon tiles draw on their own tint. */
export const TONES = [
  'accentText',
  'course',
  'seminar',
  'level',
  'referee',
  'general',
  'success',
  'danger',
  'teal',
  'orange',
] as const;
export type Tone = (typeof TONES)[number];

const TINT_RATIO = 0.15;

export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the opaque colour of 15% `colorName` over `surface`. */
export function getTint(colors: Colors, colorName: ColorName): string {
  const surfaceChannels = parseColorChannels(colors.surface);
  const hexChannels = parseColorChannels(colors[colorName])
    .map((channel, index) => channel * TINT_RATIO + (surfaceChannels[index] ?? 0) * (1 - TINT_RATIO))
    .map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${hexChannels.join('')}`;
}

export const FONT_FAMILIES = {
  regular: 'Archivo_400Regular',
  semiBold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
  extraBold: 'Archivo_800ExtraBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 58, lineHeight: 64, letterSpacing: -1.5 },
  screenTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 27 },
  cardTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14.5, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14.5, lineHeight: 21 },
  reading: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 25 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  chip: { fontFamily: FONT_FAMILIES.bold, fontSize: 12.5, lineHeight: 16 },
  sectionLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 12.5, lineHeight: 17, letterSpacing: 1 },
  tabLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11.5, lineHeight: 15 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { card: 20, sheet: 28, chip: 8, banner: 14, pill: 999 } as const;
