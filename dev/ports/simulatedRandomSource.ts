import type { RandomSource } from '@/ports/randomSource';

const generateInteger = (limit: number): number => Math.floor(Math.random() * limit);

/** Not cryptographically secure. It serves tests, which have no native random source. */
export function createSimulatedRandomSource(): RandomSource {
  return {
    generateRandomBytes: (byteCount) => new Uint8Array(byteCount).map(() => generateInteger(256)),
    generateUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => generateInteger(16).toString(16)),
  };
}
