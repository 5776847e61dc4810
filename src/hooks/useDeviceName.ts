import { useTranslation } from 'react-i18next';

/** Returns a function that names the device of a record. */
export function useDeviceName(): (deviceSerial: string | undefined) => string {
  const { t } = useTranslation();
  return (deviceSerial) => deviceSerial ?? t('common.thisPhone');
}
