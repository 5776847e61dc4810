import { SHELL_UID } from '../../dev/phone/phoneState';
import type { RunShellOptions } from '../../dev/phone/shell/processTable';
import type { SimulatedPhone } from '../../dev/phone/simulatedPhone';

export async function runCommand(
  phone: SimulatedPhone,
  command: string,
  options: Partial<RunShellOptions> = {},
) {
  let stdout = '';
  let stderr = '';
  const exitCode = await phone.runShell(command, {
    uid: SHELL_UID,
    writeStdout: (text) => void (stdout += text),
    writeStderr: (text) => void (stderr += text),
    ...options,
  });
  return { exitCode, stdout, stderr };
}
