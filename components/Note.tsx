import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A caption with a leading icon. */
export function Note({ icon, text, color = 'textMuted' }: NoteProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7 },
  text: { flex: 1 },
});
