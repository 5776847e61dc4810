import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/spacing';

import { PanelButton } from './PanelButton';
import { panelPalette } from './panelPalette';

/** The handle lies in the margin beside the app's header, where no screen has a control. */
export function PanelDrawer({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { top, right } = useSafeAreaInsets();
  const closeDrawer = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open simulator controls"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { top: top + spacing.xs, right }]}
      >
        <View style={styles.grip} />
      </Pressable>
      <Modal visible={isOpen} aria-label="Simulator controls" onRequestClose={closeDrawer}>
        <SafeAreaView style={styles.drawer}>
          {children}
          <View style={styles.footer}>
            <PanelButton label="Back to the app" isPrimary onPress={closeDrawer} />
          </View>
        </SafeAreaView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: spacing.md,
    height: 56,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  grip: {
    width: spacing.xs,
    height: 40,
    borderTopLeftRadius: radius.badge,
    borderBottomLeftRadius: radius.badge,
    backgroundColor: panelPalette.textTertiary,
  },
  drawer: { flex: 1, backgroundColor: panelPalette.inset },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: panelPalette.divider,
  },
});
