import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeStackFrames } from '@/domain/commands/shellResult';
import type { OperationError } from '@/domain/failures/operationError';

import { CommandBlock } from './CommandBlock';
import { Text } from './Text';

interface FailureExplanationProps {
  error: OperationError;
  nextStep?: string;
}

/** The cause, the next step, and the raw output below them. */
export function FailureExplanation({ error, nextStep }: FailureExplanationProps): ReactElement {
  const { t } = useTranslation();
  const { reason, command, output } = error;
  return (
    <>
      <Text color="textSecondary">
        <Text>{t(`failures.${reason}.cause`)}</Text> {nextStep ?? t(`failures.${reason}.nextStep`)}
      </Text>
      {!!(command || output) && (
        <CommandBlock command={command} errorOutput={output && removeStackFrames(output)} />
      )}
    </>
  );
}
