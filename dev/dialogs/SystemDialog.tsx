import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { IconName } from '@/theme/iconName';
import { radius, spacing } from '@/theme/spacing';

import { panelPalette } from '../panel/panelPalette';
import { PanelText } from '../panel/PanelText';

interface SystemDialogProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Scrolls between the title and the buttons. */
  children?: ReactNode;
  buttons: ReactNode;
}

export function SystemDialog({
  icon,
  title,
  message,
  children,
  buttons,
}: SystemDialogProps): ReactElement {
  return (
    <SafeAreaView style={styles.scrim}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <View style={styles.header}>
          <MaterialCommunityIcons aria-hidden name={icon} size={28} color={panelPalette.accent} />
          <PanelText variant="sectionLabel" color="textTertiary">
            Simulated system screen
          </PanelText>
          <PanelText role="heading" variant="heading" style={styles.centered}>
            {title}
          </PanelText>
          {message !== undefined && (
            <PanelText variant="body" color="textSecondary" style={styles.centered}>
              {message}
            </PanelText>
          )}
        </View>
        {children !== undefined && (
          <ScrollView contentContainerStyle={styles.stack}>{children}</ScrollView>
        )}
        <View style={styles.stack}>{buttons}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: panelPalette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: panelPalette.card,
  },
  header: { alignItems: 'center', gap: spacing.sm },
  centered: { textAlign: 'center' },
  stack: { gap: spacing.sm },
});
