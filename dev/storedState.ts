import type { KeyValueStorage } from '@/ports/storage';

/** Increment when a stored shape changes. State of another version is discarded. */
const STATE_VERSION = 1;

export function loadState<State>(storage: KeyValueStorage | undefined, key: string): State | null {
  const json = storage?.getItem(key);
  if (!json) return null;
  const stored = JSON.parse(json) as { version: number; state: State };
  return stored.version === STATE_VERSION ? stored.state : null;
}

export function saveState(storage: KeyValueStorage | undefined, key: string, state: unknown): void {
  storage?.setItem(key, JSON.stringify({ version: STATE_VERSION, state }));
}
