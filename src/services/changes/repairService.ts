import { listRepairItems, type RepairItem } from '@/domain/changes/repair';
import type { PackageServices } from '@/services/packages/packageServices';
import type { TargetDevice } from '@/services/targetDevice';
import type { TuningServices } from '@/services/tuningServices';

export interface RepairService {
  readRepairItems(device: TargetDevice): Promise<RepairItem[]>;
  repairItem(device: TargetDevice, item: RepairItem): Promise<void>;
}

export function createRepairService({
  displayService,
  dnsService,
  packageService,
}: TuningServices & PackageServices): RepairService {
  return {
    async readRepairItems(device) {
      const [display, dns, apps] = await Promise.all([
        displayService.readDisplayState(device.shell),
        dnsService.readDnsState(device.shell),
        packageService.listApps(device),
      ]);
      return listRepairItems(display, dns, apps);
    },
    async repairItem(device, item) {
      if (item.kind === 'display') await displayService.resetDisplay(device.shell);
      else if (item.kind === 'dns')
        await dnsService.applyDns(device.shell, { mode: 'opportunistic' });
      else
        await packageService.setPackageState(device, 'enabled', { packageName: item.app.package });
    },
  };
}
