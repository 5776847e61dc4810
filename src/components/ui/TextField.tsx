import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { getTint } from '@/theme/palette';
import { usePalette } from '@/theme/theme';
import { typography } from '@/theme/typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string;
  ref?: Ref<TextInput>;
  isMonospace?: boolean;
  isInvalid?: boolean;
  /** `inset` is for a field inside a card or a sheet. */
  surface?: 'card' | 'inset';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Technical text by default: no autocorrect and no capitalization. */
export function TextField({
  isMonospace,
  isInvalid,
  surface = 'inset',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isDisabled = inputProps.editable === false;
  const validBorderColor = isFocused ? palette.accent : getTint(palette.text);
  const frameColors = {
    backgroundColor: palette[surface],
    borderColor: isInvalid ? palette.error : validBorderColor,
  };
  return (
    <View
      aria-disabled={isDisabled}
      style={[styles.frame, frameColors, isDisabled && styles.disabled]}
    >
      {leading}
      <TextInput
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={palette.textTertiary}
        cursorColor={palette.accent}
        selectionHandleColor={palette.accent}
        selectionColor={getTint(palette.accent, 0.4)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          isMonospace ? typography.monoInput : typography.body,
          styles.input,
          { color: palette.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
