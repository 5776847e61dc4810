import { isValidPackageName } from './packageNames';

const COMMAND_SEPARATOR_PATTERN = /[;&|]/;
/** Blogs turn `--` into a dash. */
const OPTION_PATTERN = /^[-–—]/;
const OPTION_WITH_VALUE_PATTERN = /^[-–—]+(?:user|versionCode)$/;

/** A program that runs a package command, with an optional path, or a variable that names it. */
const PROGRAM_PATTERN =
  /^(?:\S*[\\/])?[$%@]?(?:adb|pm|cmd|shell|su|sudo|sh|rish)(?:\.exe|%)?(?:\s|$)/i;
const REMOVAL_PATTERN =
  /\b(?:pm|package|adb(?:\.exe)?(?: -s \S+)?) (?:uninstall|disable(?:-user|-until-used)?|hide|suspend) /i;
/** Instructions write `PACKAGE_NAME` or `package` where the name goes. */
const DOTLESS_OPERAND_PATTERN = /^(?!package|pkg)[a-z][a-z\d]*$/;

export function isCommandLine(line: string): boolean {
  return PROGRAM_PATTERN.test(line);
}

function findRemovedPackage(command: string): string[] {
  const normalizedCommand = command.replace(/\s+/g, ' ').trim();
  const removal =
    PROGRAM_PATTERN.test(normalizedCommand) && REMOVAL_PATTERN.exec(normalizedCommand);
  if (!removal) return [];
  const words = normalizedCommand.slice(removal.index + removal[0].length).split(' ');
  const operand = words.find(
    (word, index) =>
      !OPTION_PATTERN.test(word) && !OPTION_WITH_VALUE_PATTERN.test(words[index - 1] ?? ''),
  );
  if (operand === undefined || !isValidPackageName(operand)) return [];
  return operand.includes('.') || DOTLESS_OPERAND_PATTERN.test(operand) ? [operand] : [];
}

/** Returns the packages that `line`, without its quotes, disables, hides, suspends or uninstalls. */
export function parseCommandLine(line: string): string[] {
  return line.split(COMMAND_SEPARATOR_PATTERN).flatMap(findRemovedPackage);
}
