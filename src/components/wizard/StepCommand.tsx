import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardContent } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { joinOutputStreams } from '@/domain/commands/shellResult';
import { buildLockCommand, type WizardSession } from '@/domain/wizard/wizardSession';

interface TechnicalText {
  kind: 'command' | 'reply';
  text: string | undefined;
}

function getTechnicalText(session: WizardSession): TechnicalText | null {
  const reply = session.attempt?.reply;
  switch (session.message) {
    case 'readyToReboot':
      return { kind: 'command', text: 'reboot bootloader' };
    case 'readyToLeaveFastbootd':
      return { kind: 'command', text: 'reboot-bootloader' };
    case 'readyToSend':
    case 'oemCommandOffered':
      return { kind: 'command', text: buildLockCommand(session) };
    case 'checkFailed':
    case 'rebootFailed':
      return { kind: 'reply', text: session.errorOutput };
    case 'waitingForKeys':
    case 'unconfirmed':
    case 'unchanged':
    case 'commandFailed':
      return { kind: 'reply', text: reply && joinOutputStreams(reply) };
    default:
      return null;
  }
}

/** The command that the step's button sends, or what the phone answered to it. */
export function StepCommand({ session }: { session: WizardSession }): ReactElement | null {
  const { t } = useTranslation();
  const technicalText = getTechnicalText(session);
  if (!technicalText?.text) return null;
  return (
    <Section title={t(`wizard.${technicalText.kind}`)}>
      <Card>
        <CardContent>
          <Text variant="mono" color={session.state === 'failed' ? 'error' : 'text'} selectable>
            {technicalText.text}
          </Text>
        </CardContent>
      </Card>
    </Section>
  );
}
