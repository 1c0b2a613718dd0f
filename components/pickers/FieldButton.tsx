import { StyleSheet } from 'react-native';
import { GAP, RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { SpringPressable } from '../SpringPressable';

export const FIELD_STYLE = { minHeight: 56, borderRadius: RADII.banner };

interface FieldButtonProps {
  label: string;
  valueLabel: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** Shows a form field's value and opens its picker. */
export function FieldButton({ label, valueLabel, placeholder, icon, onPress }: FieldButtonProps) {
  const text = valueLabel ?? placeholder;
  return (
    <SpringPressable
      aria-label={`${label}: ${text}`}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.field, { backgroundColor: useColors().surface }]}
    >
      <AppText
        variant="cardTitle"
        weight={valueLabel ? 'semiBold' : 'regular'}
        color={valueLabel ? 'text' : 'textMuted'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name={icon} size={20} color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  field: {
    ...FIELD_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
