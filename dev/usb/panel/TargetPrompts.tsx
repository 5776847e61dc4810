import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { PanelButton } from '../../panel/PanelButton';
import { PanelSection } from '../../panel/PanelSection';
import { PanelText } from '../../panel/PanelText';
import type { TargetId } from '../profiles/targetProfiles';
import type { UsbBus } from '../usbBus';

interface PromptCardProps<Answer> {
  title: string;
  question: string;
  /** The first one is the primary button. */
  options: { label: string; answer: Answer }[];
  onAnswer(answer: Answer): void;
}

function PromptCard<Answer>(props: PromptCardProps<Answer>): ReactElement {
  return (
    <PanelSection title={props.title}>
      <PanelText variant="body">{props.question}</PanelText>
      <View style={styles.buttons}>
        {props.options.map(({ label, answer }, index) => (
          <PanelButton
            key={label}
            label={label}
            isPrimary={index === 0}
            onPress={() => props.onAnswer(answer)}
          />
        ))}
      </View>
    </PanelSection>
  );
}

export function TargetPrompts({
  bus,
  targetId,
}: {
  bus: UsbBus;
  targetId: TargetId;
}): ReactElement {
  const { profile, adbPrompt, lockPrompt } = bus.getTarget(targetId);
  const adbSubject = adbPrompt.getSubject();
  const lockSubject = lockPrompt.getSubject();

  return (
    <>
      {bus.isPermissionPending(targetId) && (
        <PromptCard
          title="On this phone"
          question={`Allow Sysdeck to access ${profile.label}?`}
          options={[
            { label: 'Allow access', answer: true },
            { label: 'Deny access', answer: false },
          ]}
          onAnswer={(isGranted) => bus.answerPermissionRequest(targetId, isGranted)}
        />
      )}
      {adbSubject && (
        <PromptCard
          title={`On ${profile.label}`}
          question={`Allow USB debugging from ${adbSubject.keyName || 'this computer'}?`}
          options={[
            { label: 'Always allow', answer: 'allowAlways' },
            { label: 'Allow once', answer: 'allowOnce' },
            { label: 'Deny', answer: 'deny' },
          ]}
          onAnswer={adbPrompt.answerPrompt}
        />
      )}
      {lockSubject && (
        <PromptCard
          title={`On ${profile.label}`}
          question={`${lockSubject.action === 'lock' ? 'Lock' : 'Unlock'} the bootloader and erase all data?`}
          options={[
            { label: 'Confirm with the keys', answer: 'confirm' },
            { label: 'Decline', answer: 'decline' },
          ]}
          onAnswer={lockPrompt.answerPrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
