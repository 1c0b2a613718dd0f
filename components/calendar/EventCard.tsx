import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Card } from '../Card';
import { EventActions, type EventActionsProps } from './EventActions';
import { EventSummary } from './EventSummary';
import { StaleEntryNote } from './StaleEntryNote';

const BORDER_WIDTH = 2;

/** Its buttons subscribe to their own state, so a change to one card re-renders no other. */
export const EventCard = memo(function EventCard({
  event,
  isFocused,
  onOpenSheet,
}: EventActionsProps & { isFocused: boolean }) {
  const colors = useColors();
  return (
    <Card style={[styles.card, { borderColor: isFocused ? colors.accent : colors.surface }]}>
      <EventSummary event={event} />
      <StaleEntryNote eventId={event.id} />
      <EventActions event={event} onOpenSheet={onOpenSheet} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: GAP,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: SCREEN_MARGIN - BORDER_WIDTH,
    paddingVertical: 14 - BORDER_WIDTH,
  },
});
