import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/ports/storage';

const QUARANTINE_KEY_PREFIX = 'quarantine/';

export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

export interface ValidatedStorage {
  /** Returns null for an absent value, and for an invalid one after moving it to quarantine. */
  readValue<Value>(key: string, format: StoredFormat<Value>): Value | null;
  writeValue<Value>(key: string, format: StoredFormat<Value>, value: Value): void;
  deleteValue(key: string): void;
  listKeys(prefix: string): string[];
  /** The storage keys of the values in quarantine. */
  quarantineStore: StoreApi<{ keys: string[] }>;
  exportQuarantinedValues(): string;
  deleteQuarantinedValues(): void;
}

function decodeValue<Value>(text: string, format: StoredFormat<Value>): Value {
  const envelope = JSON.parse(text) as { version: unknown; value: unknown };
  if (envelope.version !== format.version) {
    throw new RangeError(`version ${String(envelope.version)} differs from ${format.version}`);
  }
  return format.schema.parse(envelope.value);
}

/** Stores each value as JSON `{ version, value }`, and never overwrites one that it cannot read. */
export function createValidatedStorage(storage: KeyValueStorage): ValidatedStorage {
  function listKeys(prefix: string): string[] {
    return storage.listKeys().filter((key) => key.startsWith(prefix));
  }

  const quarantineStore = createStore(() => ({ keys: listKeys(QUARANTINE_KEY_PREFIX) }));

  function quarantineValue(key: string, text: string): void {
    const { keys } = quarantineStore.getState();
    const quarantineKey = `${QUARANTINE_KEY_PREFIX}${keys.length}/${key}`;
    storage.setItem(quarantineKey, text);
    storage.deleteItem(key);
    quarantineStore.setState({ keys: [...keys, quarantineKey] });
  }

  return {
    listKeys,
    quarantineStore,
    readValue(key, format) {
      const text = storage.getItem(key);
      if (text === null) return null;
      try {
        return decodeValue(text, format);
      } catch {
        quarantineValue(key, text);
        return null;
      }
    },
    writeValue(key, { version }, value) {
      storage.setItem(key, JSON.stringify({ version, value }));
    },
    deleteValue(key) {
      storage.deleteItem(key);
    },
    exportQuarantinedValues() {
      const entries = quarantineStore.getState().keys.map((key) => [key, storage.getItem(key)]);
      return JSON.stringify(Object.fromEntries(entries), null, 2);
    },
    deleteQuarantinedValues() {
      quarantineStore.getState().keys.forEach((key) => storage.deleteItem(key));
      quarantineStore.setState({ keys: [] });
    },
  };
}
