import { useTranslation } from 'react-i18next';

import type { BootTarget } from '@/domain/boot/bootMode';
import { useServices } from '@/providers/ServicesProvider';

import { useDeviceQuery } from './useDeviceQuery';
import { useOperation, type Operation } from './useOperation';
import { useIsElevated } from './usePrivileges';

/** Undefined while it is unknown. */
export function useFastbootdSupport(): boolean | undefined {
  const { bootService, thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['fastbootdSupport'],
    queryFn: () => bootService.readFastbootdSupport(thisPhone.shell),
    enabled: useIsElevated(),
    staleTime: Infinity,
  }).data;
}

export function useReboot(): Operation<BootTarget> {
  const { t } = useTranslation();
  const { bootService } = useServices();
  return useOperation({
    runOperation: (target: BootTarget, { shell }) => bootService.rebootPhone(shell, target),
    describeFailure: (target) => ({
      title: t(target === 'powerOff' ? 'boot.powerOffFailed' : 'boot.restartFailed'),
    }),
  });
}
