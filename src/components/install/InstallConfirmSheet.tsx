import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { SheetRows } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { isTargetSdkBlocked, supportsTargetSdkBypass } from '@/domain/install/installOptions';
import { getDeviceTextOptions } from '@/hooks/useInstallFlow';
import {
  buildPlanCommand,
  type InstallPlan,
  type InstallRequest,
} from '@/services/install/installPlan';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { InstallDetails } from './InstallDetails';

interface InstallConfirmSheetProps {
  device: TargetDevice;
  plan: InstallPlan;
  onConfirm: (request: InstallRequest) => void;
  onCancel: () => void;
}

export function InstallConfirmSheet(props: InstallConfirmSheetProps): ReactElement {
  const { device, plan, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const [bypassesTargetSdkBlock, setBypassesTargetSdkBlock] = useState(false);
  const { shell } = device;
  const request = { plan, options: { bypassesTargetSdkBlock, allowsTestOnly: false } };
  const canBypass = supportsTargetSdkBypass(shell.apiLevel);
  return (
    <ConfirmSheet
      icon="tray-arrow-down"
      title={t('install.confirmTitle', {
        ...getDeviceTextOptions(device),
        app: plan.app.label,
      })}
      subtitle={plan.app.package}
      command={buildPlanCommand(shell, request)}
      confirmLabel={t('install.confirm')}
      onAnswer={(isConfirmed) => (isConfirmed ? onConfirm(request) : onCancel())}
    >
      <InstallDetails plan={plan} />
      {plan.archive?.hasObbFiles && <Notice message={t('install.obbNotInstalled')} />}
      {isTargetSdkBlocked(plan.app.targetSdk, shell.apiLevel) && (
        <Notice message={t('install.bypassSuggested', { targetSdk: plan.app.targetSdk })} />
      )}
      <SheetRows>
        <SwitchRow
          title={t('install.bypass')}
          subtitle={canBypass ? t('install.bypassDescription') : undefined}
          isOn={bypassesTargetSdkBlock}
          disabled={!canBypass}
          onChange={setBypassesTargetSdkBlock}
        />
      </SheetRows>
      {!canBypass && (
        <Text variant="caption" color="textSecondary" style={styles.disabledReason}>
          {t('install.bypassNotNeeded')}
        </Text>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  // Outside the row, because a disabled row fades its subtitle below a readable contrast.
  disabledReason: { marginTop: -spacing.xl },
});
