const LITERAL_ARGUMENT_PATTERN = /^[\w@%+:,./-]+$/;

/** Returns a shell word that expands to exactly `value`. */
export function quoteShellArgument(value: string): string {
  if (value.includes('\0')) {
    throw new RangeError(`value ${JSON.stringify(value)} contains a NUL character`);
  }
  return LITERAL_ARGUMENT_PATTERN.test(value) ? value : `'${value.replaceAll("'", "'\\''")}'`;
}

export function buildCommandLine(...commandArguments: (string | number)[]): string {
  return commandArguments.map((argument) => quoteShellArgument(String(argument))).join(' ');
}

/** Each command runs only if the previous one succeeded. */
export function chainCommands(...commands: string[]): string {
  return commands.join(' && ');
}
