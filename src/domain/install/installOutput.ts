import { joinOutputStreams, type ShellResult } from '@/domain/commands/shellResult';
import { OperationError } from '@/domain/failures/operationError';

const UNIT_PREFIXES = 'KMGT';

/** The exit code cannot tell: it is 1 after a warning, and the legacy ADB shell has none. */
export function hasReportedSuccess(result: ShellResult): boolean {
  return /^(?:Success|Completed with warning)/m.test(joinOutputStreams(result));
}

/** Android closes an install session with its verdict, also with a refusal. */
export function hasReportedVerdict(result: ShellResult): boolean {
  return hasReportedSuccess(result) || /^Failure/m.test(joinOutputStreams(result));
}

export function parseSessionId(result: ShellResult): number {
  const output = joinOutputStreams(result);
  const sessionId = /created install session \[(\d+)\]/.exec(output)?.[1];
  if (sessionId === undefined) throw new OperationError('unexpectedOutput', { output });
  return Number(sessionId);
}

/** Returns null when the output of `pm list packages` has no version code for `packageName`. */
export function parseVersionCode(listOutput: string, packageName: string): number | null {
  const prefix = `package:${packageName} versionCode:`;
  const line = listOutput.split('\n').find((candidate) => candidate.startsWith(prefix));
  return line === undefined ? null : parseInt(line.slice(prefix.length), 10);
}

/**
 * Reads the fourth column of `df`: kibibytes from toybox, and a size such as `9.4G` from the toolbox
 * of Android 5 and 6. Returns null for any other output.
 */
export function parseFreeSpaceBytes(dfOutput: string): number | null {
  const columns = dfOutput.slice(dfOutput.indexOf('\n')).trim().split(/\s+/);
  const [, amount, prefix] = /^(\d+(?:\.\d+)?)([KMGT])?$/.exec(columns[3] ?? '') ?? [];
  if (amount === undefined) return null;
  return Number(amount) * 1024 ** (UNIT_PREFIXES.indexOf(prefix ?? 'K') + 1);
}
