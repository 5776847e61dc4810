/** Android 6 accepts 4,096 bytes for the service name and the command together. */
export const MAX_COMMAND_BYTES = 4_000;

export type CommandInputError = 'empty' | 'tooLong' | 'nulCharacter' | 'desktopCommand';

export type CommandInput = { command: string } | { error: CommandInputError };

const PROMPT_PATTERN = /^\$ +/;
/** `adb` with its device selectors, up to the subcommand. */
const ADB_PATTERN = /^adb(?:\.exe)?(?:\s+(?:-[de]|-[st]\s+\S+))*\s+(?=shell|logcat|reboot)/;
const SHELL_SUBCOMMAND_PATTERN = /^shell(?:\s+-[nTtx]+)*(?:\s+|$)/;
const DESKTOP_TOOL_PATTERN = /^(adb|fastboot)(\.exe)?(\s|$)/;

/** Removes the one level of quotes that the computer's shell would have removed. */
function removeOuterQuotes(text: string): string {
  if (/^'[^']*'$/.test(text)) return text.slice(1, -1);
  if (/^"(?:[^"\\]|\\.)*"$/.test(text)) return text.slice(1, -1).replace(/\\(["\\$`])/g, '$1');
  return text;
}

/** `adb logcat` and `adb reboot` run the shell command of the same name. */
function removeAdbPrefix(line: string): string {
  const commandLine = line.trim().replace(PROMPT_PATTERN, '');
  if (!ADB_PATTERN.test(commandLine)) return line;
  const subcommand = commandLine.replace(ADB_PATTERN, '');
  return removeOuterQuotes(subcommand.replace(SHELL_SUBCOMMAND_PATTERN, ''));
}

/** Turns typed or pasted text into the command for the phone's shell. */
export function parseCommandInput(input: string): CommandInput {
  // Text copied from a web page can hold no-break spaces, which the shell does not split at.
  const text = input.replace(/\u00a0/g, ' ').trim();
  const lines = text.replace(PROMPT_PATTERN, '').split(/\r?\n/);
  const command = lines.map(removeAdbPrefix).join('\n').trim();

  if (command === '') return { error: 'empty' };
  if (command.includes('\0')) return { error: 'nulCharacter' };
  if (DESKTOP_TOOL_PATTERN.test(command)) return { error: 'desktopCommand' };
  if (new TextEncoder().encode(command).length > MAX_COMMAND_BYTES) return { error: 'tooLong' };
  return { command };
}
