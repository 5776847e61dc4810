import type { ReactElement } from 'react';

import type { InstallFlow } from '@/hooks/useInstallFlow';

import { InstallConfirmSheet } from './InstallConfirmSheet';
import { InstallProgressSheet } from './InstallProgressSheet';

/** Shows the current step of `useInstallFlow`. */
export function InstallSheets({ flow }: { flow: InstallFlow }): ReactElement | null {
  const { device, step, confirmInstall, cancelInstall } = flow;
  if (step === null) return null;
  return step.phase === 'confirming' ? (
    <InstallConfirmSheet
      device={device}
      plan={step.plan}
      onConfirm={confirmInstall}
      onCancel={cancelInstall}
    />
  ) : (
    <InstallProgressSheet device={device} step={step} onCancel={cancelInstall} />
  );
}
