import type { ReactElement } from 'react';

import type { IconName } from '@/theme/iconName';

import { PanelButton } from '../panel/PanelButton';
import type { Prompt } from '../prompt';
import { SystemDialog } from './SystemDialog';

interface PromptDialogProps<Answer> {
  prompt: Prompt<string, Answer>;
  icon: IconName;
  title: string;
  /** The first is the primary button. */
  answers: { label: string; value: Answer }[];
}

export function PromptDialog<Answer>({
  prompt,
  icon,
  title,
  answers,
}: PromptDialogProps<Answer>): ReactElement | null {
  const request = prompt.getOpenRequest();
  if (request === null) return null;
  return (
    <SystemDialog
      icon={icon}
      title={title}
      message={request}
      buttons={answers.map(({ label, value }, index) => (
        <PanelButton
          key={label}
          label={label}
          isPrimary={index === 0}
          onPress={() => prompt.answerPrompt(value)}
        />
      ))}
    />
  );
}
