import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. Android stops JavaScript timers while it is off. */
export function KeepAwake(): null {
  // Releasing fails when the request was refused or is still pending.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
