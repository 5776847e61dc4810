export const speed = {
  title: 'Tempo',
  animations: 'Animationen',
  scales: {
    window_animation_scale: 'Fenster',
    transition_animation_scale: 'Übergang',
    animator_duration_scale: 'Animator',
  },
  offTick: 'Aus',
  allOff: 'Alle aus',
  allScale: 'Alle {{scale}}',
  animationsChanged: 'Animationstempo geändert',
  density: 'Dichte',
  reset: 'Zurücksetzen',
  widthDp: '{{width}} dp breit',
  defaultDensity: 'Standard: {{density}} dpi',
  resolution: 'Auflösung',
  nativeSize: 'Nativ',
  currentSize: 'Aktuell',
  addPreset: 'Neue Vorlage',
  presetHint: 'Die Dichte wird passend skaliert',
  width: 'Breite',
  height: 'Höhe',
  optionalName: 'Name (optional)',
  displayLocked: 'Für Dichte und Auflösung brauchst du Shizuku oder Root.',
  narrowTitle: 'Sehr schmales Display anwenden?',
  narrowWarning:
    'Das Display wäre nur {{width}} dp breit. Unter 320 dp sind Schaltflächen und Tastatur womöglich nicht mehr erreichbar.',
  apply: 'Anwenden',
  applyChanges_one: '{{count}} Änderung anwenden',
  applyChanges_other: '{{count}} Änderungen anwenden',
  applyAnyway: 'Trotzdem anwenden',
  applyFailed: 'Änderung nicht angewendet',
};

export const keepChanges = {
  title: 'Änderungen behalten?',
  sizeChange: 'Auflösung {{from}} → {{to}}',
  densityChange: 'Dichte {{from}} → {{to}} dpi',
  revertsByItself: 'Das Display stellt sich von selbst zurück, auch wenn Sysdeck geschlossen wird.',
  keep: 'Behalten',
  revert: 'Verwerfen',
  kept: 'Displayänderung behalten',
  reverted: 'Displayänderung verworfen',
  keepFailed: 'Änderung nicht behalten',
  revertFailed: 'Display nicht zurückgestellt',
  recoveryHint:
    'Sysdeck versucht es erneut, wenn der Zugriff zurückkehrt, solange diese Meldung offen ist. Du kannst die Änderung auch später unter „Änderungen“ rückgängig machen oder das Display von einem Computer aus zurücksetzen:',
  secondPhoneRecoveryHint:
    '{{device}} stellt sich von selbst zurück, sofern es nicht vorher neu startet. Falls das nicht klappt, nutze „Reparatur“ oder setze sein Display von einem Computer aus zurück:',
};

export const dns = {
  title: 'DNS',
  modeLabel: 'Modus für Privates DNS',
  modes: { off: 'Aus', opportunistic: 'Automatisch', hostname: 'Hostname' },
  states: {
    off: 'Privates DNS ist aus',
    opportunistic: 'Privates DNS: automatisch',
    hostname: 'Privates DNS ist an',
  },
  hints: {
    off: 'Anfragen werden nicht verschlüsselt',
    opportunistic: 'Verschlüsselt, wenn das Netzwerk es unterstützt',
    hostname: 'Kein Hostname festgelegt. Wähle einen Anbieter.',
  },
  blockingAds: 'Blockiert Werbung',
  savedHostname: 'Nicht verwendet: {{hostname}}',
  filtering: {
    ads: 'Werbefilter',
    malware: 'Malwarefilter',
    family: 'Familienfilter',
    none: 'Kein Filter',
  },
  providers: 'Anbieter',
  yourProviders: 'Deine Anbieter',
  noProviders: 'Noch keine',
  noProvidersHint: 'Füge Quad9, Control D oder deinen eigenen Server hinzu',
  chooseProvider: 'Anbieter wählen',
  addProvider: 'Neuer Anbieter',
  editProvider: 'Anbieter bearbeiten',
  providerWarning: 'Mit einem falschen Hostnamen laden keine Websites mehr',
  suggestions: 'Vorschläge',
  changed: 'Privates DNS auf „{{name}}“ gestellt',
  changeFailed: 'Privates DNS nicht geändert',
};

export const battery = {
  title: 'Akku',
  deepSleep: 'Tiefschlaf',
  deepIdleState: 'Deep-Idle-Status: {{state}}',
  forced: 'Erzwungen',
  forceDoze: 'Doze erzwingen',
  exitDoze: 'Doze beenden',
  dozeHint:
    'Doze pausiert Hintergrund-Apps, daher kommen manche Benachrichtigungen später an. Einmal erzwungen, bleibt Doze aktiv, bis du es beendest.',
  forcedNotice:
    'Hintergrund-Apps bleiben auch bei eingeschaltetem Display pausiert, bis du Doze beendest oder neu startest.',
  locked: 'Zum Steuern von Doze brauchst du Shizuku oder Root.',
  dozeForced: 'Doze erzwungen',
  dozeExited: 'Doze beendet',
  forceFailed: 'Doze nicht erzwungen',
  exitFailed: 'Doze nicht beendet',
  everydaySaving: 'Sparen im Alltag',
  adaptive: 'Intelligenter Akku',
  adaptiveHint: 'Schränkt selten genutzte Apps ein',
  adaptiveTurnedOn: 'Intelligenter Akku aktiviert',
  adaptiveTurnedOff: 'Intelligenter Akku deaktiviert',
  adaptiveFailed: 'Intelligenter Akku nicht geändert',
};

export const boot = {
  title: 'Neustart',
  restartInto: 'Neu starten in',
  locked: 'Zum Neustarten brauchst du Shizuku oder Root.',
  modes: {
    system: 'System',
    recovery: 'Recovery',
    bootloader: 'Bootloader',
    fastbootd: 'Fastbootd',
    safeMode: 'Abgesichert',
    powerOff: 'Ausschalten',
  },
  targets: {
    system: {
      hint: 'Normaler Neustart',
      question: 'Ins System neu starten?',
      message: 'Offene Apps werden sofort und ohne Speichern geschlossen.',
    },
    recovery: {
      hint: 'Updates und Reset',
      question: 'In die Recovery neu starten?',
      message:
        'Um zurückzukehren, wähle „Reboot system now“ mit den Lautstärketasten und der Ein/Aus-Taste.',
    },
    bootloader: {
      hint: 'Fastboot-Modus',
      question: 'In den Bootloader neu starten?',
      message:
        'Um zurückzukehren, wähle „Start“ mit den Lautstärketasten und der Ein/Aus-Taste oder halte die Ein/Aus-Taste gedrückt.',
    },
    download: {
      hint: 'Download-Modus',
      question: 'In den Download-Modus neu starten?',
      message:
        'Samsung-Handys haben statt Fastboot den Download-Modus. Um zurückzukehren, halte die Ein/Aus-Taste und die Leiser-Taste gedrückt.',
    },
    fastbootd: {
      hint: 'Userspace-Fastboot',
      question: 'In Fastbootd neu starten?',
      message:
        'Um zurückzukehren, wähle „Reboot system now“ mit den Lautstärketasten und der Ein/Aus-Taste.',
    },
    safeMode: {
      hint: 'Nur System-Apps',
      question: 'Im abgesicherten Modus neu starten?',
      message: 'Von dir installierte Apps, auch Sysdeck, bleiben bis zum nächsten Neustart aus.',
    },
    powerOff: {
      hint: 'Herunterfahren',
      question: 'Ausschalten?',
      message: 'Offene Apps werden sofort und ohne Speichern geschlossen.',
    },
  },
  restart: 'Neu starten',
  restartShizuku: 'Starte Shizuku danach erneut',
  noFastbootd: 'Dieses Handy hat kein Fastbootd und öffnet daher den Bootloader.',
  restartFailed: 'Nicht neu gestartet',
  powerOffFailed: 'Nicht ausgeschaltet',
};
