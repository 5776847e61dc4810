import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useRemainingMs } from '@/hooks/useRemainingMs';
import { usePalette } from '@/theme/theme';

import { Text } from './Text';

const RING_SIZE = 84;
const STROKE_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface CountdownRingProps {
  deadline: number;
  durationMs: number;
}

export function CountdownRing({ deadline, durationMs }: CountdownRingProps): ReactElement {
  const palette = usePalette();
  const remainingMs = useRemainingMs(deadline);
  return (
    <View collapsable={false} role="timer" style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={palette.raised} />
          <Circle
            {...CIRCLE}
            stroke={palette.accent}
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / durationMs)}
          />
        </Svg>
      </View>
      <Text variant="largeTitle" allowFontScaling={false}>
        {Math.ceil(remainingMs / 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
