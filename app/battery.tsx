import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveBatterySection } from '@/components/battery/AdaptiveBatterySection';
import { DozeCard } from '@/components/battery/DozeCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function BatteryScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('battery.title')}>
      <ScrollBody isRefreshable>
        <DozeCard />
        <AdaptiveBatterySection />
      </ScrollBody>
    </Screen>
  );
}
