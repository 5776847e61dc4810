import { ANIMATION_SCALE_KEYS, type SettingAssignment } from '@/domain/settings/globalSettings';
import {
  animationScaleSchema,
  parseAnimationScale,
  type AnimationScales,
} from '@/domain/speed/animationScale';
import type { DeviceShell } from '@/ports/deviceShell';

import type { GlobalSettingsService } from './globalSettingsService';

export interface AnimationService {
  readScales(shell: DeviceShell): Promise<AnimationScales>;
  /** Resolves the assignments that undo the change. */
  applyScales(shell: DeviceShell, scales: Partial<AnimationScales>): Promise<SettingAssignment[]>;
}

export function createAnimationService(globalSettings: GlobalSettingsService): AnimationService {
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
      const assignments = Object.entries(scales).map(([key, scale]) => ({
        key,
        value: String(animationScaleSchema.parse(scale)),
      }));
      return globalSettings.writeSettings(shell, assignments);
    },
  };
}
