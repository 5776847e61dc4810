import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DisplayMetrics, DisplayOverrides, DisplayState } from '@/domain/display/displayState';
import type { AnimationScales } from '@/domain/speed/animationScale';
import { useServices } from '@/providers/ServicesProvider';
import { readWindowManagerState } from '@/services/display/displayService';

import { useDeviceQuery } from './useDeviceQuery';
import { useGlobalSettingsUndo } from './useGlobalSettingsUndo';
import { useOperation, type Operation } from './useOperation';
import { useIsElevated } from './usePrivileges';

export interface SpeedState {
  scales: AnimationScales;
  display: DisplayState;
}

/** Only the values that differ from the current ones. */
export interface SpeedRequest {
  scales: Partial<AnimationScales>;
  display: Partial<DisplayOverrides>;
}

export function useSpeedState(): UseQueryResult<SpeedState> {
  const { animationService, displayService, thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['speed'],
    queryFn: async () => ({
      scales: await animationService.readScales(thisPhone.shell),
      display: await displayService.readDisplayState(thisPhone.shell),
    }),
  });
}

/** Undefined without elevation, and until `wm` has answered. */
export function usePhysicalMetrics(): DisplayMetrics | undefined {
  const { thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['physicalMetrics'],
    queryFn: async () => (await readWindowManagerState(thisPhone.shell)).physical,
    enabled: useIsElevated(),
  }).data;
}

/** `onSettled` runs after success and after failure. */
export function useSpeedChange(onSettled: () => void): Operation<SpeedRequest> {
  const { t } = useTranslation();
  const { animationService, displayChangeService } = useServices();
  const reportChange = useGlobalSettingsUndo();
  return useOperation({
    async runOperation({ scales, display }: SpeedRequest, { shell }) {
      const undoAssignments = await animationService.applyScales(shell, scales);
      if (Object.keys(display).length > 0)
        await displayChangeService.applyDisplayChange(shell, display);
      return undoAssignments;
    },
    describeFailure: () => ({ title: t('speed.applyFailed') }),
    onSuccess: (undoAssignments) => reportChange(t('speed.animationsChanged'), undoAssignments),
    onSettled,
  });
}
