import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackAction } from '@/providers/FeedbackProvider';
import type { IconName } from '@/theme/iconName';
import { getTint, type Tone } from '@/theme/palette';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: FeedbackAction;
}

export function Notice({ message, tone = 'warning', icon, action }: NoticeProps): ReactElement {
  const defaultIcon =
    tone === 'warning' || tone === 'error' ? 'alert-outline' : 'information-outline';
  return (
    <View style={[styles.notice, { backgroundColor: getTint(usePalette()[tone]) }]}>
      <Icon name={icon ?? defaultIcon} color={tone} size={20} />
      <View style={styles.content}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="button" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginLeft: -spacing.sm,
    marginBottom: -spacing.md,
    borderRadius: radius.control,
  },
});
