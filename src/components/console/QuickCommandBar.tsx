import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pill, PillRow } from '@/components/ui/Pills';
import { QUICK_COMMANDS } from '@/domain/console/quickCommands';
import { useHasOutput, useIsCommandRunning } from '@/hooks/useConsole';
import type { ConsoleSession } from '@/services/console/consoleSession';
import { spacing } from '@/theme/spacing';

const QUICK_COMMAND_NAMES = ['getprop', 'model', 'battery'] as const;

interface QuickCommandBarProps {
  session: ConsoleSession;
  isAvailable: boolean;
  onReboot: () => void;
}

export function QuickCommandBar({
  session,
  isAvailable,
  onReboot,
}: QuickCommandBarProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsCommandRunning(session) || !isAvailable;
  const hasOutput = useHasOutput(session);
  return (
    <View style={styles.bar}>
      <View style={styles.pills}>
        <PillRow>
          {QUICK_COMMAND_NAMES.map((name) => (
            <Pill
              key={name}
              label={t(`shellConsole.quick.${name}`)}
              disabled={isDisabled}
              onPress={() => session.runCommand(QUICK_COMMANDS[name])}
            />
          ))}
          <Pill label={t('shellConsole.quick.reboot')} disabled={isDisabled} onPress={onReboot} />
        </PillRow>
      </View>
      <IconButton
        icon="broom"
        label={t('shellConsole.clearOutput')}
        disabled={!hasOutput}
        onPress={session.clearScrollback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  pills: { flex: 1 },
});
