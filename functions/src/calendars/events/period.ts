import { getIsoYear } from '../../../../domain/isoDates';
import type { IsoDate } from '../../../../domain/primitives';
import { findDateMentions, maskDateMentions } from '../../text/dateMentions';

/** The year of a programme, or the two years of its season. */
export interface Period {
  firstYear: number;
  lastYear: number;
}

const YEAR_OR_SEASON = /(?<![\d%])(?<firstYear>20[2-9]\d)(?: ?[-–/_ ] ?(?:20)?(?<lastYear>\d\d))?(?!\d)/;
const SEASON_START_MONTH = 7;
const MAX_MONTH_GAP = 2;

/** Finds "2027", "2026-2027" or "2026/27". The year of a full date, such as that of a revision, does not count. */
export function findPeriod(text: string): Period | undefined {
  const undatedText = maskDateMentions(text, findDateMentions(text));
  const groups = YEAR_OR_SEASON.exec(undatedText)?.groups;
  if (!groups) return undefined;
  const firstYear = Number(groups.firstYear);
  const isSeason = Number(groups.lastYear) === (firstYear + 1) % 100;
  return { firstYear, lastYear: isSeason ? firstYear + 1 : firstYear };
}

/**
 * Returns the year in which `month` falls in `period`. A season can have a summer month at either end, so a row
 * that closely follows the previous row stays in its year.
 */
export function getYearInPeriod(
  month: number,
  { firstYear, lastYear }: Period,
  previousDate?: IsoDate,
): number {
  if (previousDate && getIsoYear(previousDate) === lastYear) {
    const monthGap = month - Number(previousDate.slice(5, 7));
    if (monthGap >= 0 && monthGap <= MAX_MONTH_GAP) return lastYear;
  }
  return month >= SEASON_START_MONTH ? firstYear : lastYear;
}
