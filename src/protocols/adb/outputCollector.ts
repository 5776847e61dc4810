import { MAX_CAPTURED_OUTPUT_BYTES, type OutputChunk } from '@/domain/commands/shellResult';

interface CollectorOptions {
  stream: OutputChunk['stream'];
  onOutput?: (chunk: OutputChunk) => void;
  /** Undoes the LF to CRLF translation of a pseudo-terminal. */
  convertsCrlf?: boolean;
}

export interface OutputCollector {
  appendBytes(bytes: Uint8Array): void;
  /** Emits what is held back for the next chunk. Call only when the output is complete. */
  flushOutput(): void;
  getCapturedText(): string;
}

/** Decodes one output stream incrementally and captures its first `MAX_CAPTURED_OUTPUT_BYTES`. */
export function createOutputCollector(options: CollectorOptions): OutputCollector {
  const { stream, onOutput, convertsCrlf } = options;
  const capturedParts: string[] = [];
  let decoder: TextDecoder | undefined;
  let receivedByteCount = 0;
  let pendingCarriageReturn = '';

  function convertLineEndings(text: string): string {
    const joinedText = pendingCarriageReturn + text;
    pendingCarriageReturn = joinedText.endsWith('\r') ? '\r' : '';
    return (pendingCarriageReturn ? joinedText.slice(0, -1) : joinedText).replace(/\r\n/g, '\n');
  }

  function emitText(text: string): void {
    if (text === '') return;
    if (receivedByteCount <= MAX_CAPTURED_OUTPUT_BYTES) capturedParts.push(text);
    onOutput?.({ stream, text });
  }

  function decodeBytes(bytes: Uint8Array): void {
    receivedByteCount += bytes.length;
    if (receivedByteCount > MAX_CAPTURED_OUTPUT_BYTES && !onOutput) return;
    decoder ??= new TextDecoder('utf-8', { ignoreBOM: true });
    const text = decoder.decode(bytes, { stream: true });
    emitText(convertsCrlf ? convertLineEndings(text) : text);
  }

  return {
    appendBytes(bytes) {
      const freeByteCount = MAX_CAPTURED_OUTPUT_BYTES - receivedByteCount;
      if (freeByteCount > 0 && freeByteCount < bytes.length) {
        decodeBytes(bytes.subarray(0, freeByteCount));
        decodeBytes(bytes.subarray(freeByteCount));
      } else {
        decodeBytes(bytes);
      }
    },
    flushOutput() {
      if (decoder) emitText(pendingCarriageReturn + decoder.decode());
    },
    getCapturedText: () => capturedParts.join(''),
  };
}
