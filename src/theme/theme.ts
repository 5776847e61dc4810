import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { AccentName } from '@/domain/settings/settings';

import { createPalette, type ColorScheme, type Palette } from './palette';
import { radius } from './spacing';
import { typography } from './typography';

interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** Maps the palette onto the Material roles that the Paper components in use read. */
export function createTheme(scheme: ColorScheme, accentName: AccentName): AppTheme {
  const palette = createPalette(scheme, accentName);
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    palette,
    roundness: radius.control,
    fonts: configureFonts({
      config: {
        bodyMedium: { fontFamily: typography.body.fontFamily },
        labelLarge: { fontFamily: typography.button.fontFamily, fontWeight: '400' },
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accent,
      onPrimaryContainer: palette.onAccent,
      background: palette.background,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.textSecondary,
      inverseSurface: palette.raised,
      inverseOnSurface: palette.text,
      inversePrimary: palette.accent,
      outlineVariant: palette.divider,
      error: palette.error,
    },
  };
}

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
