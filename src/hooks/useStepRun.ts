import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';
import type { Step, StepRun } from '@/services/changes/stepRunner';
import type { TargetDevice } from '@/services/targetDevice';

export interface StepRunControls {
  run: StepRun | undefined;
  startRun: (steps: Step[]) => Promise<void>;
  cancelRun: () => void;
  clearRun: () => void;
}

export function useStepRun({ shell }: TargetDevice, runName: 'undo' | 'repair'): StepRunControls {
  const { stepRunner } = useServices();
  const queryClient = useQueryClient();
  const runId = `${runName}/${shell.deviceSerial ?? ''}`;
  return {
    run: useStore(stepRunner.runStore, (runs) => runs[runId]),
    async startRun(steps) {
      await stepRunner.startRun(runId, steps);
      await queryClient.invalidateQueries();
    },
    cancelRun: () => stepRunner.cancelRun(runId),
    clearRun: () => stepRunner.clearRun(runId),
  };
}
