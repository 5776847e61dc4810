import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ConsoleLine } from '@/domain/console/consoleLine';
import type { Scrollback } from '@/domain/console/scrollback';
import { useIsCommandRunning } from '@/hooks/useConsole';
import type { ConsoleSession } from '@/services/console/consoleSession';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { ConsoleLineText } from './ConsoleLineText';
import { RunningIndicator } from './RunningIndicator';

/** Within this distance of the end, in dp, the view follows new output. */
const FOLLOW_DISTANCE = 4;

interface ScrollbackViewProps {
  session: ConsoleSession;
  deviceName: string;
}

function renderLine({ item }: { item: ConsoleLine }): ReactElement {
  return <ConsoleLineText line={item} />;
}

/** Follows the output. Scrolling up holds a snapshot, which the limits cannot trim while it is read. */
export function ScrollbackView({ session, deviceName }: ScrollbackViewProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().inset;
  const listRef = useRef<FlashListRef<ConsoleLine>>(null);
  const previousOffset = useRef(0);
  const [snapshot, setSnapshot] = useState<Scrollback | null>(null);
  const scrollback = useStore(session.store, (state) => snapshot ?? state.scrollback);
  const isRunning = useIsCommandRunning(session);

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleResize(): void {
    // A resize can lower the offset, which must not count as scrolling up.
    previousOffset.current = 0;
    if (!snapshot) scrollToEnd();
  }

  function showLatestOutput(): void {
    setSnapshot(null);
    scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance < FOLLOW_DISTANCE) setSnapshot(null);
    else if (contentOffset.y < previousOffset.current) setSnapshot(scrollback);
    previousOffset.current = contentOffset.y;
  }

  // A notice that disappears and returns within one frame lowers the offset without a resize event.
  useLayoutEffect(() => {
    if (!snapshot) scrollToEnd();
  });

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
    <View style={[styles.frame, { backgroundColor }]} onLayout={handleResize}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={t('shellConsole.output')}
        tabIndex={0}
        data={scrollback.lines}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderLine}
        ListHeaderComponent={
          scrollback.isTruncated ? (
            <Text variant="caption" color="textTertiary" style={styles.truncationNote}>
              {t('shellConsole.truncated')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <Text variant="caption" color="textTertiary">
            {t('shellConsole.emptyOutput', { name: deviceName })}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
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
  content: { padding: spacing.md },
  truncationNote: { paddingBottom: spacing.sm },
  latestButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
