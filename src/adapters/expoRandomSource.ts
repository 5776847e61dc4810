import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/ports/randomSource';

/** The Web Crypto specification limits one `getRandomValues` call to this size. */
const MAX_BYTES_PER_CALL = 65_536;

/** Avoids expo-crypto's `getRandomBytes`, which can use `Math.random` in development builds. */
function generateRandomBytes(byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += MAX_BYTES_PER_CALL) {
    const chunk = new Uint8Array(Math.min(MAX_BYTES_PER_CALL, byteCount - offset));
    bytes.set(getRandomValues(chunk), offset);
  }
  return bytes;
}

export function createExpoRandomSource(): RandomSource {
  return { generateRandomBytes, generateUuid: randomUUID };
}
