import { getOwnValue, ROOT_UID, type PhoneState, type SimulatedFile } from './phoneState';

export const FILE_HEAD_BYTES = 4096;
export const TEMPORARY_DIRECTORY = '/data/local/tmp';

const SHELL_WRITABLE_DIRECTORIES = [TEMPORARY_DIRECTORY, '/sdcard', '/sdcard/Download'];
const DIRECTORIES = [
  ...SHELL_WRITABLE_DIRECTORIES,
  ...['/', '/data', '/data/local', '/dev', '/proc', '/product', '/system', '/vendor'],
];

/** `message` is the `strerror` text that the phone prints. */
export class FileSystemError extends Error {
  constructor(
    readonly path: string,
    message: string,
  ) {
    super(message);
    this.name = 'FileSystemError';
  }
}

export interface FileWriter {
  /** Throws a `FileSystemError` when the storage is full. */
  writeBytes(bytes: Uint8Array): void;
}

/** The working directory is always `/`. */
export function resolvePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

function getParentDirectory(path: string): string {
  return resolvePath(`${path}/..`);
}

export function isDirectory(path: string): boolean {
  return DIRECTORIES.includes(resolvePath(path));
}

export function findFile(state: PhoneState, path: string): SimulatedFile | undefined {
  return getOwnValue(state.files, resolvePath(path));
}

export function getFile(state: PhoneState, path: string): SimulatedFile {
  const file = findFile(state, path);
  if (file) return file;
  throw new FileSystemError(
    path,
    isDirectory(path) ? 'Is a directory' : 'No such file or directory',
  );
}

export function listDirectory(state: PhoneState, directory: string): string[] {
  return [...DIRECTORIES, ...Object.keys(state.files)]
    .filter((path) => path !== '/' && getParentDirectory(path) === resolvePath(directory))
    .sort();
}

export function getFreeSpaceBytes(state: PhoneState): number {
  const usedBytes = Object.values(state.files).reduce((sum, file) => sum + file.sizeBytes, 0);
  return Math.max(0, state.storageCapacityBytes - usedBytes);
}

/** Appends to `file`, keeping only its size and its head. */
export function appendBytes(file: SimulatedFile, bytes: Uint8Array): void {
  if (file.sizeBytes < FILE_HEAD_BYTES) {
    file.head += new TextDecoder().decode(bytes.subarray(0, FILE_HEAD_BYTES - file.sizeBytes));
  }
  file.sizeBytes += bytes.length;
}

/** Creates the file at once. Throws a `FileSystemError` when `uid` may not write `path`. */
export function openFileWriter(
  state: PhoneState,
  path: string,
  { uid, isAppending }: { uid: number; isAppending: boolean },
): FileWriter {
  const directory = getParentDirectory(path);
  if (isDirectory(path)) throw new FileSystemError(path, 'Is a directory');
  if (!isDirectory(directory)) throw new FileSystemError(path, 'No such file or directory');
  if (uid !== ROOT_UID && !SHELL_WRITABLE_DIRECTORIES.includes(directory)) {
    throw new FileSystemError(path, 'Permission denied');
  }
  const file = (isAppending ? findFile(state, path) : undefined) ?? { sizeBytes: 0, head: '' };
  state.files[resolvePath(path)] = file;
  return {
    writeBytes(bytes) {
      if (bytes.length > getFreeSpaceBytes(state)) {
        throw new FileSystemError(path, 'No space left on device');
      }
      appendBytes(file, bytes);
    },
  };
}
