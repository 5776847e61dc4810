import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import type { BootloaderState } from '@/services/otg/fastbootService';

/**
 * Reads when the screen gains focus and on `refetch`. The query is disabled, because each read adds
 * a History record, and the invalidation after a reboot would send one to a device that is gone.
 */
export function useBootloaderState(serial: string): UseQueryResult<BootloaderState> {
  const { fastbootService } = useServices();
  const query = useQuery({
    queryKey: [serial, 'bootloaderState'],
    queryFn: () => fastbootService.readBootloaderState(serial),
    enabled: false,
    // The lock state of an earlier attach must never be shown.
    gcTime: 0,
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
