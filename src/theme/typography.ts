import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  // Ligatures would draw `--` and `->` as other characters, and Android cannot turn them off.
  JetBrainsMono: require('../../assets/fonts/JetBrainsMono-NoLigatures.ttf'),
};

export const typography = {
  largeTitle: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  row: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
  rowStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 16 },
  tabLabel: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 16 },
  mono: { fontFamily: 'JetBrainsMono', fontSize: 12, lineHeight: 18 },
  monoRow: { fontFamily: 'JetBrainsMono', fontSize: 13, lineHeight: 20 },
  monoInput: { fontFamily: 'JetBrainsMono', fontSize: 15, lineHeight: 22 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
