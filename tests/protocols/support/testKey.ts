import { generateKeyPairSync } from 'node:crypto';

import {
  createRsaKey,
  deserializeRsaKey,
  serializeRsaKey,
  type RsaKey,
} from '@/protocols/adb/rsa/rsaKey';

function decodeJwkInteger(base64Url = ''): bigint {
  return BigInt(`0x${Buffer.from(base64Url, 'base64url').toString('hex')}`);
}

/** Takes the primes from node:crypto, which is faster and needs no timer. */
export function createTestKey(): RsaKey {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const { p, q } = privateKey.export({ format: 'jwk' });
  const key = createRsaKey(decodeJwkInteger(p), decodeJwkInteger(q));
  // A stored key has the top two bits of each prime set, which node:crypto does not guarantee.
  return deserializeRsaKey(serializeRsaKey(key)) ?? createTestKey();
}
