import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/spacing';

import { panelPalette } from './panelPalette';
import { PanelText } from './PanelText';

interface PanelChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function PanelChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <PanelText color="textSecondary">{label}</PanelText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              hitSlop={spacing.xs}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <PanelText variant="captionStrong" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {option.label}
              </PanelText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: panelPalette.raised,
  },
  selected: { backgroundColor: panelPalette.accent },
  pressed: { opacity: 0.7 },
});
