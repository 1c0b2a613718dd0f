import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

/** An Ionicons name, or a MaterialCommunityIcons glyph for the sports symbols that Ionicons lacks. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { glyph: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const iconProps = { size, color: useColors()[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Ionicons name={name} {...iconProps} />
  ) : (
    <MaterialCommunityIcons name={name.glyph} {...iconProps} />
  );
}
