import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackAction } from '@/providers/FeedbackProvider';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';
import { spacing } from '@/theme/spacing';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: FeedbackAction;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <View style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {action && <Button variant="tonal" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  text: { maxWidth: 380, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
