import { joinOutputStreams } from '@/domain/commands/shellResult';

import { getRecordOutcome, type CommandRecord } from './commandRecord';

/** The last line of a script is the change itself. The lines before it start the watchdog. */
export function getCommandSummary({ command }: CommandRecord): string {
  return command.slice(command.lastIndexOf('\n') + 1);
}

/** The record as a terminal would show it, for the clipboard. */
export function formatRecordText(record: CommandRecord): string {
  const exitCode = record.exitCode === undefined ? '' : `, exit ${record.exitCode}`;
  const startedAt = new Date(record.startedAt).toISOString();
  const device = record.deviceSerial ?? record.target;
  return [
    `$ ${record.command}`,
    joinOutputStreams(record),
    `# ${getRecordOutcome(record)}${exitCode}, ${record.durationMs} ms, ${startedAt}, ${device}`,
  ]
    .filter(Boolean)
    .join('\n');
}
