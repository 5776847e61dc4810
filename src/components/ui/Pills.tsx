import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Text } from './Text';

interface PillProps {
  label: string;
  /** Omit for a pill that runs an action and has no state. */
  isSelected?: boolean;
  /** `raised` is for a pill inside a card or a sheet. */
  surface?: 'card' | 'raised';
  disabled?: boolean;
  onPress: () => void;
}

export function Pill({
  label,
  isSelected,
  surface = 'card',
  disabled,
  onPress,
}: PillProps): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? palette.accent : palette[surface] }]}
      >
        <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One scrolling line of pills. It has its own side padding, so place it edge to edge. */
export function PillRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Pills that wrap onto further lines. */
export function PillGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
