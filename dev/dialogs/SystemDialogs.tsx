import { useState, type ReactElement } from 'react';

import type { Simulator } from '../createSimulator';
import { useSimulatorUpdates } from '../useSimulatorUpdates';
import { FilePickerDialog } from './FilePickerDialog';
import { PromptDialog } from './PromptDialog';
import { RebootOverlay } from './RebootOverlay';
import { SystemScreenDialog } from './SystemScreenDialog';

interface SystemDialogsProps {
  simulator: Simulator;
  onRestartApp(): void;
}

/** Everything that Android or another app would draw over Sysdeck. */
export function SystemDialogs({ simulator, onRestartApp }: SystemDialogsProps): ReactElement {
  useSimulatorUpdates(simulator);
  const { phone, access, files, openedScreens } = simulator;
  const [closedScreenCount, setClosedScreenCount] = useState(0);
  const openScreen = openedScreens.slice(closedScreenCount).at(-1);

  return (
    <>
      <PromptDialog
        prompt={access.shizukuPrompt}
        icon="cat"
        title="Allow Sysdeck to access Shizuku?"
        answers={[
          { label: 'Allow all the time', value: 'granted' },
          { label: 'Deny', value: 'notGranted' },
          { label: 'Deny and don’t ask again', value: 'deniedPermanently' },
        ]}
      />
      <PromptDialog
        prompt={access.rootPrompt}
        icon="pound"
        title="Superuser request"
        answers={[
          { label: 'Grant', value: 'granted' },
          { label: 'Deny', value: 'denied' },
        ]}
      />
      <PromptDialog
        prompt={files.savePrompt}
        icon="content-save-outline"
        title="Save to Downloads"
        answers={[
          { label: 'Save', value: true },
          { label: 'Cancel', value: false },
        ]}
      />
      <FilePickerDialog files={files} />
      {openScreen && (
        <SystemScreenDialog
          simulator={simulator}
          screen={openScreen}
          onClose={() => setClosedScreenCount(openedScreens.length)}
        />
      )}
      <RebootOverlay phone={phone} onRestartApp={onRestartApp} />
    </>
  );
}
