import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConsoleSession, useIsCommandRunning } from '@/hooks/useConsole';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { CommandInputBar } from './CommandInputBar';
import { PropertiesView } from './PropertiesView';
import { QuickCommandBar } from './QuickCommandBar';
import { ScrollbackView } from './ScrollbackView';

const VIEW_NAMES = ['console', 'variables'] as const;

/** Below this height in dp, as in landscape with the keyboard open, only output and input remain. */
const MIN_FULL_LAYOUT_HEIGHT = 220;

interface ShellConsoleProps {
  device: TargetDevice;
  /** Whether the device accepts commands now. */
  isAvailable: boolean;
  /** Why it does not, or what limits it. */
  notice: ReactNode;
  onReboot: () => void;
}

/** Android stops JavaScript timers while the screen is off, and the timeout with them. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The console of this phone or of a second one. */
export function ShellConsole({
  device,
  isAvailable,
  notice,
  onReboot,
}: ShellConsoleProps): ReactElement {
  const { t } = useTranslation();
  const session = useConsoleSession(device);
  const isRunning = useIsCommandRunning(session);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('console');
  const [height, setHeight] = useState(Infinity);
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHT * useWindowDimensions().fontScale;

  return (
    <View style={styles.console} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {isRunning && <KeepAwake />}
      {!isCompact && (
        <View style={styles.inset}>
          <SegmentedControl
            label={t('shellConsole.view')}
            options={VIEW_NAMES.map((value) => ({
              value,
              label: t(`shellConsole.views.${value}`),
            }))}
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
          <CommandInputBar session={session} isAvailable={isAvailable} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, gap: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  notice: { flexGrow: 0, maxHeight: '35%' },
  terminal: { flex: 1, gap: spacing.xs },
});
