import { ActivityAction, openApplication, startActivityAsync } from 'expo-intent-launcher';

import type { SystemLauncher } from '@/ports/systemLauncher';

/** `startActivityAsync` resolves when the user returns from the activity. */
export function createExpoSystemLauncher(
  getShizukuPackageName: () => Promise<string | null>,
): SystemLauncher {
  return {
    openDeveloperOptions: async () => {
      await startActivityAsync(ActivityAction.APPLICATION_DEVELOPMENT_SETTINGS);
    },
    openShizuku: async () => {
      const packageName = await getShizukuPackageName();
      if (packageName === null) throw new Error('No Shizuku manager app is installed');
      openApplication(packageName);
    },
    openAppInfo: async (packageName) => {
      const data = `package:${packageName}`;
      await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
    },
  };
}
