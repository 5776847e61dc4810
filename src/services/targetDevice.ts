import type { DeviceShell } from '@/ports/deviceShell';
import type { PackageCatalog } from '@/ports/packageCatalog';

/** The phone that a tool acts on. `shell.deviceSerial` is absent for this phone. */
export interface TargetDevice {
  /** The model, as the user knows it. */
  name: string;
  shell: DeviceShell;
  catalog: PackageCatalog;
}

export function isThisPhone({ deviceSerial }: Pick<DeviceShell, 'deviceSerial'>): boolean {
  return deviceSerial === undefined;
}
