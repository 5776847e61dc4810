import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'actions'> {
  isDirty: boolean;
  onSave: () => void;
}

/** Asks before the back button, the scrim or a drag discards typed text. */
export function FormSheet({
  isDirty,
  onSave,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={handleDismiss}
      actions={[
        <Button key="cancel" label={t('common.cancel')} variant="secondary" onPress={onClose} />,
        <Button key="save" label={t('common.save')} onPress={onSave} />,
      ]}
    />
  );
}
