import { SHELL_UID } from '../../phone/phoneState';
import type { SimulatedPhone } from '../../phone/simulatedPhone';
import { createDataView, encodeText } from '../bytes';
import type { ViolationRecorder } from '../protocolViolation';
import type { AdbService, StreamOutput } from './adbStream';
import { createFrameReader } from './frameReader';

const SHELL_ID = { stdin: 0, stdout: 1, stderr: 2, exit: 3, closeStdin: 4, windowSize: 5 } as const;
const SHELL_HEADER_LENGTH = 5;

interface ShellProcess {
  /** Null ends the input. */
  writeStdin(bytes: Uint8Array | null): void;
  killProcess(): void;
}

interface ProcessHandlers {
  onStdout(text: string): void;
  onStderr(text: string): void;
  onExit?(exitCode: number): void;
}

function startProcess(
  output: StreamOutput,
  phone: SimulatedPhone,
  command: string,
  { onStdout, onStderr, onExit }: ProcessHandlers,
): ShellProcess {
  const controller = new AbortController();
  const stdinChunks: Uint8Array[] = [];
  const stdinWaiters: (() => void)[] = [];
  let isStdinClosed = false;

  const createWriter = (onText: (text: string) => void) => (text: string) => {
    onText(text);
    return output.waitForBufferSpace();
  };

  async function readStdin(): Promise<Uint8Array | null> {
    while (stdinChunks.length === 0 && !isStdinClosed) {
      await new Promise<void>((resolve) => stdinWaiters.push(resolve));
    }
    return stdinChunks.shift() ?? null;
  }

  async function runProcess(): Promise<void> {
    const exitCode = await phone.runShell(command, {
      uid: SHELL_UID,
      signal: controller.signal,
      stdin: readStdin,
      writeStdout: createWriter(onStdout),
      writeStderr: createWriter(onStderr),
    });
    onExit?.(exitCode);
    output.endStream();
  }

  void runProcess();
  return {
    killProcess: () => controller.abort(),
    writeStdin(bytes) {
      if (bytes) stdinChunks.push(bytes.slice());
      else isStdinClosed = true;
      stdinWaiters.splice(0).forEach((resolve) => resolve());
    },
  };
}

/** `shell:` and `exec:`: stderr is merged, there is no exit code, and stdin never ends. */
export function startLegacyShell(
  output: StreamOutput,
  phone: SimulatedPhone,
  command: string,
  translatesNewlines: boolean,
): AdbService {
  function writeText(text: string): void {
    output.writeBytes(encodeText(translatesNewlines ? text.replace(/\n/g, '\r\n') : text));
  }

  const shell = startProcess(output, phone, command, { onStdout: writeText, onStderr: writeText });
  return { receiveBytes: shell.writeStdin, stopService: shell.killProcess };
}

export function startShellV2(
  output: StreamOutput,
  phone: SimulatedPhone,
  command: string,
  recordViolation: ViolationRecorder,
): AdbService {
  let packetCount = 0;

  function writePackets(id: number, bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; packetCount += 1) {
      const body = bytes.subarray(offset, offset + output.getChunkSize(packetCount));
      const header = Uint8Array.of(id, 0, 0, 0, 0);
      createDataView(header).setUint32(1, body.length, true);
      output.writeBytes(header, body);
      offset += body.length;
    }
  }

  const shell = startProcess(output, phone, command, {
    onStdout: (text) => writePackets(SHELL_ID.stdout, encodeText(text)),
    onStderr: (text) => writePackets(SHELL_ID.stderr, encodeText(text)),
    onExit: (exitCode) => writePackets(SHELL_ID.exit, Uint8Array.of(exitCode)),
  });

  return {
    stopService: shell.killProcess,
    receiveBytes: createFrameReader(SHELL_HEADER_LENGTH, (header) => {
      const id = header.getUint8(0);
      const length = header.getUint32(1, true);
      if (id === SHELL_ID.stdin) return { length, onBytes: shell.writeStdin };
      if (id === SHELL_ID.closeStdin) return { length, onEnd: () => shell.writeStdin(null) };
      if (id !== SHELL_ID.windowSize) {
        recordViolation('invalidShellPacket', `id ${id} is not one that a host sends`);
      }
      return { length };
    }),
  };
}
