import { z } from 'zod';

import { buildDeleteFilesCommand } from '@/domain/commands/fileCommands';
import { buildAbandonSessionCommand } from '@/domain/commands/installCommands';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CoreServices } from '@/services/coreServices';
import { createPersistedStore } from '@/stores/persistedStore';

const pendingInstallSchema = z.object({
  deviceSerial: z.string().optional(),
  uploadPath: z.string(),
  sessionId: z.int().optional(),
});
type PendingInstall = z.infer<typeof pendingInstallSchema>;

/** Stores the id of the open install session, or undefined once Android has closed it. */
export type SessionListener = (sessionId: number | undefined) => void;

export interface InstallCleanup {
  /**
   * Runs `runInstall`, then abandons its open session and deletes its upload. Both are stored
   * beforehand, so `cleanUpDevice` finds them after a kill or a lost connection.
   */
  runWithCleanup(
    shell: DeviceShell,
    uploadPath: string,
    runInstall: (onSessionChange: SessionListener) => Promise<void>,
  ): Promise<void>;
  /** Removes what interrupted installs left on the device. Never rejects. */
  cleanUpDevice(shell: DeviceShell): Promise<void>;
}

export function createInstallCleanup({ storage, executor }: CoreServices): InstallCleanup {
  const store = createPersistedStore<{ installs: PendingInstall[] }>(storage, {
    key: 'pendingInstalls',
    version: 1,
    schema: z.object({ installs: z.array(pendingInstallSchema) }),
    initialState: { installs: [] },
  });
  const activeUploadPaths = new Set<string>();

  function replaceInstall(uploadPath: string, replacement: PendingInstall | null): void {
    const others = store.getState().installs.filter((other) => other.uploadPath !== uploadPath);
    store.setState({ installs: replacement ? [...others, replacement] : others });
  }

  /** A failure is in History, and must not replace the result of the install. */
  function tryCommand(shell: DeviceShell, command: string): Promise<boolean> {
    return executor.executeCommand(shell, command).then(
      () => true,
      () => false,
    );
  }

  async function cleanUpInstall(shell: DeviceShell, install: PendingInstall): Promise<void> {
    const { uploadPath, sessionId } = install;
    activeUploadPaths.add(uploadPath);
    // Abandoning fails when Android has already closed the session, so only the deletion counts.
    if (sessionId !== undefined) await tryCommand(shell, buildAbandonSessionCommand(sessionId));
    if (await tryCommand(shell, buildDeleteFilesCommand(uploadPath)))
      replaceInstall(uploadPath, null);
    activeUploadPaths.delete(uploadPath);
  }

  return {
    async runWithCleanup(shell, uploadPath, runInstall) {
      let install: PendingInstall = { deviceSerial: shell.deviceSerial, uploadPath };
      activeUploadPaths.add(uploadPath);
      replaceInstall(uploadPath, install);
      try {
        await runInstall((sessionId) => {
          install = { ...install, sessionId };
          replaceInstall(uploadPath, install);
        });
      } finally {
        await cleanUpInstall(shell, install);
      }
    },
    async cleanUpDevice(shell) {
      const interruptedInstalls = store
        .getState()
        .installs.filter(
          ({ deviceSerial, uploadPath }) =>
            deviceSerial === shell.deviceSerial && !activeUploadPaths.has(uploadPath),
        );
      await Promise.all(interruptedInstalls.map((install) => cleanUpInstall(shell, install)));
    },
  };
}
