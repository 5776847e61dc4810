import { buildCommandLine, quoteShellArgument } from './commandLine';

/** The one directory that the shell user can write and `system_server` can read. */
export const DEVICE_TEMPORARY_DIRECTORY = '/data/local/tmp';

export function buildWriteStdinCommand(path: string): string {
  return `cat > ${quoteShellArgument(path)}`;
}

export function buildDeleteFilesCommand(...paths: string[]): string {
  return buildCommandLine('rm', '-f', ...paths);
}
