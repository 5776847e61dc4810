import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OtgConsoleScreen } from '@/components/otg/OtgConsoleScreen';

export default function OtgConsoleRoute(): ReactElement {
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return <OtgConsoleScreen key={serial} serial={serial} />;
}
