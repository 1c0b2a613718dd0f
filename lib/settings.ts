import { z } from 'zod';
import { PUSH_TOPICS } from '../domain/notification';
import { LANGUAGE_SETTINGS } from './i18n/language';
import type { StoreDefinition } from './storage/persistedStore';

export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;

const settingsSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  isPushEnabled: z.boolean(),
  mutedTopics: z.array(z.enum(PUSH_TOPICS)),
});
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: {
    hasFinishedOnboarding: false,
    theme: 'dark',
    language: 'system',
    isPushEnabled: true,
    mutedTopics: [],
  },
};
