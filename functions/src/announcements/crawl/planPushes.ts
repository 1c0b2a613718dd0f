import { differenceInHours } from 'date-fns/differenceInHours';
import { getCategories } from '../../../../domain/announcement';
import type { Federation } from '../../../../domain/federation';
import type { Timestamp } from '../../../../domain/primitives';
import type { PushRequest } from '../../notifications/pushRequest';
import { isDeadlineOpen } from './rechecks/recheckSchedule';
import type { ItemChange } from './state/itemRepository';
import type { StoredItem } from './state/storedItem';

type AnnouncementRecord = StoredItem['announcement'];

export interface PlannedPush {
  /** The announcement whose commit must include the request. */
  announcementId: string;
  request: PushRequest;
}

const PUSH_WINDOW_HOURS = 72;
const MAX_SINGLE_GENERAL_COUNT = 3;

const deadlineFormat = new Intl.DateTimeFormat('tr', { dateStyle: 'long', timeZone: 'UTC' });

export function isWithinPushWindow(time: Timestamp, now: Date): boolean {
  return differenceInHours(now, time) < PUSH_WINDOW_HOURS;
}

function planSinglePush(announcement: AnnouncementRecord, federation: Federation): PlannedPush {
  const { id: announcementId, federationId } = announcement;
  return {
    announcementId,
    request: {
      id: `new-${announcementId}`,
      federationId,
      topics: getCategories(announcement),
      title: federation.name,
      body: announcement.title,
      target: { type: 'announcement', announcementId },
    },
  };
}

/** `announcements` are oldest first. The oldest gives the digest's id, so a later item cannot change it. */
function planGeneralPushes(announcements: AnnouncementRecord[], federation: Federation): PlannedPush[] {
  const [oldest] = announcements;
  const newest = announcements.at(-1);
  if (!oldest || !newest || announcements.length <= MAX_SINGLE_GENERAL_COUNT) {
    return announcements.map((announcement) => planSinglePush(announcement, federation));
  }
  const request: PushRequest = {
    id: `digest-${oldest.id}`,
    federationId: federation.id,
    topics: ['general'],
    title: federation.name,
    body: `${announcements.length} yeni duyuru yayımlandı. En yenisi: ${newest.title}`,
    target: { type: 'digest', federationId: federation.id },
  };
  return [{ announcementId: oldest.id, request }];
}

/** An extension that reopens a closed application counts too. */
function planDeadlinePush(
  { previous, current }: ItemChange,
  federation: Federation,
  now: Date,
): PlannedPush[] {
  const { id, title, deadline, revisedAt } = current.announcement;
  const previousDeadline = previous?.announcement.deadline;
  if (revisedAt !== now.toISOString() || !deadline || !previousDeadline || deadline === previousDeadline)
    return [];
  if (!isDeadlineOpen(previousDeadline, now) && !isDeadlineOpen(deadline, now)) return [];

  const { request } = planSinglePush(current.announcement, federation);
  const body = `Son başvuru tarihi ${deadlineFormat.format(new Date(deadline))} olarak değişti: ${title}`;
  return [
    {
      announcementId: id,
      request: { ...request, id: `deadline-${id}-${previousDeadline}-${deadline}`, body },
    },
  ];
}

/** Returns the pushes for the new items in `pushableIds` and for deadlines that a revision moved. */
export function planPushes(
  changes: readonly ItemChange[],
  pushableIds: ReadonlySet<string>,
  federation: Federation,
  now: Date,
): PlannedPush[] {
  const newAnnouncements = changes
    .map(({ current }) => current.announcement)
    .filter(({ id }) => pushableIds.has(id))
    .reverse()
    .sort((left, right) => left.publishedAt.localeCompare(right.publishedAt));
  const isGeneral = (announcement: AnnouncementRecord) =>
    getCategories(announcement).every((category) => category === 'general');

  return [
    ...planGeneralPushes(newAnnouncements.filter(isGeneral), federation),
    ...newAnnouncements
      .filter((announcement) => !isGeneral(announcement))
      .map((announcement) => planSinglePush(announcement, federation)),
    ...changes.flatMap((change) => planDeadlinePush(change, federation, now)),
  ];
}
