import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesProvider';

function createQueryClient(): QueryClient {
  // The default network mode pauses queries and mutations while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads the system again on return to the foreground, and whenever the channel changes. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { otgDeviceService, privilegeService, privilegeStore } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      void privilegeService.refreshPrivileges();
      void otgDeviceService.refreshDevices();
    });
    return () => subscription.remove();
  }, [otgDeviceService, privilegeService]);

  useEffect(
    () =>
      privilegeStore.subscribe((state, previousState) => {
        if (state.channel !== previousState.channel) void queryClient.invalidateQueries();
      }),
    [privilegeStore, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
