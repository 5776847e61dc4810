import { adbGeneratePublicKey } from '@yume-chan/adb';
import * as fc from 'fast-check';
import { checkPrimeSync, createHash, createPrivateKey, sign, verify } from 'node:crypto';

import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';
import { signAuthToken } from '@/protocols/adb/rsa/authSignature';
import { encodeBigEndian } from '@/protocols/adb/rsa/bigIntBytes';
import { generateRsaKey } from '@/protocols/adb/rsa/keyGeneration';
import { createMillerRabinTest } from '@/protocols/adb/rsa/millerRabin';
import { createModularArithmetic } from '@/protocols/adb/rsa/modularArithmetic';
import { listSmallOddPrimes, sieveCandidateOffsets } from '@/protocols/adb/rsa/primeSieve';
import { deserializeRsaKey, type RsaKey, serializeRsaKey } from '@/protocols/adb/rsa/rsaKey';

import { encodePkcs8 } from './support/pkcs8';
import { createSeededRandomBytes } from './support/seededRandom';

function importKey(key: RsaKey) {
  return createPrivateKey({ key: Buffer.from(encodePkcs8(key)), format: 'der', type: 'pkcs8' });
}

function signDigest(key: RsaKey, message: Uint8Array): Uint8Array {
  return signAuthToken(key, createHash('sha1').update(message).digest());
}

describe.each([1, 2, 3])('the key of seed %i', (seed) => {
  let key: RsaKey;

  beforeAll(async () => {
    key = await generateRsaKey(createSeededRandomBytes(seed));
  });

  test('has two primes that node:crypto confirms', () => {
    expect([checkPrimeSync(key.primeP), checkPrimeSync(key.primeQ)]).toEqual([true, true]);
  });

  test('has a modulus of exactly 2048 bits', () => {
    expect(key.modulus.toString(2)).toHaveLength(2048);
  });

  test('makes signatures that node:crypto verifies', () => {
    const nodeKey = importKey(key);

    fc.assert(
      fc.property(fc.uint8Array(), (message) => {
        expect(verify('sha1', message, nodeKey, signDigest(key, message))).toBe(true);
      }),
      { numRuns: 20 },
    );
  });

  test('has the same public key encoding as in @yume-chan/adb', () => {
    const expectedBytes = adbGeneratePublicKey(encodePkcs8(key));

    expect(encodeAdbPublicKey(key)).toBe(Buffer.from(expectedBytes).toString('base64'));
  });

  test('survives serialization', () => {
    expect(deserializeRsaKey(serializeRsaKey(key))).toEqual(key);
  });

  test('serializes to less than the 2048 bytes of secure storage', () => {
    expect(Buffer.byteLength(serializeRsaKey(key))).toBeLessThan(2048);
  });
});

test('pads a signature whose first byte is zero', async () => {
  const key = await generateRsaKey(createSeededRandomBytes(1));
  const nodeKey = importKey(key);
  let message = Buffer.from('0');
  for (let index = 1; sign('sha1', message, nodeKey)[0] !== 0; index += 1) {
    message = Buffer.from(String(index));
  }

  expect([...signDigest(key, message)]).toEqual([...sign('sha1', message, nodeKey)]);
});

test('rejects a token that is not 20 bytes', async () => {
  const key = await generateRsaKey(createSeededRandomBytes(1));

  expect(() => signAuthToken(key, new Uint8Array(32))).toThrow('token length 32');
});

test('lets timers run during key generation', async () => {
  let currentTime = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 5));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await generateRsaKey(createSeededRandomBytes(1));
  clock.mockRestore();

  expect(onTimer).toHaveBeenCalled();
});

test('rejects a random source that repeats its output', async () => {
  const generateConstantBytes = (byteCount: number) => createSeededRandomBytes(1)(byteCount);

  await expect(generateRsaKey(generateConstantBytes)).rejects.toThrow('repeated');
});

test.each(['', 'not a key', `${'f'.repeat(256)}:${'f'.repeat(255)}`])(
  'returns null for the invalid serialized key %#',
  (text) => {
    expect(deserializeRsaKey(text)).toBeNull();
  },
);

test('Barrett reduction equals the remainder operator', () => {
  const moduli = fc.bigInt({ min: 1n << 1023n, max: (1n << 1024n) - 1n });
  const values = fc.bigInt({ min: 0n, max: (1n << 2048n) - 1n });

  fc.assert(
    fc.property(moduli, values, (modulus, value) => {
      expect(createModularArithmetic(modulus, 1024).reduceValue(value)).toBe(value % modulus);
    }),
  );
});

test('Miller-Rabin rejects the Carmichael number 561, which passes the Fermat test', () => {
  expect(createMillerRabinTest(561n, 10)(2n)).toBe(false);
});

test('the sieve keeps exactly the candidates without a small factor', () => {
  const start = (1n << 63n) + 12_345n;
  const smallPrimes = listSmallOddPrimes();
  const expectedOffsets = Array.from({ length: 2048 }, (_, index) => index * 2).filter((offset) =>
    smallPrimes.every((prime) => (start + BigInt(offset)) % BigInt(prime) !== 0n),
  );

  expect(sieveCandidateOffsets(encodeBigEndian(start, 8), smallPrimes)).toEqual(expectedOffsets);
});
