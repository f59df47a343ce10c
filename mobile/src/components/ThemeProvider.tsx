import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme, parseHexColor } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/useTheme';

/** The variables that tailwind.config.js refers to, such as `--surface: 255 255 255`. */
function createColorVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([name, hexColor]) => [
    `--${name}`,
    parseHexColor(hexColor).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES_BY_SCHEME = {
  light: createColorVariables(COLORS_BY_SCHEME.light),
  dark: createColorVariables(COLORS_BY_SCHEME.dark),
};

interface ThemeProviderProps {
  scheme: ColorScheme;
  /** Layout classes; by default it fills its parent. */
  className?: string;
  children: ReactNode;
}

/** Applies `scheme` to the color classes and `useColors()` calls of its descendants. */
export function ThemeProvider({ scheme, className = 'flex-1', children }: ThemeProviderProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={VARIABLES_BY_SCHEME[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
