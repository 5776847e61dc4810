import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, CardContent } from '@/components/ui/Card';
import { CommandBlock } from '@/components/ui/CommandBlock';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { classifyUnknownDevice, isAwaitingPermission } from '@/domain/otg/connectionProblem';
import { canRetryConnection, type OtgDevice } from '@/domain/otg/otgDevice';
import { useServices } from '@/providers/ServicesProvider';

import { AuthStateBadge } from './AuthStateBadge';
import { describeUsbIdentity, MODE_APPEARANCE } from './deviceAppearance';
import { buildDeviceHref } from './otgRoutes';

export function AttachedDeviceCard({ device }: { device: OtgDevice }): ReactElement {
  const { t } = useTranslation();
  const { otgDeviceService } = useServices();
  const isUnknown = device.mode === 'unknown';

  function findAdvice(): string | null {
    if (isUnknown) return t(`otg.unknownAdvice.${classifyUnknownDevice(device)}`);
    if (device.status !== 'ready') return t(`otg.problems.${device.status}.message`);
    if (device.isOutsideAndroid) return t('otg.problems.outsideAndroid.message');
    return device.hasRealSerial ? null : t('otg.noSerial');
  }

  const advice = findAdvice();
  const rowProps = {
    leading: <IconTile {...MODE_APPEARANCE[device.mode]} />,
    title: device.model ?? t('otg.unnamedDevice'),
    badge: !isUnknown && <AuthStateBadge device={device} />,
    subtitle: [describeUsbIdentity(device, t), device.hasRealSerial && device.serial]
      .filter(Boolean)
      .join('\n'),
    subtitleVariant: 'mono',
  } as const;

  return (
    <Card>
      {isUnknown || isAwaitingPermission(device) ? (
        <Row {...rowProps} />
      ) : (
        <LinkRow {...rowProps} onPress={() => router.navigate(buildDeviceHref(device))} />
      )}
      {advice !== null && (
        <CardContent>
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {advice}
          </Text>
          {!!device.failureDetail && <CommandBlock errorOutput={device.failureDetail} />}
          {canRetryConnection(device) && (
            <Button
              variant="tonal"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => otgDeviceService.retryConnection(device.serial)}
            />
          )}
        </CardContent>
      )}
    </Card>
  );
}
