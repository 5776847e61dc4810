import type { PhoneState } from '../phoneState';
import type { StandardStreams } from '../shell/streams';

export interface CommandContext extends StandardStreams {
  state: PhoneState;
  uid: number;
  signal: AbortSignal;
  /** Rejects with a `ProcessExit` when the process is killed. */
  waitForDelay(delayMs: number): Promise<void>;
  rebootPhone(reason: string): void;
}

export interface CommandResult {
  exitCode: number;
  stdout?: string;
  stderr?: string;
}

export type Command = (
  commandArguments: string[],
  context: CommandContext,
) => CommandResult | Promise<CommandResult>;

export function joinLines(lines: string[]): string {
  return lines.map((line) => `${line}\n`).join('');
}

export function createSuccess(lines: string | string[] = []): CommandResult {
  return { exitCode: 0, stdout: joinLines([lines].flat()) };
}

export function createError(message: string, exitCode = 1): CommandResult {
  return { exitCode, stderr: `${message}\n` };
}

/** The package manager prints its failures on stdout. */
export function createPackageFailure(reason: string): CommandResult {
  return { exitCode: 1, stdout: `Failure [${reason}]\n` };
}

export function createUnknownVerbError(verb: string): CommandResult {
  return { exitCode: 255, stdout: `Unknown command: ${verb}\n` };
}

/** What a system service prints for an uncaught `java.lang` exception. */
export function createException(verb: string, exception: string): CommandResult {
  const lines = [
    '',
    `Exception occurred while executing '${verb}':`,
    `java.lang.${exception}`,
    '\tat android.os.ShellCommand.exec(ShellCommand.java:38)',
    '\tat android.os.Binder.execTransact(Binder.java:1275)',
  ];
  return { exitCode: 255, stderr: joinLines(lines) };
}

/** Splits toybox-style arguments. `flags` holds the letters of every `-abc` argument. */
export function splitFlags(commandArguments: string[]): { flags: string; operands: string[] } {
  const isFlag = (argument: string): boolean => /^-[a-zA-Z]+$/.test(argument);
  return {
    flags: commandArguments.filter(isFlag).join(''),
    operands: commandArguments.filter((argument) => !isFlag(argument) && argument !== '--'),
  };
}
