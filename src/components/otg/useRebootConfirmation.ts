import { useTranslation } from 'react-i18next';

import { BOOT_TARGET_APPEARANCE } from '@/components/boot/bootTargetAppearance';
import type { BootTarget } from '@/domain/boot/bootMode';
import { useFeedback } from '@/hooks/useFeedback';
import type { Confirmation } from '@/providers/FeedbackProvider';

type RebootDetails = Pick<Confirmation, 'message' | 'warning' | 'command'>;

/** Returns a function that asks before a second phone restarts, and names that phone. */
export function useRebootConfirmation(
  deviceName: string,
): (target: BootTarget, details: RebootDetails) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestOptionalConfirmation } = useFeedback();
  return (target, details) =>
    requestOptionalConfirmation({
      ...BOOT_TARGET_APPEARANCE[target],
      ...details,
      title: t(`boot.targets.${target}.question`),
      subtitle: deviceName,
      confirmLabel: t('boot.restart'),
    });
}
