import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppsScreen } from '@/components/apps/AppsScreen';
import { OtgTargetGate } from '@/components/otg/OtgTargetGate';

export default function OtgAppsRoute(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return (
    <OtgTargetGate serial={serial} title={t('tabs.apps')}>
      {(device) => <AppsScreen device={device} />}
    </OtgTargetGate>
  );
}
