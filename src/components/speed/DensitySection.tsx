import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getSmallestWidthDp, MIN_USABLE_WIDTH_DP } from '@/domain/display/displayState';
import type { SpeedDraft } from '@/hooks/useSpeedDraft';
import { spacing } from '@/theme/spacing';

const FIELD_WIDTH = 124;

interface DensitySectionProps {
  draft: SpeedDraft;
  physicalDensity: number;
  disabled: boolean;
}

export function DensitySection({
  draft,
  physicalDensity,
  disabled,
}: DensitySectionProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { size, density } = draft;
  const widthDp = density === null ? null : getSmallestWidthDp({ size, density });
  return (
    <Section
      title={t('speed.density')}
      action={{
        label: t('speed.reset'),
        disabled: disabled || density === physicalDensity,
        onPress: () => draft.editDensity(physicalDensity),
      }}
    >
      <Card>
        <View style={styles.content}>
          <View style={{ width: FIELD_WIDTH * fontScale }}>
            <FormField
              control={draft.densityControl}
              name="density"
              label={t('speed.density')}
              isLabelHidden
              unit={t('units.dpiUnit')}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              isMonospace
              editable={!disabled}
            />
          </View>
          <View style={styles.summary}>
            <Text variant="row">{t('speed.widthDp', { width: widthDp ?? '–' })}</Text>
            <Text variant="caption" color="textSecondary">
              {t('speed.defaultDensity', { density: physicalDensity })}
            </Text>
          </View>
        </View>
      </Card>
      {widthDp !== null && widthDp < MIN_USABLE_WIDTH_DP && (
        <Notice message={t('speed.narrowWarning', { width: widthDp })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
  summary: { flexGrow: 1, gap: 2, paddingTop: spacing.xs },
});
