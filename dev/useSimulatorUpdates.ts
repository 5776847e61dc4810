import { useEffect, useReducer } from 'react';

import type { Simulator } from './createSimulator';

/** The simulator's state is mutable, so a component that reads it renders again on each change. */
export function useSimulatorUpdates(simulator: Simulator): void {
  const [, incrementRevision] = useReducer((revision: number) => revision + 1, 0);
  useEffect(() => simulator.subscribeToChanges(incrementRevision), [simulator]);
}
