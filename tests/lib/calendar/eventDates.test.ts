import { describe, expect, test, vi } from 'vitest';
import { countDaysBetween, shiftDate } from '../../../domain/isoDates';
import { formatEventDates } from '../../../lib/calendar/eventDates';
import { formatFullDate } from '../../../lib/calendar/localDates';
import { createI18n } from '../../../lib/i18n/createI18n';
import { createFormatters } from '../../../lib/i18n/formatters';
import { installPlannerClock } from '../../support/plannerSetup';

const formatters = createFormatters((await createI18n('tr')).t, 'tr');

installPlannerClock();

// Santiago's daylight saving time starts at midnight, so one of its days has no 00:00.
describe.each(['Europe/Istanbul', 'Europe/Berlin', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s',
  (timeZone) => {
    test.each([
      ['2027-03-27', '2027-03-27', '27 Mart'],
      ['2027-03-05', '2027-03-07', '5–7 Mart'],
      ['2027-04-30', '2027-05-02', '30 Nisan – 2 Mayıs'],
      ['2027-12-28', '2028-01-03', '28 Aralık 2027 – 3 Ocak 2028'],
      ['2028-03-05', '2028-03-07', '5–7 Mart 2028'],
    ])('formats %s to %s as "%s" in 2027', (startDate, endDate, expected) => {
      vi.stubEnv('TZ', timeZone);

      expect(formatEventDates({ startDate, endDate }, formatters, 2027)).toBe(expected);
    });

    test('names the weekday of a full date', () => {
      vi.stubEnv('TZ', timeZone);

      expect(formatFullDate('2027-04-15', formatters)).toBe('15 Nisan 2027 Perşembe');
    });

    test('day arithmetic agrees with UTC for every day of two years', () => {
      vi.stubEnv('TZ', timeZone);
      const dayCounts = Array.from({ length: 731 }, (_, index) => index);
      const expectedDates = dayCounts.map((dayCount) =>
        new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10),
      );

      expect(dayCounts.map((dayCount) => shiftDate('2027-01-01', dayCount))).toEqual(expectedDates);
      expect(expectedDates.map((date) => countDaysBetween('2027-01-01', date))).toEqual(dayCounts);
    });
  },
);
