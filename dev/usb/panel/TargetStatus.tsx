import type { ReactElement } from 'react';

import { PanelButton } from '../../panel/PanelButton';
import { PanelChoiceRow } from '../../panel/PanelChoiceRow';
import { PanelText } from '../../panel/PanelText';
import { PanelValueRow } from '../../panel/PanelValueRow';
import { TARGET_MODES, type TargetMode } from '../targetState';
import type { UsbTarget } from '../usbTarget';

const MODE_LABELS: Record<TargetMode, string> = {
  android: 'Android',
  recovery: 'Recovery',
  sideload: 'Sideload',
  bootloader: 'Bootloader',
  fastbootd: 'Fastbootd',
  download: 'Download',
};

export function TargetStatus({ target }: { target: UsbTarget }): ReactElement {
  const { isPluggedIn, mode } = target.getState();
  const lastViolation = target.violations.at(-1);
  const modeOptions = TARGET_MODES.filter((value) => target.profile.modes[value]).map((value) => ({
    value,
    label: MODE_LABELS[value],
  }));

  return (
    <>
      <PanelValueRow
        label="Connection"
        value={target.getDeviceName() ?? (isPluggedIn ? 'rebooting' : 'unplugged')}
      />
      <PanelButton
        label={isPluggedIn ? 'Detach' : 'Attach'}
        isPrimary={!isPluggedIn}
        onPress={() => target.updateState({ isPluggedIn: !isPluggedIn })}
      />
      {modeOptions.length > 1 && (
        <PanelChoiceRow
          label="Mode"
          options={modeOptions}
          value={mode}
          onChange={(value) => target.updateState({ mode: value })}
        />
      )}
      {lastViolation && (
        <PanelText color="textSecondary">
          Last protocol violation: {lastViolation.rule}, {lastViolation.detail}
        </PanelText>
      )}
    </>
  );
}
