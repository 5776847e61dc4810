import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  removeControlCodes,
  type ConsoleLine,
  type ResultLine,
} from '@/domain/console/consoleLine';
import type { FailureReason } from '@/domain/failures/failureReason';
import { useFormatters } from '@/providers/LanguageProvider';
import { spacing } from '@/theme/spacing';

function ResultText({ termination, exitCode, durationMs }: ResultLine): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const outcome =
    termination === 'exited' && exitCode !== null
      ? t('common.exitCode', { code: exitCode })
      : t(`shellConsole.terminations.${termination}`);
  const isInterrupted = termination === 'timeout' || termination === 'disconnected';
  return (
    <Text variant="mono" color={isInterrupted ? 'warning' : 'textTertiary'} style={styles.last}>
      {`${outcome} · ${formatDuration(durationMs)}`}
    </Text>
  );
}

function FailureText({ reason }: { reason: FailureReason }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="mono" color="warning" style={styles.last}>
      {t(`failures.${reason}.cause`)} {t(`failures.${reason}.nextStep`)}
    </Text>
  );
}

export const ConsoleLineText = memo(function ConsoleLineText({
  line,
}: {
  line: ConsoleLine;
}): ReactElement {
  switch (line.kind) {
    case 'result':
      return <ResultText {...line} />;
    case 'failure':
      return <FailureText reason={line.reason} />;
    case 'command':
      return (
        <Text variant="mono" color="accent" selectable>
          {`$\u00a0${line.text}`}
        </Text>
      );
    default:
      // An empty text view has no height.
      return (
        <Text variant="mono" color={line.kind === 'stderr' ? 'error' : 'text'} selectable>
          {removeControlCodes(line.text) || ' '}
        </Text>
      );
  }
});

const styles = StyleSheet.create({
  last: { paddingBottom: spacing.lg },
});
