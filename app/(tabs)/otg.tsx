import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OtgDeviceList } from '@/components/otg/OtgDeviceList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { WizardResumeNotice } from '@/components/wizard/WizardResumeNotice';
import { useRefresh } from '@/hooks/useRefresh';

export default function OtgDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refreshScreen } = useRefresh();
  return (
    <Screen
      variant="tab"
      title={t('otg.title')}
      actions={
        <IconButton
          variant="round"
          icon="refresh"
          label={t('otg.refresh')}
          disabled={isRefreshing}
          onPress={refreshScreen}
        />
      }
    >
      <ScrollBody isRefreshable>
        <WizardResumeNotice />
        <OtgDeviceList />
      </ScrollBody>
    </Screen>
  );
}
