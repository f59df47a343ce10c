import { createContext, use } from 'react';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from '@/constants/colors';

/** ThemeProvider supplies the value. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** The current theme's colors, for props that take no class. */
export function useColors(): Colors {
  return COLORS_BY_SCHEME[useColorScheme()];
}
