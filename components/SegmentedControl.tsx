import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const TRACK_PADDING = 4;

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hasHaptic
            hitSlop={TRACK_PADDING}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText
              variant="label"
              weight="semiBold"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              isCentered
            >
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: RADII.sheet },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
