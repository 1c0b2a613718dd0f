import { getIstanbulDate } from '../../domain/isoDates';
import { addInitialItems } from './announcements/addInitialItems';
import { createItemControls } from './announcements/itemControls';
import { createEventControls } from './calendar/eventControls';
import { generateEvents } from './calendar/generateEvents';
import { getSport } from './content/sports/getSport';
import { createDocumentControls } from './documents/documentControls';
import { generateDocuments } from './documents/generateDocuments';
import { createRegistryEntry, type SiteDefinition } from './registry';
import { handleSiteRequest } from './server/handleSiteRequest';
import type { RequestHandler } from './server/httpServer';
import type { Platform } from './siteProfiles';
import type { Availability, SiteContext, SiteState } from './SiteState';

function createSiteState(context: SiteContext): SiteState {
  const site: SiteState = {
    ...context,
    items: [],
    documents: generateDocuments(context),
    events: generateEvents(context),
    availability: 'up',
    migrationCount: 0,
    reorderCount: 0,
    totalRequestCount: 0,
    traffic: { requestCount: 0, byteCount: 0 },
    fileCache: new Map(),
    lastModifiedByEtag: new Map(),
  };
  addInitialItems(site);
  return site;
}

export function createSite(definition: SiteDefinition, seed: number | string, getCurrentTime: () => Date) {
  const sport = getSport(definition.sportId);
  const site = createSiteState({
    ...definition,
    seed,
    sport,
    getCurrentTime,
    startDate: getIstanbulDate(getCurrentTime()),
  });
  const handleRequest: RequestHandler = (url, request) => handleSiteRequest(site, url, request.headers);

  return {
    federationId: definition.federation.id,
    port: definition.port,
    origin: definition.origin,
    /** Describes the site as it started. Like a real registry, it does not follow a CMS migration. */
    entry: createRegistryEntry(definition),
    handleRequest,
    ...createItemControls(site),
    ...createDocumentControls(site),
    ...createEventControls(site),

    getProfile: () => site.profile,
    getAvailability: () => site.availability,
    getTraffic: () => ({ ...site.traffic }),

    setAvailability(availability: Availability): void {
      site.availability = availability;
    },

    /** Changes the URL of every item and listing. The previous URLs answer 404. */
    migrateCms(platform: Platform = site.profile.platform === 'cards' ? 'wordpress' : 'cards'): void {
      site.profile = { ...site.profile, platform };
      site.migrationCount += 1;
    },

    resetTraffic(): void {
      site.traffic = { requestCount: 0, byteCount: 0 };
    },
  };
}

export type SimulatedSite = ReturnType<typeof createSite>;

export function getSiteById(sites: readonly SimulatedSite[], federationId: string): SimulatedSite {
  const site = sites.find((candidate) => candidate.federationId === federationId);
  if (!site) throw new RangeError(`No simulated site has federationId=${federationId}`);
  return site;
}
