import { expect, test } from 'vitest';
import { selectMatchingCourses } from '../../../lib/licence/matchingCourses';
import { buildLicence, REMOVED_AT } from '../../support/plannerRecords';
import { buildAnnouncement } from '../../support/records';

const selectForLevelTwo = (announcements) =>
  selectMatchingCourses(announcements, buildLicence(), '2027-03-01');
const buildSeminar = (overrides = {}) =>
  buildAnnouncement({ category: 'seminar', deadline: '2027-03-20', ...overrides });
const buildLevelCourse = (level: number) =>
  buildAnnouncement({ category: 'level', coachLevels: [level], deadline: '2027-03-05' });

test('ranks open renewal seminars, the next level, other open calls and then closed ones', () => {
  const expected = [
    buildSeminar(),
    buildLevelCourse(3),
    buildLevelCourse(2),
    buildSeminar({ deadline: '2027-02-28' }),
  ];

  expect(selectForLevelTwo(expected.toReversed()).courses).toEqual(expected);
});

test('puts the earlier deadline first within a rank', () => {
  const expected = [buildSeminar({ deadline: '2027-03-01' }), buildSeminar()];

  expect(selectForLevelTwo(expected.toReversed()).courses).toEqual(expected);
});

test('ranks a seminar for other levels after the next level', () => {
  const expected = [buildLevelCourse(3), buildSeminar({ coachLevels: [4, 5] })];

  expect(selectForLevelTwo(expected.toReversed()).courses).toEqual(expected);
});

test('presumes that a seminar without a deadline is open only while it is recent', () => {
  const oldSeminar = buildSeminar({ deadline: undefined, publishedAt: '2027-01-10T08:00:00.000Z' });
  const expected = [buildSeminar({ deadline: undefined }), buildLevelCourse(3), oldSeminar];

  expect(selectForLevelTwo(expected.toReversed()).courses).toEqual(expected);
});

test.each([{ federationId: 'boks' }, { category: 'referee' }, { removedAt: REMOVED_AT }])(
  'leaves out a seminar with %j',
  (overrides) => {
    expect(selectForLevelTwo([buildSeminar(overrides)]).courses).toEqual([]);
  },
);

test('counts only the calls whose deadline is known to be open', () => {
  const seminars = [
    buildSeminar(),
    buildSeminar({ deadline: undefined }),
    buildSeminar({ deadline: '2027-02-28' }),
  ];

  expect(selectForLevelTwo(seminars).openCount).toBe(1);
});
