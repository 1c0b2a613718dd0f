import { shiftDate } from '../../../domain/isoDates';
import type { IsoDate } from '../../../domain/primitives';
import { getDateParts } from '../content/dates';
import type { Sport } from '../content/sports/Sport';
import { createRandom, getCyclicElement, type Random } from '../random';
import type { SiteContext } from '../SiteState';

export interface SiteEvent {
  id: string;
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
  place: string;
  /** False for a camp or a seminar. */
  isCompetition: boolean;
  isCancelled: boolean;
}

const SEASON_MONTHS = { winter: [1, 2, 3, 11, 12], summer: [3, 4, 5, 6, 7, 8, 9, 10] };
/** Thursday to Saturday, as `Date.getUTCDay` numbers them. */
const START_WEEKDAYS = [4, 5, 6];
/** Late in the year, the programme continues into the next one, so that upcoming events always exist. */
const MIN_LOOKAHEAD_DAYS = 120;

/** Each inner list is in chronological order. */
function listCompetitionSeries({ kind, disciplines, ageGroups }: Sport, random: Random): string[][] {
  const categories = ageGroups.flatMap((ageGroup) =>
    random
      .shuffleElements(disciplines)
      .slice(0, 2)
      .map((discipline) => `${ageGroup} ${discipline}`),
  );
  switch (kind) {
    case 'team':
      return [
        ...categories.map((category) => [`${category} Grup Maçları`, `${category} Türkiye Finalleri`]),
        ...disciplines.map((discipline) => [
          `${discipline} Türkiye Kupası`,
          `${discipline} Federasyon Kupası`,
        ]),
      ];
    case 'individual':
      return [
        ...categories.map((category) => [`${category} Türkiye Şampiyonası`]),
        ...ageGroups.map((ageGroup) => [`${ageGroup} Anadolu Kupası`]),
        ...disciplines.map((discipline) => [`${discipline} Ligi 1. Etabı`, `${discipline} Ligi Finali`]),
      ];
    case 'community':
      return [
        ...categories.map((category) => [`${category} Buluşması`]),
        ...disciplines.map((discipline) => [`${discipline} Şenliği`, `Ulusal ${discipline} Günleri`]),
      ];
  }
}

function interleaveSeries(series: string[][], random: Random): string[] {
  return series
    .flatMap((names) =>
      names.map((name, index) => ({ name, sortKey: (index + random.getFraction()) / names.length })),
    )
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ name }) => name);
}

function listStartDates(year: number, { season }: Sport): IsoDate[] {
  return Array.from({ length: 364 }, (_, dayIndex) => shiftDate(`${year}-01-02`, dayIndex))
    .filter((date) => START_WEEKDAYS.includes(new Date(date).getUTCDay()))
    .filter((date) => !season || SEASON_MONTHS[season].includes(getDateParts(date).month));
}

export function generateEventsOfYear({ seed, federation, sport }: SiteContext, year: number): SiteEvent[] {
  const random = createRandom(seed, federation.id, 'events', year);
  const trainingNames = [
    'Antrenör Gelişim ve Vize Semineri',
    'Hakem Gelişim Semineri',
    ...sport.ageGroups.map((ageGroup) => `${ageGroup} Gelişim Kampı`),
  ];
  const names = interleaveSeries(
    [...listCompetitionSeries(sport, random), ...trainingNames.map((name) => [name])],
    random,
  );
  const startDates = listStartDates(year, sport);
  return names.map((name, index) => {
    const dateIndex = Math.floor(((index + random.getFraction()) / names.length) * startDates.length);
    const startDate = getCyclicElement(startDates, dateIndex);
    return {
      id: `${year}-${index + 1}`,
      name,
      startDate,
      endDate: shiftDate(startDate, random.pickElement([0, 1, 1, 2, 2, 2, 3, 4])),
      place: random.pickElement(sport.cities),
      isCompetition: !trainingNames.includes(name),
      isCancelled: false,
    };
  });
}

export function generateEvents(site: SiteContext): SiteEvent[] {
  const { year } = getDateParts(site.startDate);
  const lastDate = shiftDate(site.startDate, MIN_LOOKAHEAD_DAYS);
  return [
    ...generateEventsOfYear(site, year),
    ...generateEventsOfYear(site, year + 1).filter(({ startDate }) => startDate <= lastDate),
  ];
}
