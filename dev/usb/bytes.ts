export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Encodes each word as an unsigned 32-bit little-endian integer. */
export function encodeWords(words: number[]): Uint8Array {
  const bytes = new Uint8Array(words.length * 4);
  const view = createDataView(bytes);
  words.forEach((word, index) => view.setUint32(index * 4, word, true));
  return bytes;
}

/** Returns a single part without copying it. */
export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) return parts[0];
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
