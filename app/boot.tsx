import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BootModeSection } from '@/components/boot/BootModeSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function BootScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('boot.title')}>
      <ScrollBody isRefreshable>
        <BootModeSection />
      </ScrollBody>
    </Screen>
  );
}
