import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StatusCard } from '@/components/ui/StatusCard';
import type { LockState } from '@/protocols/fastboot/lockState';
import type { BootloaderState } from '@/services/otg/fastbootService';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

const LOCK_STATE_APPEARANCE: Record<LockState, { icon: IconName; tone: Tone }> = {
  locked: { icon: 'lock-outline', tone: 'success' },
  unlocked: { icon: 'lock-open-variant-outline', tone: 'warning' },
  unknown: { icon: 'lock-question', tone: 'neutral' },
};

export function BootloaderSummary({ variables, lockState }: BootloaderState): ReactElement {
  const { t } = useTranslation();
  const isFastbootd = variables.get('is-userspace') === 'yes';
  // Motorola reports the partition suffix, as in `_a`.
  const slot = variables.get('current-slot')?.replace(/^_/, '');
  return (
    <>
      <StatusCard
        {...LOCK_STATE_APPEARANCE[lockState]}
        title={t(`otg.fastboot.lockStates.${lockState}`)}
        subtitle={t(isFastbootd ? 'otg.fastboot.inFastbootd' : 'otg.fastboot.inBootloader')}
      />
      <Card>
        <Row
          title={t('otg.fastboot.product')}
          value={variables.get('product') || t('common.unknown')}
          valueVariant="monoRow"
        />
        <Row
          title={t('otg.fastboot.slot')}
          value={slot || t('otg.fastboot.noSlot')}
          valueVariant={slot ? 'monoRow' : 'caption'}
        />
      </Card>
    </>
  );
}
