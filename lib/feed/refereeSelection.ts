import { REFEREE_TOPICS, type Announcement } from '../../domain/announcement';
import { createFilterPredicate } from './feedSelection';

export const REFEREE_VIEWS = ['all', ...REFEREE_TOPICS] as const;
export type RefereeView = (typeof REFEREE_VIEWS)[number];

/** An empty `federationIds` selects every federation. */
export function selectRefereeAnnouncements(
  announcements: readonly Announcement[],
  view: RefereeView,
  federationIds: readonly string[],
): Announcement[] {
  const matches = announcements.filter(createFilterPredicate({ categories: ['referee'], federationIds }));
  return view === 'all' ? matches : matches.filter(({ refereeTopic = 'other' }) => refereeTopic === view);
}
