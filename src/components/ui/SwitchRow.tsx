import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { MOTION_DURATION_MS, radius } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Row, type RowProps } from './Row';
import { Spinner } from './Spinner';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  isOn: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. Paper's Switch has the Material 2 shape, so the track is drawn. */
export function SwitchRow({ isOn, isBusy, onChange, ...props }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const thumbColor = isOn ? palette.switchThumb : palette.textTertiary;

  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.raised }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
    </View>
  );
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={isBusy ? <Spinner /> : track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
