import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { parseCommandInput, type CommandInputError } from '@/domain/console/commandInput';
import { useIsCommandRunning } from '@/hooks/useConsole';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/providers/ServicesProvider';
import type { ConsoleSession } from '@/services/console/consoleSession';
import { getTint } from '@/theme/palette';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { RecentCommandsSheet } from './RecentCommandsSheet';

interface CommandInputBarProps {
  session: ConsoleSession;
  /** The field stays editable without it, so a replug neither closes the keyboard nor loses text. */
  isAvailable: boolean;
}

export function CommandInputBar({ session, isAvailable }: CommandInputBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { recentCommandStore } = useServices().consoleService;
  const draft = useStore(session.store, (state) => state.draft);
  const isRunning = useIsCommandRunning(session);
  const recentCommands = useDisclosure();
  const [error, setError] = useState<CommandInputError | null>(null);
  const isButtonDisabled = !isRunning && !isAvailable;
  // A quick button can start a command while the error is shown.
  if (isRunning && error) setError(null);

  function changeDraft(text: string): void {
    setError(null);
    session.setDraft(text);
  }

  function submitDraft(): void {
    if (isRunning || !isAvailable) return;
    const input = parseCommandInput(draft);
    if ('error' in input) return setError(input.error);
    changeDraft('');
    void session.runCommand(input.command);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            aria-label={t('shellConsole.input')}
            placeholder={t('shellConsole.input')}
            value={draft}
            onChangeText={changeDraft}
            onSubmitEditing={submitDraft}
            submitBehavior="submit"
            enterKeyHint="send"
            isMonospace
            isInvalid={error !== null}
            surface="card"
            leading={
              <View style={styles.recentButton}>
                <IconButton
                  icon="history"
                  label={t('shellConsole.recent.title')}
                  onPress={recentCommands.open}
                />
              </View>
            }
          />
        </View>
        <Touchable
          aria-label={t(isRunning ? 'shellConsole.stop' : 'shellConsole.run')}
          disabled={isButtonDisabled}
          onPress={isRunning ? session.stopCommand : submitDraft}
          style={[
            styles.button,
            { backgroundColor: isRunning ? getTint(palette.error) : palette.accent },
            isButtonDisabled && styles.disabled,
          ]}
        >
          <Icon name={isRunning ? 'stop' : 'arrow-up'} color={isRunning ? 'error' : 'onAccent'} />
        </Touchable>
      </View>
      {error && (
        <Text variant="caption" color="error" role="alert">
          {t(`shellConsole.inputErrors.${error}`)}
        </Text>
      )}
      {recentCommands.isOpen && (
        <RecentCommandsSheet
          store={recentCommandStore}
          onSelect={changeDraft}
          onClose={recentCommands.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  recentButton: { marginRight: -spacing.md },
  button: {
    width: MIN_TOUCH_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
