import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { historyLimitFormSchema } from '@/domain/settings/settings';
import { useRecordCount } from '@/hooks/useHistory';
import { useSettings } from '@/hooks/useSettings';

export function HistoryLimitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const recordCount = useRecordCount();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(historyLimitFormSchema),
    defaultValues: { historyLimit: String(settings.historyLimit) },
  });
  const typedLimit = historyLimitFormSchema.safeParse(useWatch({ control })).data?.historyLimit;
  const excessCount = recordCount - (typedLimit ?? recordCount);
  const saveLimit = handleSubmit((fields) => {
    updateSettings(fields);
    onClose();
  });
  return (
    <FormSheet
      icon="history"
      title={t('settings.retention')}
      subtitle={t('settings.retentionHint')}
      isDirty={formState.isDirty}
      onSave={() => saveLimit()}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="historyLimit"
        label={t('settings.retentionField')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        isMonospace
        onSubmitEditing={() => saveLimit()}
      />
      {excessCount > 0 && (
        <Notice message={t('settings.retentionWarning', { count: excessCount })} />
      )}
    </FormSheet>
  );
}
