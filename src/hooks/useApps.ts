import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DebloatRecord } from '@/domain/packages/debloatRecord';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { Protection } from '@/domain/packages/protection';
import { useServices } from '@/providers/ServicesProvider';
import { isThisPhone, type TargetDevice } from '@/services/targetDevice';

import { useDeviceQuery } from './useDeviceQuery';
import { useIsElevated } from './usePrivileges';

export function useApps(device: TargetDevice): UseQueryResult<ManagedApp[]> {
  const { packageService } = useServices();
  return useDeviceQuery(device, {
    queryKey: ['apps'],
    queryFn: () => packageService.listApps(device),
  });
}

/** Undefined while it loads, and null when the app has no readable icon. */
export function useAppIconUri(
  device: TargetDevice,
  packageName: string,
): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: [device.shell.deviceSerial ?? null, 'appIcon', packageName],
    queryFn: () => device.catalog.getIconUri(packageName),
    // Not read again by the invalidation that follows each change.
    staleTime: 'static',
  });
  return isError ? null : data;
}

/** Newest first. */
export function useDebloatRecords({ shell }: TargetDevice): DebloatRecord[] {
  const records = useStore(useServices().debloatStore, (state) => state.records);
  return useMemo(
    () => records.filter((record) => record.deviceSerial === shell.deviceSerial),
    [records, shell.deviceSerial],
  );
}

/** A second phone's shell needs no elevation on this one. */
export function useAreAppActionsLocked({ shell }: TargetDevice): boolean {
  return !useIsElevated() && isThisPhone(shell);
}

/** Names a second phone. Undefined for this phone. */
export function useDeviceCaption({ name, shell }: TargetDevice): string | undefined {
  const { t } = useTranslation();
  return isThisPhone(shell) ? undefined : t('apps.onDevice', { device: name });
}

/** Returns a function that words why a package is blocked, or what its removal risks. */
export function useProtectionText(): (protection: Protection) => string {
  const { t } = useTranslation();
  return (protection) =>
    protection.level === 'blocked'
      ? t(`apps.blockReasons.${protection.reason}`)
      : t(`apps.criticalRisks.${protection.reason}`);
}
