import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <Text variant="sectionLabel" color="textTertiary" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            disabled={action.disabled}
            style={[styles.action, action.disabled && styles.disabled]}
          >
            <Text variant="captionStrong" color="accent" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The action's touch target is taller than the label, and overlaps the gaps around it.
  headerWithAction: { marginVertical: -spacing.sm, zIndex: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  body: { gap: spacing.md },
});
