export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Decodes UTF-8 up to the first NUL, or to the end when there is none. */
export function decodeCString(bytes: Uint8Array): string {
  const nulIndex = bytes.indexOf(0);
  return new TextDecoder().decode(nulIndex < 0 ? bytes : bytes.subarray(0, nulIndex));
}

export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
