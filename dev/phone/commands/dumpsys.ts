import { getOwnValue, type PhoneState } from '../phoneState';
import { createError, createSuccess, type Command } from './command';

type Doze = PhoneState['doze'];

function forceIdle(doze: Doze, mode = 'deep'): string {
  if (mode !== 'deep') return `Unknown idle mode: ${mode}`;
  if (!doze.enabled) return 'Unable to go deep idle; not enabled';
  if (doze.hasUpcomingAlarm) return 'Unable to go deep idle; stopped at INACTIVE';
  doze.forced = true;
  doze.deepState = 'IDLE';
  return 'Now forced in to deep idle mode';
}

function getIdleValue(doze: Doze, option: string | undefined): string {
  if (option === undefined) return 'Argument required';
  const light = doze.deepState === 'IDLE' ? 'OVERRIDE' : 'ACTIVE';
  const values = { deep: doze.deepState, light, force: String(doze.forced) };
  return getOwnValue(values, option) ?? `Unknown get option: ${option}`;
}

function dumpDeviceIdle([verb, option]: string[], doze: Doze): string[] {
  switch (verb) {
    case undefined:
      return [
        `  mDeepEnabled=${doze.enabled}`,
        `  mForceIdle=${doze.forced}`,
        `  mState=${doze.deepState}`,
      ];
    case 'force-idle':
      return [forceIdle(doze, option)];
    case 'unforce':
      doze.forced = false;
      doze.deepState = 'ACTIVE';
      return ['Light state: ACTIVE, deep state: ACTIVE'];
    case 'get':
      return [getIdleValue(doze, option)];
    case 'enabled':
      return [doze.enabled ? '1' : '0'];
    case 'enable': {
      const lines = doze.enabled ? [] : ['Deep idle mode enabled'];
      doze.enabled = true;
      return lines;
    }
    default:
      return [`Unknown command: ${verb}`];
  }
}

function dumpBattery({ batteryLevel }: PhoneState): string[] {
  const fields = {
    'AC powered': false,
    'USB powered': true,
    'Wireless powered': false,
    'Max charging current': 500_000,
    'Max charging voltage': 5_000_000,
    'Charge counter': batteryLevel * 45_000,
    status: batteryLevel === 100 ? 5 : 2,
    health: 2,
    present: true,
    level: batteryLevel,
    scale: 100,
    voltage: 3500 + batteryLevel * 8,
    temperature: 281,
    technology: 'Li-ion',
  };
  const lines = Object.entries(fields).map(([name, value]) => `  ${name}: ${value}`);
  return ['Current Battery Service state:', ...lines];
}

function dumpPackage(packageName: string, state: PhoneState): string[] {
  const app = getOwnValue(state.packages, packageName);
  if (!app) return [`Unable to find package: ${packageName}`];
  const flags = [
    app.isSystem && 'SYSTEM',
    'HAS_CODE',
    app.isUpdatedSystemApp && 'UPDATED_SYSTEM_APP',
  ];
  return [
    'Packages:',
    `  Package [${packageName}] (5c1d2e7):`,
    `    versionCode=${app.versionCode} minSdk=21 targetSdk=34`,
    `    versionName=${app.versionName}`,
    `    splits=[${['base', ...(app.splits ?? [])].join(', ')}]`,
    `    flags=[ ${flags.filter(Boolean).join(' ')} ]`,
    '    install permissions:',
    ...(app.grantedPermissions ?? []).map((permission) => `      ${permission}: granted=true`),
    `    User ${state.userId}: installed=${app.installedForUser} hidden=false enabled=${app.enabled ? 0 : 3}`,
  ];
}

/** `dumpsys` discards the result code of the service, so every failure exits 0. */
export const runDumpsys: Command = ([service, ...serviceArguments], { state }) => {
  switch (service) {
    case undefined:
    case '-l':
      return createSuccess([
        'Currently running services:',
        '  battery',
        '  deviceidle',
        '  package',
      ]);
    case 'deviceidle':
      return createSuccess(dumpDeviceIdle(serviceArguments, state.doze));
    case 'battery':
      return createSuccess(dumpBattery(state));
    case 'package': {
      const names = serviceArguments.length > 0 ? serviceArguments : Object.keys(state.packages);
      return createSuccess(names.flatMap((name) => dumpPackage(name, state)));
    }
    default:
      return createError(`Can't find service: ${service}`, 0);
  }
};
