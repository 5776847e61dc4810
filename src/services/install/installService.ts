import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { LocalFile } from '@/ports/fileAccess';
import type { CoreServices } from '@/services/coreServices';
import type { TargetDevice } from '@/services/targetDevice';

import { mapFileError } from './fileErrors';
import { inspectFile } from './fileInspection';
import { createInstallCleanup } from './installCleanup';
import type { InstallPlan, InstallRequest } from './installPlan';
import { runInstall, type InstallControls } from './installRun';

export interface InstallService {
  /**
   * Resolves a temporary copy, which stays for retries until `discardFile`. Rejects as `cancelled`
   * when the user dismisses the picker.
   */
  pickFile(): Promise<LocalFile>;
  discardFile(file: LocalFile): void;
  inspectFile(device: TargetDevice, file: LocalFile): Promise<InstallPlan>;
  installApp(
    device: TargetDevice,
    request: InstallRequest,
    controls?: InstallControls,
  ): Promise<void>;
  /** Removes what interrupted installs left on the device. Never rejects. */
  cleanUpDevice(shell: DeviceShell): Promise<void>;
}

export function createInstallService(core: CoreServices): InstallService {
  const { fileAccess } = core.ports;
  const { runWithCleanup, cleanUpDevice } = createInstallCleanup(core);
  return {
    cleanUpDevice,
    async pickFile() {
      const file = await mapFileError(fileAccess.pickAppFile(), 'fileUnreadable');
      if (file === null) throw new OperationError('cancelled');
      return file;
    },
    discardFile: (file) => fileAccess.deleteTemporaryFile(file.uri),
    inspectFile: (device, file) => inspectFile(core.ports, device, file),
    installApp: (device, request, controls) =>
      runWithCleanup(device.shell, request.plan.uploadPath, (onSessionChange) =>
        runInstall({ ...request, ...controls, core, device, onSessionChange }),
      ),
  };
}
