import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import type { Federation } from '../../domain/federation';
import type { AnnouncementSource, RegistryEntry } from '../../functions/src/sources/registry';
import { getCyclicElement } from './random';
import { CALENDAR_PATH, DOCUMENT_INDEX_PATHS, getListingPath, getSections, SOURCE_PATHS } from './sitePaths';
import { getDefaultProfile, type SiteProfile } from './siteProfiles';

const MAX_SITE_COUNT = 650;

export interface RegistryOptions {
  host: string;
  /** The control port. The site with index N listens on `port + 1 + N`. */
  port: number;
  /** Sites beyond the bundled federations are copies with the ids `yuzme-2`, `yuzme-3` and so on. */
  siteCount?: number;
  federationIds?: readonly string[];
  profiles?: Record<string, Partial<SiteProfile>>;
}

export interface SiteDefinition {
  federation: Federation;
  /** The id of the bundled federation that this site is, or copies. */
  sportId: string;
  siteIndex: number;
  port: number;
  origin: string;
  profile: SiteProfile;
}

function defineSite(siteIndex: number, options: RegistryOptions): SiteDefinition {
  const original = getCyclicElement(BUNDLED_FEDERATIONS, siteIndex);
  const copyNumber = Math.floor(siteIndex / BUNDLED_FEDERATIONS.length) + 1;
  const id = copyNumber === 1 ? original.id : `${original.id}-${copyNumber}`;
  const port = options.port + 1 + siteIndex;
  const origin = `http://${options.host}:${port}`;
  return {
    federation: original.active ? { ...original, id, sourceUrl: origin } : { ...original, id },
    sportId: original.id,
    siteIndex,
    port,
    origin,
    profile: { ...getDefaultProfile(original.id, siteIndex), ...options.profiles?.[id] },
  };
}

export function defineSites(options: RegistryOptions): SiteDefinition[] {
  const { siteCount = BUNDLED_FEDERATIONS.length, federationIds } = options;
  if (!Number.isInteger(siteCount) || siteCount < 1 || siteCount > MAX_SITE_COUNT)
    throw new RangeError(`siteCount=${siteCount} must be an integer from 1 to ${MAX_SITE_COUNT}`);

  const definitions = Array.from({ length: siteCount }, (_, siteIndex) => defineSite(siteIndex, options));
  if (!federationIds) return definitions;
  return federationIds.map((federationId) => {
    const definition = definitions.find(({ federation }) => federation.id === federationId);
    if (!definition) throw new RangeError(`Unknown federationId=${federationId}`);
    return definition;
  });
}

function getAnnouncementSources({ origin, profile }: SiteDefinition): AnnouncementSource[] {
  switch (profile.platform) {
    case 'wordpress':
      return [
        { format: 'wordpress', url: origin + SOURCE_PATHS.wordpressPosts },
        { format: 'feed', url: origin + SOURCE_PATHS.wordpressFeed },
      ];
    case 'wordpressPlain':
      return [{ format: 'wordpress', url: origin + SOURCE_PATHS.wordpressPlainPosts }];
    case 'rss':
    case 'atom':
      return [{ format: 'feed', url: origin + SOURCE_PATHS[profile.platform] }];
    case 'json': {
      const fieldMapping = {
        title: ['headline'],
        body: ['content'],
        publishedAt: ['publishDate'],
        itemUrlTemplate: `${origin}/haber/{slug}`,
      };
      return [{ format: 'json', url: origin + SOURCE_PATHS.json, fieldMapping }];
    }
    default:
      return getSections(profile).map((section) => ({
        format: profile.platform === 'rendered' ? 'rendered' : 'html',
        url: origin + getListingPath({ profile, migrationCount: 0 }, section),
      }));
  }
}

export function createRegistryEntry(definition: SiteDefinition): RegistryEntry {
  const { federation, origin, profile } = definition;
  if (!federation.active || profile.isHomeUrlOnly)
    return { federation, announcementSources: [], documentUrls: [], calendarUrls: [] };
  return {
    federation,
    announcementSources: getAnnouncementSources(definition),
    documentUrls: Object.values(DOCUMENT_INDEX_PATHS).map((path) => origin + path),
    calendarUrls: [origin + CALENDAR_PATH],
  };
}

/** Returns the registry of the sites that `startSites` serves for the same options. */
export function createSimulatedRegistry(options: RegistryOptions): RegistryEntry[] {
  return defineSites(options).map(createRegistryEntry);
}
