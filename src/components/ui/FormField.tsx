import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ValidationCode } from '@/domain/validation';
import { spacing } from '@/theme/spacing';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'aria-label'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** Omits the visible label, where the section title already names the field. */
  isLabelHidden?: boolean;
  /** Shown inside the field, such as "dpi". */
  unit?: string;
}

/** A labelled field of a react-hook-form form, with its error below it. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  unit,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <TextField
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        trailing={
          !!unit && (
            <Text variant="caption" color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          )
        }
      />
      {error && (
        <Text variant="caption" color="error" role="alert">
          {t(`validation.${error.message as ValidationCode}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  unit: { paddingRight: spacing.md },
});
