import { z } from 'zod';

/** The value that a key had before Sysdeck first changed it. */
export const snapshotSchema = z.object({
  key: z.string(),
  /** Null when the key was unset. */
  originalValue: z.string().nullable(),
  savedAt: z.number(),
  /** Absent for this phone. */
  deviceSerial: z.string().optional(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotId = Pick<Snapshot, 'key' | 'deviceSerial'>;
