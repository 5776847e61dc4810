import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ANIMATION_SCALE_STEPS, findNearestStepIndex } from '@/domain/speed/animationScale';
import { useHaptics } from '@/hooks/useHaptics';
import { useFormatters } from '@/providers/LanguageProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

/** Android's SeekBar insets its track by 16 dp, which is the centre of a cell of this width. */
const STEP_CELL_WIDTH = 32;

interface ScaleSliderProps {
  label: string;
  scale: number;
  /** The system's value. It is shown too while `scale` differs. */
  currentScale: number;
  disabled: boolean;
  onChange: (scale: number) => void;
}

export function ScaleSlider({
  label,
  scale,
  currentScale,
  disabled,
  onChange,
}: ScaleSliderProps): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const { formatAnimationScale } = useFormatters();
  const stepIndex = findNearestStepIndex(scale);

  function handleValueChange(newStepIndex: number): void {
    if (newStepIndex === stepIndex) return;
    playHaptic('selection');
    onChange(ANIMATION_SCALE_STEPS[newStepIndex] ?? scale);
  }

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        {scale !== currentScale && (
          <Text color="textTertiary">{formatAnimationScale(currentScale)} →</Text>
        )}
        <Text variant="rowStrong" color="accent">
          {formatAnimationScale(scale)}
        </Text>
      </View>
      <View style={styles.track}>
        <Slider
          // The native slider does not convert `aria-*` props, and the web one reads only those.
          accessibilityLabel={label}
          accessibilityValue={{ text: formatAnimationScale(scale) }}
          aria-valuemin={0}
          aria-valuemax={ANIMATION_SCALE_STEPS.length - 1}
          aria-valuenow={stepIndex}
          aria-valuetext={formatAnimationScale(scale)}
          minimumValue={0}
          maximumValue={ANIMATION_SCALE_STEPS.length - 1}
          step={1}
          value={stepIndex}
          disabled={disabled}
          onValueChange={handleValueChange}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.raised}
          thumbTintColor={palette.accent}
          thumbSize={22}
          style={styles.slider}
        />
        <View style={[styles.steps, styles.dots]}>
          {ANIMATION_SCALE_STEPS.map((step, index) => (
            <View key={step} style={styles.stepCell}>
              {index > stepIndex && (
                <View style={[styles.dot, { backgroundColor: palette.textTertiary }]} />
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

/** The values of the steps, shown once below the sliders. */
export function ScaleLegend(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View aria-hidden style={styles.steps}>
      {ANIMATION_SCALE_STEPS.map((step) => (
        <Text
          key={step}
          variant="tabLabel"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.stepCell}
        >
          {step === 0 ? t('speed.offTick') : formatNumber(step)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
  track: { justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  dots: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  stepCell: { width: STEP_CELL_WIDTH, alignItems: 'center' },
  dot: { width: 4, height: 4, borderRadius: radius.round },
});
