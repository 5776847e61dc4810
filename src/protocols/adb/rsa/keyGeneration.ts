import { waitForTimer } from '../../eventLoop';
import { decodeBigEndian, encodeBigEndian } from './bigIntBytes';
import { createMillerRabinTest } from './millerRabin';
import { listSmallOddPrimes, sieveCandidateOffsets } from './primeSieve';
import { createRsaKey, PRIME_BIT_LENGTH, PUBLIC_EXPONENT, type RsaKey } from './rsaKey';

const PRIME_BYTE_LENGTH = PRIME_BIT_LENGTH / 8;

/** Bounds the error for a random 1024-bit candidate at 2^-112. */
const MILLER_RABIN_ROUND_COUNT = 5;

const TIME_SLICE_MS = 8;

type RandomBytesGenerator = (byteCount: number) => Uint8Array;

/** A computation that yields before each expensive step, where it may be suspended. */
type Steps<Result> = Generator<void, Result>;

function* testPrimality(
  candidate: bigint,
  generateRandomBytes: RandomBytesGenerator,
): Steps<boolean> {
  const passesRound = createMillerRabinTest(candidate, PRIME_BIT_LENGTH);
  for (let round = 0; round < MILLER_RABIN_ROUND_COUNT; round += 1) {
    yield;
    const base = decodeBigEndian(generateRandomBytes(PRIME_BYTE_LENGTH - 1)) + 2n;
    if (!passesRound(base)) return false;
  }
  return true;
}

function* findPrime(
  generateRandomBytes: RandomBytesGenerator,
  smallPrimes: number[],
): Steps<bigint> {
  const upperBound = 1n << BigInt(PRIME_BIT_LENGTH);
  // With the two highest bits set, the product of two primes has exactly 2048 bits.
  const fixedBits = (3n << BigInt(PRIME_BIT_LENGTH - 2)) | 1n;
  for (;;) {
    yield;
    const start = decodeBigEndian(generateRandomBytes(PRIME_BYTE_LENGTH)) | fixedBits;
    const offsets = sieveCandidateOffsets(encodeBigEndian(start, PRIME_BYTE_LENGTH), smallPrimes);
    for (const offset of offsets) {
      const candidate = start + BigInt(offset);
      if (candidate >= upperBound) break;
      const isPrime = yield* testPrimality(candidate, generateRandomBytes);
      // The public exponent needs an inverse modulo `candidate - 1`.
      if (isPrime && candidate % PUBLIC_EXPONENT !== 1n) return candidate;
    }
  }
}

function* findKey(generateRandomBytes: RandomBytesGenerator): Steps<RsaKey> {
  const smallPrimes = listSmallOddPrimes();
  const primeP = yield* findPrime(generateRandomBytes, smallPrimes);
  const primeQ = yield* findPrime(generateRandomBytes, smallPrimes);
  if (primeP === primeQ) throw new Error('generateRandomBytes repeated its output');
  yield;
  return createRsaKey(primeP, primeQ);
}

/** Generates an RSA-2048 key and yields to the event loop while it searches for primes. */
export async function generateRsaKey(generateRandomBytes: RandomBytesGenerator): Promise<RsaKey> {
  const steps = findKey(generateRandomBytes);
  let sliceStartedAt = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await waitForTimer(0);
      sliceStartedAt = Date.now();
    }
  }
}
