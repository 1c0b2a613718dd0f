export const LANGUAGE_SETTINGS = ['system', 'tr', 'en'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, 'system'>;

export function resolveLanguage(setting: LanguageSetting, deviceLanguageCode: string | null): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCode === null || deviceLanguageCode === 'tr' ? 'tr' : 'en';
}
