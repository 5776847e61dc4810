import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { useOtgConnection } from '@/hooks/useOtgDevices';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';

import { ConnectionProblemState } from './ConnectionProblemState';

interface OtgTargetGateProps {
  serial: string;
  title: string;
  /** Returns a whole `Screen`. It is unmounted while the device is not usable. */
  children: (device: TargetDevice) => ReactElement;
}

/** Renders its child while the device runs Android and is authorized, and otherwise the reason. */
export function OtgTargetGate({ serial, title, children }: OtgTargetGateProps): ReactElement {
  const { t } = useTranslation();
  const { adbService } = useServices();
  const { device, problem, isHostSupported } = useOtgConnection(serial, 'adb');
  if (!problem) return children(adbService.getTargetDevice(serial));
  return (
    <Screen title={title} subtitle={device?.model}>
      <ConnectionProblemState
        problem={problem}
        isHostSupported={isHostSupported}
        requirement={t('otg.needsDebugging')}
      />
    </Screen>
  );
}
