import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '@/constants/theme';

const buildTheme = (colors, base) => ({
  colors,
  isDark: base.dark,
  navigation: { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } },
});

const LIGHT = buildTheme(palettes.light, DefaultTheme);
const DARK = buildTheme(palettes.dark, DarkTheme);

const ThemeContext = createContext(LIGHT);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <NavigationTheme value={theme.navigation}>{children}</NavigationTheme>
    </ThemeContext>
  );
}

/** `{ colors, isDark }`, following the system. */
export const useTheme = () => use(ThemeContext);
