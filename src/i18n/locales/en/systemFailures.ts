import type { SystemFailureReason } from '@/domain/failures/systemFailures';
import type { FailureText } from '@/i18n/failureText';

export const systemFailures: Record<SystemFailureReason, FailureText> = {
  cancelled: { cause: 'You stopped this command.', nextStep: 'Run it again if you still need it.' },
  channelLost: {
    cause: 'Shizuku or root access was lost before the command finished.',
    nextStep: 'Set up access, then try again.',
  },
  commandFailed: {
    cause: 'The command ended with an error.',
    nextStep: 'Check its output, then try again.',
  },
  displayChangePending: {
    cause: 'A display change is waiting for your answer.',
    nextStep: 'Keep or revert it first.',
  },
  displayNotKept: {
    cause: 'The display went back, because the change was not kept.',
    nextStep: 'Undo it again, then tap Keep.',
  },
  dozeBlocked: {
    cause: 'Android stopped before reaching deep sleep.',
    nextStep: 'An alarm that rings soon prevents it, so try again afterwards.',
  },
  dozeDisabled: {
    cause: 'Doze is switched off on this phone.',
    nextStep: 'Use the phone’s own battery saver instead.',
  },
  interrupted: {
    cause: 'Sysdeck closed before this command finished.',
    nextStep: 'Check the current value before you run it again.',
  },
  keepTooLate: {
    cause: 'The time ran out, and the display is going back.',
    nextStep: 'Apply the change again to keep it.',
  },
  launchFailed: {
    cause: 'Android could not open that screen.',
    nextStep: 'Open it from the launcher or from Settings.',
  },
  noEffect: {
    cause: 'The phone reported success, but nothing changed.',
    nextStep:
      'Its maker or an administrator may block this change, so try the phone’s own Settings.',
  },
  noElevatedAccess: {
    cause: 'This needs Shizuku or root.',
    nextStep: 'Set up access, then try again.',
  },
  permissionDenied: {
    cause: 'Android refused this command.',
    nextStep: 'It may need root, or an administrator may have blocked it.',
  },
  rootUnavailable: {
    cause: 'This phone is not rooted, or root was denied.',
    nextStep: 'Allow Sysdeck in your root manager, or use Shizuku.',
  },
  safeModeNeedsRoot: {
    cause: 'Only root can start safe mode, so the phone did not restart.',
    nextStep: 'Open the power menu, touch and hold “Power off”, then confirm safe mode.',
  },
  secureSettingsUnavailable: {
    cause: 'Sysdeck is not allowed to change this setting yet.',
    nextStep: 'Grant secure-settings access or start Shizuku.',
  },
  targetDisconnected: {
    cause: 'The other phone is not connected.',
    nextStep: 'Check the cable, then try again.',
  },
  timeout: {
    cause: 'The command did not finish within 30 seconds.',
    nextStep: 'Check the current value, then try again.',
  },
  unexpectedError: {
    cause: 'Something went wrong inside Sysdeck.',
    nextStep: 'Try again, and restart the app if it happens again.',
  },
  unexpectedOutput: {
    cause: 'The phone answered in a form that Sysdeck does not know.',
    nextStep: 'Check its output, then try again.',
  },
  unsupportedCommand: {
    cause: 'This Android version does not have that command.',
    nextStep: 'Check the spelling, or use the phone’s own Settings.',
  },
  vendorRestriction: {
    cause: 'The phone’s maker blocks this until you change a developer option.',
    nextStep:
      'Look for “USB debugging (Security settings)” or “Disable permission monitoring”, and turn it on.',
  },
};
