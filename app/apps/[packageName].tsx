import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppDetailScreen } from '@/components/apps/AppDetailScreen';
import { useServices } from '@/providers/ServicesProvider';

export default function AppDetailRoute(): ReactElement {
  const { packageName } = useLocalSearchParams<{ packageName: string }>();
  return <AppDetailScreen device={useServices().thisPhone} packageName={packageName} />;
}
