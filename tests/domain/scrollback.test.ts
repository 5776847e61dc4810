import { array, assert, constantFrom, property } from 'fast-check';

import { formatScrollbackText } from '@/domain/console/consoleLine';
import { MAX_LINE_LENGTH } from '@/domain/console/outputLines';
import { createOutputQueue } from '@/domain/console/outputQueue';
import {
  appendOutput,
  EMPTY_SCROLLBACK,
  MAX_LINE_COUNT,
  MAX_SCROLLBACK_LENGTH,
} from '@/domain/console/scrollback';

function appendTexts(...texts: string[]) {
  return texts.reduce(
    (scrollback, text) => appendOutput(scrollback, [{ stream: 'stdout', text }]),
    EMPTY_SCROLLBACK,
  );
}

test('the lines do not depend on where the output is split', () => {
  const texts = array(constantFrom('a', '\n', 'b\n\nc', '😀', 'x'.repeat(MAX_LINE_LENGTH - 1)));

  assert(
    property(texts, (parts) => {
      expect(appendTexts(...parts)).toEqual(appendTexts(parts.join('')));
      expect(formatScrollbackText(appendTexts(...parts).lines)).toBe(parts.join('').trimEnd());
    }),
  );
});

test('stderr does not continue an incomplete line of stdout', () => {
  const { lines } = appendOutput(appendTexts('out'), [{ stream: 'stderr', text: 'err\n' }]);

  expect(lines).toMatchObject([
    { kind: 'stdout', text: 'out' },
    { kind: 'stderr', text: 'err' },
  ]);
});

test('a long line is not split inside a surrogate pair', () => {
  const { lines } = appendTexts(`${'x'.repeat(MAX_LINE_LENGTH - 1)}😀`);

  expect(lines[1]).toMatchObject({ text: '😀' });
});

test('output of exactly the line limit is kept whole', () => {
  const { lines, isTruncated } = appendTexts('y\n'.repeat(MAX_LINE_COUNT));

  expect([lines.length, isTruncated]).toEqual([MAX_LINE_COUNT, false]);
});

test('output past the line limit keeps its last lines', () => {
  const { lines, isTruncated } = appendTexts(`${'y\n'.repeat(MAX_LINE_COUNT * 3)}last\n`);

  expect([lines.length, isTruncated]).toEqual([MAX_LINE_COUNT, true]);
  expect(lines.at(-1)).toMatchObject({ text: 'last' });
});

test('one endless line keeps its end, within the length limit', () => {
  const text = 'x'.repeat(MAX_SCROLLBACK_LENGTH);
  const keptText = formatScrollbackText(appendTexts(text, text, 'end').lines);

  expect(keptText.length).toBeLessThanOrEqual(MAX_SCROLLBACK_LENGTH);
  expect(keptText.endsWith('xend')).toBe(true);
});

test('copied text has no colour codes or carriage returns', () => {
  expect(formatScrollbackText(appendTexts('\x1b[1;3', '1mred\x1b[0m\r\n').lines)).toBe('red');
});

test('the output queue keeps the newest text of both streams in order', () => {
  const queue = createOutputQueue(5);
  queue.addChunk({ stream: 'stdout', text: 'abcdefghijkl' });
  queue.addChunk({ stream: 'stderr', text: 'mn' });

  expect(queue.takeChunks()).toEqual([
    { stream: 'stdout', text: 'jkl' },
    { stream: 'stderr', text: 'mn' },
  ]);
});
