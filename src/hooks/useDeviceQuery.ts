import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { TargetDevice } from '@/services/targetDevice';

interface DeviceQueryOptions<Data> {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Data>;
  enabled?: boolean;
  staleTime?: number;
}

/**
 * Reads state from `device`. Only the focused screen subscribes, so a screen reads again when it
 * gains focus, and an invalidation runs no command for the screens behind it.
 */
export function useDeviceQuery<Data>(
  device: TargetDevice,
  { queryKey, ...options }: DeviceQueryOptions<Data>,
): UseQueryResult<Data> {
  return useQuery({
    ...options,
    queryKey: [device.shell.deviceSerial ?? null, ...queryKey],
    subscribed: useIsFocused(),
  });
}
