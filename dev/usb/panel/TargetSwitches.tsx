import type { ReactElement } from 'react';

import { PanelButton } from '../../panel/PanelButton';
import { PanelChoiceRow } from '../../panel/PanelChoiceRow';
import { PanelSection } from '../../panel/PanelSection';
import { PanelToggle } from '../../panel/PanelToggle';
import { breakPhone } from '../targetPhone';
import type { UsbTarget } from '../usbTarget';

const PROMPT_OPTIONS = [
  { value: 'auto', label: 'Answer themselves' },
  { value: 'wait', label: 'Wait for me' },
] as const;

const SWITCHES = [
  { field: 'isUsbDebuggingEnabled', label: 'USB debugging' },
  { field: 'isOemUnlockAllowed', label: 'OEM unlocking allowed' },
  { field: 'hasOemUnlockProperty', label: 'Has sys.oem_unlock_allowed' },
  { field: 'isUnlocked', label: 'Bootloader unlocked' },
  { field: 'hasCustomRom', label: 'Custom ROM' },
] as const;

export function TargetSwitches({ target }: { target: UsbTarget }): ReactElement {
  const state = target.getState();

  return (
    <PanelSection title="Target settings">
      <PanelChoiceRow
        label="Prompts on the target"
        options={PROMPT_OPTIONS}
        value={state.promptMode}
        onChange={(promptMode) => target.updateState({ promptMode })}
      />
      {SWITCHES.map(({ field, label }) => (
        <PanelToggle
          key={field}
          label={label}
          value={state[field]}
          onChange={(value) => target.updateState({ [field]: value })}
        />
      ))}
      <PanelButton
        label="Revoke debugging authorizations"
        isDisabled={state.authorizedKeys.length === 0}
        onPress={() => target.updateState({ authorizedKeys: [] })}
      />
      <PanelButton label="Break this phone" onPress={() => breakPhone(target.getPhone())} />
    </PanelSection>
  );
}
