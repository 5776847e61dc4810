import { getOverrides, type DisplayState } from './displayState';
import { formatSize } from './wmOutput';

export const DISPLAY_SNAPSHOT_KEYS = ['size', 'density'] as const;
export type DisplaySnapshotKey = (typeof DISPLAY_SNAPSHOT_KEYS)[number];

/** The override as `Snapshot.originalValue` stores it. */
export function getDisplaySnapshotValue(
  state: DisplayState,
  key: DisplaySnapshotKey,
): string | null {
  const { size, density } = getOverrides(state);
  if (key === 'size') return size && formatSize(size);
  return density === null ? null : String(density);
}
