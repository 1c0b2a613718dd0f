import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SectionLabelProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function SectionLabel({ label, color = 'textMuted', icon }: SectionLabelProps) {
  const { toUpperCase } = useFormatters();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText role="heading" aria-label={label} variant="sectionLabel" color={color} style={styles.label}>
        {toUpperCase(label)}
      </AppText>
      <View style={[styles.hairline, { backgroundColor: useColors()[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7, paddingTop: 3 },
  label: { flexShrink: 1 },
  hairline: { flex: 1, height: 1, opacity: 0.22 },
});
