import type { UsbDeviceDescriptor } from '@/domain/otg/usbDescriptor';
import type { KeyValueStorage } from '@/ports/storage';
import type { UsbDeviceEvent, UsbTransport } from '@/ports/usbTransport';

import { createEmitter } from '../emitter';
import { TARGET_IDS, TARGET_PROFILES, type TargetId } from './profiles/targetProfiles';
import { createStateStore } from './stateStore';
import type { TargetState } from './targetState';
import { createUsbPermissions, type PermissionMode } from './usbPermissions';
import { createUsbTarget, type Attachment, type UsbTarget } from './usbTarget';

export interface BusState {
  isHostSupported: boolean;
  /** How the USB permission dialog is answered. `wait` leaves it to `answerPermissionRequest`. */
  permissionMode: PermissionMode;
}

/** Everything except `storage` is an initial value, which stored state overrides. */
export interface UsbBusOptions extends Partial<BusState> {
  storage?: KeyValueStorage;
  attachedTargetIds?: TargetId[];
  promptMode?: TargetState['promptMode'];
}

export interface UsbBus {
  transport: UsbTransport;
  getState(): BusState;
  updateState(changes: Partial<BusState>): void;
  getTarget(id: TargetId): UsbTarget;
  /** Applies `changes` to the target's state and plugs it in. */
  attachTarget(id: TargetId, changes?: Partial<TargetState>): UsbTarget;
  detachTarget(id: TargetId): void;
  isPermissionPending(id: TargetId): boolean;
  /** Throws when no request for the target is pending. */
  answerPermissionRequest(id: TargetId, isGranted: boolean): void;
  getPermissionRequestCount(): number;
  /** Reports every change of the bus, of a target's state and of its prompts. */
  subscribeToChanges(listener: () => void): () => void;
  /** Increases with every reported change. */
  getRevision(): number;
}

export function createUsbBus(options: UsbBusOptions = {}): UsbBus {
  const { storage, attachedTargetIds = [], promptMode = 'auto' } = options;
  const store = createStateStore<BusState>(storage, 'simulator/usb/bus', {
    isHostSupported: options.isHostSupported ?? true,
    permissionMode: options.permissionMode ?? 'grant',
  });
  const attachments = new Map<string, Attachment>();
  const targets = new Map<TargetId, UsbTarget>();
  const deviceEvents = createEmitter<UsbDeviceEvent>();
  const changeEvents = createEmitter();
  const permissions = createUsbPermissions(notifyChange);
  let attachCount = 0;
  let revision = 0;

  function notifyChange(): void {
    revision += 1;
    changeEvents.emitEvent();
  }

  function emitDeviceEvent(event: UsbDeviceEvent): void {
    if (store.getState().isHostSupported) deviceEvents.emitEvent(event);
  }

  function describeDevice(deviceName: string, { identity }: Attachment): UsbDeviceDescriptor {
    return { deviceName, ...identity };
  }

  function allocateDeviceName(): string {
    attachCount += 1;
    return `/dev/bus/usb/001/${String(attachCount + 1).padStart(3, '0')}`;
  }

  function addDevice(deviceName: string, attachment: Attachment): void {
    attachments.set(deviceName, attachment);
    emitDeviceEvent({ type: 'attached', device: describeDevice(deviceName, attachment) });
  }

  function removeDevice(deviceName: string): void {
    attachments.delete(deviceName);
    permissions.revokePermission(deviceName);
    emitDeviceEvent({ type: 'detached', deviceName });
  }

  function getTarget(id: TargetId): UsbTarget {
    const target =
      targets.get(id) ??
      createUsbTarget({
        profile: TARGET_PROFILES[id],
        storage,
        storageKey: `simulator/usb/${id}`,
        initialState: { promptMode, isPluggedIn: attachedTargetIds.includes(id) },
        allocateDeviceName,
        addDevice,
        removeDevice,
        onChange: notifyChange,
      });
    targets.set(id, target);
    return target;
  }

  function getPermittedAttachment(deviceName: string): Attachment {
    const attachment = attachments.get(deviceName);
    if (!attachment || !permissions.hasPermission(deviceName)) {
      throw new Error(`SecurityException: no permission to access deviceName ${deviceName}`);
    }
    return attachment;
  }

  function findPendingDeviceName(id: TargetId): string | undefined {
    const deviceName = getTarget(id).getDeviceName();
    return permissions.listPendingDeviceNames().find((name) => name === deviceName);
  }

  const transport: UsbTransport = {
    isHostSupported: () => store.getState().isHostSupported,
    async listDevices() {
      if (!store.getState().isHostSupported) return [];
      return [...attachments].map((entry) => describeDevice(...entry));
    },
    subscribeToDeviceEvents: deviceEvents.addListener,
    async requestPermission(deviceName) {
      if (!attachments.has(deviceName)) return false;
      return permissions.requestPermission(deviceName, store.getState().permissionMode);
    },
    async getSerialNumber(deviceName) {
      return getPermittedAttachment(deviceName).serialNumber;
    },
    async openDevice(deviceName, selection) {
      return getPermittedAttachment(deviceName).openInterface(selection);
    },
  };

  store.subscribe(notifyChange);
  TARGET_IDS.map(getTarget)
    .filter((target) => target.getState().isPluggedIn)
    .forEach((target) => target.updateState({ isPluggedIn: true }));

  return {
    transport,
    getTarget,
    getState: store.getState,
    updateState: store.setState,
    attachTarget(id, changes = {}) {
      const target = getTarget(id);
      target.updateState({ ...changes, isPluggedIn: true });
      return target;
    },
    detachTarget: (id) => getTarget(id).updateState({ isPluggedIn: false }),
    isPermissionPending: (id) => findPendingDeviceName(id) !== undefined,
    answerPermissionRequest(id, isGranted) {
      const deviceName = findPendingDeviceName(id);
      if (!deviceName) throw new Error(`No permission request is pending for target ${id}`);
      permissions.answerRequest(deviceName, isGranted);
    },
    getPermissionRequestCount: permissions.getRequestCount,
    subscribeToChanges: changeEvents.addListener,
    getRevision: () => revision,
  };
}
