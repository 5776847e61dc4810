import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { buildLockCommand } from '@/domain/wizard/wizardSession';
import { useTapGuard } from '@/hooks/useTapGuard';
import type { Wizard } from '@/hooks/useWizard';
import { spacing } from '@/theme/spacing';

interface SendCommandSheetProps {
  wizard: Wizard;
  onClose: () => void;
}

/** Always asks, whatever "Confirm destructive actions" says. Lock also needs a typed word. */
export function SendCommandSheet({ wizard, onClose }: SendCommandSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isGuarded = useTapGuard();
  const {
    action,
    commandPrefix,
    deviceLabel: device,
    deviceSerial,
    hasRealSerial,
  } = wizard.session;
  const command = buildLockCommand(wizard.session);
  const serialText = hasRealSerial ? deviceSerial : t('wizard.checks.noSerial');
  const isLock = action === 'lock';
  const word = t('wizard.confirmation.lockWord');
  const fieldLabel = t('wizard.confirmation.typeWord', { word });
  const isWordMissing = isLock && typedText.trim().toUpperCase() !== word.toUpperCase();

  function handleAnswer(isConfirmed: boolean): void {
    onClose();
    if (isConfirmed) wizard.dispatchEvent({ type: 'commandConfirmed', command });
  }

  return (
    <ConfirmSheet
      icon={isLock ? 'lock-outline' : 'lock-open-variant-outline'}
      title={t(`wizard.confirmation.title.${action}`, { device })}
      subtitle={serialText === device ? undefined : serialText}
      message={t('wizard.confirmation.message', { device })}
      warning={isLock ? t('wizard.notices.brick', { device }) : undefined}
      command={command}
      confirmLabel={t(`wizard.confirmation.confirm.${action}`)}
      isDestructive
      isConfirmDisabled={isGuarded || isWordMissing}
      onAnswer={handleAnswer}
    >
      {commandPrefix === 'oem' && (
        <Notice tone="error" message={t('wizard.notices.eraseWithoutPrompt', { device })} />
      )}
      {isLock && (
        <View style={styles.field}>
          <Text variant="captionStrong" color="textSecondary">
            {fieldLabel}
          </Text>
          <TextField
            aria-label={fieldLabel}
            autoCapitalize="characters"
            isMonospace
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
