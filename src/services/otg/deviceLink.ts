import { buildGetPropertyCommand } from '@/domain/commands/settingsCommands';
import type { UsbConnection } from '@/ports/usbTransport';
import { connectAdb, type AdbConnection } from '@/protocols/adb/adbConnection';
import type { HandshakeOptions } from '@/protocols/adb/handshake';
import type { FastbootConnection } from '@/protocols/fastboot/fastbootConnection';
import { ProtocolError } from '@/protocols/protocolError';

const API_LEVEL_COMMAND = buildGetPropertyCommand('ro.build.version.sdk');
const CURRENT_USER_COMMAND = 'am get-current-user';

/** `am` can hang on a phone that has not finished booting, whose shell is still useful. */
const DEVICE_QUERY_TIMEOUT_MS = 5_000;

export interface AdbLink {
  mode: 'adb';
  connection: AdbConnection;
  userId: number;
  /** 0 when the device has no shell. */
  apiLevel: number;
}

/** An open connection to one attached device. */
export type DeviceLink = AdbLink | { mode: 'fastboot'; connection: FastbootConnection };

/** Resolves 0 when the device lacks the command or the shell, as Android 5 and recovery do. */
async function readInteger(
  connection: AdbConnection,
  command: string,
  signal: AbortSignal | undefined,
): Promise<number> {
  try {
    const options = { timeoutMs: DEVICE_QUERY_TIMEOUT_MS, signal };
    const { stdout } = await connection.runCommand(command, options);
    return Number(/^\d+$/m.exec(stdout)?.[0] ?? 0);
  } catch (error) {
    if (error instanceof ProtocolError && error.kind === 'refused') return 0;
    throw error;
  }
}

export async function openAdbLink(
  usbConnection: UsbConnection,
  options: HandshakeOptions,
): Promise<AdbLink> {
  const connection = await connectAdb(usbConnection, options);
  const [apiLevel, userId] = await Promise.all([
    readInteger(connection, API_LEVEL_COMMAND, options.signal),
    readInteger(connection, CURRENT_USER_COMMAND, options.signal),
  ]);
  return { mode: 'adb', connection, apiLevel, userId };
}
