import type { OutputChunk } from '@/domain/commands/shellResult';

import type { OutputLine } from './consoleLine';

/** A longer line is split, because the layout time of one text view grows with its length. */
export const MAX_LINE_LENGTH = 1_000;

/** Returns the index at which the last `maxLineCount` lines of `text` start. */
function findTailStart(text: string, maxLineCount: number): number {
  let breakIndex = text.length - 1;
  for (let lineCount = 0; lineCount < maxLineCount; lineCount += 1) {
    breakIndex = breakIndex > 0 ? text.lastIndexOf('\n', breakIndex - 1) : -1;
    if (breakIndex < 0) return 0;
  }
  return breakIndex + 1;
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

function splitLines(kind: OutputLine['kind'], text: string, startIndex: number): OutputLine[] {
  const lines: OutputLine[] = [];
  let start = startIndex;
  while (start < text.length) {
    const breakIndex = text.indexOf('\n', start);
    const end = breakIndex < 0 ? text.length : breakIndex;
    while (end - start > MAX_LINE_LENGTH) {
      const limit = start + MAX_LINE_LENGTH;
      const partEnd = isLowSurrogate(text.charCodeAt(limit)) ? limit - 1 : limit;
      lines.push({ kind, text: text.slice(start, partEnd), hasLineBreak: false });
      start = partEnd;
    }
    lines.push({ kind, text: text.slice(start, end), hasLineBreak: breakIndex >= 0 });
    start = end + 1;
  }
  return lines;
}

function mergeChunks(chunks: OutputChunk[]): OutputChunk[] {
  const runs: { stream: OutputChunk['stream']; texts: string[] }[] = [];
  for (const { stream, text } of chunks) {
    const lastRun = runs.at(-1);
    if (lastRun?.stream === stream) lastRun.texts.push(text);
    else runs.push({ stream, texts: [text] });
  }
  return runs.map(({ stream, texts }) => ({ stream, text: texts.join('') }));
}

/** Splits from the end, and stops once it has `maxLineCount` lines, so earlier text is not read. */
export function splitLastLines(chunks: OutputChunk[], maxLineCount: number): OutputLine[] {
  const lineGroups: OutputLine[][] = [];
  let lineCount = 0;
  for (const { stream, text } of mergeChunks(chunks).reverse()) {
    if (lineCount >= maxLineCount) break;
    const lines = splitLines(stream, text, findTailStart(text, maxLineCount - lineCount));
    lineGroups.push(lines);
    lineCount += lines.length;
  }
  return lineGroups.reverse().flat();
}
