import { type ReactNode, useEffect } from 'react';
import { useColorScheme as useSystemColorScheme } from 'react-native';

import { ThemeProvider } from '@/components/ThemeProvider';
import { COLORS_BY_SCHEME } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settingsStore';

/** Applies the theme setting, or the system's scheme, to the app and to native views. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { appearance } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => appearance.setTheme(theme), [appearance, theme]);
  useEffect(() => appearance.setWindowColor(COLORS_BY_SCHEME[scheme].page), [appearance, scheme]);

  return <ThemeProvider scheme={scheme}>{children}</ThemeProvider>;
}
