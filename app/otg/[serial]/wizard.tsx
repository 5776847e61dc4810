import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { WizardSteps } from '@/components/wizard/WizardSteps';
import { useWizard } from '@/hooks/useWizard';

export default function WizardScreen(): ReactElement {
  const { t } = useTranslation();
  const wizard = useWizard(useLocalSearchParams<{ serial: string }>().serial);
  if (wizard) return <WizardSteps wizard={wizard} />;
  return (
    <Screen title={t('wizard.title')}>
      <ScrollBody>
        <EmptyState
          icon="usb"
          tone="neutral"
          title={t('wizard.unknownDevice')}
          message={t('wizard.unknownDeviceHint')}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
