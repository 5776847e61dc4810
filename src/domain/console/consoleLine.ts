import type { OutputChunk, Termination } from '@/domain/commands/shellResult';
import type { FailureReason } from '@/domain/failures/failureReason';

export interface OutputLine {
  kind: OutputChunk['stream'];
  text: string;
  /** False for a line that is incomplete so far, and for each part but the last of a long line. */
  hasLineBreak: boolean;
}

export interface ResultLine {
  kind: 'result';
  termination: Termination;
  exitCode: number | null;
  durationMs: number;
}

export type LineContent =
  | { kind: 'command'; text: string }
  | OutputLine
  | ResultLine
  /** The command could not start. */
  | { kind: 'failure'; reason: FailureReason };

export type ConsoleLine = LineContent & { id: number };

/** ANSI control sequences, then every control character but tab. */
const CONTROL_CODE_PATTERN = /\x1b\[[0-?]*[ -/]*[@-~]|[\x00-\x08\x0a-\x1f\x7f]/g;

export function isOutputLine(line: LineContent): line is OutputLine {
  return line.kind === 'stdout' || line.kind === 'stderr';
}

export function removeControlCodes(text: string): string {
  return text.replace(CONTROL_CODE_PATTERN, '');
}

/** The commands and their output as a terminal would show them, for the clipboard. */
export function formatScrollbackText(lines: readonly ConsoleLine[]): string {
  return lines
    .map((line, index) => {
      if (line.kind === 'command') return `$ ${line.text}\n`;
      if (!isOutputLine(line)) return '';
      const isContinued = !line.hasLineBreak && lines[index + 1]?.kind === line.kind;
      return removeControlCodes(line.text) + (isContinued ? '' : '\n');
    })
    .join('')
    .trimEnd();
}
