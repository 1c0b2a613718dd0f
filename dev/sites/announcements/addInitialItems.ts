import { shiftDate } from '../../../domain/isoDates';
import { createLocalTime, MINUTE_MS } from '../content/dates';
import { COACH_NOTICES } from '../content/templates/coachNotices';
import { EVENT_POSTER } from '../content/templates/competitionNews';
import type { ItemTemplate } from '../content/templates/ItemTemplate';
import { REFEREE_NOTICES } from '../content/templates/refereeNotices';
import { createRandom, getCyclicElement, type Random } from '../random';
import type { SiteState } from '../SiteState';
import { addItem } from './addItem';
import {
  ALL_TEMPLATES,
  COACH_TEMPLATES,
  isTemplateSuitable,
  NEWS_TEMPLATES,
  REFEREE_TEMPLATES,
  selectTemplate,
} from './selectTemplate';

const ITEM_COUNT = { min: 12, max: 20 };
const ARCHIVE_AGE_DAYS = { min: 3, max: 90 };
const OFFICE_HOURS_MINUTES = { min: 9 * 60, max: 19 * 60 };
const MAX_SAME_DAY_AGE_MINUTES = 8 * 60;
const MAX_STORY_AGE_DAYS = 2;
const MAX_RECENT_ITEM_AGE_DAYS = 6;

/** Repeats over a site's archive: five news items for every two coach notices and one referee notice. */
const ARCHIVE_PATTERN = [
  NEWS_TEMPLATES,
  COACH_TEMPLATES,
  NEWS_TEMPLATES,
  REFEREE_TEMPLATES,
  NEWS_TEMPLATES,
  NEWS_TEMPLATES,
  COACH_TEMPLATES,
  NEWS_TEMPLATES,
];

/** Items that exist for every seed, so that each state of the app can be found. Days count from today. */
const FIXED_ITEMS: Record<string, { template: ItemTemplate; ageDays: number; daysToDeadline?: number }[]> = {
  atletizm: [
    { template: COACH_NOTICES.secondLevelCourse, ageDays: 3, daysToDeadline: 12 },
    { template: COACH_NOTICES.extendedSeminar, ageDays: 5, daysToDeadline: 0 },
    { template: EVENT_POSTER, ageDays: 6 },
  ],
  basketbol: [{ template: COACH_NOTICES.courseWithTable, ageDays: 2, daysToDeadline: 9 }],
  gures: [
    { template: COACH_NOTICES.firstLevelCourse, ageDays: 1, daysToDeadline: 18 },
    { template: COACH_NOTICES.courseParticipants, ageDays: 9 },
    { template: COACH_NOTICES.renewalSeminar, ageDays: 20, daysToDeadline: -4 },
  ],
  voleybol: [
    { template: REFEREE_NOTICES.candidateCourse, ageDays: 1, daysToDeadline: 21 },
    { template: REFEREE_NOTICES.weeklyAssignments, ageDays: 2 },
    { template: REFEREE_NOTICES.renewalSeminar, ageDays: 4, daysToDeadline: 2 },
    { template: REFEREE_NOTICES.ruleChanges, ageDays: 8 },
    { template: REFEREE_NOTICES.promotionExam, ageDays: 11, daysToDeadline: 14 },
    { template: COACH_NOTICES.jointSeminar, ageDays: 15, daysToDeadline: 8 },
    { template: REFEREE_NOTICES.uniforms, ageDays: 24, daysToDeadline: -6 },
  ],
  yuzme: [
    { template: COACH_NOTICES.renewalSeminar, ageDays: 0, daysToDeadline: 3 },
    { template: REFEREE_NOTICES.classLists, ageDays: 4 },
    { template: COACH_NOTICES.thirdLevelCourse, ageDays: 5, daysToDeadline: 25 },
  ],
};

/** Only the clock time of today's items depends on the current time. No URL, text or file includes it. */
function selectPublicationTime(site: SiteState, ageDays: number, random: Random): Date {
  if (ageDays > 0) {
    const minuteOfDay = random.getInteger(OFFICE_HOURS_MINUTES.min, OFFICE_HOURS_MINUTES.max);
    return createLocalTime(shiftDate(site.startDate, -ageDays), minuteOfDay);
  }
  const currentMinute =
    (site.getCurrentTime().getTime() - createLocalTime(site.startDate).getTime()) / MINUTE_MS;
  const ageMinutes = random.getFraction() * Math.min(currentMinute, MAX_SAME_DAY_AGE_MINUTES);
  return createLocalTime(site.startDate, Math.floor(currentMinute - ageMinutes));
}

/** No two sites take the same template here, so the top of the combined feed does not repeat one. */
function addRecentItem(site: SiteState, random: Random): void {
  const publishedAt = selectPublicationTime(site, random.getInteger(0, MAX_RECENT_ITEM_AGE_DAYS), random);
  const template = ALL_TEMPLATES[site.siteIndex];
  if (template && isTemplateSuitable(site, template, publishedAt)) addItem(site, { template, publishedAt });
}

function addArchiveItems(site: SiteState, random: Random): void {
  const archiveCount = random.getInteger(ITEM_COUNT.min, ITEM_COUNT.max) - site.items.length;
  const daysPerItem = (ARCHIVE_AGE_DAYS.max - ARCHIVE_AGE_DAYS.min) / archiveCount;
  for (let index = 0; index < archiveCount; index++) {
    const ageDays = ARCHIVE_AGE_DAYS.min + Math.floor((index + random.getFraction()) * daysPerItem);
    const publishedAt = selectPublicationTime(site, ageDays, random);
    const candidates = random.shuffleElements(getCyclicElement(ARCHIVE_PATTERN, site.siteIndex + index));
    addItem(site, { template: selectTemplate(site, candidates, publishedAt), publishedAt });
  }
}

export function addInitialItems(site: SiteState): void {
  const random = createRandom(site.seed, site.federation.id, 'items');
  for (const { template, ageDays, daysToDeadline } of FIXED_ITEMS[site.sportId] ?? []) {
    const deadline = daysToDeadline === undefined ? undefined : shiftDate(site.startDate, daysToDeadline);
    addItem(site, { template, deadline, publishedAt: selectPublicationTime(site, ageDays, random) });
  }
  for (const [title, body] of site.sport.stories) {
    const publishedAt = selectPublicationTime(site, random.getInteger(0, MAX_STORY_AGE_DAYS), random);
    addItem(site, { template: { title, body }, publishedAt });
  }
  addRecentItem(site, random);
  addArchiveItems(site, random);
}
