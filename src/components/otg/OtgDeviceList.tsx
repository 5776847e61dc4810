import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useOtgDevices } from '@/hooks/useOtgDevices';

import { AttachedDeviceCard } from './AttachedDeviceCard';
import { NoDeviceState } from './NoDeviceState';
import { NoHostState } from './NoHostState';
import { OfflineDeviceRow } from './OfflineDeviceRow';

export function OtgDeviceList(): ReactElement {
  const { t } = useTranslation();
  const { devices, isHostSupported, enumeration } = useOtgDevices();
  if (!isHostSupported) return <NoHostState />;

  const attachedDevices = devices.filter(({ attachment }) => attachment);
  const offlineDevices = devices.filter(({ attachment }) => !attachment);
  return (
    <>
      {attachedDevices.length > 0 ? (
        <Section title={t('otg.attached')}>
          {attachedDevices.map((device) => (
            <AttachedDeviceCard key={device.attachment?.deviceName} device={device} />
          ))}
        </Section>
      ) : (
        <QueryContent query={enumeration} skeletonRowCount={1}>
          {() => <NoDeviceState />}
        </QueryContent>
      )}
      {offlineDevices.length > 0 && (
        <Section title={t('otg.seenEarlier')}>
          <Card>
            {offlineDevices.map((device) => (
              <OfflineDeviceRow key={device.serial} device={device} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
