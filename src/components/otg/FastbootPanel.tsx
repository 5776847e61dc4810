import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VariableList } from '@/components/console/VariableList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { listVariables } from '@/domain/console/variableSearch';
import { getDeviceLabel, type OtgDevice } from '@/domain/otg/otgDevice';
import { useBootloaderState } from '@/hooks/useBootloaderState';
import { useFastbootReboot } from '@/hooks/useOtgReboot';

import { BootloaderSummary } from './BootloaderSummary';
import { buildOtgHref } from './otgRoutes';
import { useRebootConfirmation } from './useRebootConfirmation';

const REBOOT_ACTIONS = [
  { command: 'reboot', target: 'system', labelKey: 'otg.fastboot.reboot' },
  { command: 'reboot-bootloader', target: 'bootloader', labelKey: 'otg.fastboot.rebootBootloader' },
] as const;

function FastbootActions({ device }: { device: OtgDevice }): ReactElement {
  const { t } = useTranslation();
  const reboot = useFastbootReboot(device.serial);
  const requestRebootConfirmation = useRebootConfirmation(getDeviceLabel(device));

  async function confirmReboot({
    command,
    target,
  }: (typeof REBOOT_ACTIONS)[number]): Promise<void> {
    if (await requestRebootConfirmation(target, { command })) reboot.startOperation(command);
  }

  return (
    <>
      <ButtonRow>
        {REBOOT_ACTIONS.map((action) => (
          <Button
            key={action.command}
            variant="secondary"
            label={t(action.labelKey)}
            isBusy={reboot.pendingInput === action.command}
            disabled={reboot.isPending}
            onPress={() => confirmReboot(action)}
          />
        ))}
      </ButtonRow>
      <Button
        icon="lock-open-variant-outline"
        label={t('otg.fastboot.startWizard')}
        disabled={reboot.isPending}
        onPress={() => router.navigate(buildOtgHref(device.serial, 'wizard'))}
      />
    </>
  );
}

/** The actions stay available when a bootloader refuses to list its variables. */
export function FastbootPanel({ device }: { device: OtgDevice }): ReactElement {
  const query = useBootloaderState(device.serial);
  const { data } = query;
  const variables = useMemo(() => (data ? listVariables(data.variables) : []), [data]);

  if (!query.isSuccess) {
    return (
      <ScrollBody>
        <QueryContent query={query} />
        <FastbootActions device={device} />
      </ScrollBody>
    );
  }
  return (
    <VariableList
      variables={variables}
      header={
        <>
          <BootloaderSummary {...query.data} />
          <FastbootActions device={device} />
        </>
      }
      refreshControl={<PullToRefresh refreshing={query.isRefetching} onRefresh={query.refetch} />}
    />
  );
}
