import { parse } from 'papaparse';

import { OperationError } from '@/domain/failures/operationError';

import { isRemovedState, isUnambiguousPackageName, isValidPackageName } from './packageNames';

const MAX_HEADER_LINE_INDEX = 20;
const DELIMITER_PATTERN = /[,;\t]/;
const PACKAGE_COLUMN_PATTERN = /^(?:package[ _-]?(?:name|id)?|pkg)$/i;
const STATE_COLUMN_PATTERN = /^(?:state|status)$/i;

function findColumnIndex(header: string[], pattern: RegExp): number {
  return header.findIndex((cell) => pattern.test(cell.replaceAll('"', '').trim()));
}

function isHeaderLine(line: string): boolean {
  const cells = line.split(DELIMITER_PATTERN);
  return cells.length > 1 && findColumnIndex(cells, PACKAGE_COLUMN_PATTERN) >= 0;
}

/** A footer such as `Total` stands in the package column too. */
function isPackageCell(cell: string): boolean {
  return cell.includes('.') ? isValidPackageName(cell) : isUnambiguousPackageName(cell);
}

/** Returns null when no line near the start is a header with a package column. */
export function parseCsvList(lines: string[]): string[] | null {
  const headerIndex = lines.slice(0, MAX_HEADER_LINE_INDEX + 1).findIndex(isHeaderLine);
  const headerLine = lines[headerIndex];
  if (headerLine === undefined) return null;

  const { data, errors } = parse<string[]>(lines.slice(headerIndex).join('\n'), {
    delimiter: DELIMITER_PATTERN.exec(headerLine)?.[0],
    newline: '\n',
  });
  // An unbalanced quote merges the rows after it into one cell.
  if (errors[0]) {
    const output = `Row ${headerIndex + (errors[0].row ?? 0) + 1}: ${errors[0].message}`;
    throw new OperationError('listMalformedCsv', { output });
  }

  const header = data[0] ?? [];
  const packageIndex = findColumnIndex(header, PACKAGE_COLUMN_PATTERN);
  const stateIndex = findColumnIndex(header, STATE_COLUMN_PATTERN);
  return data
    .filter((row) => stateIndex < 0 || isRemovedState(row[stateIndex] ?? ''))
    .map((row) => row[packageIndex]?.trim() ?? '')
    .filter(isPackageCell);
}
