import type { FederationEvent } from '../../../domain/event';
import { shiftDate } from '../../../domain/isoDates';
import { createCatalogScenarios, waitForRetry, waitForSync } from '../catalogStates';
import {
  createButtonSteps,
  createPlannedEntries,
  createRecordScenarios,
  getEventBeforeMove,
  TODAY,
  type GetButtonNames,
} from '../plannerSamples';
import { createFollowsEntry, SAMPLE_FOLLOWS, type SampleCatalog, type Scenario } from '../scenario';

function createScenario(
  state: string,
  storage: Scenario['storage'],
  getButtonNames?: GetButtonNames,
): Scenario {
  return {
    name: `calendar-${state}`,
    path: 'calendar',
    storage: { ...SAMPLE_FOLLOWS, ...storage },
    reachState: createButtonSteps(getButtonNames),
  };
}

function createMovedEventScenarios(event: FederationEvent): Scenario[] {
  const follows = createFollowsEntry([event.federationId]);
  const planned = { ...follows, ...createPlannedEntries(event) };
  const plannedBeforeMove = { ...follows, ...createPlannedEntries(getEventBeforeMove(event)) };
  const getAddButton: GetButtonNames = (t) => [`${t('calendar.entry.button.absent')}: ${event.name}`];
  return [
    createScenario('added', follows, getAddButton),
    createScenario('add-failed', { ...follows, 'preview.calendar': 'failing' }, getAddButton),
    createScenario('permission-denied', { ...follows, 'preview.calendar': 'denied' }, getAddButton),
    createScenario('add-again', planned, (t) => [`${t('calendar.entry.button.current')}: ${event.name}`]),
    createScenario('reminder-set', planned, (t) => [t('reminder.change', { time: '' })]),
    createScenario('moved', plannedBeforeMove),
    createScenario('moved-update', plannedBeforeMove, (t) => [t('calendar.entry.button.outdated')]),
  ];
}

function createRemovedEventScenario(event: FederationEvent): Scenario {
  return {
    name: 'calendar-removed',
    path: 'calendar',
    storage: { ...SAMPLE_FOLLOWS, ...createPlannedEntries({ ...event, removedAt: undefined }) },
    async reachState({ waitForFirstSync, pressButton, waitForText, t }) {
      await waitForFirstSync();
      await pressButton(t('reminder.scheduleChange.review'));
      await pressButton(t('reminder.scheduleChange.open'));
      await waitForText(t('calendar.entry.removedHint'));
    },
  };
}

function createUnknownEventScenario(event: FederationEvent): Scenario {
  return {
    name: 'calendar-event-not-found',
    path: 'more',
    storage: { ...SAMPLE_FOLLOWS, ...createPlannedEntries({ ...event, id: 'unknown' }) },
    reachState: createButtonSteps((t) => [t('more.reminders'), event.name]),
  };
}

function createSearchScenario({ name }: FederationEvent): Scenario {
  return {
    name: 'calendar-from-search',
    path: 'search',
    async reachState({ page, waitForFirstSync, pressButton, waitForText, t }) {
      await waitForFirstSync();
      await page.getByRole('searchbox').fill(name);
      await pressButton(name);
      await waitForText(t('calendar.scope.all'));
    },
  };
}

export function createCalendarScenarios({ events }: SampleCatalog): Scenario[] {
  const upcomingEvents = events
    .filter(({ startDate, removedAt }) => startDate > shiftDate(TODAY, 1) && !removedAt)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  const distantEvent = upcomingEvents
    .filter(({ startDate }) => startDate > shiftDate(TODAY, 180))
    .find((event) => !events.some((other) => other !== event && other.name === event.name));

  return [
    ...createCatalogScenarios('calendar'),
    { name: 'calendar-server-error', path: 'calendar', network: 'serverDown', reachState: waitForRetry },
    { name: 'calendar-no-follows', path: 'calendar', reachState: waitForSync },
    createScenario('years', {}, (t) => [t('calendar.yearFilter', { year: '' })]),
    createScenario('filter', {}, (t) => [t('calendar.federationFilter', { label: '' })]),
    createScenario('unreadable', createFollowsEntry(['yuzme', 'hokey'])),
    createScenario('unreadable-no-match', createFollowsEntry(['hokey'])),
    createScenario('unreadable-list', createFollowsEntry([]), (t) => [t('calendar.unreadable.title')]),
    ...createRecordScenarios(
      'calendar-moved',
      events.find(({ previousStartDate }) => previousStartDate),
      createMovedEventScenarios,
    ),
    ...createRecordScenarios(
      'calendar-removed',
      events.find(({ removedAt }) => removedAt),
      (event) => [createRemovedEventScenario(event)],
    ),
    ...createRecordScenarios('calendar-from-search', distantEvent, (event) => [
      createSearchScenario(event),
      createUnknownEventScenario(event),
    ]),
    ...createRecordScenarios('calendar-remind-me', upcomingEvents[0], ({ federationId, name }) => [
      createScenario('remind-me', createFollowsEntry([federationId]), (t) => [
        `${t('reminder.remindMe')}: ${name}`,
      ]),
    ]),
  ];
}
