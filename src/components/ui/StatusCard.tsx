import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { getTint, type Tone } from '@/theme/palette';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { IconTile } from './IconTile';
import { LinkRow } from './LinkRow';
import { Row, type RowProps } from './Row';

interface StatusCardProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'subtitleVariant' | 'badge' | 'onPress'
> {
  icon: IconName;
  tone: Tone;
  children?: ReactNode;
}

/** The card at the top of a screen that states the current state. */
export function StatusCard({
  icon,
  tone,
  onPress,
  children,
  ...textProps
}: StatusCardProps): ReactElement {
  const palette = usePalette();
  const rowProps = {
    ...textProps,
    titleVariant: 'heading',
    leading: <IconTile icon={icon} tone={tone} size={48} />,
  } as const;
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <LinearGradient
        colors={[getTint(palette[tone], 0.18), getTint(palette[tone], 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      {onPress ? <LinkRow {...rowProps} onPress={onPress} /> : <Row {...rowProps} />}
      {!!children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: spacing.xs, borderRadius: radius.hero },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
