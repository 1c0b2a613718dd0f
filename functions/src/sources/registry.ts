import { z } from 'zod';
import { BUNDLED_FEDERATIONS } from '../../../domain/bundledFederations';
import type { Federation } from '../../../domain/federation';
import { webUrlSchema } from '../../../domain/primitives';
import registryJson from './registry.json';

/** Each list names the row fields to try, in order. `{field}` in the template takes that field's value. */
const fieldMappingSchema = z.object({
  title: z.array(z.string()),
  body: z.array(z.string()),
  publishedAt: z.array(z.string()),
  itemUrlTemplate: z.string(),
});
export type FieldMapping = z.infer<typeof fieldMappingSchema>;

export const announcementSourceSchema = z.discriminatedUnion('format', [
  z.object({ format: z.enum(['wordpress', 'feed', 'html', 'rendered']), url: webUrlSchema }),
  z.object({ format: z.literal('json'), url: webUrlSchema, fieldMapping: fieldMappingSchema }),
]);
export type AnnouncementSource = z.infer<typeof announcementSourceSchema>;

const federationSourcesSchema = z.object({
  announcementSources: z.array(announcementSourceSchema).default([]),
  documentUrls: z.array(z.url()).default([]),
  calendarUrls: z.array(z.url()).default([]),
});

export interface RegistryEntry extends z.infer<typeof federationSourcesSchema> {
  federation: Federation;
}

export function hasRenderedSource({ announcementSources }: RegistryEntry): boolean {
  return announcementSources.some(({ format }) => format === 'rendered');
}

/** Returns the real federations with their known source URLs. */
export function loadRegistry(): RegistryEntry[] {
  const sourcesByFederationId: Record<string, unknown> = registryJson;
  return BUNDLED_FEDERATIONS.map((federation) => ({
    federation,
    ...federationSourcesSchema.parse(sourcesByFederationId[federation.id] ?? {}),
  }));
}
