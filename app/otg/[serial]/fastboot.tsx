import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionProblemState } from '@/components/otg/ConnectionProblemState';
import { FastbootPanel } from '@/components/otg/FastbootPanel';
import { Screen } from '@/components/ui/Screen';
import { formatUsbIds } from '@/domain/otg/otgDevice';
import { useOtgConnection } from '@/hooks/useOtgDevices';

export default function FastbootPanelScreen(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  const { device, problem, isHostSupported } = useOtgConnection(serial, 'fastboot');
  return (
    <Screen
      title={t('otg.fastboot.title')}
      subtitle={device && [device.model, formatUsbIds(device)].filter(Boolean).join(' · ')}
    >
      {problem ? (
        <ConnectionProblemState problem={problem} isHostSupported={isHostSupported} />
      ) : (
        device && <FastbootPanel key={device.attachment?.deviceName} device={device} />
      )}
    </Screen>
  );
}
