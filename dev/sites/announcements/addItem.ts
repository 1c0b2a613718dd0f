import { getIstanbulDate, shiftDate } from '../../../domain/isoDates';
import type { IsoDate } from '../../../domain/primitives';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { createSlug, fillPlaceholders, selectAlternatives } from '../content/templateText';
import { createRandom, type Random } from '../random';
import type { SiteState } from '../SiteState';
import { createItemVariables, findNextEvent, getEventVariables } from './itemVariables';
import type { SiteItem } from './SiteItem';

const FIRST_ITEM_ID = 4101;
const EVENT_ENTRY_OFFSET_DAYS = -5;

export interface ItemPlan {
  template: ItemTemplate;
  publishedAt: Date;
  deadline?: IsoDate;
  /** Used verbatim, even when another item has the same title. */
  title?: string;
}

function hasDeadline({ body, layout }: ItemTemplate): boolean {
  return body.includes('{deadline') || layout === 'deadlineTable' || layout === 'deadlinePdf';
}

function selectDeadline(
  site: SiteState,
  { title, body }: ItemTemplate,
  publicationDate: IsoDate,
  random: Random,
): IsoDate {
  const announcedEvent = (title + body).includes('{nextEvent') && findNextEvent(site, publicationDate);
  return announcedEvent
    ? shiftDate(announcedEvent.startDate, EVENT_ENTRY_OFFSET_DAYS)
    : shiftDate(publicationDate, random.getInteger(7, 28));
}

function getUniqueTitle({ items }: SiteState, title: string): string {
  const repeatCount = items.filter(
    (item) => item.title === title || item.title.startsWith(`${title} (`),
  ).length;
  return repeatCount === 0 ? title : `${title} (${repeatCount + 1}. duyuru)`;
}

/** The new item depends only on the seed, the item count, the template and the publication date. */
export function addItem(site: SiteState, plan: ItemPlan): SiteItem {
  const { template, publishedAt } = plan;
  const id = String(FIRST_ITEM_ID + site.items.length);
  const random = createRandom(site.seed, site.federation.id, 'item', id);
  const publicationDate = getIstanbulDate(publishedAt);
  const deadline = plan.deadline ?? selectDeadline(site, template, publicationDate, random);
  const variables = {
    ...createItemVariables(site, shiftDate(deadline, random.getInteger(6, 16)), random),
    ...getEventVariables(site, publicationDate),
  };
  const title =
    plan.title ??
    getUniqueTitle(site, fillPlaceholders(selectAlternatives(template.title, random), variables));
  const slug = createSlug(title);
  const item: SiteItem = {
    id,
    slug: site.items.some((other) => other.slug === slug) ? `${slug}-${id}` : slug,
    title,
    body: selectAlternatives(template.body, random),
    template,
    variables,
    deadline: hasDeadline(template) ? deadline : undefined,
    publishedAt,
    modifiedAt: publishedAt,
    isRemoved: false,
    revisionCount: 0,
  };
  site.items = [item, ...site.items].sort(
    (left, right) => right.publishedAt.getTime() - left.publishedAt.getTime(),
  );
  return item;
}
