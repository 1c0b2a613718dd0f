import { StyleSheet, View } from 'react-native';
import { useColors } from '../contexts/ThemeContext';
import type { IsoDate } from '../domain/primitives';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';

export function DateTile({ date, caption }: { date: IsoDate; caption: 'month' | 'weekday' }) {
  const { formatDate, formatShortWeekday, toUpperCase } = useFormatters();
  return (
    <View
      accessible
      aria-label={formatDate(date, 'd MMMM yyyy')}
      style={[styles.tile, { backgroundColor: useColors().surfaceRaised }]}
    >
      <AppText variant="heading">{formatDate(date, 'd')}</AppText>
      <AppText variant="chip" color="textMuted">
        {toUpperCase(caption === 'month' ? formatDate(date, 'MMM') : formatShortWeekday(date))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 60,
    padding: 8,
    borderRadius: 16,
  },
});
