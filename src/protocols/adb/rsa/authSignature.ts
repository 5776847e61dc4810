import { decodeBigEndian, encodeBigEndian } from './bigIntBytes';
import { createModularArithmetic } from './modularArithmetic';
import { MODULUS_BYTE_LENGTH, PRIME_BIT_LENGTH, type RsaKey } from './rsaKey';

export const AUTH_TOKEN_LENGTH = 20;

const SHA1_DIGEST_INFO = [
  0x30, 0x21, 0x30, 0x09, 0x06, 0x05, 0x2b, 0x0e, 0x03, 0x02, 0x1a, 0x05, 0x00, 0x04, 0x14,
] as const;

/** The PKCS #1 v1.5 block `00 01 FF..FF 00 DigestInfo token`. */
function padToken(token: Uint8Array): Uint8Array {
  const block = new Uint8Array(MODULUS_BYTE_LENGTH).fill(0xff);
  const suffix = [0x00, ...SHA1_DIGEST_INFO, ...token];
  block.set([0x00, 0x01]);
  block.set(suffix, MODULUS_BYTE_LENGTH - suffix.length);
  return block;
}

/** adbd treats the token as a finished SHA-1 digest, so it is not hashed again. */
export function signAuthToken(key: RsaKey, token: Uint8Array): Uint8Array {
  if (token.length !== AUTH_TOKEN_LENGTH) {
    throw new RangeError(`token length ${token.length} is not ${AUTH_TOKEN_LENGTH}`);
  }
  const message = decodeBigEndian(padToken(token));
  const moduloP = createModularArithmetic(key.primeP, PRIME_BIT_LENGTH);
  const moduloQ = createModularArithmetic(key.primeQ, PRIME_BIT_LENGTH);
  const residueP = moduloP.raiseToPower(message, key.exponentP);
  const residueQ = moduloQ.raiseToPower(message, key.exponentQ);

  // Garner's formula. Adding 2p keeps the difference positive, because q < 2p.
  const difference = moduloP.reduceValue(residueP + 2n * key.primeP - residueQ);
  const multiplier = moduloP.reduceValue(difference * key.coefficient);
  return encodeBigEndian(residueQ + multiplier * key.primeQ, MODULUS_BYTE_LENGTH);
}
