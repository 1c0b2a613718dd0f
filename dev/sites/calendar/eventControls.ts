import { shiftDate } from '../../../domain/isoDates';
import { getRecordById, type SiteState } from '../SiteState';
import type { SiteEvent } from './generateEvents';

export type EventTruth = Readonly<SiteEvent>;

export function createEventControls(site: SiteState) {
  return {
    listEvents: (): EventTruth[] => site.events.map((event) => ({ ...event })),

    moveEvent(id: string, dayCount: number): EventTruth {
      const event = getRecordById(site.events, id);
      event.startDate = shiftDate(event.startDate, dayCount);
      event.endDate = shiftDate(event.endDate, dayCount);
      return { ...event };
    },

    cancelEvent(id: string): EventTruth {
      const event = getRecordById(site.events, id);
      event.isCancelled = true;
      return { ...event };
    },
  };
}
