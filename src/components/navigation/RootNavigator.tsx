import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { FeedbackSheets } from '@/components/feedback/FeedbackSheets';
import { KeepChangesDialog } from '@/components/speed/KeepChangesDialog';
import { useFeedbackStore } from '@/providers/FeedbackProvider';
import { usePalette } from '@/theme/theme';

export function RootNavigator(): ReactElement {
  const backgroundColor = usePalette().background;
  const hasOverlay = useStore(useFeedbackStore(), ({ overlayIds }) => overlayIds.length > 0);
  // An edge-to-edge window is not resized for the keyboard, so one view does it for every screen.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={styles.fill}>
        <Portal.Host>
          {/* Without `collapsable`, Fabric would reparent the stack when `aria-hidden` changes. */}
          <View collapsable={false} style={styles.fill} aria-hidden={hasOverlay}>
            <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
          </View>
          <KeepChangesDialog />
          <FeedbackSheets />
        </Portal.Host>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
