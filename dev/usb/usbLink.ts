import type { UsbConnection } from '@/ports/usbTransport';

import { createBulkInEndpoint } from './bulkInEndpoint';
import { MAX_PACKET_SIZE } from './profiles/usbIdentities';
import type { FunctionContext, UsbFunction } from './usbFunction';

/** The bulk endpoints of one attach, between the host's connection and the device's function. */
export interface UsbLink {
  isInterfaceClaimed(): boolean;
  claimInterface(): UsbConnection;
  /** Stops the function, as a shutdown does. The host can still read what it has sent. */
  haltFunction(): void;
  disconnectLink(): void;
}

interface UsbLinkOptions extends Pick<
  FunctionContext,
  'getState' | 'updateState' | 'recordViolation'
> {
  createFunction(context: FunctionContext): UsbFunction;
  unplugTarget(): void;
}

export function createUsbLink(options: UsbLinkOptions): UsbLink {
  const { getState, updateState, recordViolation, unplugTarget } = options;
  const inEndpoint = createBulkInEndpoint(MAX_PACKET_SIZE, recordViolation);
  let isConnected = true;
  let isHalted = false;
  let claimingConnection: UsbConnection | null = null;

  function isSilent(): boolean {
    return isHalted || getState().fault === 'silent';
  }

  const usbFunction = options.createFunction({
    getState,
    updateState,
    recordViolation,
    sendTransfer(bytes, onRead) {
      if (isSilent()) return;
      if (getState().fault === 'detachBeforeReply') {
        updateState({ fault: 'none' });
        unplugTarget();
        return;
      }
      inEndpoint.queueTransfer(bytes, onRead);
    },
    takePacketFault() {
      const { fault } = getState();
      if (fault !== 'malformedPacket' && fault !== 'oversizedPacket') return null;
      updateState({ fault: 'none' });
      return fault;
    },
  });

  /** Detaches in place of the transfer that exceeds `detachAfterTransferCount`. */
  function countTransfer(): void {
    const remainingCount = getState().detachAfterTransferCount;
    if (remainingCount === null) return;
    updateState({ detachAfterTransferCount: remainingCount > 0 ? remainingCount - 1 : null });
    if (remainingCount > 0) return;
    unplugTarget();
    throw new Error('The device is detached');
  }

  function createConnection(): UsbConnection {
    function assertUsable(): void {
      if (!isConnected) throw new Error('The device is detached');
      if (claimingConnection !== connection) throw new Error('The connection is closed');
    }

    let isWritePending = false;
    const connection: UsbConnection = {
      maxPacketSize: MAX_PACKET_SIZE,
      async readBulk(maxByteCount) {
        assertUsable();
        const bytes = await inEndpoint.readTransfer(maxByteCount);
        if (isConnected) countTransfer();
        return bytes;
      },
      async writeBulk(bytes) {
        assertUsable();
        if (isWritePending) {
          recordViolation('concurrentTransfers', 'writeBulk was called while a write was pending');
          throw new Error('Another write is pending');
        }
        countTransfer();
        if (!isSilent()) usbFunction.receiveTransfer(bytes);
        // The write stays pending for one microtask, which exposes a caller that does not await it.
        isWritePending = true;
        await Promise.resolve();
        isWritePending = false;
      },
      async closeConnection() {
        if (claimingConnection !== connection) return;
        claimingConnection = null;
        inEndpoint.cancelRead(new Error('The connection is closed'));
        usbFunction.discardPartialInput?.();
      },
    };
    return connection;
  }

  function haltFunction(): void {
    isHalted = true;
    usbFunction.stopFunction();
  }

  return {
    haltFunction,
    isInterfaceClaimed: () => claimingConnection !== null,
    claimInterface() {
      if (claimingConnection) throw new Error('The interface is claimed by another connection');
      claimingConnection = createConnection();
      return claimingConnection;
    },
    disconnectLink() {
      isConnected = false;
      haltFunction();
      inEndpoint.cancelRead(new Error('The device is detached'));
    },
  };
}
