export interface ModularArithmetic {
  /** `value` is non-negative and has at most twice as many bits as the modulus. */
  reduceValue(value: bigint): bigint;
  /** `base` has the same range as the argument of `reduceValue`. */
  raiseToPower(base: bigint, exponent: bigint): bigint;
}

/**
 * Arithmetic modulo a number of exactly `bitLength` bits. BigInt `%` is far slower than `*` on
 * Hermes, so Barrett reduction replaces each division with two multiplications.
 */
export function createModularArithmetic(modulus: bigint, bitLength: number): ModularArithmetic {
  const lowShift = BigInt(bitLength - 1);
  const highShift = BigInt(bitLength + 1);
  const reciprocal = (1n << BigInt(2 * bitLength)) / modulus;

  function reduceValue(value: bigint): bigint {
    // The estimate is at most 2 below the quotient.
    const quotientEstimate = ((value >> lowShift) * reciprocal) >> highShift;
    let remainder = value - quotientEstimate * modulus;
    while (remainder >= modulus) remainder -= modulus;
    return remainder;
  }

  /** Uses a fixed window of one hexadecimal digit. */
  function raiseToPower(base: bigint, exponent: bigint): bigint {
    const reducedBase = reduceValue(base);
    const powersByDigit = new Map<string, bigint>();
    for (let digit = 1, power = 1n; digit < 16; digit += 1) {
      power = reduceValue(power * reducedBase);
      powersByDigit.set(digit.toString(16), power);
    }

    let result = 1n;
    for (const digit of exponent.toString(16)) {
      for (let bit = 0; bit < 4; bit += 1) result = reduceValue(result * result);
      const power = powersByDigit.get(digit);
      if (power !== undefined) result = reduceValue(result * power);
    }
    return result;
  }

  return { reduceValue, raiseToPower };
}

/** The extended Euclidean algorithm. It divides in each step, so `modulus` has to be small. */
export function invertModulo(value: bigint, modulus: bigint): bigint {
  let [remainder, nextRemainder] = [modulus, value % modulus];
  let [coefficient, nextCoefficient] = [0n, 1n];
  while (nextRemainder !== 0n) {
    const quotient = remainder / nextRemainder;
    [remainder, nextRemainder] = [nextRemainder, remainder - quotient * nextRemainder];
    [coefficient, nextCoefficient] = [nextCoefficient, coefficient - quotient * nextCoefficient];
  }
  return coefficient < 0n ? coefficient + modulus : coefficient;
}
