export const speed = {
  title: 'Speed',
  animations: 'Animations',
  scales: {
    window_animation_scale: 'Window',
    transition_animation_scale: 'Transition',
    animator_duration_scale: 'Animator',
  },
  offTick: 'Off',
  allOff: 'All off',
  allScale: 'All {{scale}}',
  animationsChanged: 'Animation speed changed',
  density: 'Density',
  reset: 'Reset',
  widthDp: '{{width}} dp wide',
  defaultDensity: 'Default {{density}} dpi',
  resolution: 'Resolution',
  nativeSize: 'Native',
  currentSize: 'Current',
  addPreset: 'Add preset',
  presetHint: 'The density is scaled to match',
  width: 'Width',
  height: 'Height',
  optionalName: 'Name (optional)',
  displayLocked: 'Density and resolution need Shizuku or root.',
  narrowTitle: 'Apply a very narrow screen?',
  narrowWarning:
    'The screen would be only {{width}} dp wide. Below 320 dp, buttons and the keyboard can end up out of reach.',
  apply: 'Apply',
  applyChanges_one: 'Apply {{count}} change',
  applyChanges_other: 'Apply {{count}} changes',
  applyAnyway: 'Apply anyway',
  applyFailed: 'Change not applied',
};

export const keepChanges = {
  title: 'Keep changes?',
  sizeChange: 'Resolution {{from}} → {{to}}',
  densityChange: 'Density {{from}} → {{to}} dpi',
  revertsByItself: 'It reverts by itself, even if Sysdeck closes.',
  keep: 'Keep',
  revert: 'Revert',
  kept: 'Display change kept',
  reverted: 'Display change reverted',
  keepFailed: 'Change not kept',
  revertFailed: 'Display not reverted',
  recoveryHint:
    'Sysdeck tries again if access returns while this message is open. You can also undo the change later in Changes, or reset the display from a computer:',
  secondPhoneRecoveryHint:
    '{{device}} reverts by itself unless it restarts first. If it does not, use Repair, or reset its display from a computer:',
};

export const dns = {
  title: 'DNS',
  modeLabel: 'Private DNS mode',
  modes: { off: 'Off', opportunistic: 'Automatic', hostname: 'Hostname' },
  states: {
    off: 'Private DNS is off',
    opportunistic: 'Automatic Private DNS',
    hostname: 'Private DNS is on',
  },
  hints: {
    off: 'Lookups are not encrypted',
    opportunistic: 'Encrypted when the network supports it',
    hostname: 'No hostname is set. Choose a provider.',
  },
  blockingAds: 'Blocking ads',
  savedHostname: 'Not in use: {{hostname}}',
  filtering: {
    ads: 'Blocks ads',
    malware: 'Blocks malware',
    family: 'Family filter',
    none: 'No filtering',
  },
  providers: 'Providers',
  yourProviders: 'Your providers',
  noProviders: 'None yet',
  noProvidersHint: 'Add Quad9, Control D or your own server',
  chooseProvider: 'Choose a provider',
  addProvider: 'Add provider',
  editProvider: 'Edit provider',
  providerWarning: 'Sites stop loading while a wrong hostname is in use',
  suggestions: 'Suggestions',
  changed: 'Private DNS set to {{name}}',
  changeFailed: 'Private DNS not changed',
};

export const battery = {
  title: 'Battery',
  deepSleep: 'Deep sleep',
  deepIdleState: 'Deep-idle state: {{state}}',
  forced: 'Forced',
  forceDoze: 'Force Doze',
  exitDoze: 'Exit Doze',
  dozeHint:
    'Doze pauses background apps, so some notifications arrive late. Once forced, it stays on until you exit it.',
  forcedNotice:
    'Background apps stay paused, even with the screen on, until you exit Doze or restart.',
  locked: 'Doze control needs Shizuku or root.',
  dozeForced: 'Doze forced',
  dozeExited: 'Doze exited',
  forceFailed: 'Doze not forced',
  exitFailed: 'Doze not exited',
  everydaySaving: 'Everyday saving',
  adaptive: 'Adaptive Battery',
  adaptiveHint: 'Limits apps you rarely use',
  adaptiveTurnedOn: 'Adaptive Battery turned on',
  adaptiveTurnedOff: 'Adaptive Battery turned off',
  adaptiveFailed: 'Adaptive Battery not changed',
};

export const boot = {
  title: 'Boot',
  restartInto: 'Restart into',
  locked: 'Restarting needs Shizuku or root.',
  modes: {
    system: 'System',
    recovery: 'Recovery',
    bootloader: 'Bootloader',
    fastbootd: 'Fastbootd',
    safeMode: 'Safe mode',
    powerOff: 'Power off',
  },
  targets: {
    system: {
      hint: 'Normal restart',
      question: 'Restart into System?',
      message: 'Open apps close at once, without saving.',
    },
    recovery: {
      hint: 'Updates and reset',
      question: 'Restart into Recovery?',
      message: 'To come back, choose “Reboot system now” with the volume and power keys.',
    },
    bootloader: {
      hint: 'Fastboot mode',
      question: 'Restart into Bootloader?',
      message:
        'To come back, choose “Start” with the volume and power keys, or hold the power key.',
    },
    download: {
      hint: 'Opens Download mode',
      question: 'Restart into Download mode?',
      message:
        'Samsung phones have Download mode instead of fastboot. To come back, hold the power and volume-down keys.',
    },
    fastbootd: {
      hint: 'Userspace fastboot',
      question: 'Restart into Fastbootd?',
      message: 'To come back, choose “Reboot system now” with the volume and power keys.',
    },
    safeMode: {
      hint: 'System apps only',
      question: 'Restart into Safe mode?',
      message: 'Apps that you installed, Sysdeck included, stay off until the next restart.',
    },
    powerOff: {
      hint: 'Shut down',
      question: 'Power off?',
      message: 'Open apps close at once, without saving.',
    },
  },
  restart: 'Restart',
  restartShizuku: 'Start Shizuku again afterwards',
  noFastbootd: 'This phone has no fastbootd, so it will open the bootloader.',
  restartFailed: 'Not restarted',
  powerOffFailed: 'Not powered off',
};
