import { encodeBigEndian } from '@/protocols/adb/rsa/bigIntBytes';
import { invertModulo } from '@/protocols/adb/rsa/modularArithmetic';
import { PUBLIC_EXPONENT, type RsaKey } from '@/protocols/adb/rsa/rsaKey';

const DerTag = { INTEGER: 0x02, OCTET_STRING: 0x04, SEQUENCE: 0x30 } as const;
const RSA_ALGORITHM_IDENTIFIER = [
  0x30, 0x0d, 0x06, 0x09, 0x2a, 0x86, 0x48, 0x86, 0xf7, 0x0d, 0x01, 0x01, 0x01, 0x05, 0x00,
];

function encodeElement(tag: number, content: number[]): number[] {
  const { length } = content;
  if (length < 0x80) return [tag, length, ...content];
  if (length < 0x100) return [tag, 0x81, length, ...content];
  return [tag, 0x82, length >> 8, length & 0xff, ...content];
}

function encodeInteger(value: bigint): number[] {
  const byteCount = Math.floor(value.toString(2).length / 8) + 1;
  return encodeElement(DerTag.INTEGER, [...encodeBigEndian(value, byteCount)]);
}

/** The DER form that node:crypto and @yume-chan/adb accept. It also runs on Hermes. */
export function encodePkcs8(key: RsaKey): Uint8Array {
  const { modulus, primeP, primeQ, exponentP, exponentQ, coefficient } = key;
  const privateExponent = invertModulo(PUBLIC_EXPONENT, (primeP - 1n) * (primeQ - 1n));
  const fields = [0n, modulus, PUBLIC_EXPONENT, privateExponent];
  const crtFields = [primeP, primeQ, exponentP, exponentQ, coefficient];
  const privateKey = encodeElement(
    DerTag.SEQUENCE,
    [...fields, ...crtFields].flatMap(encodeInteger),
  );
  return Uint8Array.from(
    encodeElement(DerTag.SEQUENCE, [
      ...encodeInteger(0n),
      ...RSA_ALGORITHM_IDENTIFIER,
      ...encodeElement(DerTag.OCTET_STRING, privateKey),
    ]),
  );
}
