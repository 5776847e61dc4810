import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { getTint, type Tone } from '@/theme/palette';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(usePalette()[tone]) }]}>
      {icon && <Icon name={icon} color={tone} size={12} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
