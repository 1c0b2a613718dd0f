import type { PlannerServices } from '../services/planner/PlannerServices';
import { ADDED_EVENTS_STORE } from './calendar/addedEvents';
import { createCalendarWriter } from './calendar/calendarWriter';
import type { CoreModel } from './coreModel';
import { LICENCE_STORE } from './licence/licence';
import { createReconciliation } from './reminders/reconciliation';
import { createReminderEditor } from './reminders/reminderEditor';
import { SCHEDULE_CHANGES_STORE } from './reminders/scheduleChanges';
import { REMINDERS_STORE } from './reminders/storedReminders';
import type { LoadStore } from './storage/persistedStore';

async function loadPlannerStores(loadStore: LoadStore) {
  const [licence, reminders, addedEvents, scheduleChanges] = await Promise.all([
    loadStore(LICENCE_STORE),
    loadStore(REMINDERS_STORE),
    loadStore(ADDED_EVENTS_STORE),
    loadStore(SCHEDULE_CHANGES_STORE),
  ]);
  return { licence, reminders, addedEvents, scheduleChanges };
}
export type PlannerStores = Awaited<ReturnType<typeof loadPlannerStores>>;

/** Loads the licence tracker, the reminders and the calendar entries. None of this state leaves the phone. */
export async function loadPlanner(core: CoreModel, { localNotifications, deviceCalendar }: PlannerServices) {
  const stores = await loadPlannerStores(core.loadStore);
  return {
    ...stores,
    ...createReminderEditor(stores),
    ...createReconciliation(core, stores, localNotifications),
    writeToCalendar: createCalendarWriter(core, deviceCalendar, stores.addedEvents),
  };
}
