import { listDirectory, TEMPORARY_DIRECTORY } from '../fileSystem';
import { getOwnValue, type PhoneState } from '../phoneState';
import type { Word } from './shellTokenizer';

const ENVIRONMENT = {
  ANDROID_DATA: '/data',
  EXTERNAL_STORAGE: '/sdcard',
  HOME: '/',
  PATH: '/system/bin:/system/xbin:/vendor/bin',
  SHELL: '/system/bin/sh',
  TMPDIR: TEMPORARY_DIRECTORY,
};

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

export function expandVariables(word: Word, lastExitCode: number): string {
  const variables = { ...ENVIRONMENT, '?': String(lastExitCode) };
  return word
    .map(({ kind, text }) => (kind === 'variable' ? (getOwnValue(variables, text) ?? '') : text))
    .join('');
}

/** Expands `*` in the last segment of an absolute path. A pattern without a match stays as it is. */
export function expandWord(word: Word, lastExitCode: number, state: PhoneState): string[] {
  const text = expandVariables(word, lastExitCode);
  if (!word.some((part) => part.kind === 'glob' && part.text.includes('*'))) return [text];
  const pattern = new RegExp(`^${text.split('*').map(escapeRegExp).join('.*')}$`);
  const directory = text.slice(0, text.lastIndexOf('/') + 1);
  const paths = directory
    ? listDirectory(state, directory).filter((path) => pattern.test(path))
    : [];
  return paths.length > 0 ? paths : [text];
}
