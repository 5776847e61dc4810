import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDetailScreen } from '@/components/apps/AppDetailScreen';
import { OtgTargetGate } from '@/components/otg/OtgTargetGate';

export default function OtgAppDetailRoute(): ReactElement {
  const { t } = useTranslation();
  const { serial, packageName } = useLocalSearchParams<{ serial: string; packageName: string }>();
  return (
    <OtgTargetGate serial={serial} title={t('tabs.apps')}>
      {(device) => <AppDetailScreen device={device} packageName={packageName} />}
    </OtgTargetGate>
  );
}
