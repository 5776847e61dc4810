import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';
import { MOTION_DURATION_MS, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for the back button, a press on the scrim and a downward drag. */
  onClose: () => void;
  /** Buttons. They stay visible while the content scrolls. */
  actions?: ReactElement[] | ReactElement;
  children?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  tone,
  onClose,
  actions,
  children,
}: SheetProps): ReactElement {
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Overlay label={title} placement="bottom" onBackPress={onClose} onScrimPress={onClose}>
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        style={styles.frame}
      >
        <Animated.View
          style={[styles.sheet, { backgroundColor: palette.card, paddingBottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: palette.textTertiary }]} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              {icon && <IconTile icon={icon} tone={tone} size={48} />}
              <View style={styles.heading}>
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </View>
            </View>
            {children}
          </ScrollView>
          {actions && (
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          )}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

/** Rows inside a sheet. They bring their own side padding. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 560, flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handleArea: { height: 36, alignItems: 'center', paddingTop: spacing.md },
  handle: { width: 40, height: 4, borderRadius: radius.round, opacity: 0.6 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rows: { marginHorizontal: -spacing.lg },
  heading: { flex: 1, gap: 2 },
  actions: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
