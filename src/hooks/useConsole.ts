import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Variable } from '@/domain/console/variableSearch';
import { useServices } from '@/providers/ServicesProvider';
import type { ConsoleSession } from '@/services/console/consoleSession';
import type { TargetDevice } from '@/services/targetDevice';

import { useDeviceQuery } from './useDeviceQuery';

export function useConsoleSession(device: TargetDevice): ConsoleSession {
  return useServices().consoleService.getSession(device.shell);
}

export function useIsCommandRunning(session: ConsoleSession): boolean {
  return useStore(session.store, ({ isRunning }) => isRunning);
}

export function useHasOutput(session: ConsoleSession): boolean {
  return useStore(session.store, ({ scrollback }) => scrollback.lines.length > 0);
}

export function useProperties(device: TargetDevice): UseQueryResult<Variable[]> {
  const { consoleService } = useServices();
  return useDeviceQuery(device, {
    queryKey: ['properties'],
    queryFn: () => consoleService.readProperties(device.shell),
  });
}
