import { createStore, type StoreApi } from 'zustand/vanilla';

import { toOperationError, type OperationError } from '@/domain/failures/operationError';

export interface Step {
  /** Text for the user. */
  title: string;
  runStep: () => Promise<unknown>;
}

export interface StepRun {
  isRunning: boolean;
  titles: string[];
  /** One entry per step that has ended, in order. Null means success. */
  errors: (OperationError | null)[];
}

/** Runs "Undo all" and Repair. A run outlives its screen, which a detach or a remount closes. */
export interface StepRunner {
  runStore: StoreApi<Partial<Record<string, StepRun>>>;
  /** Runs the steps in order. A failure does not stop the rest. Ignored while `runId` runs. */
  startRun(runId: string, steps: Step[]): Promise<void>;
  /** The step that is running completes. */
  cancelRun(runId: string): void;
  clearRun(runId: string): void;
}

export function createStepRunner(): StepRunner {
  const runStore: StepRunner['runStore'] = createStore(() => ({}));
  const cancelledRunIds = new Set<string>();

  return {
    runStore,
    async startRun(runId, steps) {
      if (runStore.getState()[runId]?.isRunning) return;
      let run: StepRun = { isRunning: true, titles: steps.map(({ title }) => title), errors: [] };
      cancelledRunIds.delete(runId);
      for (const { runStep } of steps) {
        if (cancelledRunIds.has(runId)) break;
        runStore.setState({ [runId]: run });
        const error = await runStep().then(() => null, toOperationError);
        run = { ...run, errors: [...run.errors, error] };
      }
      runStore.setState({ [runId]: { ...run, isRunning: false } });
    },
    cancelRun: (runId) => void cancelledRunIds.add(runId),
    clearRun: (runId) => runStore.setState({ [runId]: undefined }),
  };
}
