import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Omits the round background, for use inside a card or a row. */
  isPlain?: boolean;
  hasBadge?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain,
  hasBadge,
  hasHaptic,
  style,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      hasHaptic={hasHaptic}
      pressedScale={0.88}
      style={[styles.button, !isPlain && { backgroundColor: colors.surface }, style]}
    >
      <Icon name={icon} color={color} />
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 0, right: 0, width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
