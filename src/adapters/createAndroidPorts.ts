import { requireNativeModule } from 'expo';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Ports } from '@/ports/ports';

import type { PackageCatalogModule } from '../../modules/package-catalog/PackageCatalogModule';
import type { ShellChannelModule } from '../../modules/shell-channel/ShellChannelModule';
import type { UsbHostModule } from '../../modules/usb-host/UsbHostModule';
import { createAndroidApkReader } from './androidApkReader';
import { createAndroidShellChannel } from './androidShellChannel';
import { createAndroidUsbTransport } from './androidUsbTransport';
import { createExpoFileAccess } from './expoFileAccess';
import { createExpoRandomSource } from './expoRandomSource';
import { createExpoSystemLauncher } from './expoSystemLauncher';
import { createMmkvStorage } from './mmkvStorage';

export function createAndroidPorts(): Ports {
  const catalogModule = requireNativeModule<PackageCatalogModule>('PackageCatalog');
  const shellModule = requireNativeModule<ShellChannelModule>('ShellChannel');
  const usbModule = requireNativeModule<UsbHostModule>('UsbHost');

  return {
    apkReader: createAndroidApkReader(catalogModule),
    deviceInfo: shellModule,
    fileAccess: createExpoFileAccess(),
    packageCatalog: catalogModule,
    randomSource: createExpoRandomSource(),
    secretStorage: { getItem: getItemAsync, setItem: setItemAsync },
    shellChannel: createAndroidShellChannel(shellModule),
    storage: createMmkvStorage('sysdeck'),
    systemLauncher: createExpoSystemLauncher(() => shellModule.getShizukuPackageName()),
    usbTransport: createAndroidUsbTransport(usbModule),
  };
}
