import type { UsbInterfaceSelection } from '@/domain/otg/usbDescriptor';
import type { KeyValueStorage } from '@/ports/storage';
import type { UsbConnection } from '@/ports/usbTransport';

import type { SimulatedPhone } from '../phone/simulatedPhone';
import type { AdbPromptSlot } from './adb/adbAuthenticator';
import { createAdbDaemon } from './adb/adbDaemon';
import { findAdbService, formatBanner } from './adb/adbServices';
import { createFastbootDaemon } from './fastboot/fastbootDaemon';
import { getFastbootSerial } from './fastboot/fastbootVariables';
import type { LockPromptSlot } from './fastboot/lockCommand';
import { isFunctionSelection } from './interfaceSelection';
import type { ModeProfile, TargetProfile } from './profiles/targetProfile';
import type { UsbIdentity } from './profiles/usbIdentities';
import { createPromptSlot } from './promptSlot';
import type { ProtocolViolation } from './protocolViolation';
import { createStateStore } from './stateStore';
import { getModeProfile, resolveBootMode, type RebootRequest } from './targetModes';
import { createPhoneGetter } from './targetPhone';
import { DEFAULT_TARGET_STATE, type TargetMode, type TargetState } from './targetState';
import type { FunctionContext, UsbFunction } from './usbFunction';
import { createUsbLink, type UsbLink } from './usbLink';

export const ADB_PROMPT_DELAY_MS = 1_500;
export const LOCK_PROMPT_DELAY_MS = 4_000;
/** From a reboot command to the detach. */
export const SHUTDOWN_DURATION_MS = 200;
/** From the detach of a reboot to the next attach. */
export const BOOT_DURATION_MS = 3_000;

const ENUMERATION_FIELDS = ['isPluggedIn', 'mode', 'isUsbDebuggingEnabled'] as const;

/** One enumeration of a target. */
export interface Attachment {
  identity: UsbIdentity;
  serialNumber: string | null;
  openInterface(selection: UsbInterfaceSelection): UsbConnection;
}

export interface UsbTarget {
  readonly profile: TargetProfile;
  readonly adbPrompt: AdbPromptSlot;
  readonly lockPrompt: LockPromptSlot;
  readonly violations: readonly ProtocolViolation[];
  readonly fastbootCommands: readonly string[];
  /** The service name of each OPEN received, such as `shell,v2,raw:id`. */
  readonly adbServiceNames: readonly string[];
  /** Throws for a device that is not a phone. */
  getPhone(): SimulatedPhone;
  getState(): TargetState;
  /** Attaches, detaches or re-attaches at once when `changes` affect what is on the bus. */
  updateState(changes: Partial<TargetState>): void;
  /** Null while the target is unplugged or rebooting. */
  getDeviceName(): string | null;
  /** True until the host has closed every connection, including those of earlier attaches. */
  isInterfaceClaimed(): boolean;
  rebootTarget(mode: TargetMode): void;
}

interface UsbTargetOptions {
  profile: TargetProfile;
  storage: KeyValueStorage | undefined;
  storageKey: string;
  initialState: Partial<TargetState>;
  allocateDeviceName(): string;
  addDevice(deviceName: string, attachment: Attachment): void;
  removeDevice(deviceName: string): void;
  onChange(): void;
}

export function createUsbTarget(options: UsbTargetOptions): UsbTarget {
  const { profile, storage, storageKey, onChange } = options;
  const store = createStateStore<TargetState>(storage, storageKey, {
    ...DEFAULT_TARGET_STATE,
    ...profile.initialState,
    ...options.initialState,
  });
  const { getState, setState } = store;
  const violations: ProtocolViolation[] = [];
  const fastbootCommands: string[] = [];
  const adbServiceNames: string[] = [];
  const promptOptions = { getPromptMode: () => getState().promptMode, onChange };
  const adbPrompt: AdbPromptSlot = createPromptSlot({
    ...promptOptions,
    autoAnswer: 'allowAlways',
    autoAnswerDelayMs: ADB_PROMPT_DELAY_MS,
  });
  const lockPrompt: LockPromptSlot = createPromptSlot({
    ...promptOptions,
    autoAnswer: 'confirm',
    autoAnswerDelayMs: LOCK_PROMPT_DELAY_MS,
  });
  const getPhone = createPhoneGetter({ profile, store, storage, storageKey, scheduleReboot });
  let links: UsbLink[] = [];
  let attached: { deviceName: string; link: UsbLink } | null = null;
  let rebootTimer: ReturnType<typeof setTimeout> | null = null;

  function createFunction(mode: ModeProfile, context: FunctionContext): UsbFunction {
    switch (mode.protocol) {
      case 'adb':
        return createAdbDaemon({
          context,
          profile: mode.adbd,
          prompt: adbPrompt,
          banner: formatBanner(mode.adbd, getState().mode, getPhone()),
          findService(serviceName) {
            adbServiceNames.push(serviceName);
            const environment = { context, adbd: mode.adbd, phone: getPhone(), scheduleReboot };
            return findAdbService(serviceName, environment);
          },
        });
      case 'fastboot':
        return createFastbootDaemon({
          context,
          profile: mode.bootloader,
          prompt: lockPrompt,
          serial: profile.serial,
          onCommand: (command) => fastbootCommands.push(command),
          rebootTarget,
          scheduleReboot,
          unplugTarget,
        });
      case 'none':
        return { receiveTransfer: () => undefined, stopFunction: () => undefined };
    }
  }

  function enumerateDevice(): void {
    const state = getState();
    if (attached || rebootTimer !== null || !state.isPluggedIn) return;
    const mode = getModeProfile(profile, state);
    const link = createUsbLink({
      getState,
      updateState: setState,
      unplugTarget,
      createFunction: (context) => createFunction(mode, context),
      recordViolation(rule, detail) {
        violations.push({ rule, detail });
        onChange();
      },
    });
    links = [...links.filter((earlierLink) => earlierLink.isInterfaceClaimed()), link];
    attached = { deviceName: options.allocateDeviceName(), link };
    options.addDevice(attached.deviceName, {
      identity: mode.identity,
      serialNumber:
        mode.protocol === 'fastboot' ? getFastbootSerial(profile.serial, state) : profile.serial,
      openInterface(selection) {
        if (isFunctionSelection(mode.identity, selection)) return link.claimInterface();
        throw new Error(`selection ${JSON.stringify(selection)} is not ADB or fastboot`);
      },
    });
    onChange();
  }

  function removeDevice(): void {
    if (!attached) return;
    const { deviceName, link } = attached;
    attached = null;
    link.disconnectLink();
    options.removeDevice(deviceName);
  }

  function unplugTarget(): void {
    setState({ isPluggedIn: false });
    removeDevice();
  }

  function startRebootTimer(delayMs: number, onElapsed: () => void): void {
    if (rebootTimer !== null) clearTimeout(rebootTimer);
    rebootTimer = setTimeout(() => {
      rebootTimer = null;
      onElapsed();
    }, delayMs);
  }

  function rebootTarget(request: RebootRequest): void {
    const state = getState();
    startRebootTimer(BOOT_DURATION_MS, enumerateDevice);
    lockPrompt.dismissPrompt();
    removeDevice();
    setState({
      mode: resolveBootMode(profile, state, request === 'powerOff' ? 'android' : request),
      isPluggedIn: state.isPluggedIn && state.returnsFromReboot && request !== 'powerOff',
    });
  }

  function scheduleReboot(request: RebootRequest): void {
    attached?.link.haltFunction();
    startRebootTimer(SHUTDOWN_DURATION_MS, () => rebootTarget(request));
  }

  store.subscribe(onChange);

  return {
    profile,
    adbPrompt,
    lockPrompt,
    violations,
    fastbootCommands,
    adbServiceNames,
    getPhone,
    getState,
    rebootTarget,
    getDeviceName: () => attached?.deviceName ?? null,
    isInterfaceClaimed: () => links.some((link) => link.isInterfaceClaimed()),
    updateState(changes) {
      const previousState = getState();
      setState(changes);
      if (getState().mode !== previousState.mode) lockPrompt.dismissPrompt();
      if (ENUMERATION_FIELDS.some((field) => getState()[field] !== previousState[field])) {
        removeDevice();
      }
      enumerateDevice();
    },
  };
}
