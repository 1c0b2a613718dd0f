import type { IsoDate } from '../../domain/primitives';
import type { SiteItem } from './announcements/SiteItem';
import type { SiteEvent } from './calendar/generateEvents';
import type { Sport } from './content/sports/Sport';
import type { SiteDocument } from './documents/generateDocuments';
import type { SiteDefinition } from './registry';

export const AVAILABILITIES = ['up', 'down', 'challenge', 'maintenance', 'blocked', 'hanging'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export interface Traffic {
  requestCount: number;
  /** Response body bytes. */
  byteCount: number;
}

/** The inputs from which a site's initial content is generated. */
export interface SiteContext extends SiteDefinition {
  seed: number | string;
  sport: Sport;
  /** The date in Türkiye when the site started. */
  startDate: IsoDate;
  getCurrentTime: () => Date;
}

/** What the controls change and the pages render. */
export interface SiteState extends SiteContext {
  /** Newest first. */
  items: SiteItem[];
  documents: SiteDocument[];
  events: SiteEvent[];
  availability: Availability;
  migrationCount: number;
  reorderCount: number;
  /** Drives view counters and form tokens. Unlike `traffic`, it is never reset. */
  totalRequestCount: number;
  traffic: Traffic;
  fileCache: Map<string, Promise<Buffer>>;
  lastModifiedByEtag: Map<string, string>;
}

export function getRecordById<Entry extends { id: string }>(records: readonly Entry[], id: string): Entry {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RangeError(`Unknown id=${id}`);
  return record;
}
