import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { listSelectionActions } from '@/domain/packages/batch';
import { useApps, useAreAppActionsLocked, useDeviceCaption } from '@/hooks/useApps';
import { usePackageChange } from '@/hooks/usePackageChange';
import type { TargetDevice } from '@/services/targetDevice';

import { AppDetails } from './AppDetails';

interface AppDetailScreenProps {
  device: TargetDevice;
  packageName: string;
}

export function AppDetailScreen({ device, packageName }: AppDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useApps(device);
  const isLocked = useAreAppActionsLocked(device);
  const { requestChange, isPending, pendingAction } = usePackageChange(device);
  const app = query.isSuccess
    ? query.data.find((entry) => entry.package === packageName)
    : undefined;

  const footer = app && (
    <ButtonRow>
      {listSelectionActions([app]).map((action) => (
        <Button
          key={action}
          label={t(`apps.actions.${action}`)}
          variant={action === 'uninstall' ? 'danger' : 'primary'}
          disabled={isLocked || isPending}
          isBusy={pendingAction === action}
          onPress={() => requestChange(action, app)}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen subtitle={useDeviceCaption(device)} footer={footer}>
      <ScrollBody isRefreshable>
        <QueryContent query={query}>
          {() =>
            app ? (
              <AppDetails device={device} app={app} />
            ) : (
              <EmptyState
                icon="package-variant"
                tone="neutral"
                title={t('apps.detail.notFound')}
                message={t('apps.detail.notFoundHint', { name: packageName })}
                action={{ label: t('apps.showAllApps'), onPress: navigateBack }}
              />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
