import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';
import { DISABLED_OPACITY, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 132;

export interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

export function Tile({
  icon,
  tone,
  title,
  subtitle,
  badge,
  disabled,
  onPress,
}: TileProps): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.tile, { backgroundColor }, disabled && styles.disabled]}
    >
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} />
        {badge}
      </View>
      <Text variant="rowStrong">{title}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {subtitle}
      </Text>
    </Touchable>
  );
}

/** Two columns, or one when large text needs the width. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { flexGrow: 1, gap: 2, padding: spacing.lg, borderRadius: radius.control },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
