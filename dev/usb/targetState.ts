export const TARGET_MODES = [
  'android',
  'recovery',
  'sideload',
  'bootloader',
  'fastbootd',
  'download',
] as const;

export type TargetMode = (typeof TARGET_MODES)[number];

export interface TargetState {
  isPluggedIn: boolean;
  mode: TargetMode;
  isUnlocked: boolean;
  /** A lock state change wipes the phone, which turns this off. */
  isUsbDebuggingEnabled: boolean;
  /** The base64 public keys that were accepted with "Always allow". */
  authorizedKeys: string[];
  isOemUnlockAllowed: boolean;
  /** Whether `sys.oem_unlock_allowed` exists. Android 16 removed it. */
  hasOemUnlockProperty: boolean;
  /** A custom ROM does not boot under a locked bootloader. */
  hasCustomRom: boolean;
  /** `auto` accepts each prompt after a delay, and `wait` leaves it open. */
  promptMode: 'auto' | 'wait';
  /** How long a blocking bootloader waits for a key press. */
  lockPromptTimeoutMs: number;
  fastbootSerial: 'same' | 'different' | 'missing';
  returnsFromReboot: boolean;
  /** Replaces the handling of a command with raw responses, such as `FAILreason`, or a detach. */
  scriptedFastbootReplies: Record<string, string[] | 'detach'>;
  /** The byte counts, used cyclically, at which ADB output is split. Empty means the maximum. */
  outputChunkSizes: number[];
  /** Whether packets of an earlier ADB session precede the reply to a CNXN. */
  hasStalePackets: boolean;
  /** `silent` lasts until it is cleared. The others affect the next reply and clear themselves. */
  fault: 'none' | 'silent' | 'malformedPacket' | 'oversizedPacket' | 'detachBeforeReply';
  /** The number of further reads and writes that complete before the target detaches. */
  detachAfterTransferCount: number | null;
}

export const DEFAULT_TARGET_STATE: TargetState = {
  isPluggedIn: false,
  mode: 'android',
  isUnlocked: false,
  isUsbDebuggingEnabled: true,
  authorizedKeys: [],
  isOemUnlockAllowed: true,
  hasOemUnlockProperty: true,
  hasCustomRom: false,
  promptMode: 'auto',
  lockPromptTimeoutMs: 5_000,
  fastbootSerial: 'same',
  returnsFromReboot: true,
  scriptedFastbootReplies: {},
  outputChunkSizes: [],
  hasStalePackets: false,
  fault: 'none',
  detachAfterTransferCount: null,
};
