import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { StepMark } from '@/components/ui/StepMark';
import { Text } from '@/components/ui/Text';

const SETUP_STEPS = [
  { stepNumber: 1, name: 'debugging' },
  { stepNumber: 2, name: 'host' },
  { stepNumber: 3, name: 'prompt' },
] as const;

export function NoDeviceState(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="usb" title={t('otg.empty.title')} message={t('otg.empty.message')} />
      <Card>
        {SETUP_STEPS.map(({ stepNumber, name }) => (
          <Row
            key={name}
            leading={<StepMark stepNumber={stepNumber} status="current" />}
            title={t(`otg.empty.${name}`)}
            subtitle={t(`otg.empty.${name}Hint`)}
          />
        ))}
      </Card>
      <Text variant="caption" color="textTertiary">
        {t('otg.empty.cableRoles')}
      </Text>
    </>
  );
}
