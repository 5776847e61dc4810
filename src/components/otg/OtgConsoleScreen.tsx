import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleScreen } from '@/components/console/ConsoleScreen';
import { CopyOutputButton } from '@/components/console/CopyOutputButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useOtgConnection } from '@/hooks/useOtgDevices';
import { useAdbReboot } from '@/hooks/useOtgReboot';
import { useServices } from '@/providers/ServicesProvider';

import { AuthStateBadge } from './AuthStateBadge';
import { describeUsbIdentity } from './deviceAppearance';
import { NoHostState } from './NoHostState';
import { OtgRebootSheet } from './OtgRebootSheet';
import { OtgToolsMenu } from './OtgToolsMenu';
import { useProblemDescription } from './useProblemDescription';

/** Unlike the other tools it stays on screen without a connection, so its output remains readable. */
export function OtgConsoleScreen({ serial }: { serial: string }): ReactElement {
  const { t } = useTranslation();
  const targetDevice = useServices().adbService.getTargetDevice(serial);
  const { device, problem, isHostSupported } = useOtgConnection(serial, 'adb');
  const describeProblem = useProblemDescription();
  const rebootSheet = useDisclosure();
  const reboot = useAdbReboot(serial);

  if (!isHostSupported) {
    return (
      <Screen title={t('shellConsole.title')}>
        <ScrollBody>
          <NoHostState />
        </ScrollBody>
      </Screen>
    );
  }

  // A custom recovery has a shell, and every recovery accepts a reboot.
  const isConnected = problem === null || problem.kind === 'outsideAndroid';
  return (
    <>
      <ConsoleScreen
        title={device?.model ?? t('shellConsole.title')}
        subtitle={device && describeUsbIdentity(device, t)}
        subtitleVariant="mono"
        badge={device && <AuthStateBadge device={device} />}
        actions={
          <>
            <CopyOutputButton device={targetDevice} />
            <OtgToolsMenu serial={serial} deviceName={targetDevice.name} />
          </>
        }
        device={targetDevice}
        isAvailable={isConnected && !reboot.isPending}
        notice={problem && <Notice {...describeProblem(problem)} />}
        onReboot={rebootSheet.open}
      />
      {rebootSheet.isOpen && device && (
        <OtgRebootSheet
          device={device}
          onConfirm={reboot.startOperation}
          onClose={rebootSheet.close}
        />
      )}
    </>
  );
}
