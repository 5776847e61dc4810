import type { ShellResult } from '@/domain/commands/shellResult';
import type { RunOptions } from '@/ports/deviceShell';

import type { Multiplexer } from './multiplexer';
import { createOutputCollector } from './outputCollector';
import { createShellV2Parser, encodeCloseStdinPacket, ShellPacketId } from './shellV2Parser';
import { toTermination } from './streamTermination';

function validateCommand(command: string): void {
  if (command.trim() === '') {
    throw new RangeError('command is empty, which would open an interactive shell');
  }
}

export async function runShellV2Command(
  multiplexer: Multiplexer,
  command: string,
  { timeoutMs, signal, onOutput }: RunOptions,
): Promise<ShellResult> {
  validateCommand(command);
  const stdout = createOutputCollector({ stream: 'stdout', onOutput });
  const stderr = createOutputCollector({ stream: 'stderr', onOutput });
  let exitCode: number | null = null;

  const onData = createShellV2Parser((packetId, data) => {
    if (packetId === ShellPacketId.STDOUT) stdout.appendBytes(data);
    if (packetId === ShellPacketId.STDERR) stderr.appendBytes(data);
    if (packetId === ShellPacketId.EXIT) {
      exitCode = data[0] ?? null;
      stream.closeStream();
    }
  });
  const stream = multiplexer.openStream(`shell,v2,raw:${command}`, { timeoutMs, signal, onData });
  // A command that reads stdin would otherwise run until the timeout.
  if (await stream.waitUntilWritable()) stream.sendPayload(encodeCloseStdinPacket());

  const termination = toTermination(await stream.ended, 'shell,v2');
  if (termination === 'exited') {
    stdout.flushOutput();
    stderr.flushOutput();
  }
  return {
    termination,
    exitCode: termination === 'exited' ? exitCode : null,
    stdout: stdout.getCapturedText(),
    stderr: stderr.getCapturedText(),
  };
}

/** Before Android 7 a command runs on a pseudo-terminal: no exit code, and stderr is in stdout. */
export async function runLegacyShellCommand(
  multiplexer: Multiplexer,
  command: string,
  { timeoutMs, signal, onOutput }: RunOptions,
): Promise<ShellResult> {
  validateCommand(command);
  const stdout = createOutputCollector({ stream: 'stdout', onOutput, convertsCrlf: true });
  const onData = stdout.appendBytes;
  const stream = multiplexer.openStream(`shell:${command}`, { timeoutMs, signal, onData });

  const termination = toTermination(await stream.ended, 'shell');
  if (termination === 'exited') stdout.flushOutput();
  return { termination, exitCode: null, stdout: stdout.getCapturedText(), stderr: '' };
}
