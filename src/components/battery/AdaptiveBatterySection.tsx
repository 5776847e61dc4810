import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAdaptiveBattery, useAdaptiveBatteryChange } from '@/hooks/useBattery';

export function AdaptiveBatterySection(): ReactElement {
  const { t } = useTranslation();
  const query = useAdaptiveBattery();
  const { startOperation, isPending } = useAdaptiveBatteryChange();
  return (
    <Section title={t('battery.everydaySaving')}>
      <QueryContent query={query} skeletonRowCount={1}>
        {(isEnabled) => (
          <Card>
            <SwitchRow
              leading={<IconTile icon="battery-heart-variant" tone="success" />}
              title={t('battery.adaptive')}
              subtitle={t('battery.adaptiveHint')}
              isOn={isEnabled}
              isBusy={isPending}
              onChange={startOperation}
            />
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
