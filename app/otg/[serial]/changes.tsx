import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangesScreen } from '@/components/changes/ChangesScreen';
import { OtgTargetGate } from '@/components/otg/OtgTargetGate';

export default function OtgChangesRoute(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return (
    <OtgTargetGate serial={serial} title={t('changes.title')}>
      {(device) => <ChangesScreen device={device} />}
    </OtgTargetGate>
  );
}
