import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolCard } from '@/components/home/ToolCard';
import { getAuthState, getDeviceLabel } from '@/domain/otg/otgDevice';
import { useOtgDevices } from '@/hooks/useOtgDevices';

export function OtgToolCard(): ReactElement {
  const { t } = useTranslation();
  const { devices, isHostSupported } = useOtgDevices();

  function describeDevices(): string {
    if (!isHostSupported) return t('otg.card.noHost');
    const attachedDevices = devices.filter(({ attachment }) => attachment);
    const [device] = attachedDevices;
    if (!device) return t('otg.card.noDevice');
    if (attachedDevices.length > 1) {
      return t('otg.card.deviceCount', { count: attachedDevices.length });
    }
    const isUnauthorized = device.mode !== 'unknown' && getAuthState(device) === 'unauthorized';
    const state = isUnauthorized ? t('otg.authStates.unauthorized') : t(`otg.modes.${device.mode}`);
    return `${getDeviceLabel(device)} · ${state}`;
  }

  return (
    <ToolCard
      icon="usb"
      tone="accent"
      title={t('otg.card.title')}
      value={describeDevices()}
      href="/otg"
    />
  );
}
