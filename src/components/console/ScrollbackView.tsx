import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { groupLinesIntoBlocks, type LineBlock } from '@/domain/console/lineBlocks';
import type { Scrollback } from '@/domain/console/scrollback';
import { useIsCommandRunning } from '@/hooks/useConsole';
import type { ConsoleSession } from '@/services/console/consoleSession';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { ConsoleLineText } from './ConsoleLineText';
import { RunningIndicator } from './RunningIndicator';

/** Within this distance of the end, in dp, the view follows new output. */
const FOLLOW_DISTANCE = 4;

const BLOCKS_PER_BATCH = 4;

interface ScrollbackViewProps {
  session: ConsoleSession;
  deviceName: string;
}

/** A screen reader follows the order of an inverted list, so each item holds its lines in order. */
function renderBlock({ item }: { item: LineBlock }): ReactElement {
  return (
    <View>
      {item.lines.map((line) => (
        <ConsoleLineText key={line.id} line={line} />
      ))}
    </View>
  );
}

/**
 * The list is inverted, so offset 0 is the newest line and follows the output without scrolling.
 * Scrolling up holds a snapshot, which the limits cannot trim while it is read.
 */
export function ScrollbackView({ session, deviceName }: ScrollbackViewProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().inset;
  const listRef = useRef<FlatList<LineBlock>>(null);
  const [snapshot, setSnapshot] = useState<Scrollback | null>(null);
  const scrollback = useStore(session.store, (state) => snapshot ?? state.scrollback);
  const isRunning = useIsCommandRunning(session);
  const blocks = useMemo(() => groupLinesIntoBlocks(scrollback.lines), [scrollback]);

  function showLatestOutput(): void {
    setSnapshot(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setSnapshot(nativeEvent.contentOffset.y < FOLLOW_DISTANCE ? null : scrollback);
  }

  const handleCommandOrClear = useEffectEvent(showLatestOutput);
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        const hasStarted = state.isRunning && !previousState.isRunning;
        if (hasStarted || state.scrollback.lines.length === 0) handleCommandOrClear();
      }),
    [session],
  );

  return (
    <View style={[styles.frame, { backgroundColor }]}>
      {blocks.length === 0 && (
        <Text variant="caption" color="textTertiary" style={styles.emptyNote}>
          {t('shellConsole.emptyOutput', { name: deviceName })}
        </Text>
      )}
      <FlatList
        ref={listRef}
        inverted
        role="region"
        aria-label={t('shellConsole.output')}
        tabIndex={0}
        data={blocks}
        // A browser reports no layout for a block that only moves, so a new index remounts it.
        keyExtractor={({ id }, index) => `${id}:${index}`}
        renderItem={renderBlock}
        ListFooterComponent={
          scrollback.isTruncated ? (
            <Text variant="caption" color="textTertiary" style={styles.truncationNote}>
              {t('shellConsole.truncated')}
            </Text>
          ) : null
        }
        initialNumToRender={BLOCKS_PER_BATCH}
        maxToRenderPerBatch={BLOCKS_PER_BATCH}
        // Each update of endless output replaces every rendered line.
        windowSize={3}
        // On Android, clipping prevents the selection of text in a row.
        removeClippedSubviews={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {snapshot && (
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('shellConsole.showLatest')}
          onPress={showLatestOutput}
          style={styles.latestButton}
        />
      )}
      {isRunning && <RunningIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  emptyNote: { padding: spacing.md },
  // In an inverted list, `flex-end` puts short output at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
  truncationNote: { paddingBottom: spacing.sm },
  latestButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
