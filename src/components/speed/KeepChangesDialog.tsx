import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CommandBlock } from '@/components/ui/CommandBlock';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { buildAdbResetDisplayCommand } from '@/domain/commands/displayCommands';
import { isSameSize, type DisplayMetrics } from '@/domain/display/displayState';
import { KEEP_CHANGES_TIMEOUT_MS } from '@/domain/display/pendingDisplayChange';
import { useDeviceName } from '@/hooks/useDeviceName';
import { useKeepChanges } from '@/hooks/useKeepChanges';
import { useFormatters } from '@/providers/LanguageProvider';

/** Rendered by the root layout from stored state, because a density change remounts every screen. */
export function KeepChangesDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDisplaySize } = useFormatters();
  const getDeviceName = useDeviceName();
  const { change, revertError, keep, revert, abandonChange } = useKeepChanges();

  function describeChange(previous: DisplayMetrics, applied: DisplayMetrics): string {
    const lines = [
      change?.deviceSerial !== undefined && getDeviceName(change.deviceSerial),
      !isSameSize(previous.size, applied.size) &&
        t('keepChanges.sizeChange', {
          from: formatDisplaySize(previous.size),
          to: formatDisplaySize(applied.size),
        }),
      previous.density !== applied.density &&
        t('keepChanges.densityChange', { from: previous.density, to: applied.density }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  if (change && revertError) {
    return (
      <Dialog label={t('keepChanges.revertFailed')} onBackPress={abandonChange}>
        <Text variant="title" role="heading">
          {t('keepChanges.revertFailed')}
        </Text>
        <Text color="textSecondary">
          {t(`failures.${revertError.reason}.cause`)}{' '}
          {change.deviceSerial === undefined
            ? t('keepChanges.recoveryHint')
            : t('keepChanges.secondPhoneRecoveryHint', {
                device: getDeviceName(change.deviceSerial),
              })}
        </Text>
        <CommandBlock command={buildAdbResetDisplayCommand()} isCopyable />
        <ButtonRow>
          <Button variant="secondary" label={t('common.close')} onPress={abandonChange} />
          <Button
            label={t('common.retry')}
            isBusy={revert.isPending}
            onPress={() => revert.startOperation()}
          />
        </ButtonRow>
      </Dialog>
    );
  }

  if (!change?.applied) return null;
  return (
    <Dialog label={t('keepChanges.title')} onBackPress={() => revert.startOperation()}>
      <CountdownRing deadline={change.deadline} durationMs={KEEP_CHANGES_TIMEOUT_MS} />
      <Text variant="title" role="heading" align="center">
        {t('keepChanges.title')}
      </Text>
      <View>
        <Text align="center">{describeChange(change.previous, change.applied)}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('keepChanges.revertsByItself')}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('keepChanges.revert')}
          disabled={keep.isPending}
          isBusy={revert.isPending}
          onPress={() => revert.startOperation()}
        />
        <Button
          label={t('keepChanges.keep')}
          disabled={revert.isPending}
          isBusy={keep.isPending}
          onPress={() => keep.startOperation()}
        />
      </ButtonRow>
    </Dialog>
  );
}
