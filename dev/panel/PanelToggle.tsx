import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/spacing';

import { panelPalette } from './panelPalette';
import { PanelText } from './PanelText';

interface PanelToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function PanelToggle({ label, value, onChange }: PanelToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      hitSlop={spacing.xs}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <PanelText variant="body" style={styles.label}>
        {label}
      </PanelText>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.7 },
  label: { flex: 1 },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: panelPalette.raised,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: panelPalette.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: panelPalette.switchThumb,
  },
});
