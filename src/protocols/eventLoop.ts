const MAX_BYTES_PER_TURN = 256 * 1024;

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
  let bytesInTurn = 0;
  let nextTurn: Promise<void> | null = null;

  return {
    recordTransfer(byteCount) {
      bytesInTurn += byteCount + TRANSFER_OVERHEAD_BYTES;
      if (bytesInTurn < MAX_BYTES_PER_TURN / 2) return false;
      // The timer starts early, so a loop that waits for the device anyway never pauses for it.
      nextTurn ??= waitForTimer(0).then(() => {
        bytesInTurn = 0;
        nextTurn = null;
      });
      return bytesInTurn >= MAX_BYTES_PER_TURN;
    },
    async yieldTurn() {
      await nextTurn;
    },
  };
}
