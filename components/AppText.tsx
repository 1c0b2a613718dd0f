import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

const MAX_FONT_SCALE = 2;
/** These are already large, or share a row that cannot wrap. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.2,
  tabLabel: 1.2,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
