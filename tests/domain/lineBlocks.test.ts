import type { LineContent } from '@/domain/console/consoleLine';
import { groupLinesIntoBlocks, MAX_BLOCK_LINE_COUNT } from '@/domain/console/lineBlocks';
import { appendLines, EMPTY_SCROLLBACK } from '@/domain/console/scrollback';

const COMMAND: LineContent = { kind: 'command', text: 'yes' };
const OUTPUT: LineContent = { kind: 'stdout', text: 'y', hasLineBreak: true };

function listBlockLineIds(contents: LineContent[], firstIndex = 0) {
  const lines = appendLines(EMPTY_SCROLLBACK, contents).lines.slice(firstIndex);
  return groupLinesIntoBlocks(lines).map((block) => block.lines.map(({ id }) => id));
}

test('lists the newest command first, with its lines in order', () => {
  expect(listBlockLineIds([COMMAND, OUTPUT, COMMAND, OUTPUT])).toEqual([
    [2, 3],
    [0, 1],
  ]);
});

test('splits long output at the same line after earlier lines are trimmed', () => {
  const contents = Array(MAX_BLOCK_LINE_COUNT + 1).fill(OUTPUT);

  expect(listBlockLineIds(contents, 3)[0]).toEqual([MAX_BLOCK_LINE_COUNT]);
});
