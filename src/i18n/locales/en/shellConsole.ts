import type { CommandInputError } from '@/domain/console/commandInput';

const inputErrors: Record<CommandInputError, string> = {
  empty: 'Type a command, such as getprop.',
  tooLong: 'This command is too long. The limit is 4,000 bytes, or about as many letters.',
  nulCharacter: 'This text holds an invisible NUL character. Type the command again.',
  desktopCommand: 'This command is for a computer. Only “adb shell” commands run here.',
};

export const shellConsole = {
  title: 'Console',
  locked: 'The console needs Shizuku or root.',
  view: 'View',
  views: { console: 'Console', variables: 'Variables' },
  channels: { shizuku: 'This phone, through Shizuku', root: 'This phone, as root' },
  input: 'Shell command',
  inputErrors,
  run: 'Run',
  stop: 'Stop',
  copyOutput: 'Copy output',
  clearOutput: 'Clear output',
  showLatest: 'Latest output',
  output: 'Console output',
  emptyOutput: 'Commands run on {{name}} and stop after 30 seconds.',
  truncated: 'Earlier output was dropped',
  running: 'Running…',
  terminations: {
    exited: 'finished, exit code unknown',
    timeout: 'timeout',
    aborted: 'stopped',
    disconnected: 'connection lost',
  },
  quick: { getprop: 'getprop', model: 'Model', battery: 'Battery', reboot: 'Reboot' },
  recent: {
    title: 'Recent commands',
    empty: 'Commands that you run appear here.',
    clear: 'Clear list',
  },
  variables: {
    search: 'Search variables',
    count_one: '{{count, number}} variable',
    count_other: '{{count, number}} variables',
    emptyValue: '(empty)',
    copyHint: 'Copies the name and the value',
    none: 'No variables reported',
    noMatches: 'No matching variables',
    noMatchesHint: 'The search looks at names and values.',
  },
};
