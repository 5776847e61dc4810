import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DozeState } from '@/domain/battery/batteryState';
import { useServices } from '@/providers/ServicesProvider';

import { useDeviceQuery } from './useDeviceQuery';
import { useFeedback } from './useFeedback';
import { useGlobalSettingsUndo } from './useGlobalSettingsUndo';
import { useOperation, type Operation } from './useOperation';

export function useDozeState(): UseQueryResult<DozeState> {
  const { batteryService, thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['doze'],
    queryFn: () => batteryService.readDozeState(thisPhone.shell),
  });
}

/** The input is whether Doze is to be forced. */
export function useDozeChange(): Operation<boolean> {
  const { t } = useTranslation();
  const { batteryService } = useServices();
  const { showSnackbar } = useFeedback();
  const operation: Operation<boolean> = useOperation({
    runOperation: (isForced: boolean, { shell }) => batteryService.setDozeForced(shell, isForced),
    describeFailure: (isForced) => ({
      title: t(isForced ? 'battery.forceFailed' : 'battery.exitFailed'),
    }),
    onSuccess: (_, isForced) =>
      showSnackbar(t(isForced ? 'battery.dozeForced' : 'battery.dozeExited'), {
        label: t('common.undo'),
        onPress: () => operation.startOperation(!isForced),
      }),
  });
  return operation;
}

export function useAdaptiveBattery(): UseQueryResult<boolean> {
  const { batteryService, thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['adaptiveBattery'],
    queryFn: () => batteryService.readAdaptiveBattery(thisPhone.shell),
  });
}

export function useAdaptiveBatteryChange(): Operation<boolean> {
  const { t } = useTranslation();
  const { batteryService } = useServices();
  const reportChange = useGlobalSettingsUndo();
  return useOperation({
    runOperation: (isEnabled: boolean, { shell }) =>
      batteryService.setAdaptiveBattery(shell, isEnabled),
    describeFailure: () => ({ title: t('battery.adaptiveFailed') }),
    onSuccess: (undoAssignments, isEnabled) =>
      reportChange(
        t(isEnabled ? 'battery.adaptiveTurnedOn' : 'battery.adaptiveTurnedOff'),
        undoAssignments,
      ),
  });
}
