import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const PILL_HEIGHT = 36;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2;

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  accessibilityLabel = label,
}: PillProps) {
  const colors = useColors();
  const foreground = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      hasHaptic
      hitSlop={TOUCH_MARGIN}
      style={[styles.pill, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      <AppText variant="label" weight={isSelected ? 'bold' : 'semiBold'} color={foreground}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </SpringPressable>
  );
}

/** A row of pills that scrolls from screen edge to screen edge. */
export function PillRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  row: { flexGrow: 0, flexShrink: 0, marginTop: -TOUCH_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: TOUCH_MARGIN, paddingBottom: GAP },
});
