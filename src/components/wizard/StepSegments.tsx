import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasResult, WIZARD_STEP_COUNT, type WizardSession } from '@/domain/wizard/wizardSession';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { MESSAGE_APPEARANCE } from './messageAppearance';

const STEPS = Array.from({ length: WIZARD_STEP_COUNT }, (_, index) => index + 1);

export function StepSegments({ session }: { session: WizardSession }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const currentTone = hasResult(session) ? MESSAGE_APPEARANCE[session.message].tone : 'accent';

  function getColor(step: number): string {
    if (step === session.step) return palette[currentTone];
    return step < session.step ? palette.success : palette.raised;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('wizard.progress')}
      aria-valuemin={1}
      aria-valuemax={WIZARD_STEP_COUNT}
      aria-valuenow={session.step}
      style={styles.segments}
    >
      {STEPS.map((step) => (
        <View key={step} style={[styles.segment, { backgroundColor: getColor(step) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.round },
});
