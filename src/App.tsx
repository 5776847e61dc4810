import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/createServices';

// The root layout hides the splash screen once the fonts are loaded.
void preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
