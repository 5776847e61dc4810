import type { ShellResult } from '@/domain/commands/shellResult';

import type { UsbLink } from '../usbLink';
import type { WaitOptions } from '../watchdog';
import type { Multiplexer } from './multiplexer';
import { createOutputCollector } from './outputCollector';
import { toTermination } from './streamTermination';

/** adbd appends the argument to a command line, so only these values are ever sent. */
const ADB_REBOOT_MODES = [
  'system',
  'bootloader',
  'recovery',
  'fastboot',
  'sideload',
  'download',
] as const;

export type AdbRebootMode = (typeof ADB_REBOOT_MODES)[number];

/** A close or a detach after the request is a success, unless adbd printed a failure. */
export async function rebootDevice(
  multiplexer: Multiplexer,
  link: UsbLink,
  mode: AdbRebootMode,
  { timeoutMs, signal }: WaitOptions,
): Promise<ShellResult> {
  if (!ADB_REBOOT_MODES.includes(mode)) {
    throw new RangeError(`mode ${JSON.stringify(mode)} is not one of ${ADB_REBOOT_MODES.join()}`);
  }
  const wasOpen = link.getCloseCause() === null;
  const output = createOutputCollector({ stream: 'stdout' });
  const service = `reboot:${mode === 'system' ? '' : mode}`;
  const stream = multiplexer.openStream(service, { timeoutMs, signal, onData: output.appendBytes });

  const end = await stream.ended;
  const hasDetached = wasOpen && link.getCloseCause()?.kind === 'disconnected';
  const termination = hasDetached ? 'exited' : toTermination(end, service);
  const stdout = output.getCapturedText();
  const exitCode = stdout.includes('failed') ? 1 : 0;
  return { termination, exitCode: termination === 'exited' ? exitCode : null, stdout, stderr: '' };
}
