import { Mutex } from 'async-mutex';

import type { Ports } from '@/ports/ports';
import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';
import { generateRsaKey } from '@/protocols/adb/rsa/keyGeneration';
import { deserializeRsaKey, serializeRsaKey, type RsaKey } from '@/protocols/adb/rsa/rsaKey';
import type { AdbKeyStore } from '@/stores/adbKeyStore';

export const PRIVATE_KEY_REF = 'adb.privateKey';

export interface AdbKeyService {
  /** Generates the key on first use, and again when its secret is lost. */
  getKey(): Promise<RsaKey>;
}

export function createAdbKeyService(
  { secretStorage, randomSource }: Ports,
  adbKeyStore: AdbKeyStore,
): AdbKeyService {
  // Two targets on a hub connect at once, and must get the same key.
  const keyLock = new Mutex();
  let cachedKey: RsaKey | null = null;

  async function loadKey(): Promise<RsaKey | null> {
    const privateKeyRef = adbKeyStore.getState().adbKey?.privateKeyRef ?? PRIVATE_KEY_REF;
    // The read rejects when the Android Keystore can no longer decrypt the value.
    const secret = await secretStorage.getItem(privateKeyRef).catch(() => null);
    return secret === null ? null : deserializeRsaKey(secret);
  }

  async function generateKey(): Promise<RsaKey> {
    const key = await generateRsaKey((byteCount) => randomSource.generateRandomBytes(byteCount));
    await secretStorage.setItem(PRIVATE_KEY_REF, serializeRsaKey(key));
    return key;
  }

  async function loadOrGenerateKey(): Promise<RsaKey> {
    const key = (await loadKey()) ?? (await generateKey());
    const publicKey = encodeAdbPublicKey(key);
    if (adbKeyStore.getState().adbKey?.publicKey !== publicKey) {
      adbKeyStore.setState({
        adbKey: { publicKey, privateKeyRef: PRIVATE_KEY_REF, createdAt: Date.now() },
      });
    }
    return key;
  }

  return {
    getKey: () => keyLock.runExclusive(async () => (cachedKey ??= await loadOrGenerateKey())),
  };
}
