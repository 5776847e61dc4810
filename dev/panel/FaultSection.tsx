import type { ReactElement } from 'react';

import { DEFAULT_STORAGE_CAPACITY_BYTES } from '../phone/initialState';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { MEBIBYTE } from '../samples/sampleFile';
import { PanelChoiceRow } from './PanelChoiceRow';
import { PanelSection } from './PanelSection';
import { PanelToggle } from './PanelToggle';
import { updatePhoneState } from './updatePhoneState';

/** The ordinary sample APK can be uploaded, but not installed as well. */
const LOW_STORAGE_CAPACITY_BYTES = 4 * MEBIBYTE;

const FAULT_OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'refuse', label: 'Refuse' },
  { value: 'hang', label: 'Hang' },
  { value: 'nonzeroExit', label: 'Exit 1' },
] as const;

const GRANT_OPTIONS = [
  { value: 'allowed', label: 'Work' },
  { value: 'blocked', label: 'Are blocked' },
  { value: 'ignored', label: 'Do nothing' },
] as const;

export function FaultSection({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { faultMode, behavior, doze, storageCapacityBytes } = phone.state;
  return (
    <PanelSection title="Faults">
      <PanelChoiceRow
        label="Commands"
        options={FAULT_OPTIONS}
        value={faultMode}
        onChange={(mode) => updatePhoneState(phone, { faultMode: mode })}
      />
      <PanelChoiceRow
        label="Permission grants"
        options={GRANT_OPTIONS}
        value={behavior.permissionGrant}
        onChange={(permissionGrant) =>
          updatePhoneState(phone, { behavior: { ...behavior, permissionGrant } })
        }
      />
      <PanelToggle
        label="Installs are restricted"
        value={!behavior.canInstallFromShell}
        onChange={(isRestricted) =>
          updatePhoneState(phone, { behavior: { ...behavior, canInstallFromShell: !isRestricted } })
        }
      />
      <PanelToggle
        label="Storage is almost full"
        value={storageCapacityBytes === LOW_STORAGE_CAPACITY_BYTES}
        onChange={(isLow) =>
          updatePhoneState(phone, {
            storageCapacityBytes: isLow
              ? LOW_STORAGE_CAPACITY_BYTES
              : DEFAULT_STORAGE_CAPACITY_BYTES,
          })
        }
      />
      <PanelToggle
        label="An alarm prevents Doze"
        value={doze.hasUpcomingAlarm}
        onChange={(hasUpcomingAlarm) =>
          updatePhoneState(phone, { doze: { ...doze, hasUpcomingAlarm } })
        }
      />
    </PanelSection>
  );
}
