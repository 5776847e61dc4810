import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { PanelChoiceRow } from '../panel/PanelChoiceRow';
import { PanelSection } from '../panel/PanelSection';
import { PanelToggle } from '../panel/PanelToggle';
import { TargetFaults } from './panel/TargetFaults';
import { TargetPrompts } from './panel/TargetPrompts';
import { TargetStatus } from './panel/TargetStatus';
import { TargetSwitches } from './panel/TargetSwitches';
import { TARGET_IDS, TARGET_PROFILES, type TargetId } from './profiles/targetProfiles';
import type { UsbBus } from './usbBus';

const PERMISSION_OPTIONS = [
  { value: 'grant', label: 'Grant' },
  { value: 'deny', label: 'Deny' },
  { value: 'wait', label: 'Ask' },
] as const;

export function UsbPanelSection({ bus }: { bus: UsbBus }): ReactElement {
  useSyncExternalStore(bus.subscribeToChanges, bus.getRevision);
  const isPluggedIn = (id: TargetId): boolean => bus.getTarget(id).getState().isPluggedIn;
  const [selectedId, setSelectedId] = useState(() => TARGET_IDS.find(isPluggedIn) ?? 'pixel');
  const { isHostSupported, permissionMode } = bus.getState();
  const target = bus.getTarget(selectedId);
  const targetOptions = TARGET_IDS.map((id) => ({
    value: id,
    label: `${isPluggedIn(id) ? '● ' : ''}${TARGET_PROFILES[id].label}`,
  }));

  return (
    <>
      {TARGET_IDS.map((id) => (
        <TargetPrompts key={id} bus={bus} targetId={id} />
      ))}
      <PanelSection title="USB target">
        <PanelChoiceRow
          label="Device (● is plugged in)"
          options={targetOptions}
          value={selectedId}
          onChange={setSelectedId}
        />
        <TargetStatus target={target} />
      </PanelSection>
      {target.profile.phone && (
        <>
          <TargetSwitches target={target} />
          <TargetFaults target={target} />
        </>
      )}
      <PanelSection title="USB host">
        <PanelToggle
          label="USB host support"
          value={isHostSupported}
          onChange={(value) => bus.updateState({ isHostSupported: value })}
        />
        <PanelChoiceRow
          label="USB permission"
          options={PERMISSION_OPTIONS}
          value={permissionMode}
          onChange={(value) => bus.updateState({ permissionMode: value })}
        />
      </PanelSection>
    </>
  );
}
