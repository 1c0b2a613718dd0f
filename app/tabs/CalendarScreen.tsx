import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { CalendarEmptyState } from '../../components/calendar/CalendarEmptyState';
import { CalendarFilterBar } from '../../components/calendar/CalendarFilterBar';
import { EventList } from '../../components/calendar/EventList';
import { EventListSkeleton } from '../../components/calendar/EventListSkeleton';
import {
  UnreadableProgrammeBanner,
  UnreadableProgrammeButton,
} from '../../components/calendar/UnreadableProgrammes';
import { SearchButton, TabHeader } from '../../components/Header';
import { ScheduleChangeBanner } from '../../components/reminders/ScheduleChangeBanner';
import { Screen, ScreenScrollView, ScreenSection } from '../../components/Screen';
import { CatalogPlaceholder } from '../../components/sync/CatalogPlaceholder';
import { DataAgeBanner } from '../../components/sync/DataAgeBanner';
import { useAppModel } from '../../contexts/AppModelContext';
import { getIsoYear } from '../../domain/isoDates';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import type { CalendarFilter } from '../../lib/calendar/eventSelection';
import type { TabScreenProps } from '../routes';

/** The list opens at today, and that position is only known once every event is there. */
function useHasAllEvents(): boolean {
  const { catalog, syncStatus } = useAppModel();
  const isLoaded = useStore(catalog.events, (state) => state.isLoaded);
  const hasEverSynced = useStore(syncStatus, ({ lastSyncedAt }) => lastSyncedAt !== undefined);
  return isLoaded && hasEverSynced;
}

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const currentYear = getIsoYear(useToday());
  const hasAllEvents = useHasAllEvents();
  const refreshControl = useSyncRefreshControl();
  const [chosenFilter, setChosenFilter] = useState<CalendarFilter>({
    year: currentYear,
    federations: 'followed',
  });
  const eventId = route.params?.eventId;
  const selection = useCalendarEvents(chosenFilter, eventId);
  const { filter, federationIds, events, focusedEvent } = selection;
  const clearEventId = () => navigation.setParams({ eventId: undefined });

  // Other tabs scroll to their top on a second tap; this one returns to today.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) navigation.setParams({ eventId: undefined });
      }),
    [navigation],
  );

  function changeFilter(changes: Partial<CalendarFilter>): void {
    setChosenFilter({ ...filter, ...changes });
    clearEventId();
  }

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Calendar')}>
        {hasAllEvents && federationIds.length === 0 && <UnreadableProgrammeButton />}
        <SearchButton />
      </TabHeader>
      <DataAgeBanner />
      <ScheduleChangeBanner />
      <CalendarFilterBar selection={selection} onChange={changeFilter} />
      {federationIds.length > 0 && <UnreadableProgrammeBanner federationIds={federationIds} />}
      {hasAllEvents && eventId !== undefined && !focusedEvent && (
        <ScreenSection>
          <Banner
            icon="help-circle"
            tone="general"
            title={t('calendar.notFound')}
            action={{ label: t('common.close'), onPress: clearEventId }}
          />
        </ScreenSection>
      )}
      {hasAllEvents && events.length > 0 ? (
        <EventList
          key={JSON.stringify([filter.year, federationIds])}
          events={events}
          focusedEventId={focusedEvent?.id}
          // Each link to an event and each `changeFilter` creates new params, even with the same values.
          scrollTrigger={route.params}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          <CatalogPlaceholder collection="events" skeleton={<EventListSkeleton />}>
            <CalendarEmptyState selection={selection} onChange={changeFilter} />
          </CatalogPlaceholder>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
