import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/ui/LockedNotice';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { BOOT_MODES, resolveBootTarget, type BootTarget } from '@/domain/boot/bootMode';
import { buildRebootCommand } from '@/domain/commands/rebootCommands';
import { useFastbootdSupport, useReboot } from '@/hooks/useBoot';
import { useFeedback } from '@/hooks/useFeedback';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useServices } from '@/providers/ServicesProvider';

import { BOOT_TARGET_APPEARANCE } from './bootTargetAppearance';

export function BootModeSection(): ReactElement {
  const { t } = useTranslation();
  const { manufacturer } = useServices().ports.deviceInfo.getDeviceInfo();
  const { channel } = usePrivileges();
  const { requestOptionalConfirmation } = useFeedback();
  const isFastbootdSupported = useFastbootdSupport();
  const reboot = useReboot();

  async function confirmReboot(target: BootTarget): Promise<void> {
    const isConfirmed = await requestOptionalConfirmation({
      ...BOOT_TARGET_APPEARANCE[target],
      title: t(`boot.targets.${target}.question`),
      subtitle: channel === 'shizuku' ? t('boot.restartShizuku') : undefined,
      message: t(`boot.targets.${target}.message`),
      warning:
        target === 'fastbootd' && isFastbootdSupported === false
          ? t('boot.noFastbootd')
          : undefined,
      command: buildRebootCommand(target),
      confirmLabel: t(target === 'powerOff' ? 'boot.modes.powerOff' : 'boot.restart'),
    });
    if (isConfirmed) reboot.startOperation(target);
  }

  return (
    <>
      {channel === 'none' && !reboot.isPending && <LockedNotice message={t('boot.locked')} />}
      <Section title={t('boot.restartInto')}>
        <TileGrid>
          {BOOT_MODES.map((mode) => {
            const target = resolveBootTarget(mode, manufacturer);
            return (
              <Tile
                key={mode}
                {...BOOT_TARGET_APPEARANCE[target]}
                title={t(`boot.modes.${mode}`)}
                subtitle={t(`boot.targets.${target}.hint`)}
                badge={reboot.pendingInput === target && <Spinner />}
                disabled={channel === 'none' || reboot.isPending}
                onPress={() => confirmReboot(target)}
              />
            );
          })}
        </TileGrid>
      </Section>
    </>
  );
}
