import { createModularArithmetic } from './modularArithmetic';

/** Returns one round of the Miller-Rabin test. A false result proves `candidate` composite. */
export function createMillerRabinTest(
  candidate: bigint,
  bitLength: number,
): (base: bigint) => boolean {
  const { reduceValue, raiseToPower } = createModularArithmetic(candidate, bitLength);
  const minusOne = candidate - 1n;
  let oddPart = minusOne;
  let squaringCount = 0;
  while ((oddPart & 1n) === 0n) {
    oddPart >>= 1n;
    squaringCount += 1;
  }

  return (base) => {
    let power = raiseToPower(base, oddPart);
    if (power === 1n) return true;
    for (let index = 0; index < squaringCount; index += 1) {
      if (power === minusOne) return true;
      power = reduceValue(power * power);
    }
    return false;
  };
}
