import { StyleSheet, View } from 'react-native';
import { getTint, RADII, type Tone } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  /** `accent` is a solid fill; a `Tone` is drawn on its tint. */
  tone: Tone | 'accent';
  icon?: IconName;
}

export function Chip({ label, tone, icon }: ChipProps) {
  const colors = useColors();
  const foreground = tone === 'accent' ? 'onAccent' : tone;
  return (
    <View
      style={[styles.chip, { backgroundColor: tone === 'accent' ? colors.accent : getTint(colors, tone) }]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
