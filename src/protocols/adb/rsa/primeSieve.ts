import { createDataView } from '../../bytes';

/** Removes 88% of the odd candidates. The sieve runs in one step, so a higher limit blocks longer. */
const SMALL_PRIME_LIMIT = 0x4000;

/** About 1 in 355 odd 1024-bit numbers is prime, so a window rarely holds none. */
const WINDOW_CANDIDATE_COUNT = 2048;

export function listSmallOddPrimes(): number[] {
  const isComposite = new Uint8Array(SMALL_PRIME_LIMIT);
  const primes: number[] = [];
  for (let value = 3; value < SMALL_PRIME_LIMIT; value += 2) {
    if (isComposite[value]) continue;
    primes.push(value);
    for (let multiple = value * value; multiple < SMALL_PRIME_LIMIT; multiple += 2 * value) {
      isComposite[multiple] = 1;
    }
  }
  return primes;
}

/**
 * Returns the even offsets at which `start + offset` has no factor in `smallPrimes`. `startBytes`
 * is the odd number `start` in big-endian order, with a length that is a multiple of 4.
 */
export function sieveCandidateOffsets(startBytes: Uint8Array, smallPrimes: number[]): number[] {
  const view = createDataView(startBytes);
  const words = Array.from({ length: startBytes.length / 4 }, (_, index) =>
    view.getUint32(index * 4),
  );
  const isComposite = new Uint8Array(WINDOW_CANDIDATE_COUNT);

  for (const prime of smallPrimes) {
    // Intermediate values stay below 2^46, so Number arithmetic is exact.
    const remainder = words.reduce((carry, word) => (carry * 0x100000000 + word) % prime, 0);
    const distance = (prime - remainder) % prime;
    const firstOffset = distance % 2 === 0 ? distance : distance + prime;
    for (let index = firstOffset / 2; index < WINDOW_CANDIDATE_COUNT; index += prime) {
      isComposite[index] = 1;
    }
  }

  const offsets: number[] = [];
  isComposite.forEach((flag, index) => {
    if (!flag) offsets.push(index * 2);
  });
  return offsets;
}
