import { useTranslation } from 'react-i18next';

import type { BootTarget } from '@/domain/boot/bootMode';
import type { AdbRebootMode } from '@/protocols/adb/reboot';
import { useServices } from '@/providers/ServicesProvider';
import type { FastbootRebootCommand } from '@/services/otg/fastbootService';

import { useDeviceQuery } from './useDeviceQuery';
import { useFeedback } from './useFeedback';
import { useOperation, type Operation } from './useOperation';

export type OtgBootTarget = Exclude<BootTarget, 'safeMode' | 'powerOff'>;

function useRebootOperation<Input>(
  serial: string,
  rebootDevice: (input: Input) => Promise<void>,
): Operation<Input> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const device = useServices().adbService.getTargetDevice(serial);
  // A device without a serial number loses its name when it detaches.
  const { name } = device;
  return useOperation({
    device,
    runOperation: (input: Input) => rebootDevice(input).then(() => name),
    describeFailure: () => ({ title: t('boot.restartFailed'), subtitle: name }),
    onSuccess: (rebootedName) => showSnackbar(t('otg.reboot.started', { name: rebootedName })),
  });
}

export function useAdbReboot(serial: string): Operation<OtgBootTarget> {
  const { adbService } = useServices();
  return useRebootOperation(serial, (target: OtgBootTarget) => {
    const mode: AdbRebootMode = target === 'fastbootd' ? 'fastboot' : target;
    return adbService.rebootDevice(serial, mode);
  });
}

export function useFastbootReboot(serial: string): Operation<FastbootRebootCommand> {
  const { fastbootService } = useServices();
  return useRebootOperation(serial, (command: FastbootRebootCommand) =>
    fastbootService.rebootDevice(serial, command),
  );
}

/** Undefined while it is unknown. */
export function useTargetFastbootdSupport(serial: string): boolean | undefined {
  const { adbService, bootService } = useServices();
  const device = adbService.getTargetDevice(serial);
  return useDeviceQuery(device, {
    queryKey: ['fastbootdSupport'],
    queryFn: () => bootService.readFastbootdSupport(device.shell),
  }).data;
}
