import type { ShellResult } from '@/domain/commands/shellResult';

/** Everything that the device answered to one command. */
export interface FastbootReply {
  /**
   * The final response, or the reason that there is none. `data` means that the device expects a
   * data phase, which this client does not implement, so the connection is closed.
   */
  status: 'okay' | 'fail' | 'data' | 'timeout' | 'aborted' | 'disconnected';
  /** The text of the final response. */
  message: string;
  /** The INFO payloads, without the `(bootloader) ` prefix that the desktop tool adds. */
  infoLines: string[];
  /** The TEXT payloads, concatenated. */
  text: string;
  /** False when the command ended while it waited for an earlier one. */
  wasSent: boolean;
}

/** Sends one command. A service wraps `sendCommand` in it to set options and record History. */
export type FastbootCommandSender = (command: string) => Promise<FastbootReply>;

const UNKNOWN_COMMAND_PATTERN =
  /(unknown|unrecogni[sz]ed|unsupported|invalid) (oem )?(command|cmd)|not a supported oem command/i;

export function hasFinalResponse({ status }: FastbootReply): boolean {
  return status === 'okay' || status === 'fail' || status === 'data';
}

/** True for a FAIL that means "no such command", and false for a refusal of a known command. */
export function isUnknownCommandReply({ status, message, infoLines }: FastbootReply): boolean {
  return (
    status === 'fail' && [message, ...infoLines].some((line) => UNKNOWN_COMMAND_PATTERN.test(line))
  );
}

/** The form that History stores: OKAY is exit code 0, and FAIL is 1 with its text as stderr. */
export function toShellResult({ status, message, infoLines, text }: FastbootReply): ShellResult {
  const stdout = [...infoLines, text, status === 'okay' ? message : ''].filter(Boolean).join('\n');
  switch (status) {
    case 'okay':
      return { termination: 'exited', exitCode: 0, stdout, stderr: '' };
    case 'fail':
      return { termination: 'exited', exitCode: 1, stdout, stderr: message };
    case 'data':
      return { termination: 'exited', exitCode: 1, stdout, stderr: `DATA${message}` };
    default:
      return { termination: status, exitCode: null, stdout, stderr: '' };
  }
}
