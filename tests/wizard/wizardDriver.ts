import { buildLockCommand } from '@/domain/wizard/wizardSession';
import type { UserEvent } from '@/domain/wizard/wizardEvent';
import type { Ports } from '@/ports/ports';
import type { UsbConnection } from '@/ports/usbTransport';
import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';
import { serializeRsaKey } from '@/protocols/adb/rsa/rsaKey';
import { createServices } from '@/services/createServices';
import { PRIVATE_KEY_REF } from '@/services/otg/adbKeyService';

import { createSimulator } from '../../dev/createSimulator';
import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../dev/usb/targetState';
import { BOOT_DURATION_MS, SHUTDOWN_DURATION_MS, type UsbTarget } from '../../dev/usb/usbTarget';
import { createTestKey } from '../protocols/support/testKey';
import { listHistory } from '../support/testContext';

export const SETTLE_MS = 100;
export const REBOOT_MS = SHUTDOWN_DURATION_MS + BOOT_DURATION_MS + SETTLE_MS;

const TEST_KEY = createTestKey();
export const AUTHORIZED_STATE = { authorizedKeys: [encodeAdbPublicKey(TEST_KEY)] };
const LOCK_COMMAND_PATTERN = /^(flashing|oem) (un)?lock$/;

/** The app's services on ports that `killProcess` cuts off, as the death of the process does. */
function startProcess(ports: Ports) {
  const { storage, usbTransport } = ports;
  const connections: UsbConnection[] = [];
  let isAlive = true;
  const services = createServices({
    ...ports,
    storage: {
      ...storage,
      setItem: (key, value) => isAlive && storage.setItem(key, value),
      deleteItem: (key) => isAlive && storage.deleteItem(key),
    },
    usbTransport: {
      ...usbTransport,
      subscribeToDeviceEvents: (listener) =>
        usbTransport.subscribeToDeviceEvents((event) => isAlive && listener(event)),
      async openDevice(deviceName, selection) {
        if (!isAlive) throw new Error(`process is dead, so deviceName ${deviceName} stays closed`);
        const connection = await usbTransport.openDevice(deviceName, selection);
        connections.push(connection);
        if (!isAlive) await connection.closeConnection();
        return connection;
      },
    },
  });
  function killProcess(): void {
    isAlive = false;
    connections.forEach((connection) => void connection.closeConnection());
  }
  return { services, killProcess };
}

export function listLockCommands(target: UsbTarget): string[] {
  return target.fastbootCommands.filter((command) => LOCK_COMMAND_PATTERN.test(command));
}

/** A simulated bus and a restartable app. Needs fake timers. */
export function createWizardApp() {
  const { ports, usb } = createSimulator({ scenario: 'fresh' });
  void ports.secretStorage.setItem(PRIVATE_KEY_REF, serializeRsaKey(TEST_KEY));
  let appProcess = startProcess(ports);
  return {
    ports,
    usb,
    getServices: () => appProcess.services,
    async restartApp() {
      appProcess.killProcess();
      await jest.advanceTimersByTimeAsync(0);
      appProcess = startProcess(ports);
      await jest.advanceTimersByTimeAsync(SETTLE_MS);
    },
  };
}

/** Acts as the user of the wizard of the device that is listed under `serial`. */
export function createDriver(app: ReturnType<typeof createWizardApp>, serial: string) {
  function getSession() {
    const session = app.getServices().wizardService.findSession(serial);
    if (!session) throw new Error(`serial ${serial} has no session`);
    return session;
  }

  async function dispatchEvent(event: UserEvent, durationMs = SETTLE_MS) {
    app.getServices().wizardService.dispatchEvent(serial, event);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  function confirmCommand() {
    return dispatchEvent({ type: 'commandConfirmed', command: buildLockCommand(getSession()) });
  }

  return {
    getSession,
    dispatchEvent,
    confirmCommand,
    /** Continues to step 4, through a reboot if the target needs one. */
    async reachBootloader() {
      await dispatchEvent({ type: 'warningAccepted' });
      if (getSession().step === 2) await dispatchEvent({ type: 'rebootConfirmed' }, REBOOT_MS);
    },
    async sendCommand(action: 'lock' | 'unlock') {
      await dispatchEvent({ type: 'actionChosen', action });
      await confirmCommand();
    },
    listLockRecords: () =>
      listHistory(app.getServices()).filter(({ command }) => LOCK_COMMAND_PATTERN.test(command)),
  };
}

/** Attaches a target whose prompts wait for the test, and opens its wizard. */
export async function openWizard(
  id: TargetId,
  changes: Partial<TargetState> = {},
  app = createWizardApp(),
) {
  const target = app.usb.attachTarget(id, { ...AUTHORIZED_STATE, promptMode: 'wait', ...changes });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  const { otgDeviceService, wizardService } = app.getServices();
  const { devices } = otgDeviceService.deviceStore.getState();
  const device = devices.find(
    ({ attachment }) => attachment?.deviceName === target.getDeviceName(),
  );
  if (!device) throw new Error(`target ${id} is not listed`);
  wizardService.openWizard(device.serial);

  async function replugTarget(replugChanges: Partial<TargetState> = {}) {
    app.usb.detachTarget(id);
    app.usb.attachTarget(id, replugChanges);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
  }

  return { ...app, ...createDriver(app, device.serial), app, target, replugTarget };
}

/** Runs the wizard until the lock or unlock command has been sent. */
export async function sendFromWizard(id: TargetId, changes: Partial<TargetState> = {}) {
  const wizard = await openWizard(id, changes);
  await wizard.reachBootloader();
  await wizard.sendCommand(changes.isUnlocked ? 'lock' : 'unlock');
  return wizard;
}
