// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from './language';
import { announcementMessages } from './messages/announcement';
import { calendarMessages } from './messages/calendar';
import { commonMessages } from './messages/common';
import { federationMessages } from './messages/federations';
import { feedMessages } from './messages/feed';
import { libraryMessages } from './messages/library';
import { licenceMessages } from './messages/licence';
import { moreMessages } from './messages/more';
import { onboardingMessages } from './messages/onboarding';
import { paywallMessages } from './messages/paywall';
import { reminderMessages } from './messages/reminder';
import { searchMessages } from './messages/search';
import { settingsMessages } from './messages/settings';
import { viewerMessages } from './messages/viewer';

/** A key's plural form has no suffix; English adds `key_one` where the singular differs. */
const MESSAGES = {
  announcement: announcementMessages,
  calendar: calendarMessages,
  common: commonMessages,
  federations: federationMessages,
  feed: feedMessages,
  library: libraryMessages,
  licence: licenceMessages,
  more: moreMessages,
  onboarding: onboardingMessages,
  paywall: paywallMessages,
  reminder: reminderMessages,
  search: searchMessages,
  settings: settingsMessages,
  viewer: viewerMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof MESSAGES]: (typeof MESSAGES)[Feature]['tr'] } };
  }
}

export function getTranslation(language: Language): object {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([feature, messages]) => [feature, messages[language]]),
  );
}

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    resources: { tr: { translation: getTranslation('tr') }, en: { translation: getTranslation('en') } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return instance;
}
