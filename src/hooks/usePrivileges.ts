import { useStore } from 'zustand';

import { canWriteSecureSettings, type PrivilegeState } from '@/domain/access/privilegeState';
import { useServices } from '@/providers/ServicesProvider';

export function usePrivileges(): PrivilegeState {
  return useStore(useServices().privilegeStore);
}

export function useIsElevated(): boolean {
  return useStore(useServices().privilegeStore, ({ channel }) => channel !== 'none');
}

export function useCanWriteSecureSettings(): boolean {
  return useStore(useServices().privilegeStore, canWriteSecureSettings);
}
