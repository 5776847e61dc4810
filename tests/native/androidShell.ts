import { execFileSync } from 'node:child_process';
import { mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const TOYBOX_COMMANDS = ['cat', 'head', 'rm', 'setsid', 'sleep', 'touch', 'wc', 'yes'];

function findExecutable(name: string): string {
  return execFileSync('sh', ['-c', `command -v ${name}`], { encoding: 'utf8' }).trim();
}

/** Creates a directory for PATH in which `sh` is mksh and the utilities are toybox, as on Android. */
export function createAndroidBinDirectory(): string {
  const binDirectory = mkdtempSync(path.join(tmpdir(), 'sysdeck-bin-'));
  symlinkSync(findExecutable('mksh'), path.join(binDirectory, 'sh'));
  const toyboxPath = findExecutable('toybox');
  for (const command of TOYBOX_COMMANDS) symlinkSync(toyboxPath, path.join(binDirectory, command));
  return binDirectory;
}
