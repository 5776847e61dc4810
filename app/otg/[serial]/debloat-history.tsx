import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DebloatHistoryScreen } from '@/components/apps/DebloatHistoryScreen';
import { OtgTargetGate } from '@/components/otg/OtgTargetGate';

export default function OtgDebloatHistoryRoute(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return (
    <OtgTargetGate serial={serial} title={t('apps.history.title')}>
      {(device) => <DebloatHistoryScreen device={device} />}
    </OtgTargetGate>
  );
}
