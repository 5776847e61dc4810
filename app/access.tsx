import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RootSection } from '@/components/access/RootSection';
import { SecureSettingsSection } from '@/components/access/SecureSettingsSection';
import { ShizukuSection } from '@/components/access/ShizukuSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function AccessScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('access.title')}>
      <ScrollBody isRefreshable>
        <ShizukuSection />
        <RootSection />
        <SecureSettingsSection />
      </ScrollBody>
    </Screen>
  );
}
