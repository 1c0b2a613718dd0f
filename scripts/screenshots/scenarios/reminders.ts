import { createStoredEntry } from '../../../dev/preview/previewSession';
import type { Announcement } from '../../../domain/announcement';
import type { FederationEvent } from '../../../domain/event';
import { shiftDate } from '../../../domain/isoDates';
import { MAX_SCHEDULED_COUNT } from '../../../lib/reminders/schedulePlan';
import {
  createAnnouncementReminder,
  createEventReminder,
  REMINDERS_STORE,
} from '../../../lib/reminders/storedReminders';
import { waitForSync } from '../catalogStates';
import {
  createButtonSteps,
  createLicenceEntry,
  createPlannedEntries,
  createRecordScenarios,
  getEventBeforeMove,
  TODAY,
} from '../plannerSamples';
import type { SampleCatalog, Scenario } from '../scenario';

function createListScenario(name: string, storage: Scenario['storage']): Scenario {
  return { name, path: 'more', storage, reachState: createButtonSteps((t) => [t('more.reminders')]) };
}

function createOpenCallScenarios(announcement: Announcement, events: FederationEvent[]): Scenario[] {
  const { id, deadline = TODAY } = announcement;
  const path = `announcements/${id}`;
  const storage = {
    ...createLicenceEntry(45),
    ...createStoredEntry(REMINDERS_STORE, [
      createAnnouncementReminder(announcement, deadline),
      ...events.map((event) => createEventReminder(event, 3)),
    ]),
  };
  return [
    createListScenario('reminders', storage),
    createListScenario('reminders-off', { ...storage, 'preview.notifications': 'denied' }),
    createListScenario('reminders-failed', { ...storage, 'preview.reminders': 'failing' }),
    {
      ...createListScenario('reminders-undo', storage),
      reachState: createButtonSteps((t) => [t('more.reminders'), t('reminder.remove')]),
    },
    { name: 'reminder-button-set', path, storage, reachState: waitForSync },
    {
      name: 'reminder-picker-late',
      path,
      storage: createStoredEntry(REMINDERS_STORE, [
        createAnnouncementReminder(announcement, shiftDate(deadline, 1)),
      ]),
      reachState: createButtonSteps((t) => [t('reminder.change', { time: '' })]),
    },
  ];
}

export function createReminderScenarios({ announcements, events }: SampleCatalog): Scenario[] {
  const laterEvents = events
    .filter(({ startDate, removedAt }) => startDate > shiftDate(TODAY, 7) && !removedAt)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  const openCall = announcements.find(({ deadline = '' }) => deadline > shiftDate(TODAY, 2));
  const pickerAnnouncements = {
    'reminder-picker': openCall,
    'reminder-picker-deadline-today': announcements.find(({ deadline }) => deadline === TODAY),
    'reminder-picker-deadline-closed': announcements.find(({ deadline = TODAY }) => deadline < TODAY),
    'reminder-picker-no-deadline': announcements.find(({ deadline }) => !deadline),
  };
  const manyReminders = laterEvents
    .slice(0, MAX_SCHEDULED_COUNT + 1)
    .map((event) => createEventReminder(event, 1));

  return [
    createListScenario('reminders-empty', {}),
    createListScenario('reminders-over-limit', createStoredEntry(REMINDERS_STORE, manyReminders)),
    ...createRecordScenarios('reminders', openCall, (announcement) =>
      createOpenCallScenarios(announcement, laterEvents.slice(0, 2)),
    ),
    ...createRecordScenarios(
      'reminders-moved',
      events.find(({ previousStartDate }) => previousStartDate),
      (event) => [createListScenario('reminders-moved', createPlannedEntries(getEventBeforeMove(event)))],
    ),
    ...Object.entries(pickerAnnouncements).flatMap(([name, announcement]) =>
      createRecordScenarios(name, announcement, ({ id }) => [
        { name, path: `announcements/${id}`, reachState: createButtonSteps((t) => [t('reminder.set')]) },
      ]),
    ),
  ];
}
