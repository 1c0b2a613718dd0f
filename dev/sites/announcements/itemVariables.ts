import { shiftDate } from '../../../domain/isoDates';
import type { IsoDate } from '../../../domain/primitives';
import type { SiteEvent } from '../calendar/generateEvents';
import { formatDateRange, formatDayAndMonth, getDateParts } from '../content/dates';
import { createPersonName } from '../content/personNames';
import type { TemplateVariables } from '../content/templateText';
import type { Random } from '../random';
import type { SiteState } from '../SiteState';

/** Day offsets from the publication date within which an event is news. */
const NEXT_EVENT_WINDOW = { min: 10, max: 60 };
const LAST_EVENT_WINDOW = { min: -7, max: -1 };

/** One-day events are left out, because the templates use the plural "tarihlerinde". */
function findCompetition(
  { events }: SiteState,
  dateField: 'startDate' | 'endDate',
  date: IsoDate,
  window: { min: number; max: number },
): SiteEvent | undefined {
  const [firstDate, lastDate] = [shiftDate(date, window.min), shiftDate(date, window.max)];
  return events
    .filter((event) => event.isCompetition && !event.isCancelled && event.startDate !== event.endDate)
    .find((event) => event[dateField] >= firstDate && event[dateField] <= lastDate);
}

export function findNextEvent(site: SiteState, publicationDate: IsoDate): SiteEvent | undefined {
  return findCompetition(site, 'startDate', publicationDate, NEXT_EVENT_WINDOW);
}

/** Ties news to the site's calendar. A value is `undefined` when no event is near `publicationDate`. */
export function getEventVariables(site: SiteState, publicationDate: IsoDate): TemplateVariables {
  const nextEvent = findNextEvent(site, publicationDate);
  const lastEvent = findCompetition(site, 'endDate', publicationDate, LAST_EVENT_WINDOW);
  return {
    nextEvent: nextEvent?.name,
    nextCity: nextEvent?.place,
    nextDates: nextEvent && formatDateRange(nextEvent.startDate, nextEvent.endDate),
    lastEvent: lastEvent?.name,
    lastCity: lastEvent?.place,
  };
}

/** `activityDate` is the first day of the course, seminar or camp that the item announces. */
export function createItemVariables(
  { federation, sport }: SiteState,
  activityDate: IsoDate,
  random: Random,
): TemplateVariables {
  const [city, otherCity] = random.shuffleElements(sport.cities);
  return {
    branch: federation.branchName,
    discipline: random.pickElement(sport.disciplines).toLocaleLowerCase('tr'),
    ageGroup: random.pickElement(sport.ageGroups),
    city,
    otherCity,
    venue: sport.venue,
    foreignCity: random.pickElement([
      'Bakü',
      'Belgrad',
      'Budapeşte',
      'Lizbon',
      'Münih',
      'Prag',
      'Riga',
      'Roma',
      'Taşkent',
      'Tiflis',
      'Üsküp',
      'Varşova',
    ]),
    woman: createPersonName(random, 'woman'),
    man: createPersonName(random, 'man'),
    year: getDateParts(activityDate).year,
    startDay: formatDayAndMonth(activityDate),
    dates: formatDateRange(activityDate, shiftDate(activityDate, random.getInteger(1, 2))),
    courseDates: formatDateRange(activityDate, shiftDate(activityDate, random.getInteger(4, 6))),
    athleteCount: random.getInteger(140, 680),
    clubCount: 4 * random.getInteger(5, 12),
    provinceCount: random.getInteger(14, 46),
    countryCount: random.getInteger(12, 38),
    squadSize: random.getInteger(14, 28),
    quota: 5 * random.getInteger(5, 10),
    fee: (250 * random.getInteger(12, 28)).toLocaleString('tr'),
  };
}
