import { createStore, type StoreApi } from 'zustand/vanilla';

import { toOperationError, type OperationError } from '@/domain/failures/operationError';

export interface Step {
  /** Text for the user. */
  title: string;
  runStep: () => Promise<unknown>;
}

export interface StepRun {
  /** `cancelling` lasts until the step that is running has ended. */
  status: 'running' | 'cancelling' | 'finished';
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

  function getStatus(runId: string): StepRun['status'] {
    return runStore.getState()[runId]?.status ?? 'finished';
  }

  function updateRun(runId: string, fields: Partial<StepRun>): void {
    const run = runStore.getState()[runId];
    if (run) runStore.setState({ [runId]: { ...run, ...fields } });
  }

  return {
    runStore,
    async startRun(runId, steps) {
      if (getStatus(runId) !== 'finished') return;
      const titles = steps.map(({ title }) => title);
      let errors: StepRun['errors'] = [];
      runStore.setState({ [runId]: { status: 'running', titles, errors } });
      for (const { runStep } of steps) {
        if (getStatus(runId) === 'cancelling') break;
        errors = [...errors, await runStep().then(() => null, toOperationError)];
        updateRun(runId, { errors });
      }
      updateRun(runId, { status: 'finished' });
    },
    cancelRun(runId) {
      if (getStatus(runId) === 'running') updateRun(runId, { status: 'cancelling' });
    },
    clearRun: (runId) => runStore.setState({ [runId]: undefined }),
  };
}
