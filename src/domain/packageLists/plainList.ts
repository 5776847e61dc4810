import { isCommandLine, parseCommandLine } from './commandList';
import {
  DOTLESS_PACKAGE_NAMES,
  isUnambiguousPackageName,
  isValidPackageName,
} from './packageNames';

/** A dotted name, a command or a dotless name. Testing this first refuses long prose quickly. */
const CANDIDATE_LINE_PATTERN = new RegExp(
  `\\.[a-z]|package|pm|adb|${DOTLESS_PACKAGE_NAMES.join('|')}`,
  'i',
);
/** A quotation mark of Markdown or e-mail, a bullet or a number, and a checkbox. */
const LIST_MARKER_PATTERN = /^(?:>[> ]*)?(?:[-*+•·▪◦–—]\s*|\(?\d+[.):]?\s*)?(?:\[[ xX]\]\s*)?/;
/** `$`, `shiba:/ $`, `user@host:~$` and `C:\platform-tools>`. */
const PROMPT_PATTERN = /^(?:\$ |\S{1,60}:[/~]\S{0,99} ?[$#] |(?:PS )?[A-Z]:\\[^>]{0,200}>)\s*/;
const COMMENT_PATTERN = /^(?:;|::|@?rem\b(?!\.))|#|\/\//i;
/** `pm list packages` prints the APK's path before `=` with `-f`, and more fields after a space. */
const PACKAGE_LINE_PATTERN = /^package:(?:\/.*\.apk=)?(\S+)/;
const COMMAND_LABEL_PATTERN = /^[\w ]{1,40}: +/;
const DECORATION_PATTERN = /["'`“”‘’*]/g;
const SEPARATOR_PATTERN = /[\s,;|]+/;
/** A name, then a description. A lower-case word after one space continues a sentence instead. */
const NAME_FIRST_PATTERN = /^([\w.]+)(?:$|[,;:|(]|\s(?![a-z]))/;
/** A label of up to three words, a separator, and a name with at least three segments. */
const LABEL_FIRST_PATTERN =
  /^[^\s,;|(]+(?: [^\s,;|(]+){0,2} *(?:[(,;|\t]| [-–—] ) *(\w+\.\w+\.[\w.]+) *(?:$|[),;|\t])/;
const MAX_LABELLED_LINE_LENGTH = 300;

function removeComment(line: string): string {
  const commentIndex = line.search(COMMENT_PATTERN);
  return commentIndex < 0 ? line : line.slice(0, commentIndex);
}

function parseNames(line: string): string[] {
  const words = line.split(SEPARATOR_PATTERN).filter((word) => word !== '');
  if (words.every(isUnambiguousPackageName)) return words;
  const lineStart = line.slice(0, MAX_LABELLED_LINE_LENGTH);
  for (const pattern of [NAME_FIRST_PATTERN, LABEL_FIRST_PATTERN]) {
    const name = pattern.exec(lineStart)?.[1];
    if (name?.includes('.') && isUnambiguousPackageName(name)) return [name];
  }
  return [];
}

function parseLine(rawLine: string): string[] {
  const trimmedLine = rawLine.trim();
  if (isUnambiguousPackageName(trimmedLine)) return [trimmedLine];

  const content = trimmedLine.replace(LIST_MARKER_PATTERN, '').replace(PROMPT_PATTERN, '');
  const line = removeComment(content).replace(DECORATION_PATTERN, '').replace(/^\|/, '').trim();
  const listedName = PACKAGE_LINE_PATTERN.exec(line)?.[1];
  if (listedName !== undefined) return isValidPackageName(listedName) ? [listedName] : [];

  const command = line.replace(COMMAND_LABEL_PATTERN, '');
  if (isCommandLine(command)) return parseCommandLine(command);
  return parseNames(line.replace(/^package: +/i, ''));
}

/** Reads names, `pm list packages` output and commands. Every other line is skipped. */
export function parsePlainList(lines: string[]): string[] {
  return lines.filter((line) => CANDIDATE_LINE_PATTERN.test(line)).flatMap(parseLine);
}
