import type { Announcement } from '../../domain/announcement';
import type { LibraryDocument } from '../../domain/document';
import type { FederationEvent } from '../../domain/event';

let recordCount = 0;

/** Returns a unique id and an `updatedAt` later than that of every record built before. */
function createIdentity(prefix: string) {
  recordCount += 1;
  return {
    id: `${prefix}-${recordCount}`,
    updatedAt: new Date(Date.UTC(2027, 2, 1, 5) + recordCount).toISOString(),
  };
}

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  const identity = createIdentity('announcement');
  return {
    ...identity,
    federationId: 'yuzme',
    title: 'Kış Şampiyonası reglamanı yayımlandı',
    summary: 'Kayıtlar kulüp hesabından yapılacaktır.',
    category: 'general',
    coachLevels: [],
    publishedAt: '2027-03-01T04:40:00.000Z',
    firstSeenAt: '2027-03-01T05:00:00.000Z',
    sourceUrl: `https://federasyon.example/duyuru/${identity.id}`,
    attachments: [],
    contentHash: 'hash-1',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<FederationEvent> = {}): FederationEvent {
  return {
    ...createIdentity('event'),
    federationId: 'yuzme',
    name: 'Türkiye Gençler Kısa Kulvar Şampiyonası',
    startDate: '2027-03-20',
    endDate: '2027-03-22',
    place: 'Trabzon',
    year: 2027,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<LibraryDocument> = {}): LibraryDocument {
  const identity = createIdentity('document');
  return {
    ...identity,
    federationId: 'voleybol',
    title: 'Hakem ve Gözlemci Talimatı',
    kind: 'regulation',
    format: 'pdf',
    fileUrl: `https://federasyon.example/belge/${identity.id}.pdf`,
    contentHash: 'hash-1',
    sizeBytes: 412_000,
    pageCount: 12,
    textStatus: 'available',
    textChunkCount: 1,
    lastCheckedAt: '2027-03-01T01:10:00.000Z',
    ...overrides,
  };
}
