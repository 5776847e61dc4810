import { READ_DISPLAY_COMMAND } from '@/domain/commands/displayCommands';
import {
  buildListVersionCodesCommand,
  READ_FREE_SPACE_COMMAND,
  READ_LOCALES_COMMAND,
  READ_PROPERTIES_COMMAND,
} from '@/domain/commands/installCommands';
import { COMMAND_TIMEOUT_MS, hasExitedWithoutError } from '@/domain/commands/shellResult';
import { parseDisplayState } from '@/domain/display/wmOutput';
import {
  listAbis,
  listLanguages,
  type DeviceConfiguration,
} from '@/domain/install/deviceConfiguration';
import { parseFreeSpaceBytes, parseVersionCode } from '@/domain/install/installOutput';
import { parseGetprop } from '@/domain/otg/getprop';
import type { AppEntry } from '@/domain/packages/appEntry';
import type { DeviceShell } from '@/ports/deviceShell';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import type { TargetDevice } from '@/services/targetDevice';

/** For a value that an install can do without. Resolves null when the command fails. */
async function readOptionalOutput(shell: DeviceShell, command: string): Promise<string | null> {
  const result = await shell.runCommand(command, { timeoutMs: COMMAND_TIMEOUT_MS });
  return hasExitedWithoutError(result) ? result.stdout.trim() : null;
}

export async function readDeviceConfiguration(shell: DeviceShell): Promise<DeviceConfiguration> {
  const properties = parseGetprop(await readCommandOutput(shell, READ_PROPERTIES_COMMAND));
  const display = parseDisplayState(await readCommandOutput(shell, READ_DISPLAY_COMMAND));
  return {
    abis: listAbis(properties),
    density: display.current.density,
    languages: listLanguages(properties, await readOptionalOutput(shell, READ_LOCALES_COMMAND)),
  };
}

/** Resolves null when the device does not tell. */
export async function readFreeSpaceBytes(shell: DeviceShell): Promise<number | null> {
  return parseFreeSpaceBytes((await readOptionalOutput(shell, READ_FREE_SPACE_COMMAND)) ?? '');
}

/** The catalog of a second phone has no versions, so its shell is asked for the version code. */
export async function readInstalledApp(
  { catalog, shell }: TargetDevice,
  packageName: string,
): Promise<AppEntry | null> {
  const app = await catalog.getPackage(packageName);
  if (!app?.installedForUser) return null;
  if (app.versionCode !== null) return app;
  const output = await readOptionalOutput(shell, buildListVersionCodesCommand(shell.userId));
  return { ...app, versionCode: parseVersionCode(output ?? '', packageName) };
}
