import { getOwnValue, ROOT_UID } from '../phoneState';
import {
  createError,
  createException,
  createSuccess,
  createUnknownVerbError,
  type Command,
} from './command';

const WRITE_DENIAL =
  'SecurityException: Permission denial: writing to settings requires:android.permission.WRITE_SECURE_SETTINGS';

export const runSettings: Command = (commandArguments, { state, uid }) => {
  const [verb = '', namespace = '', key, value] =
    commandArguments[0] === '--user' ? commandArguments.slice(2) : commandArguments;
  if (!['get', 'put', 'delete', 'list'].includes(verb)) return createUnknownVerbError(verb);

  const table = getOwnValue({ global: state.settings, secure: state.secureSettings }, namespace);
  if (!table) return createError(`Invalid namespace '${namespace}'`, 255);
  if (verb === 'list') {
    return createSuccess(
      Object.entries(table)
        .map((entry) => entry.join('='))
        .sort(),
    );
  }

  if (key === undefined) return createError('Bad arguments', 255);
  if (verb === 'get') return createSuccess(getOwnValue(table, key) ?? 'null');

  if (state.behavior.permissionGrant === 'blocked' && uid !== ROOT_UID) {
    return createException(verb, WRITE_DENIAL);
  }
  if (verb === 'delete') {
    const rowCount = Object.hasOwn(table, key) ? 1 : 0;
    delete table[key];
    return createSuccess(`Deleted ${rowCount} rows`);
  }
  if (value === undefined) return createError('Bad arguments', 255);
  table[key] = value;
  return createSuccess();
};
