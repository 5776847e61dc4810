import type { OutputChunk } from '@/domain/commands/shellResult';

/** Output that has arrived and is not shown yet. */
export interface OutputQueue {
  addChunk(chunk: OutputChunk): void;
  /** Empties the queue and returns its last `maxLength` code units. */
  takeChunks(): OutputChunk[];
}

/** Holds at most twice `maxLength`, also while timers are stopped and nothing takes from it. */
export function createOutputQueue(maxLength: number): OutputQueue {
  let chunks: OutputChunk[] = [];
  let queuedLength = 0;

  function dropOldestText(): void {
    const keptChunks: OutputChunk[] = [];
    queuedLength = 0;
    for (const { stream, text } of chunks.reverse()) {
      if (queuedLength === maxLength) break;
      const keptText = text.slice(queuedLength - maxLength);
      keptChunks.push({ stream, text: keptText });
      queuedLength += keptText.length;
    }
    chunks = keptChunks.reverse();
  }

  return {
    addChunk(chunk) {
      chunks.push(chunk);
      queuedLength += chunk.text.length;
      if (queuedLength > 2 * maxLength) dropOldestText();
    },
    takeChunks() {
      if (queuedLength > maxLength) dropOldestText();
      const takenChunks = chunks;
      chunks = [];
      queuedLength = 0;
      return takenChunks;
    },
  };
}
