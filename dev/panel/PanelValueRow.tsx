import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { PanelText } from './PanelText';

export function PanelValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <PanelText color="textSecondary">{label}</PanelText>
      <PanelText variant="mono" style={styles.value}>
        {value}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
