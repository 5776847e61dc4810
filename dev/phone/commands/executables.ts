import { FileSystemError } from '../fileSystem';
import { getOwnValue } from '../phoneState';
import {
  createError,
  createSuccess,
  type Command,
  type CommandContext,
  type CommandResult,
} from './command';
import { runDumpsys } from './dumpsys';
import { runCat, runDf, runLs, runRm, runTouch } from './fileUtilities';
import { runLogcat } from './logcat';
import { runCmd, runPm } from './packageManager';
import { runSettings } from './settings';
import {
  runAm,
  runGetprop,
  runId,
  runReboot,
  runSetprop,
  runSleep,
  runUname,
} from './systemUtilities';
import { runEcho, runGrep, runHead, runYes } from './textUtilities';
import { runWm } from './windowManager';

const EXECUTABLES: Readonly<Record<string, Command>> = {
  am: runAm,
  cat: runCat,
  cmd: runCmd,
  df: runDf,
  dumpsys: runDumpsys,
  echo: runEcho,
  false: () => ({ exitCode: 1 }),
  getprop: runGetprop,
  grep: runGrep,
  head: runHead,
  id: runId,
  logcat: runLogcat,
  ls: runLs,
  pm: runPm,
  pwd: () => createSuccess('/'),
  reboot: runReboot,
  rm: runRm,
  setprop: runSetprop,
  settings: runSettings,
  sleep: runSleep,
  touch: runTouch,
  true: () => createSuccess(),
  uname: runUname,
  wm: runWm,
  yes: runYes,
};

/** Resolves null when the phone has no executable at `path`. */
export async function runExecutable(
  path: string,
  commandArguments: string[],
  context: CommandContext,
): Promise<CommandResult | null> {
  const name = path.replace(/^\/system\/bin\//, '');
  const runCommand = getOwnValue(EXECUTABLES, name);
  if (!runCommand || context.state.behavior.unsupportedFeatures.includes(name)) return null;
  try {
    return await runCommand(commandArguments, context);
  } catch (error) {
    if (!(error instanceof FileSystemError)) throw error;
    return createError(`${name}: ${error.path}: ${error.message}`);
  }
}
