import type { BootloaderProfile } from '../profiles/targetProfile';
import type { TargetState } from '../targetState';

export function getFastbootSerial(serial: string, state: TargetState): string | null {
  if (state.fastbootSerial === 'missing') return null;
  return state.fastbootSerial === 'same' ? serial : [...serial].reverse().join('');
}

export function listVariables(
  profile: BootloaderProfile,
  serial: string,
  state: TargetState,
): Map<string, string> {
  const variables = new Map(Object.entries(profile.variables));
  const fastbootSerial = getFastbootSerial(serial, state);
  if (fastbootSerial !== null) variables.set('serialno', fastbootSerial);
  for (const { name, locked, unlocked } of profile.lockVariables) {
    variables.set(name, state.isUnlocked ? unlocked : locked);
  }
  return variables;
}

/** Returns the INFO responses of one variable, as `name[0]`, `name[1]` if its value is split. */
function formatVariable(profile: BootloaderProfile, name: string, value: string): string[] {
  const { separator, maxValueLength = Infinity } = profile;
  if (value.length <= maxValueLength) return [`INFO${name}${separator}${value}`];
  return Array.from({ length: Math.ceil(value.length / maxValueLength) }, (_, index) => {
    const part = value.slice(index * maxValueLength, (index + 1) * maxValueLength);
    return `INFO${name}[${index}]${separator}${part}`;
  });
}

export function answerGetvar(
  profile: BootloaderProfile,
  variables: Map<string, string>,
  name: string,
): string[] {
  const finalResponse = `OKAY${profile.getvarOkayText}`;
  if (name === 'all') {
    return [...[...variables].flatMap((entry) => formatVariable(profile, ...entry)), finalResponse];
  }
  const value = variables.get(name);
  if (value === undefined) return [profile.unknownVariableResponse];
  if (!profile.answersGetvarWithInfo) return [`OKAY${value}`];
  return [...formatVariable(profile, name, value), finalResponse];
}
