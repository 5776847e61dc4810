import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';

/** Returns a function that names the device of a record: its model, or else its serial. */
export function useDeviceName(): (deviceSerial: string | undefined) => string {
  const { t } = useTranslation();
  const { devices } = useStore(useServices().otgDeviceService.deviceStore);
  return (deviceSerial) =>
    deviceSerial === undefined
      ? t('common.thisPhone')
      : (devices.find(({ serial }) => serial === deviceSerial)?.model ?? deviceSerial);
}
