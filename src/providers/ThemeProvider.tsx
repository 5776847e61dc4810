import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { createTheme } from '@/theme/theme';

import { useServices } from './ServicesProvider';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { theme: themeMode, accent } = useStore(useServices().settingsStore);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  const { background } = theme.palette;
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background } };
  }, [scheme, background]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperThemeProvider>
  );
}
