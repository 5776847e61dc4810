import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'sysdeck-build-'));
}

/** Runs a binary of an installed package without network access, and returns its stdout. */
export function runPackageBinary(name: string, binaryArguments: string[]): string {
  return execFileSync(path.resolve('node_modules/.bin', name), binaryArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
