import { subDays } from 'date-fns';
import { expect, test } from 'vitest';
import { getDateOnlyPublication, getDeadlineStatus } from '../../../lib/feed/announcementDates';
import { EMPTY_FILTER, selectFeed } from '../../../lib/feed/feedSelection';
import { buildAnnouncement } from '../../support/records';

const NOW = new Date('2027-03-01T09:41:00+03:00');
const OPTIONS = { filter: EMPTY_FILTER, followedIds: ['yuzme'], now: NOW, maxOtherCount: 100 };

const buildWithAge = (ageDays, overrides = {}) =>
  buildAnnouncement({ publishedAt: subDays(NOW, ageDays).toISOString(), ...overrides });

test('pins a followed federation only within the last 7 days', () => {
  const [recent, older] = [buildWithAge(6), buildWithAge(8)];

  expect(selectFeed([recent, older], OPTIONS)).toEqual({ pinned: [recent], others: [older] });
});

test('finds a pinned announcement beyond the page of other announcements', () => {
  const announcements = [
    buildWithAge(1, { federationId: 'boks' }),
    buildWithAge(2, { federationId: 'boks' }),
    buildWithAge(3),
  ];

  expect(selectFeed(announcements, { ...OPTIONS, maxOtherCount: 1 })).toEqual({
    pinned: [announcements[2]],
    others: [announcements[0]],
  });
});

test('does not pin an announcement whose date is unknown', () => {
  expect(selectFeed([buildWithAge(0, { isDateUnknown: true })], OPTIONS).pinned).toEqual([]);
});

test('leaves out announcements removed at the source', () => {
  expect(selectFeed([buildWithAge(1, { removedAt: NOW.toISOString() })], OPTIONS)).toEqual({
    pinned: [],
    others: [],
  });
});

test.each([
  ['2027-02-28', 'closed'],
  ['2027-03-01', 'today'],
  ['2027-03-04', 'urgent'],
  ['2027-03-05', 'open'],
])('on 1 March a deadline of %s is %s', (deadline, expected) => {
  expect(getDeadlineStatus(deadline, NOW).state).toBe(expected);
});

test('a deadline closes at midnight in Türkiye', () => {
  expect(getDeadlineStatus('2027-03-01', new Date('2027-03-01T21:00:00Z')).state).toBe('closed');
});

test('reads midnight in Türkiye as a date without a time', () => {
  expect(getDateOnlyPublication(buildAnnouncement({ publishedAt: '2027-02-28T21:00:00.000Z' }))).toBe(
    '2027-03-01',
  );
});
