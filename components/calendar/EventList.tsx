import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { FederationEvent } from '../../domain/event';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import { createCalendarRows, findCurrentEvent, type CalendarRow } from '../../lib/calendar/calendarRows';
import { getDateMonth } from '../../lib/calendar/localDates';
import { ScreenSection } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { SourceNotice } from '../SourceNotice';
import { EventCard } from './EventCard';
import { EventSheet, type EventSheetState } from './EventSheet';

function MonthHeader({ month }: { month: string }) {
  const { formatDate } = useFormatters();
  const isCurrentMonth = month === getDateMonth(useToday());
  return (
    <View style={[styles.row, { backgroundColor: useColors().background }]}>
      <SectionLabel
        label={formatDate(month, 'LLLL yyyy')}
        color={isCurrentMonth ? 'accentText' : 'textMuted'}
      />
    </View>
  );
}

interface EventListProps {
  /** Sorted by `startDate`, and not empty. */
  events: readonly FederationEvent[];
  focusedEventId: string | undefined;
  /** On load, and whenever this value's identity changes, the list scrolls to the focused event or to today. */
  scrollTrigger: unknown;
}

export function EventList({ events, focusedEventId, scrollTrigger }: EventListProps) {
  const today = useToday();
  const listRef = useRef<FlashListRef<CalendarRow>>(null);
  const { rows, monthIndexes } = useMemo(() => createCalendarRows(events), [events]);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPositioned, setIsPositioned] = useState(false);
  const [sheet, setSheet] = useState<EventSheetState>();

  // `initialScrollIndex` takes no offset, so it would put the event under the sticky month header.
  const scrollToAnchor = useEffectEvent(() => {
    const anchorId = focusedEventId ?? findCurrentEvent(events, today)?.id;
    const index = rows.findIndex(({ id }) => id === anchorId);
    const headerHeight = listRef.current?.getLayout(0)?.height ?? 0;
    void listRef.current
      ?.scrollToIndex({ index, viewOffset: -headerHeight, animated: false })
      .then(() => setIsPositioned(true));
  });
  useEffect(() => {
    if (isLoaded) scrollToAnchor();
  }, [isLoaded, focusedEventId, scrollTrigger]);

  function renderRow({ item }: { item: CalendarRow }) {
    if (item.type === 'month') return <MonthHeader month={item.id} />;
    return (
      <View style={styles.row}>
        <EventCard event={item.event} isFocused={item.id === focusedEventId} onOpenSheet={setSheet} />
      </View>
    );
  }

  return (
    <View style={[styles.list, !isPositioned && styles.hidden]}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        stickyHeaderIndices={monthIndexes}
        onLoad={() => setIsLoaded(true)}
        refreshControl={useSyncRefreshControl()}
        ListFooterComponent={
          <ScreenSection>
            <SourceNotice />
          </ScreenSection>
        }
      />
      {sheet && <EventSheet {...sheet} onChange={setSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The next month pushes the sticky header out through the top edge.
  list: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  // The sticky header is drawn outside the list's content container, so each row has its own margin.
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
});
