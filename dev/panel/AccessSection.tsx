import type { ReactElement } from 'react';

import { ROOT_UID, SHELL_UID } from '../phone/phoneState';
import type { SimulatedAccess } from '../simulatedAccess';
import { PanelChoiceRow } from './PanelChoiceRow';
import { PanelSection } from './PanelSection';
import { PanelToggle } from './PanelToggle';

type ShizukuChoice = 'absent' | 'stopped' | number;

const SHIZUKU_OPTIONS = [
  { value: 'absent', label: 'Absent' },
  { value: 'stopped', label: 'Stopped' },
  { value: SHELL_UID, label: 'Running' },
  { value: ROOT_UID, label: 'As root' },
] as const;

const PERMISSION_OPTIONS = [
  { value: 'notGranted', label: 'Not granted' },
  { value: 'granted', label: 'Granted' },
  { value: 'deniedPermanently', label: 'Always denied' },
] as const;

const ROOT_OPTIONS = [
  { value: 'absent', label: 'Absent' },
  { value: 'prompt', label: 'Asks' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

export function AccessSection({ access }: { access: SimulatedAccess }): ReactElement {
  const { shizukuUid, shizukuPermission, rootPolicy } = access.state;

  function selectShizukuChoice(choice: ShizukuChoice): void {
    if (choice === 'absent') return access.uninstallShizuku();
    access.installShizuku();
    if (choice === 'stopped') access.stopShizuku();
    else access.startShizuku(choice);
  }

  return (
    <PanelSection title="Access">
      <PanelChoiceRow<ShizukuChoice>
        label="Shizuku"
        options={SHIZUKU_OPTIONS}
        value={shizukuUid ?? (access.isShizukuInstalled() ? 'stopped' : 'absent')}
        onChange={selectShizukuChoice}
      />
      <PanelChoiceRow
        label="Shizuku permission"
        options={PERMISSION_OPTIONS}
        value={shizukuPermission}
        onChange={access.setShizukuPermission}
      />
      <PanelChoiceRow
        label="Root"
        options={ROOT_OPTIONS}
        value={rootPolicy}
        onChange={access.setRootPolicy}
      />
      <PanelToggle
        label="Secure-settings grant"
        value={access.hasSecureSettingsGrant()}
        onChange={access.setSecureSettingsGrant}
      />
    </PanelSection>
  );
}
