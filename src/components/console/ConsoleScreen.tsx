import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConsoleSession, useIsCommandRunning } from '@/hooks/useConsole';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { CommandInputBar } from './CommandInputBar';
import { KeepAwake } from './KeepAwake';
import { PropertiesView } from './PropertiesView';
import { QuickCommandBar } from './QuickCommandBar';
import { ScrollbackView } from './ScrollbackView';

const VIEW_NAMES = ['console', 'variables'] as const;

/** When the keyboard leaves less than this height, in dp, only the output and the input remain. */
const MIN_FULL_LAYOUT_HEIGHT = 260;

interface ConsoleScreenProps extends ScreenHeaderProps {
  device: TargetDevice;
  /** Whether the device accepts commands now. */
  isAvailable: boolean;
  /** Why it does not, or what limits it. */
  notice: ReactNode;
  onReboot: () => void;
}

/** The console of this phone or of a second one. */
export function ConsoleScreen(props: ConsoleScreenProps): ReactElement {
  const { device, isAvailable, notice, onReboot, ...headerProps } = props;
  const { t } = useTranslation();
  const session = useConsoleSession(device);
  const isRunning = useIsCommandRunning(session);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('console');
  const [isCompact, setIsCompact] = useState(false);
  const viewOptions = VIEW_NAMES.map((value) => ({
    value,
    label: t(`shellConsole.views.${value}`),
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setIsCompact(nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT && Keyboard.isVisible());
  }

  return (
    <Screen
      {...headerProps}
      bottomBar={
        viewName === 'console' && <CommandInputBar session={session} isAvailable={isAvailable} />
      }
    >
      {isRunning && <KeepAwake />}
      <View style={styles.body} onLayout={handleLayout}>
        {!isCompact && (
          <View style={styles.inset}>
            <SegmentedControl
              label={t('shellConsole.view')}
              options={viewOptions}
              selectedValue={viewName}
              onSelect={setViewName}
            />
          </View>
        )}
        {!!notice && (
          <ScrollView style={styles.notice} contentContainerStyle={styles.inset} tabIndex={0}>
            {notice}
          </ScrollView>
        )}
        {viewName === 'variables' && isAvailable && <PropertiesView device={device} />}
        {viewName === 'console' && (
          <View style={styles.terminal}>
            <ScrollbackView session={session} deviceName={device.name} />
            {!isCompact && (
              <QuickCommandBar session={session} isAvailable={isAvailable} onReboot={onReboot} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  notice: { flexGrow: 0, maxHeight: '40%' },
  terminal: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xs },
});
