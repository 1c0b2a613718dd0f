import { createContext, use } from 'react';
import { THEME_COLORS, type Colors, type ThemeName } from '../constants/theme';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return THEME_COLORS[useThemeName()];
}
