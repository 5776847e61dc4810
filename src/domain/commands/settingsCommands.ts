import { buildCommandLine } from './commandLine';

export function buildGetGlobalSettingCommand(key: string): string {
  return buildCommandLine('settings', 'get', 'global', key);
}

/** A null `value` unsets the key. */
export function buildWriteGlobalSettingCommand(key: string, value: string | null): string {
  return value === null
    ? buildCommandLine('settings', 'delete', 'global', key)
    : buildCommandLine('settings', 'put', 'global', key, value);
}

export function buildGetPropertyCommand(name: string): string {
  return buildCommandLine('getprop', name);
}
