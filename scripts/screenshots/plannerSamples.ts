import { createStoredEntry, type PreviewSession } from '../../dev/preview/previewSession';
import type { FederationEvent } from '../../domain/event';
import { countDaysBetween, getIstanbulDate, shiftDate } from '../../domain/isoDates';
import { ADDED_EVENTS_STORE, createAddedEvent } from '../../lib/calendar/addedEvents';
import { createLicence, LICENCE_STORE } from '../../lib/licence/licence';
import { createEventReminder, REMINDERS_STORE } from '../../lib/reminders/storedReminders';
import type { Scenario } from './scenario';

/** The preview runs in Türkiye's time zone. */
export const TODAY = getIstanbulDate(new Date());

export function createLicenceEntry(
  remainingDayCount: number,
  branchFederationId = 'yuzme',
): Record<string, string> {
  const expiryDate = shiftDate(TODAY, remainingDayCount);
  return createStoredEntry(LICENCE_STORE, createLicence({ branchFederationId, level: '2', expiryDate }));
}

/** A phone on which `event` has a reminder and a calendar entry. */
export function createPlannedEntries(event: FederationEvent): Record<string, string> {
  return {
    ...createStoredEntry(REMINDERS_STORE, [createEventReminder(event, 3)]),
    ...createStoredEntry(ADDED_EVENTS_STORE, [createAddedEvent(event, 'sample')]),
  };
}

export function getEventBeforeMove(event: FederationEvent): FederationEvent {
  const { startDate, endDate, previousStartDate = startDate } = event;
  const dayCount = countDaysBetween(startDate, endDate);
  return { ...event, startDate: previousStartDate, endDate: shiftDate(previousStartDate, dayCount) };
}

/** A missing sample record fails the one scenario `name`, and leaves the other scenarios usable. */
export function createRecordScenarios<Record>(
  name: string,
  record: Record | undefined,
  createScenarios: (record: Record) => Scenario[],
): Scenario[] {
  if (record !== undefined) return createScenarios(record);
  return [
    { name, reachState: () => Promise.reject(new Error(`No sample record for scenario name=${name}`)) },
  ];
}

export type GetButtonNames = (t: PreviewSession['t']) => (string | RegExp)[];

/** Returns a `reachState` that waits for the first sync and then presses the named buttons in order. */
export function createButtonSteps(getButtonNames: GetButtonNames = () => []): Scenario['reachState'] {
  return async ({ waitForFirstSync, pressButton, t }) => {
    await waitForFirstSync();
    for (const name of getButtonNames(t)) await pressButton(name);
  };
}
