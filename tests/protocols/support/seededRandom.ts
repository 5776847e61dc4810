/** A reproducible byte source (xorshift32). It is not cryptographically secure. */
export function createSeededRandomBytes(seed: number): (byteCount: number) => Uint8Array {
  let state = Math.imul(seed, 0x9e3779b1) | 1;

  function generateByte(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 24;
  }

  return (byteCount) => new Uint8Array(byteCount).map(generateByte);
}
