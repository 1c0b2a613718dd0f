import { ATHLETIC_SPORTS } from './athleticSports';
import { COMBAT_SPORTS } from './combatSports';
import { COMMUNITY_SPORTS } from './communitySports';
import { OUTDOOR_SPORTS } from './outdoorSports';
import { PRECISION_SPORTS } from './precisionSports';
import type { Sport } from './Sport';
import { TEAM_SPORTS } from './teamSports';
import { WATER_AND_WINTER_SPORTS } from './waterAndWinterSports';

const SPORTS = {
  ...ATHLETIC_SPORTS,
  ...COMBAT_SPORTS,
  ...COMMUNITY_SPORTS,
  ...OUTDOOR_SPORTS,
  ...PRECISION_SPORTS,
  ...TEAM_SPORTS,
  ...WATER_AND_WINTER_SPORTS,
};

export function getSport(sportId: string): Sport {
  const sport = SPORTS[sportId];
  if (!sport) throw new RangeError(`dev/sites/content/sports has no entry for sportId=${sportId}`);
  return sport;
}
