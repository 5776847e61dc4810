import { createExpoRandomSource } from '@/adapters/expoRandomSource';

// Node's Web Crypto enforces the size limit of the specification.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').getRandomValues(bytes),
}));

test('fills a request that exceeds the limit of one getRandomValues call', () => {
  const bytes = createExpoRandomSource().generateRandomBytes(150_000);

  expect(bytes).toHaveLength(150_000);
  expect(Buffer.from(bytes).includes(Buffer.alloc(16))).toBe(false);
});
