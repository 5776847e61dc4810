import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

const PULSE_DURATION_MS = 800;

/** A card of placeholder rows, shown while a read is pending. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: palette.raised };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.card, { backgroundColor: palette.card }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, pulseStyle]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: { width: 40, height: 40, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 12, borderRadius: radius.badge },
  subtitle: { width: '70%', height: 10, borderRadius: radius.badge },
});
