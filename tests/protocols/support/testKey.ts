import { generateKeyPairSync } from 'node:crypto';

import { createRsaKey, type RsaKey } from '@/protocols/adb/rsa/rsaKey';

function decodeJwkInteger(base64Url = ''): bigint {
  return BigInt(`0x${Buffer.from(base64Url, 'base64url').toString('hex')}`);
}

/** Takes the primes from node:crypto, which is faster and needs no timer. */
export function createTestKey(): RsaKey {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const { p, q } = privateKey.export({ format: 'jwk' });
  return createRsaKey(decodeJwkInteger(p), decodeJwkInteger(q));
}
