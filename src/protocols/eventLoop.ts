/** A timer starts after this many bytes. The loop pauses if as many follow before it has fired. */
const THROTTLE_STEP_BYTES = 256 * 1024;

/** The fixed cost of a transfer, in bytes of decoding. It bounds a flood of tiny transfers. */
const TRANSFER_OVERHEAD_BYTES = 1024;

export interface ReadThrottle {
  /** Counts one transfer. Returns true when the read loop has to await `yieldTurn`. */
  recordTransfer(byteCount: number): boolean;
  yieldTurn(): Promise<void>;
}

export function waitForTimer(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Keeps a read loop whose data is always ready from starving timers and rendering. It counts bytes
 * instead of time because React Native stops timers in the background, where a slow command with
 * little output has to finish.
 */
export function createReadThrottle(): ReadThrottle {
  let stepByteCount = 0;
  let pendingTurn: Promise<void> | null = null;

  return {
    recordTransfer(byteCount) {
      stepByteCount += byteCount + TRANSFER_OVERHEAD_BYTES;
      if (stepByteCount < THROTTLE_STEP_BYTES) return false;
      stepByteCount = 0;
      if (pendingTurn) return true;
      pendingTurn = waitForTimer(0).then(() => {
        pendingTurn = null;
      });
      return false;
    },
    async yieldTurn() {
      await pendingTurn;
    },
  };
}
