import { Mutex } from 'async-mutex';

import type { OtgDevice } from '@/domain/otg/otgDevice';
import type { UsbInterfaceMatch } from '@/domain/otg/usbInterface';
import type { UsbTransport } from '@/ports/usbTransport';
import { waitForTimer } from '@/protocols/eventLoop';
import { connectFastboot } from '@/protocols/fastboot/fastbootConnection';
import { ProtocolError } from '@/protocols/protocolError';

import type { AdbKeyService } from './adbKeyService';
import { openAdbLink, type DeviceLink } from './deviceLink';

/** Android fails the transfers of an unplugged device before it reports the detach. */
export const DETACH_EVENT_TIMEOUT_MS = 1_000;

interface SessionOptions {
  transport: UsbTransport;
  adbKeyService: AdbKeyService;
  deviceName: string;
  match: Exclude<UsbInterfaceMatch, { mode: 'unknown' }>;
  onSerialNumber: (serialNumber: string | null) => void;
  onChange: (changes: Partial<OtgDevice>) => void;
}

/** The connection to one attach of an ADB or fastboot device. */
export interface DeviceSession {
  /** Null unless the status is `ready`. */
  getLink(): DeviceLink | null;
  /** Ends the current attempt, waits for its interface to be released, and starts another. */
  startSession(): void;
  /** Releases the interface. No callback runs afterwards. */
  stopSession(): void;
}

function describeLink(link: DeviceLink): Partial<OtgDevice> {
  if (link.mode === 'fastboot') return {};
  const { model, state } = link.connection.banner;
  return { ...(model !== null && { model }), isOutsideAndroid: state !== 'device' };
}

export function createDeviceSession(options: SessionOptions): DeviceSession {
  const { transport, adbKeyService, deviceName, match } = options;
  const attemptLock = new Mutex();
  let abortController = new AbortController();
  let currentLink: DeviceLink | null = null;

  function reportChange(signal: AbortSignal, changes: Partial<OtgDevice>): void {
    if (!signal.aborted) options.onChange(changes);
  }

  async function reportFailure(signal: AbortSignal, error: unknown): Promise<void> {
    const isTransferFailure = error instanceof ProtocolError && error.kind === 'disconnected';
    if (isTransferFailure) await waitForTimer(DETACH_EVENT_TIMEOUT_MS);
    reportChange(signal, { status: 'failed', failureDetail: String(error) });
  }

  async function openLink(signal: AbortSignal): Promise<DeviceLink> {
    if (match.mode === 'fastboot') {
      const connection = connectFastboot(await transport.openDevice(deviceName, match.selection));
      return { mode: 'fastboot', connection };
    }
    const key = await adbKeyService.getKey();
    return openAdbLink(await transport.openDevice(deviceName, match.selection), {
      key,
      signal,
      onAuthorizationPending: () => reportChange(signal, { status: 'awaitingAuthorization' }),
    });
  }

  /** Settles once the interface is released. Rejects with the cause when a connection closes. */
  async function runAttempt(signal: AbortSignal): Promise<void> {
    const isGranted = await transport.requestPermission(deviceName);
    if (!isGranted) return reportChange(signal, { status: 'permissionDenied' });
    const serialNumber = await transport.getSerialNumber(deviceName);
    if (signal.aborted) return;
    options.onSerialNumber(serialNumber);
    reportChange(signal, { status: 'connecting' });

    const link = await openLink(signal);
    if (signal.aborted) return link.connection.closeConnection();
    currentLink = link;
    reportChange(signal, { status: 'ready', ...describeLink(link) });
    const closeCause = await link.connection.closed;
    currentLink = null;
    throw closeCause;
  }

  function stopSession(): void {
    abortController.abort();
    void currentLink?.connection.closeConnection();
    currentLink = null;
  }

  return {
    getLink: () => currentLink,
    stopSession,
    startSession() {
      stopSession();
      abortController = new AbortController();
      const { signal } = abortController;
      reportChange(signal, { status: 'requestingPermission', failureDetail: undefined });
      attemptLock
        .runExclusive(() => runAttempt(signal))
        .catch((error) => reportFailure(signal, error));
    },
  };
}
