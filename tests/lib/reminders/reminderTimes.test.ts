import { describe, expect, test, vi } from 'vitest';
import { listReminders, selectPendingReminders } from '../../../lib/reminders/reminderList';
import { getDeadlineWarning, getEarliestReminderDate } from '../../../lib/reminders/reminderTimes';
import { buildLicence } from '../../support/plannerRecords';
import { installPlannerClock } from '../../support/plannerSetup';

installPlannerClock();

test.each([
  ['Europe/Istanbul', ['2027-03-16T06:00:00.000Z', '2027-04-08T06:00:00.000Z', '2027-04-14T06:00:00.000Z']],
  ['Europe/Berlin', ['2027-03-16T08:00:00.000Z', '2027-04-08T07:00:00.000Z', '2027-04-14T07:00:00.000Z']],
  ['Pacific/Auckland', ['2027-03-15T20:00:00.000Z', '2027-04-07T21:00:00.000Z', '2027-04-13T21:00:00.000Z']],
])('licence reminders fire at 09:00 in %s, before and after a clock change', (timeZone, expectedTimes) => {
  vi.stubEnv('TZ', timeZone);

  const reminders = selectPendingReminders(listReminders([], buildLicence()), new Date());

  expect(reminders.map(({ fireAt }) => fireAt)).toEqual(expectedTimes);
});

test.each([
  ['2027-03-29', '2027-03-28T07:00:00.000Z'],
  ['2027-11-01', '2027-10-31T08:00:00.000Z'],
])(
  'the day before %s has a clock change in Berlin, and its reminder is at 09:00',
  (expiryDate, expectedTime) => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(listReminders([], buildLicence({ expiryDate })).at(-1).fireAt).toBe(expectedTime);
  },
);

describe.each(['Europe/Istanbul', 'Europe/Berlin'])('in %s', (timeZone) => {
  test.each([
    ['00:00', '2027-03-28'],
    ['08:59', '2027-03-28'],
    ['09:00', '2027-03-29'],
    ['23:59', '2027-03-29'],
  ])('at %s on 28 March the earliest reminder day is %s', (time, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(getEarliestReminderDate(new Date(`2027-03-28T${time}`))).toBe(expected);
  });
});

test.each([
  { time: '08:00', deadline: '2027-03-01', date: '2027-03-01', expected: undefined },
  { time: '09:41', deadline: '2027-03-01', date: '2027-03-02', expected: 'today' },
  { time: '09:41', deadline: '2027-02-28', date: '2027-03-02', expected: 'closed' },
  { time: '09:41', deadline: '2027-03-04', date: '2027-03-04', expected: undefined },
  { time: '09:41', deadline: '2027-03-04', date: '2027-03-05', expected: 'late' },
])(
  'at $time on 1 March, a reminder on $date for $deadline has the warning $expected',
  ({ time, deadline, date, expected }) => {
    expect(getDeadlineWarning(deadline, date, new Date(`2027-03-01T${time}`))).toBe(expected);
  },
);
