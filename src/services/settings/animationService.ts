import { ANIMATION_SCALE_KEYS, type SettingAssignment } from '@/domain/settings/globalSettings';
import {
  animationScaleSchema,
  parseAnimationScale,
  type AnimationScales,
} from '@/domain/speed/animationScale';
import type { DeviceShell } from '@/ports/deviceShell';
import type { SnapshotStore } from '@/stores/snapshotStore';

import type { GlobalSettingsService } from './globalSettingsService';

export interface AnimationService {
  readScales(shell: DeviceShell): Promise<AnimationScales>;
  /** Resolves the assignments that undo the change. */
  applyScales(shell: DeviceShell, scales: Partial<AnimationScales>): Promise<SettingAssignment[]>;
}

export function createAnimationService(
  globalSettings: GlobalSettingsService,
  snapshotStore: SnapshotStore,
): AnimationService {
  /** Android stores `1.0`. Writing `1` for it would be listed as a change from 1× to 1×. */
  async function getSettingValue(
    shell: DeviceShell,
    key: string,
    scale: number,
  ): Promise<string | null> {
    const currentValue = await globalSettings.readSetting(shell, key);
    if (parseAnimationScale(currentValue) === scale) return currentValue;
    const originalValue = snapshotStore.findSnapshot({
      key,
      deviceSerial: shell.deviceSerial,
    })?.originalValue;
    return originalValue && parseAnimationScale(originalValue) === scale
      ? originalValue
      : String(scale);
  }

  return {
    async readScales(shell) {
      const entries = await Promise.all(
        ANIMATION_SCALE_KEYS.map(async (key) => [
          key,
          parseAnimationScale(await globalSettings.readSetting(shell, key)),
        ]),
      );
      return Object.fromEntries(entries);
    },
    async applyScales(shell, scales) {
      const assignments = Object.entries(scales).map(async ([key, scale]) => ({
        key,
        value: await getSettingValue(shell, key, animationScaleSchema.parse(scale)),
      }));
      return globalSettings.writeSettings(shell, await Promise.all(assignments));
    },
  };
}
