import type { AccentName } from '@/domain/settings/settings';

export type ColorScheme = 'light' | 'dark';

/** The colours that carry a meaning, for icons, badges and notices. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'violet' | 'neutral';

export interface Palette extends Record<Tone, string> {
  background: string;
  inset: string;
  card: string;
  /** Only `text`, `textSecondary` and `accent` reach a contrast of 4.5 on it. */
  raised: string;
  text: string;
  textSecondary: string;
  textTertiary: string;
  divider: string;
  onAccent: string;
  scrim: string;
  switchThumb: string;
}

export const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, string>> = {
  blue: { dark: '#0ea5e9', light: '#0369a1' },
  teal: { dark: '#14b8a6', light: '#0f6f68' },
  green: { dark: '#22c55e', light: '#147336' },
  orange: { dark: '#f97316', light: '#b23a0a' },
  red: { dark: '#fa6464', light: '#b91c1c' },
  pink: { dark: '#f472b6', light: '#be185d' },
};

const BASE_PALETTES: Record<ColorScheme, Omit<Palette, 'accent'>> = {
  dark: {
    background: '#0a0a0a',
    inset: '#141414',
    card: '#1c1c1c',
    raised: '#2a2a2a',
    text: '#ffffff',
    textSecondary: '#b5b5b5',
    textTertiary: '#8e8e8e',
    divider: '#ffffff14',
    onAccent: '#06141c',
    success: '#22c55e',
    warning: '#f59e0b',
    error: '#f87171',
    violet: '#a78bfa',
    neutral: '#b5b5b5',
    scrim: '#000000b3',
    switchThumb: '#ffffff',
  },
  light: {
    background: '#f4f4f5',
    inset: '#fafafa',
    card: '#ffffff',
    raised: '#e4e4e7',
    text: '#0a0a0a',
    textSecondary: '#52525b',
    textTertiary: '#6b6b73',
    divider: '#00000014',
    onAccent: '#ffffff',
    success: '#147336',
    warning: '#9f4807',
    error: '#b91c1c',
    violet: '#6d28d9',
    neutral: '#52525b',
    scrim: '#00000073',
    switchThumb: '#ffffff',
  },
};

export function createPalette(scheme: ColorScheme, accentName: AccentName): Palette {
  return { ...BASE_PALETTES[scheme], accent: ACCENT_COLORS[accentName][scheme] };
}

/** `color` made translucent. At the default opacity, text in `color` has a contrast of 4.5 on it. */
export function getTint(color: string, opacity = 0.12): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
