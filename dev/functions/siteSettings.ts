import { z } from 'zod';

/** The environment variable that carries `SiteSettings`, as JSON, to the emulated functions. */
export const SITES_VARIABLE = 'SIMULATED_SITES';

/** The emulator lists the functions in a process without this variable. Only that process uses the defaults. */
const siteSettingsSchema = z.object({
  host: z.string().default('127.0.0.1'),
  port: z.int().default(0),
  federationIds: z.array(z.string()).optional(),
});
export type SiteSettings = z.infer<typeof siteSettingsSchema>;

export function readSiteSettings(): SiteSettings {
  return siteSettingsSchema.parse(JSON.parse(process.env[SITES_VARIABLE] ?? '{}'));
}
