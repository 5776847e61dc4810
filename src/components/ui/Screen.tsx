import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenSnackbar } from './ScreenSnackbar';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
  /** As `footer`, edge to edge and without a divider. */
  bottomBar?: ReactNode;
  /** Floats at the lower right, above the snackbar. */
  floatingAction?: ReactNode;
  /** A `ScrollBody` or a virtualized list. */
  children: ReactNode;
}

export function Screen({
  footer,
  bottomBar,
  floatingAction,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar holds the bottom inset of a tab.
    paddingBottom: headerProps.variant === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea, { backgroundColor: palette.background }]}>
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
        <View style={styles.body}>
          {children}
          <View style={styles.floatingLayer}>
            {!!floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
            <ScreenSnackbar />
          </View>
        </View>
        {bottomBar}
        {!!footer && (
          <View style={[styles.footer, { borderColor: palette.divider }]}>{footer}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  floatingLayer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  floatingAction: { alignSelf: 'flex-end', margin: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
