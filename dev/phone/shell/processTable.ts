import type { CommandResult } from '../commands/command';
import type { BackgroundJob, PhoneState } from '../phoneState';
import {
  BROKEN_PIPE_EXIT_CODE,
  catchProcessExit,
  KILLED_EXIT_CODE,
  ProcessExit,
  rejectOnAbort,
  waitForAbort,
  waitForDelay,
} from './processControl';
import { runSubshell, SHELL_PATH, type ShellContext } from './shellInterpreter';
import { parseScript } from './shellParser';
import { ShellSyntaxError } from './shellTokenizer';
import {
  decodeData,
  discardOutput,
  readEmptyInput,
  type InputStream,
  type OutputStream,
  type StandardStreams,
} from './streams';

type TextWriter = (text: string) => void | Promise<void>;

export interface RunShellOptions {
  uid: number;
  signal?: AbortSignal;
  /** The command continues only when the returned promise resolves. */
  writeStdout: TextWriter;
  writeStderr: TextWriter;
  /** Resolves the next chunk, or null at the end. Absent means an empty input. */
  stdin?: InputStream;
}

type ProcessHost = Pick<ShellContext, 'notifyStateChanged' | 'rebootPhone'> & { state: PhoneState };

interface ProcessTable {
  runScript(script: string, options: RunShellOptions): Promise<number>;
  sendReply(reply: CommandResult | 'hang', options: RunShellOptions): Promise<number>;
  /** Restarts each stored job, and deducts the time since its start from its sleeps. */
  resumeBackgroundJobs(): void;
  killAllProcesses(): void;
}

export function createProcessTable(host: ProcessHost): ProcessTable {
  const { state } = host;
  const controllers = new Set<AbortController>();

  function createContext(uid: number, streams: StandardStreams, signal: AbortSignal): ShellContext {
    return {
      ...host,
      uid,
      signal,
      stdin: streams.stdin,
      stdout: streams.stdout,
      stderr: streams.stderr,
      waitForDelay: (delayMs) => waitForDelay(delayMs, signal),
      startBackgroundJob(node, jobStreams) {
        const job = { node, uid, startedAt: Date.now() };
        state.backgroundJobs.push(job);
        host.notifyStateChanged();
        void runBackgroundJob(job, { ...jobStreams, stdin: readEmptyInput });
      },
    };
  }

  async function runBackgroundJob(job: BackgroundJob, streams: StandardStreams): Promise<void> {
    const controller = new AbortController();
    controllers.add(controller);
    let elapsedMs = Date.now() - job.startedAt;
    await runSubshell(job.node, {
      ...createContext(job.uid, streams, controller.signal),
      waitForDelay(delayMs) {
        const remainingMs = Math.max(0, delayMs - elapsedMs);
        elapsedMs = Math.max(0, elapsedMs - delayMs);
        return waitForDelay(remainingMs, controller.signal);
      },
    });
    controllers.delete(controller);
    state.backgroundJobs = state.backgroundJobs.filter((other) => other !== job);
    host.notifyStateChanged();
  }

  async function runProcess(
    options: RunShellOptions,
    runBody: (context: ShellContext) => Promise<number>,
  ): Promise<number> {
    const controller = new AbortController();
    const { signal } = controller;
    const killProcess = (): void => controller.abort();
    if (options.signal?.aborted) return KILLED_EXIT_CODE;
    options.signal?.addEventListener('abort', killProcess);
    controllers.add(controller);

    const createOutput =
      (writeText: TextWriter): OutputStream =>
      async (data) => {
        if (signal.aborted) throw new ProcessExit(BROKEN_PIPE_EXIT_CODE);
        await rejectOnAbort(Promise.resolve(writeText(decodeData(data))), signal);
      };
    const streams: StandardStreams = {
      stdin: () => rejectOnAbort((options.stdin ?? readEmptyInput)(), signal),
      stdout: createOutput(options.writeStdout),
      stderr: createOutput(options.writeStderr),
    };
    try {
      const exitCode = await catchProcessExit(runBody(createContext(options.uid, streams, signal)));
      return signal.aborted ? KILLED_EXIT_CODE : exitCode;
    } finally {
      // Closes the streams, so a background job that still writes to them gets a broken pipe.
      killProcess();
      controllers.delete(controller);
      options.signal?.removeEventListener('abort', killProcess);
    }
  }

  return {
    runScript: (script, options) =>
      runProcess(options, async (context) => {
        try {
          return await runSubshell(parseScript(script), context);
        } catch (error) {
          if (!(error instanceof ShellSyntaxError)) throw error;
          await context.stderr(`${SHELL_PATH}: syntax error: ${error.message}\n`);
          return 1;
        }
      }),
    sendReply: (reply, options) =>
      runProcess(options, async ({ signal, stdout, stderr }) => {
        if (reply === 'hang') return waitForAbort(signal);
        if (reply.stdout) await stdout(reply.stdout);
        if (reply.stderr) await stderr(reply.stderr);
        return reply.exitCode;
      }),
    resumeBackgroundJobs() {
      const streams = { stdin: readEmptyInput, stdout: discardOutput, stderr: discardOutput };
      state.backgroundJobs.forEach((job) => void runBackgroundJob(job, streams));
    },
    killAllProcesses() {
      controllers.forEach((controller) => controller.abort());
    },
  };
}
