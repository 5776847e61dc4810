import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BOOT_TARGET_APPEARANCE } from '@/components/boot/bootTargetAppearance';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { buildRebootCommand } from '@/domain/commands/rebootCommands';
import { getDeviceLabel, SAMSUNG_VENDOR_ID, type OtgDevice } from '@/domain/otg/otgDevice';
import { useTargetFastbootdSupport, type OtgBootTarget } from '@/hooks/useOtgReboot';

import { useRebootConfirmation } from './useRebootConfirmation';

const REBOOT_MODES = ['system', 'recovery', 'bootloader', 'fastbootd'] as const;

interface OtgRebootSheetProps {
  device: OtgDevice;
  onConfirm: (target: OtgBootTarget) => void;
  onClose: () => void;
}

export function OtgRebootSheet({ device, onConfirm, onClose }: OtgRebootSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = getDeviceLabel(device);
  const requestRebootConfirmation = useRebootConfirmation(name);
  const isFastbootdSupported = useTargetFastbootdSupport(device.serial);

  async function confirmReboot(target: OtgBootTarget): Promise<void> {
    const lacksFastbootd = target === 'fastbootd' && isFastbootdSupported === false;
    const isConfirmed = await requestRebootConfirmation(target, {
      message: t(`boot.targets.${target}.message`),
      warning: lacksFastbootd ? t('otg.reboot.noFastbootd', { name }) : undefined,
      command: buildRebootCommand(target),
    });
    if (isConfirmed) onConfirm(target);
  }

  return (
    <ActionSheet
      title={t('otg.reboot.title', { name })}
      onClose={onClose}
      actions={REBOOT_MODES.map((mode) => {
        // Samsung's bootloader has Download mode in place of fastboot.
        const target =
          mode === 'bootloader' && device.vendorId === SAMSUNG_VENDOR_ID ? 'download' : mode;
        return {
          ...BOOT_TARGET_APPEARANCE[target],
          label: t(`boot.modes.${mode}`),
          description: t(`boot.targets.${target}.hint`),
          onPress: () => void confirmReboot(target),
        };
      })}
    />
  );
}
