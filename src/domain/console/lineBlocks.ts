import type { ConsoleLine } from './consoleLine';

export const MAX_BLOCK_LINE_COUNT = 25;

/** Consecutive lines of one command. `id` is that of the first line. */
export interface LineBlock {
  id: number;
  lines: ConsoleLine[];
}

/** Returns the newest block first. Boundaries follow line ids, so trimming does not move them. */
export function groupLinesIntoBlocks(lines: readonly ConsoleLine[]): LineBlock[] {
  const blocks: LineBlock[] = [];
  for (const line of lines) {
    const lastBlock = blocks.at(-1);
    const startsBlock = line.kind === 'command' || line.id % MAX_BLOCK_LINE_COUNT === 0;
    if (lastBlock && !startsBlock) lastBlock.lines.push(line);
    else blocks.push({ id: line.id, lines: [line] });
  }
  return blocks.reverse();
}
