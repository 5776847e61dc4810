import type { LockBlocker } from '@/domain/wizard/availableActions';
import type { WizardMessage } from '@/domain/wizard/wizardSession';

/** A `_lock` key replaces its base key while the action is Lock. */
const messages = {
  wipeWarning: {
    title: 'This erases {{device}}',
    body: 'Locking or unlocking a bootloader deletes every app, account, photo and file on that phone.',
  },
  checking: {
    title: 'Checking {{device}}',
    body: 'Reading its lock state and whether unlocking is allowed.',
  },
  waitingForDevice: {
    title: 'Connect {{device}}',
    body: 'Plug it in, allow USB access, and accept its prompt if it shows one. The wizard continues by itself.',
  },
  checkFailed: {
    title: 'Could not check {{device}}',
    body: 'It has to be running Android or its bootloader. Check the cable, then try again.',
  },
  readyToReboot: {
    title: 'Restart into the bootloader',
    body: '{{device}} restarts and stays on its bootloader screen. Nothing is erased yet.',
  },
  readyToLeaveFastbootd: {
    title: 'Restart into the bootloader',
    body: '{{device}} is in fastbootd, which cannot lock or unlock. Restarting it erases nothing.',
  },
  waitingForFastboot: {
    title: 'Waiting for fastboot',
    body: 'Keep the cable plugged in while {{device}} restarts into its bootloader.',
  },
  waitingForPermission: {
    title: 'Allow USB access',
    body: 'A phone in fastboot has attached. Sysdeck needs access to check that it is {{device}}.',
  },
  choosingAction: {
    title: 'Lock state unknown',
    body: 'The bootloader of {{device}} does not report its state, so Sysdeck cannot confirm a change.',
    title_locked: 'The bootloader is locked',
    body_locked: 'Unlocking lets {{device}} start software that its maker has not signed.',
    title_unlocked: 'The bootloader is unlocked',
    body_unlocked: 'After locking, {{device}} starts only software that its bootloader trusts.',
  },
  readyToSend: {
    title: 'Have {{device}} at hand',
    body: 'After you send the command, choose Unlock with its volume keys, then press its power key. Some phones wait only a few seconds.',
    body_lock:
      'After you send the command, choose Lock with its volume keys, then press its power key. Some phones wait only a few seconds.',
  },
  oemCommandOffered: {
    title: 'Try the older command?',
    body: '{{device}} does not know the standard command. If it asks after the older one, choose with its volume keys, then press its power key.',
  },
  verifying: {
    title: 'Checking {{device}} once more',
    body: 'The command is sent only if nothing has changed.',
  },
  waitingForKeys: {
    title: 'Confirm on the other phone',
    body: 'Choose Unlock with its volume keys, then press its power key.',
    body_lock: 'Choose Lock with its volume keys, then press its power key.',
  },
  readingResult: { title: 'Reading the result', body: 'Asking {{device}} for its lock state.' },
  unconfirmed: {
    title: 'Result not confirmed',
    body: 'The bootloader of {{device}} may or may not have changed. Its own bootloader screen shows the state.',
  },
  changed: {
    title: 'Bootloader unlocked',
    body: '{{device}} reports that it is now unlocked.',
    title_lock: 'Bootloader locked',
    body_lock: '{{device}} reports that it is now locked.',
  },
  unchanged: {
    title: 'Not unlocked',
    body: '{{device}} was still locked at the last reading ({{time}}).',
    title_lock: 'Not locked',
    body_lock: '{{device}} was still unlocked at the last reading ({{time}}).',
  },
  commandFailed: {
    title: 'Unlock failed',
    title_lock: 'Lock failed',
    body: 'The bootloader of {{device}} answered with an error.',
  },
  samsungUnsupported: {
    title: 'Samsung phones have no fastboot',
    body: '{{device}} uses Download mode instead, which Sysdeck cannot control, so it was not restarted. One UI 8 and later cannot be unlocked at all.',
  },
  oemUnlockNotAllowed: {
    title: 'OEM unlocking is off',
    body: 'Turn on “OEM unlocking” in Developer options on {{device}}, then start again. If it is greyed out, its carrier or maker may not allow unlocking.',
  },
  rebootFailed: {
    title: 'Restart failed',
    body: '{{device}} did not confirm the restart. If it reaches its bootloader, the wizard continues. Otherwise check the cable and start again.',
  },
  fastbootTimeout: {
    title: 'Fastboot not detected',
    body: '{{device}} was not found in fastboot within 60 seconds. If it shows its bootloader screen, unplug the cable and plug it in again, and the wizard continues.',
  },
  identityLost: {
    title: 'Connection ended',
    body: '{{device}} has no serial number of its own, so Sysdeck cannot recognize it again. Start a new wizard from its Fastboot Panel.',
  },
  cancelled: {
    title: 'Wizard cancelled',
    body: 'The wizard did not lock, unlock or erase {{device}}.',
  },
} satisfies Record<WizardMessage, Record<string, string> & { title: string; body: string }>;

const lockBlockers: Record<LockBlocker, string> = {
  oemUnlock:
    'Lock is refused while OEM unlocking is off: if {{device}} then failed to start, it could not be unlocked again. Turn it on in Developer options first.',
  update: 'Lock is refused during a system update. Start Android on {{device}} and let it finish.',
  slot: 'Lock is refused because {{device}} marks its current system as unable to start. Reinstall the maker’s software first.',
  battery: 'Lock is refused because the battery is too low. Charge {{device}} first.',
};

export const wizard = {
  messages,
  lockBlockers,
  title: 'Bootloader Wizard',
  subtitle: 'Step {{step}} of {{stepCount}} · {{device}}',
  progress: 'Wizard progress',
  actions: { unlock: 'Unlock bootloader', lock: 'Lock bootloader' },
  send: { unlock: 'Send unlock command', lock: 'Send lock command' },
  sendOemCommand: 'Use the older command',
  continue: 'Continue',
  reboot: 'Restart into bootloader',
  checkAgain: 'Check again',
  stopWaiting: 'Stop waiting',
  readAgain: 'Read again',
  checkLater: 'Check later',
  dismiss: 'Close without a result',
  startAgain: 'Start again',
  cancel: 'Cancel wizard',
  left: 'You can return to the wizard from the OTG tab',
  unknownDevice: 'This device is not known',
  unknownDeviceHint: 'Connect it, then start the wizard from its console or Fastboot Panel.',
  preparation: {
    title: 'Before you start',
    backup: 'Back up what you need',
    backupHint: 'Erased data cannot be recovered',
    accounts: 'Know its passwords',
    accountsHint: 'It may ask for its screen lock or Google account afterwards',
    cable: 'Keep the cable plugged in',
    cableHint: 'You confirm once more before anything is erased',
  },
  vendors: {
    xiaomi:
      'Xiaomi phones unlock only with a Xiaomi account and Xiaomi’s own unlock tool. Without them, {{device}} usually refuses.',
    motorola:
      'Motorola phones need an unlock code from Motorola’s website, which this wizard cannot send. Without it, {{device}} usually refuses.',
    sony: 'Sony phones need an unlock code from Sony’s website, which this wizard cannot send. Without it, {{device}} usually refuses.',
    huawei:
      'Huawei phones need an unlock code, and Huawei stopped issuing them in 2018. Without one, {{device}} usually refuses.',
  },
  notices: {
    erase: 'Confirming erases everything on {{device}}.',
    eraseWithoutPrompt: 'Older bootloaders may erase {{device}} at once, without asking.',
    brick:
      'Locking can brick {{device}} for good if it runs a custom ROM, root or an older Android version than before. Sysdeck cannot check this.',
    oemUnlockUnknown:
      '{{device}} does not say whether OEM unlocking is on. Its bootloader is asked next.',
    lockWithoutAbility:
      'Sysdeck could not read whether OEM unlocking is on. If it is off, {{device}} cannot be unlocked again.',
    noStateReport:
      '{{device}} does not report its lock state. Tap “Stop waiting” once you have answered its prompt.',
    promptMayBeOpen: 'If {{device}} still shows its prompt, confirming it still erases everything.',
    readOnAttach:
      'Sysdeck reads the state again when {{device}} connects in fastboot or with USB debugging, which an erase turns off.',
    androidSource:
      'This comes from Android, where root tools can fake it. To be sure, look at the bootloader screen of {{device}}.',
    otherDevice:
      'A phone in fastboot attached without the serial number of {{device}}, so this wizard will not lock or unlock it. If it is your phone, start a new wizard from its Fastboot Panel.',
    slowStart: 'The next start of {{device}} can take several minutes.',
    inBootloader: '{{device}} is in fastboot. You can restart it from its Fastboot Panel.',
  },
  checks: {
    title: 'Checks',
    oemUnlock: 'OEM unlocking',
    oemUnlockStates: { allowed: 'Allowed', notAllowed: 'Not allowed', unknown: 'Unknown' },
    fastboot: 'Fastboot detected',
    detectedAfter: 'In {{seconds, number}} s',
    detected: 'Yes',
    sameDevice: 'Same device',
    noSerial: 'No serial number',
    lockState: 'Bootloader',
    lockStates: { locked: 'Locked', unlocked: 'Unlocked', unknown: 'Unknown' },
    waiting: 'Waiting for you',
    update: { title: 'System update', passed: 'None pending', failed: 'In progress' },
    slot: { title: 'Current system', passed: 'Bootable', failed: 'Not bootable' },
    battery: { title: 'Battery', passed: 'Charged enough', failed: 'Too low' },
    notReported: 'Not reported',
  },
  reply: 'Reply from the phone',
  command: 'Command',
  confirmation: {
    title: { unlock: 'Unlock {{device}}?', lock: 'Lock {{device}}?' },
    confirm: { unlock: 'Erase and unlock', lock: 'Erase and lock' },
    message: 'Everything on {{device}} is erased. This cannot be undone.',
    lockWord: 'LOCK',
    typeWord: 'Type {{word}} to confirm',
  },
  resume: {
    unfinished: 'The Bootloader Wizard for {{device}} is at step {{step}}.',
    unconfirmed: 'It is not confirmed whether the bootloader of {{device}} changed.',
    ended: 'The Bootloader Wizard for {{device}} has ended.',
    continue: 'Continue wizard',
    open: 'See the result',
  },
};
