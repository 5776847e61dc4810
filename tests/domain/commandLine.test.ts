import { buildCommandLine, quoteShellArgument } from '@/domain/commands/commandLine';

test('leaves a literal argument unquoted', () => {
  expect(quoteShellArgument('dns.adguard-dns.com')).toBe('dns.adguard-dns.com');
});

test.each([
  ['', "''"],
  ['a b', "'a b'"],
  ['$(reboot)', "'$(reboot)'"],
  ["it's", "'it'\\''s'"],
  ['name\n', "'name\n'"],
  ['PATH=x', "'PATH=x'"],
])('quotes %j', (value, expectedWord) => {
  expect(quoteShellArgument(value)).toBe(expectedWord);
});

test('rejects a NUL character, which no argument can hold', () => {
  expect(() => quoteShellArgument('a\0b')).toThrow('NUL');
});

test('quotes each argument of a command line', () => {
  expect(buildCommandLine('echo', 1, 'a; b')).toBe("echo 1 'a; b'");
});
