export interface RandomSource {
  /** Cryptographically secure in every build variant. */
  generateRandomBytes(byteCount: number): Uint8Array;
  generateUuid(): string;
}
