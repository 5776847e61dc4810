import type { SystemLauncher } from '@/ports/systemLauncher';

import type { SimulatedAccess } from '../simulatedAccess';

export type SystemScreen =
  { kind: 'developerOptions' } | { kind: 'shizuku' } | { kind: 'appInfo'; packageName: string };

export function createSimulatedSystemLauncher(
  access: SimulatedAccess,
  openScreen: (screen: SystemScreen) => void,
): SystemLauncher {
  return {
    openDeveloperOptions: async () => openScreen({ kind: 'developerOptions' }),
    async openShizuku() {
      if (!access.isShizukuInstalled()) {
        throw new Error('ActivityNotFoundException: Shizuku is not installed');
      }
      openScreen({ kind: 'shizuku' });
    },
    openAppInfo: async (packageName) => openScreen({ kind: 'appInfo', packageName }),
  };
}
