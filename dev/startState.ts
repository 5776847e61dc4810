import type { KeyValueStorage } from '@/ports/storage';

import type { PhoneProfileId } from './phone/phoneProfiles';
import { SCENARIOS, type Scenario } from './scenarios';
import { loadState, saveState } from './storedState';

const STORAGE_KEY = 'simulator/start';

/** The profiles that Sysdeck itself runs on. The others are for second phones. */
const LOCAL_PROFILES: readonly PhoneProfileId[] = ['pixel8', 'samsung', 'xiaomi'];

export interface StartState {
  scenario: Scenario;
  profile: PhoneProfileId;
}

interface StartRecord {
  startState: StartState;
  /** What the URL last asked for. The same request does not reset the state again. */
  urlRequest: StartState | null;
  isResetPending: boolean;
}

const DEFAULT_START_STATE: StartState = { scenario: 'default', profile: 'pixel8' };

function loadRecord(storage: KeyValueStorage): StartRecord {
  const firstRecord = { startState: DEFAULT_START_STATE, urlRequest: null, isResetPending: true };
  return loadState<StartRecord>(storage, STORAGE_KEY) ?? firstRecord;
}

function parseUrlRequest(queryParameters: Record<string, unknown>): StartState | null {
  const scenario = SCENARIOS.find((name) => name === queryParameters.scenario);
  const profile = LOCAL_PROFILES.find((name) => name === queryParameters.profile);
  if (!scenario && !profile) return null;
  return {
    scenario: scenario ?? DEFAULT_START_STATE.scenario,
    profile: profile ?? DEFAULT_START_STATE.profile,
  };
}

/** Clears `storage` when a reset is pending or the URL asks for another start state. */
export function prepareStartState(
  storage: KeyValueStorage,
  queryParameters: Record<string, unknown>,
): StartState {
  const record = loadRecord(storage);
  const urlRequest = parseUrlRequest(queryParameters) ?? record.urlRequest;
  const isNewRequest = JSON.stringify(urlRequest) !== JSON.stringify(record.urlRequest);
  const startState = isNewRequest && urlRequest ? urlRequest : record.startState;
  if (isNewRequest || record.isResetPending) storage.listKeys().forEach(storage.deleteItem);
  saveState(storage, STORAGE_KEY, { startState, urlRequest, isResetPending: false });
  return startState;
}

/** Defers the reset to the next start, because the running app could still write to `storage`. */
export function scheduleReset(storage: KeyValueStorage, startState: StartState): void {
  saveState(storage, STORAGE_KEY, { ...loadRecord(storage), startState, isResetPending: true });
}
