export function decodeBigEndian(bytes: Uint8Array): bigint {
  const hexDigits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'));
  return BigInt(`0x${hexDigits.join('')}`);
}

/** Pads with leading zeros to `byteCount`. */
export function encodeBigEndian(value: bigint, byteCount: number): Uint8Array {
  const hex = value.toString(16).padStart(byteCount * 2, '0');
  return new Uint8Array(byteCount).map((_, index) =>
    parseInt(hex.slice(index * 2, index * 2 + 2), 16),
  );
}
