import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '@/hooks/useRefresh';
import { usePalette } from '@/theme/theme';

/** For a list's `refreshControl`. Android passes the list to it as `children`. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
  const palette = usePalette();
  const { isRefreshing, refreshScreen } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
      {...props}
    />
  );
}
