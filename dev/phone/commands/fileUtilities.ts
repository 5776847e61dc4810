import {
  findFile,
  getFile,
  getFreeSpaceBytes,
  isDirectory,
  listDirectory,
  openFileWriter,
  resolvePath,
} from '../fileSystem';
import type { PhoneState } from '../phoneState';
import { createError, createSuccess, joinLines, splitFlags, type Command } from './command';

const SYSTEM_USED_KIBIBYTES = 86 * 1024 ** 2;

/** Only the head of a file is stored, so that is all that `cat` prints. */
export const runCat: Command = async (paths, { state, stdin, stdout }) => {
  for (const path of paths) await stdout(getFile(state, path).head);
  if (paths.length === 0) {
    for (let chunk = await stdin(); chunk; chunk = await stdin()) await stdout(chunk);
  }
  return createSuccess();
};

function formatEntry(state: PhoneState, path: string, name: string, isLong: boolean): string {
  const file = isDirectory(path) ? null : getFile(state, path);
  const sizeBytes = String(file?.sizeBytes ?? 4096).padStart(9);
  return isLong ? `${file ? '-rw-rw----' : 'drwxrwx--x'} 1 shell shell ${sizeBytes} ${name}` : name;
}

export const runLs: Command = (commandArguments, { state }) => {
  const { flags, operands } = splitFlags(commandArguments);
  const isLong = flags.includes('l');
  const lines = (operands.length > 0 ? operands : ['/']).flatMap((operand) => {
    if (!isDirectory(operand)) return formatEntry(state, operand, operand, isLong);
    return listDirectory(state, operand).map((path) =>
      formatEntry(state, path, path.slice(path.lastIndexOf('/') + 1), isLong),
    );
  });
  return createSuccess(lines);
};

export const runRm: Command = (commandArguments, { state }) => {
  const { flags, operands } = splitFlags(commandArguments);
  const isForced = flags.includes('f');
  if (operands.length === 0 && !isForced) return createError('rm: Needs 1 argument');
  const errors: string[] = [];
  for (const path of operands) {
    if (findFile(state, path)) delete state.files[resolvePath(path)];
    else if (isDirectory(path)) errors.push(`rm: ${path}: Permission denied`);
    else if (!isForced) errors.push(`rm: ${path}: No such file or directory`);
  }
  return { exitCode: errors.length > 0 ? 1 : 0, stderr: joinLines(errors) };
};

export const runTouch: Command = (paths, { state, uid }) => {
  if (paths.length === 0) return createError('touch: Needs 1 argument');
  paths.forEach((path) => openFileWriter(state, path, { uid, isAppending: true }));
  return createSuccess();
};

/** Every path is on the one simulated partition. */
export const runDf: Command = (_, { state }) => {
  const total = SYSTEM_USED_KIBIBYTES + Math.floor(state.storageCapacityBytes / 1024);
  const available = Math.floor(getFreeSpaceBytes(state) / 1024);
  const used = total - available;
  const columns = [total, used, available].map((value) => String(value).padStart(9)).join(' ');
  const percent = String(Math.ceil((used * 100) / total)).padStart(3);
  return createSuccess([
    'Filesystem       1K-blocks      Used Available Use% Mounted on',
    `/dev/block/dm-48 ${columns} ${percent}% /data`,
  ]);
};
