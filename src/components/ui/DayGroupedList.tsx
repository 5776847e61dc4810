import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/providers/LanguageProvider';
import { spacing } from '@/theme/spacing';

import { CardSegment } from './Card';
import { Section } from './Section';

interface DayGroupedListProps<Item> {
  /** Newest first. */
  items: Item[];
  getTimestamp: (item: Item) => number;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list with one card per day. */
export function DayGroupedList<Item extends { id: string }>(
  props: DayGroupedListProps<Item>,
): ReactElement {
  const { items, getTimestamp, renderRow, emptyState, onEndReached } = props;
  const { formatDay } = useFormatters();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isOtherDay = (neighbour?: Item): boolean =>
      !neighbour || !isSameDay(getTimestamp(neighbour), getTimestamp(item));
    const isFirst = isOtherDay(items[index - 1]);
    const isLast = isOtherDay(items[index + 1]);
    return (
      <View style={isLast && styles.lastOfDay}>
        {isFirst && <Section title={formatDay(getTimestamp(item))} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  lastOfDay: { paddingBottom: spacing.md },
});
