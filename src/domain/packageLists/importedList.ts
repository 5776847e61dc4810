import { OperationError } from '@/domain/failures/operationError';

import { parseCsvList } from './csvList';
import { parseJsonList } from './jsonList';
import { parsePlainList } from './plainList';

export const MAX_LIST_SIZE_BYTES = 5 * 1024 * 1024;

/** Zero-width characters, the byte order mark and a terminal's colour codes. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u2060\ufeff]|\x1b\[[\d;]*m/g;
const BLOCK_COMMENT_PATTERN = /(?:^|\n)[ \t]*(?:<!--|\/\*|<#)[\s\S]*?(?:-->|\*\/|#>|$)/g;

/** Removes block comments, and joins a line that ends in a backslash with the next one. */
function splitLines(text: string): string[] {
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(BLOCK_COMMENT_PATTERN, '\n')
    .replaceAll(' \\\n', ' ')
    .split('\n');
}

function parseLines(lines: string[]): string[] {
  return parseCsvList(lines) ?? parsePlainList(lines);
}

/**
 * Returns the packages that `text` selects, in first-seen order and without duplicates. Throws an
 * `OperationError` when it selects none.
 */
export function parseImportedPackageNames(text: string): string[] {
  if (text.length > MAX_LIST_SIZE_BYTES) throw new OperationError('listTooLarge');
  const visibleText = text.replace(INVISIBLE_PATTERN, '');
  if (visibleText.trim() === '') throw new OperationError('listEmpty');
  const packageNames = parseJsonList(visibleText) ?? parseLines(splitLines(visibleText));
  if (packageNames.length === 0) throw new OperationError('listNotFound');
  return [...new Set(packageNames)];
}
