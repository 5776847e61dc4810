import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { CardSegment } from './Card';
import { PullToRefresh } from './PullToRefresh';
import { Section } from './Section';

const ROWS_PER_SCREEN = 12;

interface GroupedListProps<Item> {
  items: Item[];
  /** Consecutive items with the same title share a card. */
  getGroupTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  isRefreshable?: boolean;
  onEndReached?: () => void;
}

/** A virtualized list of grouped cards. */
export function GroupedList<Item extends { id: string }>(
  props: GroupedListProps<Item>,
): ReactElement {
  const { items, getGroupTitle, renderRow, emptyState, header, isRefreshable, onEndReached } =
    props;

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getGroupTitle(item);
    const isOtherGroup = (neighbour?: Item): boolean =>
      !neighbour || getGroupTitle(neighbour) !== title;
    const isFirst = isOtherGroup(items[index - 1]);
    const isLast = isOtherGroup(items[index + 1]);
    return (
      <View style={isLast && styles.endOfBlock}>
        {isFirst && <Section title={title} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.endOfBlock}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
      initialNumToRender={ROWS_PER_SCREEN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  endOfBlock: { paddingBottom: spacing.md },
});
