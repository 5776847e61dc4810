import type { ViolationRecorder } from './protocolViolation';
import type { TargetState } from './targetState';

/** The device-side program behind one USB interface. It lives for one attach. */
export interface UsbFunction {
  /** `bytes` belongs to the host and is valid only during the call. */
  receiveTransfer(bytes: Uint8Array): void;
  /** Called when the host releases the interface, possibly in the middle of a packet. */
  discardPartialInput?(): void;
  stopFunction(): void;
}

/** What a `UsbFunction` can do with its target. */
export interface FunctionContext {
  getState(): TargetState;
  updateState(changes: Partial<TargetState>): void;
  recordViolation: ViolationRecorder;
  /** Queues one IN transfer. `onRead` runs once the host has read all of it. */
  sendTransfer(bytes: Uint8Array, onRead?: () => void): void;
  /** Returns the pending packet fault, and clears it. */
  takePacketFault(): 'malformedPacket' | 'oversizedPacket' | null;
}
