import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureExplanation } from '@/components/ui/FailureExplanation';
import { Sheet } from '@/components/ui/Sheet';
import type { Failure } from '@/providers/FeedbackProvider';

interface FailureSheetProps extends Failure {
  onClose: () => void;
}

export function FailureSheet({
  title,
  subtitle,
  error,
  nextStep,
  actions = [],
  onClose,
}: FailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const actionButtons = actions.map(({ label, onPress }, index) => (
    <Button
      key={label}
      label={label}
      variant={index === actions.length - 1 ? 'primary' : 'tonal'}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
  return (
    <Sheet
      icon="alert-outline"
      tone="error"
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      actions={[
        <Button key="close" label={t('common.close')} variant="secondary" onPress={onClose} />,
        ...actionButtons,
      ]}
    >
      <FailureExplanation error={error} nextStep={nextStep} />
    </Sheet>
  );
}
