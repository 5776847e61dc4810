import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import type { Palette } from '@/theme/palette';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `round` is the header action of a tab screen. */
  variant?: 'plain' | 'round';
  color?: keyof Palette;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', color, disabled } = props;
  const palette = usePalette();
  const isRound = variant === 'round';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.circle, isRound && { backgroundColor: palette.card }]}>
        <Icon name={icon} color={color ?? (isRound ? 'accent' : 'textSecondary')} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
