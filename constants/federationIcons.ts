import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Tone } from './theme';

interface FederationIcon {
  glyph: keyof typeof MaterialCommunityIcons.glyphMap;
  tone: Tone;
}

/** For a federation that the server adds after this release. */
export const DEFAULT_FEDERATION_ICON: FederationIcon = { glyph: 'trophy', tone: 'general' };

const FEDERATION_ICONS: Record<string, FederationIcon> = {
  aticilik: { glyph: 'target', tone: 'danger' },
  atletizm: { glyph: 'run-fast', tone: 'orange' },
  badminton: { glyph: 'badminton', tone: 'seminar' },
  basketbol: { glyph: 'basketball', tone: 'orange' },
  'bedensel-engelliler': { glyph: 'wheelchair-accessibility', tone: 'course' },
  bilardo: { glyph: 'billiards', tone: 'success' },
  binicilik: { glyph: 'horse-human', tone: 'orange' },
  bisiklet: { glyph: 'bike', tone: 'success' },
  'bocce-bowling-dart': { glyph: 'bowling', tone: 'level' },
  boks: { glyph: 'boxing-glove', tone: 'danger' },
  bric: { glyph: 'cards-playing', tone: 'referee' },
  'buz-hokeyi': { glyph: 'hockey-puck', tone: 'course' },
  'buz-pateni': { glyph: 'skate', tone: 'teal' },
  cimnastik: { glyph: 'gymnastics', tone: 'level' },
  curling: { glyph: 'curling', tone: 'course' },
  dagcilik: { glyph: 'image-filter-hdr', tone: 'success' },
  'dans-sporlari': { glyph: 'dance-ballroom', tone: 'referee' },
  'e-spor': { glyph: 'gamepad-variant', tone: 'level' },
  eskrim: { glyph: 'fencing', tone: 'teal' },
  futbol: { glyph: 'soccer', tone: 'success' },
  'geleneksel-atli-spor-dallari': { glyph: 'horse-variant', tone: 'accentText' },
  'geleneksel-guresler': { glyph: 'kabaddi', tone: 'seminar' },
  'geleneksel-spor-dallari': { glyph: 'horseshoe', tone: 'orange' },
  'geleneksel-turk-okculuk': { glyph: 'bullseye-arrow', tone: 'danger' },
  'gelismekte-olan-spor-branslari': { glyph: 'trending-up', tone: 'teal' },
  golf: { glyph: 'golf', tone: 'success' },
  'gorme-engelliler': { glyph: 'braille', tone: 'level' },
  gures: { glyph: 'kabaddi', tone: 'danger' },
  'halk-oyunlari': { glyph: 'human-female-dance', tone: 'referee' },
  halter: { glyph: 'weight-lifter', tone: 'accentText' },
  'hava-sporlari': { glyph: 'paragliding', tone: 'course' },
  hentbol: { glyph: 'handball', tone: 'orange' },
  'herkes-icin-spor': { glyph: 'account-group', tone: 'seminar' },
  hokey: { glyph: 'hockey-sticks', tone: 'teal' },
  'isitme-engelliler': { glyph: 'ear-hearing', tone: 'level' },
  izcilik: { glyph: 'tent', tone: 'success' },
  judo: { glyph: 'kabaddi', tone: 'course' },
  kano: { glyph: 'kayaking', tone: 'teal' },
  karate: { glyph: 'karate', tone: 'danger' },
  kayak: { glyph: 'ski', tone: 'course' },
  kaykay: { glyph: 'skateboarding', tone: 'referee' },
  'kick-boks': { glyph: 'mixed-martial-arts', tone: 'orange' },
  kizak: { glyph: 'sledding', tone: 'teal' },
  kurek: { glyph: 'rowing', tone: 'course' },
  'masa-tenisi': { glyph: 'table-tennis', tone: 'danger' },
  'modern-pentatlon': { glyph: 'pentagon-outline', tone: 'accentText' },
  motosiklet: { glyph: 'motorbike', tone: 'orange' },
  muaythai: { glyph: 'boxing-glove', tone: 'referee' },
  okculuk: { glyph: 'bow-arrow', tone: 'teal' },
  oryantiring: { glyph: 'compass', tone: 'orange' },
  'otomobil-sporlari': { glyph: 'flag-checkered', tone: 'danger' },
  'ozel-sporcular': { glyph: 'medal', tone: 'accentText' },
  ragbi: { glyph: 'rugby', tone: 'seminar' },
  satranc: { glyph: 'chess-knight', tone: 'level' },
  'sualti-sporlari': { glyph: 'diving-scuba', tone: 'teal' },
  sutopu: { glyph: 'water-polo', tone: 'course' },
  taekwondo: { glyph: 'karate', tone: 'level' },
  tenis: { glyph: 'tennis', tone: 'seminar' },
  triatlon: { glyph: 'bike-fast', tone: 'teal' },
  'universite-sporlari': { glyph: 'school', tone: 'level' },
  voleybol: { glyph: 'volleyball', tone: 'accentText' },
  'vucut-gelistirme-fitness': { glyph: 'dumbbell', tone: 'orange' },
  'wushu-kung-fu': { glyph: 'yin-yang', tone: 'danger' },
  yelken: { glyph: 'sail-boat', tone: 'teal' },
  yuzme: { glyph: 'swim', tone: 'course' },
};

export function getFederationIcon(federationId: string): FederationIcon {
  return FEDERATION_ICONS[federationId] ?? DEFAULT_FEDERATION_ICON;
}
