import type { ReactElement } from 'react';

import { PanelChoiceRow } from '../../panel/PanelChoiceRow';
import { PanelSection } from '../../panel/PanelSection';
import { PanelToggle } from '../../panel/PanelToggle';
import type { TargetState } from '../targetState';
import type { UsbTarget } from '../usbTarget';

const SPLIT_CHUNK_SIZES = [1, 7, 64, 509];

const FAULT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'silent', label: 'Silent' },
  { value: 'malformedPacket', label: 'Malformed packet' },
  { value: 'oversizedPacket', label: 'Oversized packet' },
  { value: 'detachBeforeReply', label: 'Detach before reply' },
] as const;

const SERIAL_OPTIONS = [
  { value: 'same', label: 'Same' },
  { value: 'different', label: 'Different' },
  { value: 'missing', label: 'Missing' },
] as const;

const UNLOCK_REPLY_OPTIONS: { value: TargetState['scriptedFastbootReplies']; label: string }[] = [
  { value: {}, label: 'Normal' },
  { value: { 'flashing unlock': ['FAILToken Verify Failed'] }, label: 'Needs vendor token' },
  { value: { 'flashing unlock': 'detach' }, label: 'Unplug' },
];

export function TargetFaults({ target }: { target: UsbTarget }): ReactElement {
  const state = target.getState();
  // Stored state is equal to an option's value, but not identical to it.
  const unlockReply = UNLOCK_REPLY_OPTIONS.find(
    ({ value }) => JSON.stringify(value) === JSON.stringify(state.scriptedFastbootReplies),
  );

  return (
    <PanelSection title="Target faults">
      <PanelChoiceRow
        label="USB fault"
        options={FAULT_OPTIONS}
        value={state.fault}
        onChange={(fault) => target.updateState({ fault })}
      />
      {target.profile.modes.bootloader && (
        <>
          <PanelChoiceRow
            label="Reply to flashing unlock"
            options={UNLOCK_REPLY_OPTIONS}
            value={unlockReply?.value ?? state.scriptedFastbootReplies}
            onChange={(scriptedFastbootReplies) => target.updateState({ scriptedFastbootReplies })}
          />
          <PanelChoiceRow
            label="Serial in fastboot, from the next attach"
            options={SERIAL_OPTIONS}
            value={state.fastbootSerial}
            onChange={(fastbootSerial) => target.updateState({ fastbootSerial })}
          />
        </>
      )}
      <PanelToggle
        label="Never returns from a reboot"
        value={!state.returnsFromReboot}
        onChange={(value) => target.updateState({ returnsFromReboot: !value })}
      />
      <PanelToggle
        label="Stale packets on connect"
        value={state.hasStalePackets}
        onChange={(hasStalePackets) => target.updateState({ hasStalePackets })}
      />
      <PanelToggle
        label="Output in small packets"
        value={state.outputChunkSizes.length > 0}
        onChange={(value) =>
          target.updateState({ outputChunkSizes: value ? SPLIT_CHUNK_SIZES : [] })
        }
      />
    </PanelSection>
  );
}
