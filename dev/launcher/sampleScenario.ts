import { getIstanbulDate } from '../../domain/isoDates';
import type { SourceJob } from '../../domain/sourceStatus';
import {
  COACH_REGULATION_TITLE,
  LICENCE_REGULATION_TITLE,
  REFEREE_REGULATION_TITLE,
} from '../sites/content/regulations/memberRegulations';
import { createSlug } from '../sites/content/templateText';
import { getCyclicElement } from '../sites/random';
import type { SiteSimulator } from '../sites/startSites';

const EVENT_POSTPONEMENT_DAYS = 7;

const AMENDED_DOCUMENT_TITLES = {
  gures: COACH_REGULATION_TITLE,
  yuzme: LICENCE_REGULATION_TITLE,
  voleybol: REFEREE_REGULATION_TITLE,
};

export interface JobRequest {
  job: SourceJob;
  federationId: string;
}

/** Makes the app's "blocked" and "failing" source states visible. */
export function applySampleOutages({ getSite }: SiteSimulator): void {
  getSite('motosiklet').setAvailability('blocked');
  getSite('hokey').setAvailability('down');
}

/** Changes crawled content, so that the app has revisions to show. Returns the jobs that detect the changes. */
export function applySampleRevisions({ getSite }: SiteSimulator, now: Date): JobRequest[] {
  const site = getSite('yuzme');
  const seminars = site.listItems().filter(({ category }) => category === 'seminar');
  site.reviseItem(getCyclicElement(seminars, 0).id);
  const upcomingEvents = site.listEvents().filter(({ startDate }) => startDate > getIstanbulDate(now));
  site.moveEvent(getCyclicElement(upcomingEvents, 0).id, EVENT_POSTPONEMENT_DAYS);
  site.cancelEvent(getCyclicElement(upcomingEvents, 2).id);

  const jobRequests: JobRequest[] = [
    { job: 'announcements', federationId: site.federationId },
    { job: 'calendar', federationId: site.federationId },
  ];
  for (const [federationId, title] of Object.entries(AMENDED_DOCUMENT_TITLES)) {
    getSite(federationId).amendDocument(createSlug(title));
    jobRequests.push({ job: 'documents', federationId });
  }
  return jobRequests;
}
