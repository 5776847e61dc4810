import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import type { ManagedApp } from '@/domain/packages/managedApp';
import { useFeedbackStore } from '@/providers/FeedbackProvider';

import { useHaptics } from './useHaptics';

interface PackageSelection {
  selectedNames: ReadonlySet<string>;
  togglePackage: (packageName: string) => void;
  replaceSelection: (packageNames: string[]) => void;
}

export function usePackageSelection(): PackageSelection {
  const playHaptic = useHaptics();
  const [selectedNames, setSelectedNames] = useState<ReadonlySet<string>>(new Set());

  const togglePackage = useCallback(
    (packageName: string) => {
      playHaptic('selection');
      setSelectedNames((names) => {
        const nextNames = new Set(names);
        if (!nextNames.delete(packageName)) nextNames.add(packageName);
        return nextNames;
      });
    },
    [playHaptic],
  );
  const replaceSelection = useCallback(
    (packageNames: string[]) => setSelectedNames(new Set(packageNames)),
    [],
  );

  return { selectedNames, togglePackage, replaceSelection };
}

/** The selection of a screen. The back button clears it before it leaves the screen. */
export function useScreenSelection(
  apps: ManagedApp[] = [],
): PackageSelection & { selectedApps: ManagedApp[] } {
  const selection = usePackageSelection();
  const { selectedNames, replaceSelection } = selection;
  const selectedApps = apps.filter((app) => selectedNames.has(app.package));
  const hasOverlay = useStore(useFeedbackStore(), ({ overlayIds }) => overlayIds.length > 0);
  const handlesBackPress = useIsFocused() && selectedApps.length > 0 && !hasOverlay;

  useEffect(() => {
    if (!handlesBackPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      replaceSelection([]);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackPress, replaceSelection]);

  return { ...selection, selectedApps };
}
