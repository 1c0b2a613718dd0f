import type { FederationEvent } from '../../domain/event';
import type { CalendarEntry, DeviceCalendar } from '../../services/planner/DeviceCalendar';
import type { CoreModel } from '../coreModel';
import type { PersistedStore } from '../storage/persistedStore';
import { createAddedEvent, findAddedEvent, type AddedEvent } from './addedEvents';

type WriteResult = 'written' | 'permissionDenied';

/** Returns a function that writes an event to the phone's calendar. Concurrent calls for one event share one write. */
export function createCalendarWriter(
  { i18n, federations }: CoreModel,
  deviceCalendar: DeviceCalendar,
  addedEvents: PersistedStore<AddedEvent[]>,
): (event: FederationEvent) => Promise<WriteResult> {
  const pendingWrites = new Map<string, Promise<WriteResult>>();

  function createEntry({ federationId, name, place, startDate, endDate }: FederationEvent): CalendarEntry {
    const federation = federations.getState().find(({ id }) => id === federationId);
    return {
      // Many names, such as "Türkiye Şampiyonası", do not say which sport they belong to.
      title: federation ? `${name} (${federation.branchName})` : name,
      notes: federation ? i18n.t('calendar.entry.notes', { federationName: federation.name }) : '',
      location: place,
      startDate,
      endDate,
    };
  }

  async function writeEvent(event: FederationEvent): Promise<WriteResult> {
    if (!(await deviceCalendar.requestPermission())) return 'permissionDenied';
    const previousEntry = findAddedEvent(addedEvents.getState(), event.id)?.entry;
    const entryId = await deviceCalendar.writeEntry(createEntry(event), previousEntry);
    await addedEvents.updateState((state) => [
      ...state.filter(({ eventId }) => eventId !== event.id),
      createAddedEvent(event, entryId),
    ]);
    return 'written';
  }

  return (event) => {
    const write =
      pendingWrites.get(event.id) ?? writeEvent(event).finally(() => pendingWrites.delete(event.id));
    pendingWrites.set(event.id, write);
    return write;
  };
}
