import type { CommandContext } from '../commands/command';
import { runExecutable } from '../commands/executables';
import { FileSystemError, getFile, openFileWriter } from '../fileSystem';
import { expandVariables, expandWord } from './expansion';
import { catchProcessExit, KILLED_EXIT_CODE, ProcessExit } from './processControl';
import type { Redirection, ShellNode } from './shellParser';
import {
  createPipe,
  createTextInput,
  discardOutput,
  encodeData,
  readEmptyInput,
  type OutputStream,
  type StandardStreams,
} from './streams';

export const SHELL_PATH = '/system/bin/sh';

export interface ShellContext extends CommandContext {
  startBackgroundJob(node: ShellNode, streams: StandardStreams): void;
  notifyStateChanged(): void;
}

/** A subshell gets a copy, so `exec` and `$?` do not leak out of it. */
interface ShellScope extends ShellContext {
  lastExitCode: number;
}

function openOutput(operator: string, target: string, scope: ShellScope): OutputStream {
  if (operator === '>&') return target === '2' ? scope.stderr : scope.stdout;
  if (target === '/dev/null') return discardOutput;
  const isAppending = operator === '>>';
  const writer = openFileWriter(scope.state, target, { uid: scope.uid, isAppending });
  return async (data) => writer.writeBytes(encodeData(data));
}

function applyRedirections(redirections: Redirection[], scope: ShellScope): void {
  for (const { descriptor, operator, target } of redirections) {
    const path = expandVariables(target, scope.lastExitCode);
    if (operator === '<') {
      scope.stdin =
        path === '/dev/null' ? readEmptyInput : createTextInput(getFile(scope.state, path).head);
    } else {
      scope[descriptor === 2 ? 'stderr' : 'stdout'] = openOutput(operator, path, scope);
    }
  }
}

async function runRedirected(
  redirections: Redirection[],
  scope: ShellScope,
  runBody: (redirectedScope: ShellScope) => Promise<number>,
): Promise<number> {
  const redirectedScope = { ...scope };
  try {
    applyRedirections(redirections, redirectedScope);
    return await runBody(redirectedScope);
  } catch (error) {
    if (!(error instanceof FileSystemError)) throw error;
    await scope.stderr(`${SHELL_PATH}: ${error.path}: ${error.message}\n`);
    return 1;
  }
}

async function runSimpleCommand(
  [name, ...commandArguments]: string[],
  scope: ShellScope,
): Promise<number> {
  switch (name) {
    // No signal other than SIGKILL is simulated, so `trap` has nothing to install.
    case undefined:
    case 'trap':
      return 0;
    case 'exit':
      throw new ProcessExit((Number(commandArguments[0] ?? scope.lastExitCode) || 0) & 0xff);
    case 'exec':
      throw new ProcessExit(await runSimpleCommand(commandArguments, scope));
  }
  const result = (await runExecutable(name, commandArguments, scope)) ?? {
    exitCode: 127,
    stderr: `${SHELL_PATH}: ${name}: inaccessible or not found\n`,
  };
  scope.notifyStateChanged();
  if (result.stdout) await scope.stdout(result.stdout);
  if (result.stderr) await scope.stderr(result.stderr);
  return result.exitCode;
}

async function runPipe(left: ShellNode, right: ShellNode, scope: ShellScope): Promise<number> {
  const { input, output, closePipe } = createPipe();
  const [, exitCode] = await Promise.all([
    runSubshell(left, { ...scope, stdout: output }).finally(closePipe),
    runSubshell(right, { ...scope, stdin: input }).finally(closePipe),
  ]);
  return exitCode;
}

async function evaluateNode(node: ShellNode, scope: ShellScope): Promise<number> {
  switch (node.kind) {
    case 'command': {
      const words = node.words.flatMap((word) => expandWord(word, scope.lastExitCode, scope.state));
      const isStreamReplacement = words.length === 1 && words[0] === 'exec';
      return runRedirected(node.redirections, scope, async (redirectedScope) => {
        if (!isStreamReplacement) return runSimpleCommand(words, redirectedScope);
        Object.assign(scope, redirectedScope);
        return 0;
      });
    }
    case 'subshell':
      return runRedirected(node.redirections, scope, (inner) => runSubshell(node.body, inner));
    case 'group':
      return runRedirected(node.redirections, scope, (inner) => runNode(node.body, inner));
    case 'pipe':
      return runPipe(node.left, node.right, scope);
    case 'and':
    case 'or': {
      const exitCode = await runNode(node.left, scope);
      return (exitCode === 0) === (node.kind === 'and') ? runNode(node.right, scope) : exitCode;
    }
    case 'background':
      scope.startBackgroundJob(node.body, scope);
      return 0;
    case 'sequence':
      for (const child of node.nodes) await runNode(child, scope);
      return scope.lastExitCode;
  }
}

async function runNode(node: ShellNode, scope: ShellScope): Promise<number> {
  if (scope.signal.aborted) throw new ProcessExit(KILLED_EXIT_CODE);
  scope.lastExitCode = await evaluateNode(node, scope);
  return scope.lastExitCode;
}

export function runSubshell(node: ShellNode, context: ShellContext): Promise<number> {
  return catchProcessExit(runNode(node, { lastExitCode: 0, ...context }));
}
