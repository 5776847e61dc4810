import type { SimulatedPhoneOptions } from '../../phone/simulatedPhone';
import type { TargetMode, TargetState } from '../targetState';
import type { UsbIdentity } from './usbIdentities';

export interface AdbdProfile {
  version: number;
  maxPayloadLength: number;
  /** Empty for a device whose banner has no `features` entry. */
  features: string[];
  usesMontgomeryParameters: boolean;
  /** Whether `shell:` turns LF into CRLF. */
  translatesNewlines: boolean;
}

export interface LockVariable {
  name: string;
  locked: string;
  unlocked: string;
}

export interface LockingProfile {
  /** The word before `lock` and `unlock`. */
  prefix: 'flashing' | 'oem';
  /**
   * `menu` and `menuThenReboot` reply OKAY once the menu is drawn. `blocking` replies OKAY after a
   * key press or a timeout. `none` changes the state without asking.
   */
  confirmation: 'menu' | 'menuThenReboot' | 'blocking' | 'none';
  /** The reply to an unlock while OEM unlocking is off. */
  refusalResponses: string[];
  /** The reply when the bootloader is already in the requested state. */
  unchangedResponses: { lock: string; unlock: string };
}

export interface BootloaderProfile {
  variables: Record<string, string>;
  lockVariables: LockVariable[];
  /** The text between the name and the value in an INFO response. */
  separator: string;
  /** Longer values are split into `name[0]`, `name[1]`. */
  maxValueLength?: number;
  getvarOkayText: string;
  answersGetvarWithInfo?: boolean;
  unknownVariableResponse: string;
  unlockAbilityLines?: { allowed: string; notAllowed: string };
  hasDeviceInfoCommand?: boolean;
  locking?: LockingProfile;
  formatUnknownCommand(command: string): string;
}

/** What a target presents on the bus in one mode. */
export type ModeProfile = { identity: UsbIdentity } & (
  | { protocol: 'adb'; adbd: AdbdProfile; identityWithoutDebugging?: UsbIdentity }
  | { protocol: 'fastboot'; bootloader: BootloaderProfile }
  | { protocol: 'none' }
);

export interface TargetProfile {
  label: string;
  serial: string;
  /** Null for a device that is not a phone. */
  phone: Pick<SimulatedPhoneOptions, 'profile' | 'properties'> | null;
  modes: { android: ModeProfile } & Partial<Record<TargetMode, ModeProfile>>;
  /** Where a reboot to a mode that the target lacks ends up. The default is `android`. */
  modeFallbacks?: Partial<Record<TargetMode, TargetMode>>;
  initialState?: Partial<TargetState>;
}
