/** Synchronous, so a value that was set survives the death of the process. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): void;
  listKeys(): string[];
}

/** Keys consist of letters, digits, `.`, `-` and `_`. */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
