import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Overlay } from './Overlay';

interface DialogProps {
  label: string;
  onBackPress: () => void;
  children: ReactNode;
}

/** A centred dialog that needs an answer: a press on the scrim does not close it. */
export function Dialog({ label, onBackPress, children }: DialogProps): ReactElement {
  return (
    <Overlay label={label} placement="center" onBackPress={onBackPress}>
      <View style={[styles.dialog, { backgroundColor: usePalette().card }]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});
