import { z } from 'zod';
import { CATEGORIES } from '../../../domain/announcement';
import { SOURCE_JOBS, type SourceJob } from '../../../domain/sourceStatus';
import type { SimulatedSite } from '../createSite';
import { AVAILABILITIES } from '../SiteState';

/** Resolves when the job has finished for that federation. */
export type JobRunner = (job: SourceJob, federationId: string) => Promise<void>;

export const POSTPONEMENT_DAYS = 7;

const recordActionSchema = z.enum([
  'reviseItem',
  'moveDeadline',
  'removeItem',
  'restoreItem',
  'amendDocument',
  'reuploadDocument',
  'unlistDocument',
  'moveEvent',
  'cancelEvent',
]);
export type RecordAction = z.infer<typeof recordActionSchema>;

export const controlFormSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('publishItem'),
    category: z.enum(CATEGORIES),
    title: z.string().trim().optional(),
  }),
  z.object({ action: z.literal('setAvailability'), availability: z.enum(AVAILABILITIES) }),
  z.object({ action: z.literal('runJob'), job: z.enum(SOURCE_JOBS) }),
  z.object({ action: z.literal('migrateCms') }),
  z.object({ action: recordActionSchema, id: z.string() }),
]);
export type ControlForm = z.infer<typeof controlFormSchema>;

/** Returns the confirmation that the control page shows. */
export async function applyControlAction(
  site: SimulatedSite,
  form: ControlForm,
  runJob?: JobRunner,
): Promise<string> {
  switch (form.action) {
    case 'publishItem':
      return `Published: ${site.publishItem({ category: form.category, title: form.title || undefined }).title}`;
    case 'reviseItem':
      return `Revised: ${site.reviseItem(form.id).title}`;
    case 'moveDeadline':
      return `Deadline moved to ${site.moveDeadline(form.id, POSTPONEMENT_DAYS).deadline}`;
    case 'removeItem':
      return `Removed: ${site.removeItem(form.id).title}`;
    case 'restoreItem':
      return `Restored: ${site.restoreItem(form.id).title}`;
    case 'amendDocument':
      return `Amended: ${site.amendDocument(form.id).title}`;
    case 'reuploadDocument':
      return `Uploaded again with the same text: ${site.reuploadDocument(form.id).title}`;
    case 'unlistDocument':
      return `Unlisted: ${site.unlistDocument(form.id).title}`;
    case 'moveEvent':
      return `Postponed: ${site.moveEvent(form.id, POSTPONEMENT_DAYS).name}`;
    case 'cancelEvent':
      return `Cancelled: ${site.cancelEvent(form.id).name}`;
    case 'setAvailability':
      site.setAvailability(form.availability);
      return `Availability set to ${form.availability}`;
    case 'migrateCms':
      site.migrateCms();
      return `Migrated to ${site.getProfile().platform}: every announcement URL has changed`;
    case 'runJob':
      if (!runJob) throw new RangeError('startSites was called without runJob');
      await runJob(form.job, site.federationId);
      return `The ${form.job} job has finished. Refresh the app to see the result.`;
  }
}
