import { isAwaitingPermission } from '@/domain/otg/connectionProblem';
import type { OtgDevice } from '@/domain/otg/otgDevice';

import type { WizardEvent } from './wizardEvent';
import { isResumable, type WizardSession } from './wizardSession';

function isUnidentified(device: OtgDevice): boolean {
  return !device.hasRealSerial && isAwaitingPermission(device);
}

function listArrivals(session: WizardSession, devices: OtgDevice[]): OtgDevice[] {
  const { rebootRequestedAt = Infinity } = session;
  return devices.filter(
    ({ mode, attachment }) =>
      mode === 'fastboot' && attachment !== null && attachment.attachedAt > rebootRequestedAt,
  );
}

/** The device that entered fastboot since the reboot and is, or may be, the session's. */
export function findFastbootCandidate(
  session: WizardSession,
  devices: OtgDevice[],
): OtgDevice | undefined {
  const arrivals = listArrivals(session, devices);
  return (
    arrivals.find(({ serial }) => serial === session.deviceSerial) ?? arrivals.find(isUnidentified)
  );
}

/** What the bus means for step 3. A device with a wizard of its own is not offered as another. */
export function describeFastbootAttach(
  session: WizardSession,
  devices: OtgDevice[],
  sessions: WizardSession[],
): WizardEvent {
  const attachment = findFastbootCandidate(session, devices)?.attachment;
  if (attachment) return { type: 'fastbootAttached', attachedAt: attachment.attachedAt };
  const busySerials = sessions.filter(isResumable).map(({ deviceSerial }) => deviceSerial);
  const otherDevice = listArrivals(session, devices).find(
    ({ serial }) => !busySerials.includes(serial),
  );
  return { type: 'fastbootUnmatched', otherDeviceSerial: otherDevice?.serial };
}
