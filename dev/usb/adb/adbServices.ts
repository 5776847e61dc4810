import type { SimulatedPhone } from '../../phone/simulatedPhone';
import type { AdbdProfile } from '../profiles/targetProfile';
import type { RebootRequest } from '../targetModes';
import type { TargetMode } from '../targetState';
import type { FunctionContext } from '../usbFunction';
import type { ServiceStarter } from './adbStream';
import { startLegacyShell, startShellV2 } from './shellService';
import { startSync } from './syncService';

const BANNER_PROPERTIES = ['ro.product.name', 'ro.product.model', 'ro.product.device'];

interface ServiceEnvironment {
  context: FunctionContext;
  adbd: AdbdProfile;
  phone: SimulatedPhone;
  scheduleReboot(request: RebootRequest): void;
}

export function formatBanner(adbd: AdbdProfile, mode: TargetMode, phone: SimulatedPhone): string {
  const state = mode === 'android' ? 'device' : mode;
  const entries = BANNER_PROPERTIES.map((name) => `${name}=${phone.state.properties[name]};`);
  const ending = adbd.features.length > 0 ? `features=${adbd.features.join(',')}` : '\0';
  return `${state}::${entries.join('')}${ending}`;
}

/** Returns null for a service that the device refuses. Outside Android, only `reboot:` exists. */
export function findAdbService(
  serviceName: string,
  { context, adbd, phone, scheduleReboot }: ServiceEnvironment,
): ServiceStarter | null {
  const [, type = '', argument = ''] = /^([^:]*):([^]*)$/.exec(serviceName) ?? [];
  const { recordViolation } = context;
  if (type === 'reboot') {
    return () => {
      phone.rebootPhone(argument);
      if (argument === 'sideload') scheduleReboot('sideload');
      return {};
    };
  }
  if (context.getState().mode !== 'android') return null;
  if (type === 'sync') return (output) => startSync(output, phone, recordViolation);

  const isShellV2 = /^shell,v2(,raw)?,?$/.test(type) && adbd.features.includes('shell_v2');
  if (!isShellV2 && type !== 'shell' && type !== 'exec') return null;
  if (argument === '') {
    recordViolation('emptyShellCommand', `service ${serviceName} opens an interactive shell`);
    return () => ({});
  }
  if (isShellV2) return (output) => startShellV2(output, phone, argument, recordViolation);
  const translatesNewlines = type === 'shell' && adbd.translatesNewlines;
  return (output) => startLegacyShell(output, phone, argument, translatesNewlines);
}
