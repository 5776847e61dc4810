import { getApiLevel, getOwnValue, ROOT_UID } from '../phoneState';
import {
  createError,
  createSuccess,
  createUnknownVerbError,
  splitFlags,
  type Command,
} from './command';

/** The SELinux policy lets the shell user set only these properties. */
const SHELL_PROPERTY_PATTERN = /^(debug\.|log\.tag|persist\.log\.tag)/;

/** A longer `setTimeout` delay overflows and fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export const runGetprop: Command = ([name, defaultValue = ''], { state: { properties } }) => {
  if (name !== undefined) return createSuccess(getOwnValue(properties, name) || defaultValue);
  return createSuccess(
    Object.keys(properties)
      .sort()
      .map((key) => `[${key}]: [${properties[key]}]`),
  );
};

export const runSetprop: Command = ([name, value], { state, uid }) => {
  if (name === undefined || value === undefined) return createError('usage: setprop NAME VALUE');
  const isReadOnly = name.startsWith('ro.') && Object.hasOwn(state.properties, name);
  if (isReadOnly || (uid !== ROOT_UID && !SHELL_PROPERTY_PATTERN.test(name))) {
    return createError(
      `Failed to set property '${name}' to '${value}'.\nSee dmesg for error reason.`,
    );
  }
  state.properties[name] = value;
  return createSuccess();
};

export const runReboot: Command = ([target = ''], { rebootPhone }) => {
  rebootPhone(target === '-p' ? 'shutdown' : target);
  return createSuccess();
};

export const runAm: Command = ([verb = ''], { state }) =>
  verb === 'get-current-user' ? createSuccess(String(state.userId)) : createUnknownVerbError(verb);

export const runId: Command = ([option], { uid }) => {
  if (option === '-u') return createSuccess(String(uid));
  return createSuccess(
    uid === ROOT_UID
      ? 'uid=0(root) gid=0(root) groups=0(root) context=u:r:magisk:s0'
      : `uid=${uid}(shell) gid=${uid}(shell) groups=${uid}(shell),1007(log),1011(adb) context=u:r:shell:s0`,
  );
};

export const runUname: Command = (commandArguments, { state }) => {
  const flags = splitFlags(commandArguments).flags || 's';
  const fields = {
    s: 'Linux',
    n: 'localhost',
    r: getApiLevel(state) >= 31 ? '5.15.148-android13' : '3.4.0',
    v: '#1 SMP PREEMPT',
    m: state.properties['ro.product.cpu.abi'] === 'arm64-v8a' ? 'aarch64' : 'armv7l',
  };
  const selected = Object.entries(fields).filter(
    ([flag]) => flags.includes('a') || flags.includes(flag),
  );
  return createSuccess(selected.map(([, value]) => value).join(' '));
};

export const runSleep: Command = async ([seconds], { waitForDelay }) => {
  if (seconds === undefined) return createError('sleep: Needs 1 argument');
  if (!(Number(seconds) >= 0)) return createError(`sleep: Not a number '${seconds}'`);
  await waitForDelay(Math.min(Number(seconds) * 1000, MAX_DELAY_MS));
  return createSuccess();
};
