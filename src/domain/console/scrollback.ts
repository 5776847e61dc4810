import type { OutputChunk } from '@/domain/commands/shellResult';

import { isOutputLine, type ConsoleLine, type LineContent } from './consoleLine';
import { splitLastLines } from './outputLines';

/** Holds the longest `getprop` listings whole. */
export const MAX_LINE_COUNT = 5_000;

/** In UTF-16 code units. Also keeps a copy below the size that Android's clipboard accepts. */
export const MAX_SCROLLBACK_LENGTH = 300_000;

export interface Scrollback {
  lines: readonly ConsoleLine[];
  /** True once the limits have removed a line. */
  isTruncated: boolean;
  nextLineId: number;
}

export const EMPTY_SCROLLBACK: Scrollback = { lines: [], isTruncated: false, nextLineId: 0 };

/** Returns the index of the first line that both limits keep. */
function findFirstKeptIndex(lines: readonly LineContent[]): number {
  const minIndex = Math.max(0, lines.length - MAX_LINE_COUNT);
  let textLength = 0;
  for (let index = lines.length - 1; index >= minIndex; index -= 1) {
    const line = lines[index];
    textLength += line && 'text' in line ? line.text.length : 0;
    if (textLength > MAX_SCROLLBACK_LENGTH) return index + 1;
  }
  return minIndex;
}

export function appendLines(scrollback: Scrollback, contents: LineContent[]): Scrollback {
  const { nextLineId } = scrollback;
  const lines = scrollback.lines.concat(
    contents.map((content, index) => ({ id: nextLineId + index, ...content })),
  );
  const firstKeptIndex = findFirstKeptIndex(lines);
  return {
    lines: lines.slice(firstKeptIndex),
    isTruncated: scrollback.isTruncated || firstKeptIndex > 0,
    nextLineId: nextLineId + contents.length,
  };
}

/** An incomplete last line is taken out and split again with the text that continues it. */
export function appendOutput(scrollback: Scrollback, chunks: OutputChunk[]): Scrollback {
  // One line over the limit makes `appendLines` notice the truncation.
  const maxLineCount = MAX_LINE_COUNT + 1;
  const lastLine = scrollback.lines.at(-1);
  if (!lastLine || !isOutputLine(lastLine) || lastLine.hasLineBreak) {
    return appendLines(scrollback, splitLastLines(chunks, maxLineCount));
  }
  return appendLines(
    { ...scrollback, lines: scrollback.lines.slice(0, -1), nextLineId: lastLine.id },
    splitLastLines([{ stream: lastLine.kind, text: lastLine.text }, ...chunks], maxLineCount),
  );
}
