import { getLocalDate } from '../content/dates';
import { COACH_NOTICES } from '../content/templates/coachNotices';
import { COMPETITION_NEWS } from '../content/templates/competitionNews';
import { FEDERATION_NEWS } from '../content/templates/federationNews';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { REFEREE_NOTICES } from '../content/templates/refereeNotices';
import { getCyclicElement } from '../random';
import type { SiteState } from '../SiteState';
import { getEventVariables } from './itemVariables';

export const NEWS_TEMPLATES = [...COMPETITION_NEWS, ...FEDERATION_NEWS];
export const COACH_TEMPLATES: ItemTemplate[] = Object.values(COACH_NOTICES);
export const REFEREE_TEMPLATES: ItemTemplate[] = Object.values(REFEREE_NOTICES);
export const ALL_TEMPLATES = [...NEWS_TEMPLATES, ...COACH_TEMPLATES, ...REFEREE_TEMPLATES];

/** Returns the first of the least used `candidates` that suit the sport and its calendar at `publishedAt`. */
export function selectTemplate(site: SiteState, candidates: ItemTemplate[], publishedAt: Date): ItemTemplate {
  const missingNames = Object.entries(getEventVariables(site, getLocalDate(publishedAt)))
    .filter(([, value]) => value === undefined)
    .map(([name]) => name);
  const suitableCandidates = candidates
    .filter(({ sportKinds }) => sportKinds?.includes(site.sport.kind) ?? true)
    .filter(({ title, body }) => !missingNames.some((name) => (title + body).includes(`{${name}`)))
    .map((template) => ({
      template,
      useCount: site.items.filter((item) => item.template === template).length,
    }))
    .sort((left, right) => left.useCount - right.useCount);
  return getCyclicElement(suitableCandidates, 0).template;
}
