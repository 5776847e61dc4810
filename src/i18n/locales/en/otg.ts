import type { OtgFailureReason } from '@/domain/failures/otgFailures';
import type { FailureText } from '@/i18n/failureText';

export const otg = {
  title: 'OTG devices',
  refresh: 'Look for devices',
  noHost: 'This phone cannot act as a USB host.',
  noHostHint: 'Everything else in Sysdeck works without it.',
  attached: 'Attached',
  seenEarlier: 'Seen earlier',
  lastSeen: 'Last seen: {{time}}',
  forget: 'Forget {{name}}',
  forgotten: '{{name}} removed from the list',
  unnamedDevice: 'USB device',
  noSerial:
    'This device has no serial number of its own, so Sysdeck will not recognize it after a replug.',
  modes: { adb: 'ADB', fastboot: 'Fastboot', unknown: 'Unknown' },
  authStates: { authorized: 'Authorized', unauthorized: 'Unauthorized', offline: 'Offline' },
  card: {
    title: 'OTG',
    noHost: 'No USB host',
    noDevice: 'No device attached',
    deviceCount_one: '{{count}} device attached',
    deviceCount_other: '{{count}} devices attached',
  },
  empty: {
    title: 'No device attached',
    message: 'Connect a second phone with an OTG cable to run commands or change its bootloader.',
    debugging: 'Turn on USB debugging',
    debuggingHint: 'On the other phone, in Developer options',
    host: 'Make this phone the host',
    hostHint: 'USB notification, “USB controlled by”',
    prompt: 'Accept its prompt',
    promptHint: 'Tick “Always allow”',
    cableRoles:
      'With a USB-C to USB-C cable, either phone can become the host. If nothing appears, plug an OTG adapter into this phone and use a USB-A to USB-C cable.',
  },
  unknownAdvice: {
    generic:
      'This device offers neither ADB nor fastboot. If it is a phone, turn on USB debugging in its Developer options.',
    samsung:
      'Turn on USB debugging in its Developer options. If it is already on, turn off Auto Blocker in Security and privacy, which blocks commands by USB cable.',
    samsungDownload:
      'This Samsung phone is in Download mode, which has neither ADB nor fastboot. To leave it, hold the power and volume-down keys.',
  },
  openDevices: 'Open OTG devices',
  openConsole: 'Open console',
  openFastbootPanel: 'Open Fastboot Panel',
  needsDebugging: 'This needs USB debugging on and authorized on the other phone.',
  problems: {
    offline: {
      title: 'Not connected',
      message:
        'The other phone is unplugged or restarting. It reconnects by itself when it is back.',
    },
    unlisted: {
      title: 'Not connected',
      message: 'Connect the other phone, then open it again from the OTG tab.',
    },
    requestingPermission: {
      title: 'Waiting for USB permission',
      message: 'Allow Sysdeck to access the attached device in the dialog on this phone.',
    },
    permissionDenied: {
      title: 'USB permission denied',
      message: 'Sysdeck may not access the attached device. Tap Retry, then allow it.',
    },
    connecting: { title: 'Connecting', message: 'Connecting to the other phone…' },
    awaitingAuthorization: {
      title: 'Not authorized yet',
      message:
        'Unlock the other phone, tick “Always allow” and accept “Allow USB debugging?”. If you see no prompt there, tap Retry.',
    },
    failed: {
      title: 'Connection failed',
      message: 'The other phone stopped answering correctly. Tap Retry, or replug the cable.',
    },
    unsupported: {
      title: 'No ADB or fastboot',
      message: 'This device offers neither ADB nor fastboot.',
    },
    inFastboot: {
      title: 'In fastboot mode',
      message: 'The other phone is in fastboot mode, which has no shell.',
    },
    inAdb: {
      title: 'Not in fastboot mode',
      message: 'The other phone has left fastboot mode and is connected over ADB.',
    },
    outsideAndroid: {
      title: 'Android is not running',
      message:
        'The other phone is in recovery, where most commands do not work. Restart it into System.',
    },
  },
  tools: {
    title: 'Tools',
    apps: 'Apps',
    appsHint: 'Disable, restore and install',
    repair: 'Repair',
    repairHint: 'Reset display and DNS, restore system apps',
    changes: 'Changes',
    changesHint: 'Undo what Sysdeck changed there',
    wizard: 'Bootloader Wizard',
    wizardHint: 'Lock or unlock the bootloader',
  },
  reboot: {
    title: 'Reboot {{name}}',
    noFastbootd: '{{name}} has no fastbootd, so it will open the bootloader.',
    started: '{{name}} is restarting',
  },
  fastboot: {
    title: 'Fastboot Panel',
    lockStates: {
      locked: 'Bootloader locked',
      unlocked: 'Bootloader unlocked',
      unknown: 'Lock state unknown',
    },
    inBootloader: 'Running in the bootloader',
    inFastbootd: 'Running in fastbootd (userspace fastboot)',
    product: 'Product',
    slot: 'Current slot',
    noSlot: 'Not reported',
    reboot: 'Reboot',
    rebootBootloader: 'Reboot bootloader',
    startWizard: 'Start Wizard',
  },
};

export const otgFailures: Record<OtgFailureReason, FailureText> = {
  adbServiceRefused: {
    cause: 'The other phone does not accept this in its current mode.',
    nextStep: 'Recovery usually has no shell, so start Android on it and try again.',
  },
  resultUnconfirmed: {
    cause: 'Sysdeck could not confirm whether the lock state changed.',
    nextStep: 'Start the other phone in its bootloader, whose screen shows the state.',
  },
  targetUnauthorized: {
    cause: 'The other phone has not allowed this connection.',
    nextStep: 'Open the OTG tab, tap Retry and accept the prompts.',
  },
  targetWrongMode: {
    cause: 'The other phone is in a different mode now.',
    nextStep: 'Open it again from the OTG tab.',
  },
};
