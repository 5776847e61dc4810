import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, radius, spacing } from '@/theme/spacing';

import { panelPalette } from './panelPalette';
import { PanelText } from './PanelText';

interface PanelButtonProps {
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function PanelButton({
  label,
  onPress,
  isPrimary,
  isDisabled,
}: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary && styles.primary,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <PanelText variant="button" color={isPrimary ? 'onAccent' : 'text'}>
        {label}
      </PanelText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: panelPalette.raised,
  },
  primary: { backgroundColor: panelPalette.accent },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
