import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Pill, PillRow } from '@/components/ui/Pills';
import { QUICK_COMMANDS } from '@/domain/console/quickCommands';
import { useHasOutput, useIsCommandRunning } from '@/hooks/useConsole';
import type { ConsoleSession } from '@/services/console/consoleSession';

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
      <IconButton
        icon="broom"
        label={t('shellConsole.clearOutput')}
        disabled={!hasOutput}
        onPress={session.clearScrollback}
      />
    </PillRow>
  );
}
