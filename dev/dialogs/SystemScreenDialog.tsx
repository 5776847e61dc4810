import type { ReactElement } from 'react';

import type { Simulator } from '../createSimulator';
import { PanelButton } from '../panel/PanelButton';
import { PanelToggle } from '../panel/PanelToggle';
import { PanelValueRow } from '../panel/PanelValueRow';
import { updatePhoneState } from '../panel/updatePhoneState';
import type { SystemScreen } from '../ports/simulatedSystemLauncher';
import { SystemDialog } from './SystemDialog';

interface SystemScreenDialogProps {
  simulator: Simulator;
  screen: SystemScreen;
  onClose(): void;
}

export function SystemScreenDialog({
  simulator: { phone, access },
  screen,
  onClose,
}: SystemScreenDialogProps): ReactElement {
  const buttons = <PanelButton label="Back to Sysdeck" isPrimary onPress={onClose} />;
  const { behavior, packages } = phone.state;

  switch (screen.kind) {
    case 'shizuku':
      return (
        <SystemDialog icon="cat" title="Shizuku" buttons={buttons}>
          <PanelToggle
            label="Service is running"
            value={access.state.shizukuUid !== null}
            onChange={(isRunning) => (isRunning ? access.startShizuku() : access.stopShizuku())}
          />
          <PanelToggle
            label="Sysdeck is authorized"
            value={access.state.shizukuPermission === 'granted'}
            onChange={(isGranted) =>
              access.setShizukuPermission(isGranted ? 'granted' : 'notGranted')
            }
          />
        </SystemDialog>
      );
    case 'developerOptions':
      return (
        <SystemDialog icon="code-braces" title="Developer options" buttons={buttons}>
          <PanelToggle
            label="USB debugging (Security settings)"
            value={behavior.permissionGrant === 'allowed'}
            onChange={(isAllowed) =>
              updatePhoneState(phone, {
                behavior: { ...behavior, permissionGrant: isAllowed ? 'allowed' : 'blocked' },
              })
            }
          />
          <PanelToggle
            label="Install via USB"
            value={behavior.canInstallFromShell}
            onChange={(canInstallFromShell) =>
              updatePhoneState(phone, { behavior: { ...behavior, canInstallFromShell } })
            }
          />
        </SystemDialog>
      );
    case 'appInfo': {
      const app = packages[screen.packageName];
      return (
        <SystemDialog
          icon="information-outline"
          title="App info"
          message={app?.label}
          buttons={buttons}
        >
          <PanelValueRow label="Package" value={screen.packageName} />
          <PanelValueRow label="Version" value={app?.versionName ?? 'not installed'} />
        </SystemDialog>
      );
    }
  }
}
