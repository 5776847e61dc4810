import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/theme/spacing';
import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  /** Limits the title and the subtitle, for rows of a long list. */
  numberOfLines?: number;
  /** Shown beside the title. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Right-aligned text. */
  value?: string;
  valueVariant?: TextVariant;
  /** Not interactive when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  titleVariant = 'row',
  subtitle,
  subtitleVariant = 'caption',
  numberOfLines,
  badge,
  leading,
  value,
  valueVariant = 'caption',
  trailing,
  onPress,
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={[styles.text, value !== undefined && styles.textBesideValue]}>
        <View style={styles.titleLine}>
          <Text variant={titleVariant} numberOfLines={numberOfLines} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {!!subtitle && (
          <Text variant={subtitleVariant} color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant={valueVariant}
          color="textSecondary"
          align="right"
          selectable={!onPress}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      onPress={onPress}
      style={[styles.row, touchableProps.disabled && styles.disabled, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  textBesideValue: { flexShrink: 0, maxWidth: '60%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
