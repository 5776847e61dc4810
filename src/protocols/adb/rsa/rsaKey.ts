import { createModularArithmetic, invertModulo } from './modularArithmetic';

export const PRIME_BIT_LENGTH = 1024;
export const MODULUS_BYTE_LENGTH = 256;
export const PUBLIC_EXPONENT = 65537n;

/** Two primes of 256 hexadecimal digits whose two highest bits and lowest bit are set. */
const SERIALIZED_KEY_PATTERN = /^([c-f][0-9a-f]{254}[13579bdf]):([c-f][0-9a-f]{254}[13579bdf])$/;

/** An RSA-2048 private key in the Chinese remainder theorem form of RFC 8017. */
export interface RsaKey {
  modulus: bigint;
  primeP: bigint;
  primeQ: bigint;
  exponentP: bigint;
  exponentQ: bigint;
  /** The inverse of `primeQ` modulo `primeP`. */
  coefficient: bigint;
}

/** Solves `e * exponent = 1 + multiplier * (prime - 1)` with an inversion modulo the small `e`. */
function calculateCrtExponent(prime: bigint): bigint {
  const multiplier = PUBLIC_EXPONENT - invertModulo(prime - 1n, PUBLIC_EXPONENT);
  return (1n + multiplier * (prime - 1n)) / PUBLIC_EXPONENT;
}

export function createRsaKey(primeP: bigint, primeQ: bigint): RsaKey {
  return {
    modulus: primeP * primeQ,
    primeP,
    primeQ,
    exponentP: calculateCrtExponent(primeP),
    exponentQ: calculateCrtExponent(primeQ),
    // Fermat's little theorem gives the inverse without a division.
    coefficient: createModularArithmetic(primeP, PRIME_BIT_LENGTH).raiseToPower(
      primeQ,
      primeP - 2n,
    ),
  };
}

/** Stores the primes alone: 513 characters, within the 2048 bytes that secure storage allows. */
export function serializeRsaKey({ primeP, primeQ }: RsaKey): string {
  return `${primeP.toString(16)}:${primeQ.toString(16)}`;
}

/** Returns null when `text` is not in the format of `serializeRsaKey`. */
export function deserializeRsaKey(text: string): RsaKey | null {
  const match = SERIALIZED_KEY_PATTERN.exec(text);
  return match && createRsaKey(BigInt(`0x${match[1]}`), BigInt(`0x${match[2]}`));
}
