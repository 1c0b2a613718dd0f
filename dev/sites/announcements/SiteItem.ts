import type { Category } from '../../../domain/announcement';
import type { IsoDate } from '../../../domain/primitives';
import type { SourceSection } from '../../../functions/src/announcements/article';
import { formatDayAndMonth, formatLongDate, formatNumericDate } from '../content/dates';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { fillPlaceholders, type TemplateVariables } from '../content/templateText';
import type { SiteProfile } from '../siteProfiles';

export interface SiteItem {
  id: string;
  slug: string;
  title: string;
  /** Placeholders are filled on each request, so that a moved deadline changes every mention of it. */
  body: string;
  template: ItemTemplate;
  variables: TemplateVariables;
  deadline?: IsoDate;
  publishedAt: Date;
  modifiedAt: Date;
  isRemoved: boolean;
  revisionCount: number;
}

export function getCategory({
  category,
  refereeTopic,
}: Pick<ItemTemplate, 'category' | 'refereeTopic'>): Category {
  return category ?? (refereeTopic ? 'referee' : 'general');
}

export function getItemSection({ template }: SiteItem, { hasSections }: SiteProfile): SourceSection {
  const category = getCategory(template);
  if (!hasSections || category === 'general') return 'news';
  return category === 'referee' ? 'referee' : 'education';
}

export function fillItemText({ variables, deadline }: SiteItem, text: string): string {
  return fillPlaceholders(text, {
    ...variables,
    deadline: deadline && formatLongDate(deadline),
    deadlineDay: deadline && formatDayAndMonth(deadline),
    deadlineNumeric: deadline && formatNumericDate(deadline),
  });
}

export function getItemParagraphs(item: SiteItem): string[] {
  return fillItemText(item, item.body).split('\n').filter(Boolean);
}
