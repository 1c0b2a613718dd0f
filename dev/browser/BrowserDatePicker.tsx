import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  isSameMonth,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalDate } from '../../lib/calendar/localDates';
import type { DatePickerProps } from '../../services/planner/Pickers';

function listWeekDays(weekStart: Date): Date[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

function DayCell({ day, value, minimumDate = '', onChange }: DatePickerProps & { day: Date }) {
  const colors = useColors();
  const date = getLocalDate(day);
  const isSelected = date === value;
  const isDisabled = date < minimumDate;
  return (
    <Pressable
      role="radio"
      aria-label={date}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }, isDisabled && styles.disabled]}
    >
      <AppText
        variant="reading"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'onAccent' : 'text'}
      >
        {day.getDate()}
      </AppText>
    </Pressable>
  );
}

/** Stands in for the iOS inline calendar. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { formatDate, formatShortWeekday, toUpperCase } = useFormatters();
  const [month, setMonth] = useState(() => startOfMonth(props.value ? parseISO(props.value) : new Date()));
  const weekStarts = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 });

  return (
    <View role="radiogroup" aria-label={props.label}>
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.month}>
          {formatDate(month, 'LLLL yyyy')}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Önceki ay"
          color="accentText"
          isPlain
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Sonraki ay"
          color="accentText"
          isPlain
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {listWeekDays(startOfISOWeek(month)).map((day) => (
          <AppText key={day.getDay()} variant="tabLabel" color="textMuted" isCentered style={styles.cell}>
            {toUpperCase(formatShortWeekday(getLocalDate(day)))}
          </AppText>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart.getTime()} style={styles.row}>
          {listWeekDays(weekStart).map((day) => (
            <View key={day.getDay()} style={styles.cell}>
              {isSameMonth(day, month) && <DayCell {...props} day={day} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.3 },
});
