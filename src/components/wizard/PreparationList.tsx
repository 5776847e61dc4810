import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StepMark } from '@/components/ui/StepMark';

const ITEMS = [
  { name: 'backup', stepNumber: 1 },
  { name: 'accounts', stepNumber: 2 },
  { name: 'cable', stepNumber: 3 },
] as const;

export function PreparationList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('wizard.preparation.title')}>
      <Card>
        {ITEMS.map(({ name, stepNumber }) => (
          <Row
            key={name}
            leading={<StepMark stepNumber={stepNumber} status="current" />}
            title={t(`wizard.preparation.${name}`)}
            subtitle={t(`wizard.preparation.${name}Hint`)}
          />
        ))}
      </Card>
    </Section>
  );
}
