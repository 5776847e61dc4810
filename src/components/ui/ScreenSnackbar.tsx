import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useFeedbackStore } from '@/providers/FeedbackProvider';
import { radius, spacing } from '@/theme/spacing';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Each screen places the snackbar itself, so that it covers no footer and no tab bar. */
export function ScreenSnackbar(): ReactElement | null {
  const feedbackStore = useFeedbackStore();
  const snackbar = useStore(feedbackStore, (state) => state.snackbar);
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;
  return (
    <Snackbar
      key={snackbar.id}
      visible
      action={snackbar.action}
      duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => {
        if (feedbackStore.getState().snackbar === snackbar)
          feedbackStore.setState({ snackbar: null });
      }}
      elevation={0}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {snackbar.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: spacing.lg, marginTop: 0, borderRadius: radius.control },
});
