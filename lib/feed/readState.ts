import { subDays } from 'date-fns';
import { z } from 'zod';
import type { Announcement } from '../../domain/announcement';
import type { StoreDefinition } from '../storage/persistedStore';

const UNREAD_DAY_COUNT = 7;
/** Only recent announcements can be unread, so older ids can be dropped. */
const MAX_READ_ID_COUNT = 2000;

export const READ_IDS_STORE: StoreDefinition<string[]> = {
  key: 'readAnnouncementIds',
  version: 1,
  schema: z.array(z.string()),
  initialState: [],
};

export function addReadId(readIds: string[], announcementId: string): string[] {
  return readIds.includes(announcementId)
    ? readIds
    : [announcementId, ...readIds].slice(0, MAX_READ_ID_COUNT);
}

export function createUnreadPredicate(readIds: string[], now: Date): (announcement: Announcement) => boolean {
  const unreadSince = subDays(now, UNREAD_DAY_COUNT).toISOString();
  return ({ id, publishedAt, isDateUnknown }) =>
    publishedAt >= unreadSince && !isDateUnknown && !readIds.includes(id);
}
