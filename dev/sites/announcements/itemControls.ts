import type { Category, RefereeTopic } from '../../../domain/announcement';
import { getIstanbulDate, shiftDate } from '../../../domain/isoDates';
import type { IsoDate, Timestamp } from '../../../domain/primitives';
import type { SourceSection } from '../../../functions/src/announcements/article';
import { formatDayAndMonth } from '../content/dates';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { createRandom, getCyclicElement } from '../random';
import { getItemPath, resolveUrl } from '../sitePaths';
import { getRecordById, type SiteState } from '../SiteState';
import { addItem } from './addItem';
import { ALL_TEMPLATES, selectTemplate } from './selectTemplate';
import { getCategory, getItemSection, type SiteItem } from './SiteItem';

/** What a correct crawl stores for an item. */
export interface ItemTruth {
  id: string;
  title: string;
  url: string;
  publishedAt: Timestamp;
  section: SourceSection;
  category: Category;
  refereeTopic?: RefereeTopic;
  coachLevels: number[];
  deadline?: IsoDate;
  isRemoved: boolean;
  revisionCount: number;
}

export interface PublishOptions {
  category?: Category;
  refereeTopic?: RefereeTopic;
  title?: string;
  /** One paragraph per line. */
  body?: string;
  publishedAt?: Date | Timestamp;
}

const REVISION_NOTES = [
  'Sorular için ayrılan danışma hattı hafta içi 09.00-17.00 arasında hizmet verecektir.',
  'Konuyla ilgili resmî yazı il müdürlüklerine gönderilmiştir.',
  'Ayrıntılı bilgi il temsilciliklerinden de alınabilir.',
];

function getItemTruth(site: SiteState, item: SiteItem): ItemTruth {
  const { id, title, template, deadline, isRemoved, revisionCount } = item;
  return {
    id,
    title,
    url: resolveUrl(site, getItemPath(site, item)),
    publishedAt: item.publishedAt.toISOString(),
    section: getItemSection(item, site.profile),
    category: getCategory(template),
    refereeTopic: template.refereeTopic,
    coachLevels: template.coachLevels ?? [],
    deadline,
    isRemoved,
    revisionCount,
  };
}

function getPublishTemplate(site: SiteState, options: PublishOptions, publishedAt: Date): ItemTemplate {
  const { refereeTopic, body } = options;
  const category = getCategory(options);
  const candidates = ALL_TEMPLATES.filter(
    (template) =>
      getCategory(template) === category && (!refereeTopic || template.refereeTopic === refereeTopic),
  );
  if (candidates.length === 0)
    throw new RangeError(`No template has category=${category} and refereeTopic=${refereeTopic}`);
  const random = createRandom(site.seed, site.federation.id, 'publish', site.items.length);
  const template = selectTemplate(site, random.shuffleElements(candidates), publishedAt);
  return body === undefined ? template : { ...template, body, layout: undefined, attachment: undefined };
}

export function createItemControls(site: SiteState) {
  function updateItem(id: string, changes: Partial<SiteItem>): ItemTruth {
    return getItemTruth(site, Object.assign(getRecordById(site.items, id), changes));
  }

  function applyRevision(item: SiteItem, changes: Partial<SiteItem>): ItemTruth {
    return updateItem(item.id, {
      ...changes,
      modifiedAt: site.getCurrentTime(),
      revisionCount: item.revisionCount + 1,
    });
  }

  return {
    /** Newest first, removed items included. */
    listItems: () => site.items.map((item) => getItemTruth(site, item)),

    publishItem(options: PublishOptions = {}): ItemTruth {
      const publishedAt = new Date(options.publishedAt ?? site.getCurrentTime());
      const template = getPublishTemplate(site, options, publishedAt);
      return getItemTruth(site, addItem(site, { template, publishedAt, title: options.title }));
    },

    /** Appends a sentence to the body. The title, URL and publication time stay the same. */
    reviseItem(id: string): ItemTruth {
      const item = getRecordById(site.items, id);
      const revisionDay = formatDayAndMonth(getIstanbulDate(site.getCurrentTime()));
      const note = getCyclicElement(REVISION_NOTES, item.revisionCount);
      return applyRevision(item, { body: `${item.body} Güncelleme (${revisionDay}): ${note}`.trim() });
    },

    moveDeadline(id: string, dayCount: number): ItemTruth {
      const item = getRecordById(site.items, id);
      if (!item.deadline) throw new RangeError(`The item with id=${id} has no deadline`);
      return applyRevision(item, { deadline: shiftDate(item.deadline, dayCount) });
    },

    removeItem: (id: string) => updateItem(id, { isRemoved: true }),
    restoreItem: (id: string) => updateItem(id, { isRemoved: false }),

    /** Shuffles the rows within each listing page. */
    reorderItems(): void {
      site.reorderCount += 1;
    },
  };
}
