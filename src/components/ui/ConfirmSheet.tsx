import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/providers/FeedbackProvider';

import { Button } from './Button';
import { CommandBlock } from './CommandBlock';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
  isConfirmDisabled?: boolean;
  /** Shown between the warning and the command. */
  children?: ReactNode;
}

/** Without `children`, use `requestConfirmation` of `useFeedback`, which renders this sheet. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { icon, tone, title, subtitle, message, warning, command, onAnswer, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      icon={icon}
      tone={tone ?? (props.isDestructive ? 'error' : 'accent')}
      title={title}
      subtitle={subtitle}
      onClose={() => onAnswer(false)}
      actions={[
        <Button
          key="cancel"
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />,
        <Button
          key="confirm"
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          disabled={props.isConfirmDisabled}
          onPress={() => onAnswer(true)}
        />,
      ]}
    >
      {!!message && <Text color="textSecondary">{message}</Text>}
      {!!warning && <Notice tone={props.isDestructive ? 'error' : 'warning'} message={warning} />}
      {children}
      {!!command && <CommandBlock command={command} />}
    </Sheet>
  );
}
