const NAME_TERMINATOR = ']: [';

/** Returns the index of `]: [` when `line` starts a record, and -1 when it continues a value. */
function findNameEnd(line: string): number {
  if (line[0] !== '[') return -1;
  const nameEnd = line.indexOf(']');
  return nameEnd > 1 && line.startsWith(NAME_TERMINATOR, nameEnd) ? nameEnd : -1;
}

function removeClosingBracket(record: string): string {
  const bracketIndex = record.lastIndexOf(']');
  return bracketIndex < 0 ? record.trimEnd() : record.slice(0, bracketIndex);
}

/**
 * Parses the `[name]: [value]` records of `getprop`. Nothing is escaped, so a value can hold
 * brackets and span lines.
 */
export function parseGetprop(output: string): Map<string, string> {
  const properties = new Map<string, string>();
  let name: string | null = null;
  let record = '';

  for (const rawLine of output.split('\n')) {
    const line = rawLine.endsWith('\r') ? rawLine.replace(/\r+$/, '') : rawLine;
    const nameEnd = findNameEnd(line);
    if (nameEnd < 0) {
      record += `\n${line}`;
      continue;
    }
    if (name !== null) properties.set(name, removeClosingBracket(record));
    name = line.slice(1, nameEnd);
    record = line.slice(nameEnd + NAME_TERMINATOR.length);
  }
  if (name !== null) properties.set(name, removeClosingBracket(record));
  return properties;
}
