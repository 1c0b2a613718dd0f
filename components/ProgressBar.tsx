import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

const HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: put the value in a text beside it. */
export function ProgressBar({ progress, style }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceRaised }, style]}>
      <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: RADII.pill },
});
