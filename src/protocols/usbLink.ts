import type { UsbConnection } from '@/ports/usbTransport';

import { ProtocolError } from './protocolError';

export interface ConnectionLifecycle {
  /** Resolves with the cause of the close once the interface is released. Never rejects. */
  readonly closed: Promise<ProtocolError>;
  /** Ends pending operations as `disconnected` and releases the interface. Idempotent. */
  closeConnection(): Promise<void>;
}

/** The closed state of a `UsbConnection`, with the first error as its cause. */
export interface UsbLink extends ConnectionLifecycle {
  getCloseCause(): ProtocolError | null;
  /** Returns the cause of the close, which is an earlier error when the link was already closed. */
  closeWithError(error: unknown): ProtocolError;
  /** The listener runs synchronously, before the interface is released. */
  addCloseListener(listener: () => void): void;
}

export function createUsbLink(connection: UsbConnection): UsbLink {
  const closeListeners: (() => void)[] = [];
  let closeCause: ProtocolError | null = null;
  let resolveClosed: (cause: Promise<ProtocolError>) => void;
  const closed = new Promise<ProtocolError>((resolve) => {
    resolveClosed = resolve;
  });

  function closeWithError(error: unknown): ProtocolError {
    if (closeCause) return closeCause;
    const cause =
      error instanceof ProtocolError ? error : new ProtocolError('disconnected', String(error));
    closeCause = cause;
    closeListeners.forEach((listener) => listener());
    resolveClosed(connection.closeConnection().then(() => cause));
    return cause;
  }

  return {
    closed,
    closeWithError,
    getCloseCause: () => closeCause,
    addCloseListener(listener) {
      closeListeners.push(listener);
    },
    async closeConnection() {
      closeWithError(new ProtocolError('closed', 'the host closed the connection'));
      await closed;
    },
  };
}
