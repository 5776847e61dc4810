import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { getTint, type Palette } from '@/theme/palette';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', getBackground: (palette) => palette.accent },
  secondary: { foreground: 'text', getBackground: (palette) => palette.raised },
  tonal: { foreground: 'accent', getBackground: (palette) => getTint(palette.accent) },
  danger: { foreground: 'error', getBackground: (palette) => getTint(palette.error) },
} satisfies Record<string, { foreground: keyof Palette; getBackground(palette: Palette): string }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line, which long translations and large text break. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled, isBusy, style } = props;
  const { foreground, getBackground } = VARIANTS[variant];
  const backgroundColor = getBackground(usePalette());
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor }, disabled && !isBusy && styles.disabled, style]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} color={foreground} size={20} />
      )}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
