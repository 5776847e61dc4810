export const SIGNATURE_LENGTH = 256;

const PUBLIC_KEY_PATTERN = /^[A-Za-z0-9+/]{699}=$/;
const SHA1_DIGEST_INFO = '3021300906052b0e03021a05000414';
const WORD_MODULUS = 1n << 32n;

export interface AdbPublicKey {
  n0inv: bigint;
  modulus: bigint;
  rr: bigint;
  exponent: bigint;
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function calculateModularPower(base: bigint, exponent: bigint, modulus: bigint): bigint {
  let result = 1n;
  for (const bit of exponent.toString(2)) {
    result = (result * result) % modulus;
    if (bit === '1') result = (result * base) % modulus;
  }
  return result;
}

/** Returns null unless `base64Key` encodes the 524-byte structure of a 2048-bit key. */
export function parsePublicKey(base64Key: string): AdbPublicKey | null {
  if (!PUBLIC_KEY_PATTERN.test(base64Key)) return null;
  const bytes = Uint8Array.from(atob(base64Key), (character) => character.charCodeAt(0));
  const readInteger = (start: number, end: number): bigint =>
    BigInt(`0x${encodeHex(bytes.slice(start, end).reverse())}`);
  const modulus = readInteger(8, 264);
  if (readInteger(0, 4) !== 64n || modulus === 0n) return null;
  return {
    n0inv: readInteger(4, 8),
    modulus,
    rr: readInteger(264, 520),
    exponent: readInteger(520, 524),
  };
}

/** Android 6 computes with `n0inv` and `rr`, so no signature verifies when either is wrong. */
export function hasValidMontgomeryParameters({ n0inv, modulus, rr }: AdbPublicKey): boolean {
  return (n0inv * modulus + 1n) % WORD_MODULUS === 0n && rr === (1n << 4096n) % modulus;
}

/** PKCS #1 v1.5, with `token` in place of the SHA-1 digest. */
export function verifySignature(
  key: AdbPublicKey,
  token: Uint8Array,
  signature: Uint8Array,
): boolean {
  const suffix = `00${SHA1_DIGEST_INFO}${encodeHex(token)}`;
  const expectedBlock = BigInt(`0x0001${suffix.padStart((SIGNATURE_LENGTH - 2) * 2, 'f')}`);
  const signatureValue = BigInt(`0x${encodeHex(signature)}`);
  return calculateModularPower(signatureValue, key.exponent, key.modulus) === expectedBlock;
}
