import type { ShellResult } from '@/domain/commands/shellResult';
import type { RunOptions, UploadOptions } from '@/ports/deviceShell';
import type { FileChunkReader } from '@/ports/fileAccess';
import type { UsbConnection } from '@/ports/usbTransport';

import { type ConnectionLifecycle, createUsbLink } from '../usbLink';
import type { WaitOptions } from '../watchdog';
import type { AdbBanner } from './banner';
import { type HandshakeOptions, performHandshake } from './handshake';
import { startMultiplexer } from './multiplexer';
import { createPacketWriter } from './packetWriter';
import { type AdbRebootMode, rebootDevice } from './reboot';
import { runLegacyShellCommand, runShellV2Command } from './shell';
import { pushFile } from './syncPush';

/**
 * Operations run concurrently. A timeout, an abort and a closed connection resolve with that
 * `termination`. An operation rejects with a `RangeError` for an argument that cannot be sent, and
 * with a `ProtocolError` of kind `refused` when the device lacks the service, as in recovery.
 */
export interface AdbConnection extends ConnectionLifecycle {
  readonly banner: AdbBanner;
  runCommand(command: string, options: RunOptions): Promise<ShellResult>;
  /** The caller closes `reader`. An exception from it ends the upload and is rethrown. */
  pushFile(
    reader: FileChunkReader,
    destinationPath: string,
    options: UploadOptions,
  ): Promise<ShellResult>;
  rebootDevice(mode: AdbRebootMode, options: WaitOptions): Promise<ShellResult>;
}

/**
 * Takes ownership of `connection` and authenticates. On failure it releases the interface and then
 * rejects with a `ProtocolError`.
 */
export async function connectAdb(
  connection: UsbConnection,
  options: HandshakeOptions,
): Promise<AdbConnection> {
  const link = createUsbLink(connection);
  const writer = createPacketWriter(connection, link);
  const { banner, maxPayloadLength } = await performHandshake(connection, link, writer, options);
  const multiplexer = startMultiplexer(connection, link, writer, maxPayloadLength);
  const runShellCommand = banner.features.includes('shell_v2')
    ? runShellV2Command
    : runLegacyShellCommand;

  return {
    banner,
    closed: link.closed,
    closeConnection: link.closeConnection,
    runCommand: (command, runOptions) => runShellCommand(multiplexer, command, runOptions),
    pushFile: (reader, destinationPath, uploadOptions) =>
      pushFile(multiplexer, reader, destinationPath, uploadOptions),
    rebootDevice: (mode, waitOptions) => rebootDevice(multiplexer, link, mode, waitOptions),
  };
}
