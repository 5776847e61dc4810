import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { CrashScreen } from '@/components/feedback/CrashScreen';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import { FONT_ASSETS } from '@/theme/typography';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
