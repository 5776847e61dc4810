import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { createPresetFormSchema, type PresetFields } from '@/domain/display/displayPreset';
import type { DisplaySize } from '@/domain/display/displayState';
import { spacing } from '@/theme/spacing';

interface PresetSheetProps {
  physicalSize: DisplaySize;
  listedSizes: DisplaySize[];
  onSave: (fields: PresetFields) => void;
  onClose: () => void;
}

export function PresetSheet({
  physicalSize,
  listedSizes,
  onSave,
  onClose,
}: PresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPresetFormSchema(listedSizes)),
    defaultValues: { name: '', width: '', height: '' },
  });
  const savePreset = handleSubmit((fields) => onSave(fields));
  return (
    <FormSheet
      icon="aspect-ratio"
      title={t('speed.addPreset')}
      subtitle={t('speed.presetHint')}
      isDirty={formState.isDirty}
      onSave={() => savePreset()}
      onClose={onClose}
    >
      <View style={styles.dimensions}>
        {(['width', 'height'] as const).map((dimension) => (
          <View key={dimension} style={styles.dimension}>
            <FormField
              control={control}
              name={dimension}
              label={t(`speed.${dimension}`)}
              placeholder={String(physicalSize[dimension])}
              unit={t('units.pixelUnit')}
              inputMode="numeric"
              isMonospace
            />
          </View>
        ))}
      </View>
      <FormField
        control={control}
        name="name"
        label={t('speed.optionalName')}
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={() => savePreset()}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dimensions: { flexDirection: 'row', gap: spacing.md },
  dimension: { flex: 1 },
});
