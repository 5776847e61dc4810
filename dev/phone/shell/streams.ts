import { BROKEN_PIPE_EXIT_CODE, ProcessExit } from './processControl';

/** Resolves the next chunk, or null at the end of the input. */
export type InputStream = () => Promise<Uint8Array | null>;
export type OutputStream = (data: string | Uint8Array) => Promise<void>;

export interface StandardStreams {
  stdin: InputStream;
  stdout: OutputStream;
  stderr: OutputStream;
}

export const readEmptyInput: InputStream = async () => null;
export const discardOutput: OutputStream = async () => undefined;

export function encodeData(data: string | Uint8Array): Uint8Array {
  return typeof data === 'string' ? new TextEncoder().encode(data) : data;
}

export function decodeData(data: string | Uint8Array): string {
  return typeof data === 'string' ? data : new TextDecoder().decode(data);
}

export function createTextInput(text: string): InputStream {
  const chunks = [encodeData(text)];
  return async () => chunks.shift() ?? null;
}

/** Passes the complete lines of each chunk to `handleLines` until it resolves false. */
export async function readLines(
  input: InputStream,
  handleLines: (lines: string[]) => Promise<boolean>,
): Promise<void> {
  let partialLine = '';
  for (let chunk = await input(); chunk; chunk = await input()) {
    const lines = (partialLine + decodeData(chunk)).split('\n');
    partialLine = lines.pop() ?? '';
    if (!(await handleLines(lines))) return;
  }
  if (partialLine !== '') await handleLines([partialLine]);
}

interface Pipe {
  input: InputStream;
  output: OutputStream;
  closePipe(): void;
}

/** Holds one chunk. After `closePipe`, the reader gets the end and the writer a broken pipe. */
export function createPipe(): Pipe {
  let pendingChunk: Uint8Array | null = null;
  let isClosed = false;
  const waiters: (() => void)[] = [];

  const waitForChange = (): Promise<void> => new Promise((resolve) => waiters.push(resolve));
  const notifyWaiters = (): void => waiters.splice(0).forEach((resolve) => resolve());

  return {
    async input() {
      while (!pendingChunk && !isClosed) await waitForChange();
      const chunk = pendingChunk;
      pendingChunk = null;
      notifyWaiters();
      return chunk;
    },
    async output(data) {
      while (pendingChunk && !isClosed) await waitForChange();
      if (isClosed) throw new ProcessExit(BROKEN_PIPE_EXIT_CODE);
      pendingChunk = encodeData(data);
      notifyWaiters();
    },
    closePipe() {
      isClosed = true;
      notifyWaiters();
    },
  };
}
