import type { PhoneState, RebootTarget } from './phoneState';

export const SAFE_MODE_PROPERTY = 'persist.sys.safemode';

function resolveRebootTarget({ properties }: PhoneState, reason: string): RebootTarget {
  switch (reason) {
    case 'recovery':
    case 'bootloader':
    case 'download':
      return reason;
    case 'fastboot':
      return properties['ro.boot.dynamic_partitions'] === 'true' ? 'fastboot' : 'bootloader';
    case 'shutdown':
      return 'powerOff';
    default:
      return properties[SAFE_MODE_PROPERTY] === '1' ? 'safeMode' : 'system';
  }
}

/** Leaves `state` as it is once Android has started again. Settings, overrides and files stay. */
export function applyReboot(state: PhoneState, reason: string): RebootTarget {
  const target = resolveRebootTarget(state, reason);
  state.settings.boot_count = String(Number(state.settings.boot_count ?? 0) + 1);
  delete state.properties[SAFE_MODE_PROPERTY];
  state.doze.forced = false;
  state.doze.deepState = 'ACTIVE';
  state.backgroundJobs = [];
  state.lastRebootTarget = target;
  return target;
}
