import { execFileSync } from 'node:child_process';

import { array, assert, constantFrom, oneof, property, string } from 'fast-check';

import { quoteShellArgument } from '@/domain/commands/commandLine';

const SHELL_CHARACTERS = [...'\'"\\$`!&|;<>(){}[]*?~#=%@+:,./- \t\r\nab'];

const argumentArbitrary = oneof(
  string({ unit: constantFrom(...SHELL_CHARACTERS) }),
  string({ unit: 'binary' }).filter((value) => !value.includes('\0')),
);

function expandInMksh(words: string[]): string[] {
  const script = `for word in ${words.join(' ')}; do print -rN -- "$word"; done`;
  return execFileSync('mksh', ['-c', script], { encoding: 'utf8' }).split('\0').slice(0, -1);
}

test('mksh expands each quoted argument to exactly its value', () => {
  assert(
    property(array(argumentArbitrary, { minLength: 1 }), (values) => {
      expect(expandInMksh(values.map(quoteShellArgument))).toEqual(values);
    }),
    { seed: 20_270_110, numRuns: 500 },
  );
});
