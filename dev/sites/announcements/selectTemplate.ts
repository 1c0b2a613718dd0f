import { getIstanbulDate } from '../../../domain/isoDates';
import { COACH_NOTICES } from '../content/templates/coachNotices';
import { COMPETITION_NEWS } from '../content/templates/competitionNews';
import { FEDERATION_NEWS } from '../content/templates/federationNews';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { REFEREE_NOTICES } from '../content/templates/refereeNotices';
import type { SiteState } from '../SiteState';
import { getEventVariables } from './itemVariables';

const EVENT_PLACEHOLDER_PATTERN = /\{(nextEvent|lastEvent)/;

export const NEWS_TEMPLATES = [...COMPETITION_NEWS, ...FEDERATION_NEWS];
export const COACH_TEMPLATES: ItemTemplate[] = Object.values(COACH_NOTICES);
export const REFEREE_TEMPLATES: ItemTemplate[] = Object.values(REFEREE_NOTICES);
export const ALL_TEMPLATES = [...NEWS_TEMPLATES, ...COACH_TEMPLATES, ...REFEREE_TEMPLATES];

/** True when `template` suits the sport, and the calendar has the events that it mentions. */
export function isTemplateSuitable(site: SiteState, template: ItemTemplate, publishedAt: Date): boolean {
  const { title, body, sportKinds } = template;
  if (sportKinds && !sportKinds.includes(site.sport.kind)) return false;
  const eventVariableName = EVENT_PLACEHOLDER_PATTERN.exec(title + body)?.[1];
  return (
    !eventVariableName ||
    getEventVariables(site, getIstanbulDate(publishedAt))[eventVariableName] !== undefined
  );
}

/** Returns the first of the suitable `candidates` that the site has used least. */
export function selectTemplate(site: SiteState, candidates: ItemTemplate[], publishedAt: Date): ItemTemplate {
  const selection = candidates
    .map((template) => ({
      template,
      useCount: site.items.filter((item) => item.template === template).length,
    }))
    .sort((left, right) => left.useCount - right.useCount)
    .find(({ template }) => isTemplateSuitable(site, template, publishedAt));
  if (!selection) throw new RangeError(`No candidate template suits federationId=${site.federation.id}`);
  return selection.template;
}
