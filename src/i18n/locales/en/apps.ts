import type { PackageFailureReason } from '@/domain/failures/packageFailures';
import type { FailureText } from '@/i18n/failureText';

export const apps = {};

export const packageFailures: Record<PackageFailureReason, FailureText> = {
  criticalUnconfirmed: {
    cause: 'This app is critical, so it needs a confirmation of its own.',
    nextStep: 'Open it in Apps and read the warning first.',
  },
  disableSystemRefused: {
    cause: 'The phone’s maker does not allow disabling system apps.',
    nextStep: 'Uninstalling usually works, but it deletes the app’s data.',
  },
  packageBlocked: {
    cause: 'The phone or Sysdeck cannot work without this app.',
    nextStep: 'Leave it installed and enabled.',
  },
  packageDeleted: {
    cause: 'This app is no longer stored on the phone.',
    nextStep: 'Install it again from its store or from an APK.',
  },
  packageNotInstalled: {
    cause: 'This app is not installed.',
    nextStep: 'Restore or install it first.',
  },
  packageProtected: {
    cause: 'Android protects this app from being disabled.',
    nextStep: 'Ask the carrier or administrator that manages the phone.',
  },
  packageStateNeedsRoot: {
    cause: 'The system controls this app, and only root can switch it on or off.',
    nextStep: 'Use root, or try the phone’s own Settings.',
  },
  restoreUnavailable: {
    cause: 'Restore is not available on this Android version.',
    nextStep: 'A factory reset brings removed system apps back.',
  },
  uninstallDeviceAdmin: {
    cause: 'This app is a device administrator.',
    nextStep: 'Turn it off under “Device admin apps” in Settings, then try again.',
  },
  uninstallNeedsRoot: {
    cause: 'This Android version lets only root uninstall system apps.',
    nextStep: 'Disabling stops the app too, and keeps its data.',
  },
  uninstallRefused: {
    cause: 'Android refused to uninstall this app.',
    nextStep: 'It may be protected, pinned, or needed by another app, so try disabling it.',
  },
  uninstallRestricted: {
    cause: 'A work policy or parental control forbids uninstalling this app.',
    nextStep: 'Ask its administrator, or disable the app.',
  },
};
