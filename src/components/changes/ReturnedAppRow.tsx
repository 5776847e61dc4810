import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/apps/AppIcon';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import type { ReturnedApp } from '@/domain/changes/change';
import { usePackageChange } from '@/hooks/usePackageChange';
import type { TargetDevice } from '@/services/targetDevice';

interface ReturnedAppRowProps extends ReturnedApp {
  device: TargetDevice;
}

export function ReturnedAppRow({ device, app, action }: ReturnedAppRowProps): ReactElement {
  const { t } = useTranslation();
  const { requestChange, isPending } = usePackageChange(device);
  return (
    <ActionRow
      leading={<AppIcon device={device} app={app} size={40} />}
      title={app.label}
      subtitle={t(`changes.returnedHints.${action}`)}
      action={
        <Button
          variant="tonal"
          label={t('changes.removeAgain')}
          isBusy={isPending}
          onPress={() => requestChange(action, app)}
        />
      }
    />
  );
}
