import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import { useServices } from '@/providers/ServicesProvider';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settingsStore } = useServices();
  return [useStore(settingsStore), settingsStore.setState];
}
