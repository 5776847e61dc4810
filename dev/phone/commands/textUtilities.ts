import { getFile } from '../fileSystem';
import { escapeRegExp } from '../shell/expansion';
import { createTextInput, readLines, type InputStream } from '../shell/streams';
import {
  createError,
  createSuccess,
  joinLines,
  splitFlags,
  type Command,
  type CommandContext,
} from './command';

const YES_CHUNK_LENGTH = 4096;
const YES_INTERVAL_MS = 10;

function openInput(path: string | undefined, { state, stdin }: CommandContext): InputStream {
  return path === undefined ? stdin : createTextInput(getFile(state, path).head);
}

export const runEcho: Command = (words) =>
  words[0] === '-n'
    ? { exitCode: 0, stdout: words.slice(1).join(' ') }
    : createSuccess(words.join(' '));

export const runYes: Command = async (words, { stdout, waitForDelay }) => {
  const line = `${words.join(' ') || 'y'}\n`;
  const chunk = line.repeat(Math.ceil(YES_CHUNK_LENGTH / line.length));
  for (;;) {
    await stdout(chunk);
    await waitForDelay(YES_INTERVAL_MS);
  }
};

function compilePattern(pattern: string, flags: string): RegExp | null {
  // A basic regular expression gives `\|` and `|` the opposite meanings to an extended one.
  const basicSource = pattern.replace(/\\?[|(){}+?]/g, (match) => match[1] ?? `\\${match}`);
  const source = flags.includes('E') ? pattern : basicSource;
  try {
    return new RegExp(
      flags.includes('F') ? escapeRegExp(pattern) : source,
      flags.includes('i') ? 'i' : '',
    );
  } catch {
    return null;
  }
}

export const runGrep: Command = async (commandArguments, context) => {
  const { flags, operands } = splitFlags(commandArguments);
  const [pattern, path] = operands;
  if (pattern === undefined) return createError('grep: no REGEX', 2);
  const regExp = compilePattern(pattern, flags);
  if (!regExp) return createError(`grep: bad REGEX '${pattern}'`, 2);

  let matchCount = 0;
  await readLines(openInput(path, context), async (lines) => {
    const matches = lines.filter((line) => regExp.test(line) !== flags.includes('v'));
    matchCount += matches.length;
    if (matches.length > 0 && !/[cq]/.test(flags)) await context.stdout(joinLines(matches));
    return !(flags.includes('q') && matchCount > 0);
  });
  return { exitCode: matchCount > 0 ? 0 : 1, stdout: flags.includes('c') ? `${matchCount}\n` : '' };
};

export const runHead: Command = async (commandArguments, context) => {
  const match = /^(?:-n? ?(\d+) ?)?([^-].*)?$/.exec(commandArguments.join(' '));
  if (!match) return createError(`head: Unknown option '${commandArguments[0]}'`);
  let remainingCount = Number(match[1] ?? 10);
  await readLines(openInput(match[2], context), async (lines) => {
    const selected = lines.slice(0, remainingCount);
    remainingCount -= selected.length;
    if (selected.length > 0) await context.stdout(joinLines(selected));
    return remainingCount > 0;
  });
  return createSuccess();
};
