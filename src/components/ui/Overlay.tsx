import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useTapGuard } from '@/hooks/useTapGuard';
import { useFeedbackStore } from '@/providers/FeedbackProvider';
import { MOTION_DURATION_MS, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  onBackPress: () => void;
  onScrimPress?: () => void;
  children: ReactNode;
}

/** The modal layer of sheets and dialogs. The back button acts on the top one. */
export function Overlay({
  label,
  placement,
  onBackPress,
  onScrimPress,
  children,
}: OverlayProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const feedbackStore = useFeedbackStore();
  const id = useId();
  const isGuarded = useTapGuard();
  const isTopOverlay = useStore(feedbackStore, ({ overlayIds }) => overlayIds.at(-1) === id);
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    Keyboard.dismiss();
    feedbackStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
    // React Native calls the most recent listener first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => {
      subscription.remove();
      feedbackStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((overlayId) => overlayId !== id),
      }));
    };
  }, [feedbackStore, id]);

  return (
    <Portal>
      <View
        collapsable={false}
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={!isTopOverlay}
        style={[
          StyleSheet.absoluteFill,
          styles[placement],
          {
            paddingTop: insets.top + spacing.lg,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onScrimPress} style={styles.scrim} />
        </Animated.View>
        {children}
        {/* Catches the second tap of a double tap, which would land on the confirm button. */}
        {isGuarded && <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  center: { justifyContent: 'center', alignItems: 'center' },
  scrim: { flex: 1 },
});
