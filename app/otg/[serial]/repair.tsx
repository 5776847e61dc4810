import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RepairScreen } from '@/components/changes/RepairScreen';
import { OtgTargetGate } from '@/components/otg/OtgTargetGate';

export default function OtgRepairRoute(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return (
    <OtgTargetGate serial={serial} title={t('repair.title')}>
      {(device) => <RepairScreen device={device} />}
    </OtgTargetGate>
  );
}
