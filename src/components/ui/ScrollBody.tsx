import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';

import { PullToRefresh } from './PullToRefresh';

interface ScrollBodyProps {
  isRefreshable?: boolean;
  children: ReactNode;
}

export function ScrollBody({ isRefreshable, children }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
