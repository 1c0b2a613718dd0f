import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  text: { background: undefined, foreground: 'accentText' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's label colour. */
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color,
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background } = VARIANTS[variant];
  const foreground = color ?? VARIANTS[variant].foreground;
  return (
    <SpringPressable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      pressedScale={0.97}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={19} color={foreground} />
      )}
      <AppText variant={isCompact ? 'label' : 'cardTitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={19} color={foreground} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 28,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  textOnly: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});
