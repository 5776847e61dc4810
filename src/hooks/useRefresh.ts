import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** Pull to refresh: reads the privileges and the focused screen's queries again. */
export function useRefresh(): { isRefreshing: boolean; refreshScreen: () => Promise<void> } {
  const { privilegeService } = useServices();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    await privilegeService.refreshPrivileges();
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshScreen };
}
