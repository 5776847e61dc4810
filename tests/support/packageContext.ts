import { getPackageState, type PackageAction } from '@/domain/packages/packageState';
import type { Services } from '@/services/createServices';
import type { TargetDevice } from '@/services/targetDevice';

export const FEED = 'com.example.feed';
export const WEATHER = 'com.example.weather';
export const USER_APP = 'com.example.notes';

/** The package operations of one device, by default this phone. */
export function bindDevice(services: Services, device: TargetDevice = services.thisPhone) {
  const { packageService, batchService, batchStore } = services;
  return {
    listApps: () => packageService.listApps(device),
    listReturnedApps: async () => (await services.changeService.readChanges(device)).returnedApps,
    getState: async (packageName) => getPackageState(await device.catalog.getPackage(packageName)),
    getBatch: () => batchStore.findBatch(device.shell.deviceSerial),
    changePackage: (action: PackageAction, packageName, isCriticalAcknowledged = false) =>
      packageService.changePackage(device, action, { packageName, isCriticalAcknowledged }),
    setPackageState: (state, packageName) =>
      packageService.setPackageState(device, state, { packageName }),
    async startBatch(action: PackageAction, packageNames: string[]) {
      const allApps = await packageService.listApps(device);
      const apps = packageNames.flatMap((name) => allApps.filter((app) => app.package === name));
      await batchService.startBatch(device, { action, apps, acknowledgedNames: new Set() });
    },
  };
}

export function listDebloatRecords(services: Services) {
  return services.debloatStore.getState().records;
}

/** Lets the next command that contains `text` take effect, and never reports its result. */
export function withholdResult({ ports: { shellChannel } }, text: string): void {
  const { runCommand } = shellChannel;
  shellChannel.runCommand = async (channel, command, options) => {
    const result = await runCommand(channel, command, options);
    if (!command.includes(text)) return result;
    shellChannel.runCommand = runCommand;
    return new Promise(() => {});
  };
}
