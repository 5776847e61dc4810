import { createDataView } from '../bytes';

export interface FrameBody {
  length: number;
  /** `bytes` is valid only during the call. */
  onBytes?(bytes: Uint8Array): void;
  onEnd?(): void;
}

/**
 * Returns a function that parses a byte stream of frames, each a fixed-length header and a body,
 * wherever its chunks are split. Bodies are passed on without copying.
 */
export function createFrameReader(
  headerLength: number,
  readHeader: (header: DataView) => FrameBody,
): (bytes: Uint8Array) => void {
  const header = new Uint8Array(headerLength);
  let body: FrameBody | null = null;
  let receivedLength = 0;

  return (bytes) => {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + (body?.length ?? headerLength) - receivedLength);
      if (body) body.onBytes?.(part);
      else header.set(part, receivedLength);
      offset += part.length;
      receivedLength += part.length;
      if (!body && receivedLength === headerLength) {
        body = readHeader(createDataView(header));
        receivedLength = 0;
      }
      if (body && receivedLength === body.length) {
        body.onEnd?.();
        body = null;
        receivedLength = 0;
      }
    }
  };
}
