import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import type { BootloaderState } from '@/services/otg/fastbootService';

const QUERY_NAME = 'bootloaderState';

/**
 * Reads when the screen gains focus and on `refetch`. The query is disabled, because each read adds
 * a History record, and the invalidation after a reboot would send one to a device that is gone.
 */
export function useBootloaderState(serial: string): UseQueryResult<BootloaderState> {
  const { fastbootService } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [serial, QUERY_NAME],
    queryFn: () => fastbootService.readBootloaderState(serial),
    enabled: false,
    // The lock state of an earlier attach must never be shown.
    gcTime: 0,
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      // The wizard may have changed the lock state while it covered this screen.
      void queryClient.resetQueries({ queryKey: [serial, QUERY_NAME] });
      void refetch();
    }, [queryClient, refetch, serial]),
  );
  return query;
}
