import { encode as encodeBase64 } from 'base-64';

import { encodeBigEndian } from './bigIntBytes';
import { invertModulo } from './modularArithmetic';
import { MODULUS_BYTE_LENGTH, PUBLIC_EXPONENT, type RsaKey } from './rsaKey';

const WORD_BYTE_LENGTH = 4;
const WORD_MODULUS = 0x100000000n;

function encodeLittleEndian(value: bigint, byteCount: number): string {
  return String.fromCharCode(...encodeBigEndian(value, byteCount).reverse());
}

/**
 * Base64 of the 524-byte structure that adbd stores. Android 6 and earlier verify signatures with
 * its two Montgomery constants, -1/n mod 2^32 and 2^4096 mod n.
 */
export function encodeAdbPublicKey({ modulus }: RsaKey): string {
  const negatedInverse = WORD_MODULUS - invertModulo(modulus, WORD_MODULUS);
  const montgomerySquare = (1n << BigInt(2 * 8 * MODULUS_BYTE_LENGTH)) % modulus;
  const fields = [
    encodeLittleEndian(BigInt(MODULUS_BYTE_LENGTH / WORD_BYTE_LENGTH), WORD_BYTE_LENGTH),
    encodeLittleEndian(negatedInverse, WORD_BYTE_LENGTH),
    encodeLittleEndian(modulus, MODULUS_BYTE_LENGTH),
    encodeLittleEndian(montgomerySquare, MODULUS_BYTE_LENGTH),
    encodeLittleEndian(PUBLIC_EXPONENT, WORD_BYTE_LENGTH),
  ];
  return encodeBase64(fields.join(''));
}
