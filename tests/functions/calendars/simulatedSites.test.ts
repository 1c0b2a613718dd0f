import { describe, expect, onTestFinished, test } from 'vitest';
import { loopbackAddressPolicy } from '../../../dev/loopbackAddressPolicy';
import { startSites } from '../../../dev/sites/startSites';
import { eventSchema } from '../../../domain/event';
import { calendarJob } from '../../../functions/src/calendars/calendarJob';
import type { ListedEvent } from '../../../functions/src/calendars/events/listedEvent';
import { createHttpClient } from '../../../functions/src/http/createHttpClient';
import { createTestJobContext } from '../../support/jobContext';

function describeEvents(events: ListedEvent[]): string[] {
  return events
    .filter(({ startDate }) => startDate >= '2027')
    .map(({ name, startDate, endDate, place }) => [startDate, endDate, name, place].join(' '))
    .sort();
}

describe.each(['html', 'pdf', 'xlsx', 'xls', 'docx'] as const)(
  'a simulated site with a calendar in %s',
  (calendarFormat) => {
    async function crawlSite() {
      const context = createTestJobContext(createHttpClient({ addressPolicy: loopbackAddressPolicy }));
      const simulator = await startSites({
        federationIds: ['yuzme'],
        profiles: { yuzme: { calendarFormat } },
        getCurrentTime: context.getCurrentTime,
      });
      onTestFinished(() => simulator.close());
      const site = simulator.getSite('yuzme');
      async function crawlEvents() {
        await calendarJob.processFederation(site.entry, context);
        return context.store.listData('events').map((data) => eventSchema.parse(data));
      }
      return { site, crawlEvents, initialEvents: await crawlEvents() };
    }

    test('gives exactly the events that it publishes', async () => {
      const { site, initialEvents } = await crawlSite();

      expect(describeEvents(initialEvents)).toEqual(describeEvents(site.listEvents()));
    });

    test('is followed through a revision without a new id', async () => {
      const { site, crawlEvents, initialEvents } = await crawlSite();
      for (const { id } of site.listEvents().slice(5, 6)) site.moveEvent(id, 7);
      for (const { id } of site.listEvents().slice(8, 9)) site.cancelEvent(id);

      const events = await crawlEvents();

      expect(events.map(({ id }) => id)).toEqual(initialEvents.map(({ id }) => id));
      expect(describeEvents(events.filter(({ removedAt }) => !removedAt))).toEqual(
        describeEvents(site.listEvents().filter(({ isCancelled }) => !isCancelled)),
      );
    });
  },
);
