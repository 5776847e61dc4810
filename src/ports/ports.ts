import type { ApkReader } from './apkReader';
import type { DeviceInfo } from './deviceInfo';
import type { FileAccess } from './fileAccess';
import type { PackageCatalog } from './packageCatalog';
import type { RandomSource } from './randomSource';
import type { ShellChannel } from './shellChannel';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { SystemLauncher } from './systemLauncher';
import type { UsbTransport } from './usbTransport';

/** Everything that the app needs from the platform. An entry point supplies it. */
export interface Ports {
  apkReader: ApkReader;
  deviceInfo: DeviceInfo;
  fileAccess: FileAccess;
  packageCatalog: PackageCatalog;
  randomSource: RandomSource;
  secretStorage: SecretStorage;
  shellChannel: ShellChannel;
  storage: KeyValueStorage;
  systemLauncher: SystemLauncher;
  usbTransport: UsbTransport;
}
