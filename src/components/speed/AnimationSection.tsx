import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill, PillGroup } from '@/components/ui/Pills';
import { Section } from '@/components/ui/Section';
import { ANIMATION_SCALE_KEYS } from '@/domain/settings/globalSettings';
import { createUniformScales, type AnimationScales } from '@/domain/speed/animationScale';
import { useFormatters } from '@/providers/LanguageProvider';
import { spacing } from '@/theme/spacing';

import { ScaleLegend, ScaleSlider } from './ScaleSlider';

const QUICK_SCALES = [0, 0.5, 1];

interface AnimationSectionProps {
  scales: AnimationScales;
  currentScales: AnimationScales;
  disabled: boolean;
  onEdit: (scales: Partial<AnimationScales>) => void;
  onApplyAtOnce: (scales: AnimationScales) => void;
}

export function AnimationSection(props: AnimationSectionProps): ReactElement {
  const { scales, currentScales, disabled, onEdit, onApplyAtOnce } = props;
  const { t } = useTranslation();
  const { formatAnimationScale } = useFormatters();
  return (
    <Section title={t('speed.animations')}>
      <Card>
        <View style={styles.sliders}>
          {ANIMATION_SCALE_KEYS.map((key) => (
            <ScaleSlider
              key={key}
              label={t(`speed.scales.${key}`)}
              scale={scales[key]}
              currentScale={currentScales[key]}
              disabled={disabled}
              onChange={(scale) => onEdit({ [key]: scale })}
            />
          ))}
          <ScaleLegend />
        </View>
        <View style={styles.quickScales}>
          <PillGroup>
            {QUICK_SCALES.map((scale) => (
              <Pill
                key={scale}
                surface="raised"
                label={
                  scale === 0
                    ? t('speed.allOff')
                    : t('speed.allScale', { scale: formatAnimationScale(scale) })
                }
                disabled={disabled}
                onPress={() => onApplyAtOnce(createUniformScales(scale))}
              />
            ))}
          </PillGroup>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  quickScales: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
