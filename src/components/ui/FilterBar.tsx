import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme/spacing';

import { PillRow } from './Pills';
import { SearchField, type SearchFieldProps } from './SearchField';

interface FilterBarProps extends SearchFieldProps {
  /** The filter pills. */
  children: ReactNode;
}

/** A search field above its pills, or beside them in a short window. */
export function FilterBar({ children, ...searchProps }: FilterBarProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <View style={isShort && styles.line}>
      <View style={[styles.search, isShort && styles.searchInLine]}>
        <SearchField {...searchProps} />
      </View>
      <View style={isShort && styles.pillsInLine}>
        <PillRow>{children}</PillRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  searchInLine: { flex: 2, paddingRight: 0 },
  pillsInLine: { flex: 3 },
});
