import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { label, options, selectedValue, onSelect, disabled } = props;
  const palette = usePalette();
  const playHaptic = useHaptics();
  const trackColors = { backgroundColor: palette.inset, borderColor: palette.divider };
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackColors, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.accent }]}>
              <Text
                variant="button"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.control,
  },
  target: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.sm,
  },
  label: { fontSize: 14 },
  disabled: { opacity: DISABLED_OPACITY },
});
