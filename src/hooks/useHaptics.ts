import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { useCallback } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** These three constants exist on every supported Android version, and need no permission. */
const HAPTIC_EFFECTS = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Context_Click,
  failure: AndroidHaptics.Long_Press,
};

export function useHaptics(): (effect: keyof typeof HAPTIC_EFFECTS) => void {
  const { settingsStore } = useServices();
  return useCallback(
    (effect) => {
      if (settingsStore.getState().haptics) void performAndroidHapticsAsync(HAPTIC_EFFECTS[effect]);
    },
    [settingsStore],
  );
}
