export const otg = {
  title: 'OTG-Geräte',
  refresh: 'Geräte suchen',
  noHost: 'Dieses Handy kann nicht als USB-Host dienen.',
  noHostHint: 'Alles andere in Sysdeck funktioniert trotzdem.',
  attached: 'Angeschlossen',
  seenEarlier: 'Zuvor verbunden',
  lastSeen: 'Zuletzt: {{time}}',
  forget: '{{name}} entfernen',
  forgotten: '{{name}} aus der Liste entfernt',
  unnamedDevice: 'USB-Gerät',
  noSerial:
    'Dieses Gerät hat keine eigene Seriennummer, daher erkennt Sysdeck es nach erneutem Anschließen nicht wieder.',
  modes: { adb: 'ADB', fastboot: 'Fastboot', unknown: 'Unbekannt' },
  authStates: { authorized: 'Autorisiert', unauthorized: 'Unautorisiert', offline: 'Offline' },
  card: {
    title: 'OTG',
    noHost: 'Kein USB-Host',
    noDevice: 'Kein Gerät',
    deviceCount_one: '{{count}} Gerät erkannt',
    deviceCount_other: '{{count}} Geräte erkannt',
  },
  empty: {
    title: 'Kein Gerät angeschlossen',
    message:
      'Schließe ein zweites Handy per OTG-Kabel an, um Befehle auszuführen oder seinen Bootloader zu ändern.',
    debugging: 'USB-Debugging aktivieren',
    debuggingHint: 'In den Entwickleroptionen des anderen Handys',
    host: 'Dieses Handy zum Host machen',
    hostHint: 'USB-Benachrichtigung, „USB gesteuert von“',
    prompt: 'Abfrage dort bestätigen',
    promptHint: 'Häkchen bei „Immer zulassen“ setzen',
    cableRoles:
      'Mit einem USB-C-auf-USB-C-Kabel kann jedes der beiden Handys zum Host werden. Wenn nichts erscheint, stecke einen OTG-Adapter in dieses Handy und verwende ein USB-A-auf-USB-C-Kabel.',
  },
  unknownAdvice: {
    generic:
      'Dieses Gerät bietet weder ADB noch Fastboot. Wenn es ein Handy ist, aktiviere USB-Debugging in seinen Entwickleroptionen.',
    samsung:
      'Aktiviere USB-Debugging in seinen Entwickleroptionen. Ist es schon aktiviert, schalte unter „Sicherheit und Datenschutz“ die „Automatische Sperre“ aus. Sie blockiert Befehle per USB-Kabel.',
    samsungDownload:
      'Dieses Samsung-Handy ist im Download-Modus, der weder ADB noch Fastboot bietet. Halte zum Verlassen die Ein/Aus-Taste und die Leiser-Taste gedrückt.',
  },
  openDevices: 'OTG-Geräte öffnen',
  openConsole: 'Konsole öffnen',
  openFastbootPanel: 'Fastboot-Panel öffnen',
  needsDebugging: 'Dafür muss USB-Debugging auf dem anderen Handy aktiviert und autorisiert sein.',
  problems: {
    offline: {
      title: 'Nicht verbunden',
      message:
        'Das andere Handy ist nicht angeschlossen oder startet neu. Es verbindet sich von selbst, sobald es wieder da ist.',
    },
    unlisted: {
      title: 'Nicht verbunden',
      message: 'Schließe das andere Handy an und öffne es erneut im Tab „OTG“.',
    },
    requestingPermission: {
      title: 'Warten auf USB-Berechtigung',
      message:
        'Erlaube Sysdeck im Dialog auf diesem Handy den Zugriff auf das angeschlossene Gerät.',
    },
    permissionDenied: {
      title: 'USB-Berechtigung verweigert',
      message:
        'Sysdeck darf nicht auf das angeschlossene Gerät zugreifen. Tippe auf „Wiederholen“ und erlaube den Zugriff.',
    },
    connecting: {
      title: 'Wird verbunden',
      message: 'Verbindung zum anderen Handy wird hergestellt…',
    },
    awaitingAuthorization: {
      title: 'Noch nicht autorisiert',
      message:
        'Entsperre das Display des anderen Handys, setze das Häkchen bei „Immer zulassen“ und bestätige „USB-Debugging zulassen?“. Erscheint dort keine Abfrage, tippe auf „Wiederholen“.',
    },
    failed: {
      title: 'Verbindung fehlgeschlagen',
      message:
        'Das andere Handy antwortet nicht mehr richtig. Tippe auf „Wiederholen“ oder stecke das Kabel neu ein.',
    },
    unsupported: {
      title: 'Weder ADB noch Fastboot',
      message: 'Dieses Gerät bietet weder ADB noch Fastboot.',
    },
    inFastboot: {
      title: 'Im Fastboot-Modus',
      message: 'Das andere Handy ist im Fastboot-Modus, in dem es keine Shell gibt.',
    },
    inAdb: {
      title: 'Nicht im Fastboot-Modus',
      message: 'Das andere Handy hat den Fastboot-Modus verlassen und ist über ADB verbunden.',
    },
    outsideAndroid: {
      title: 'Android läuft nicht',
      message:
        'Das andere Handy ist in der Recovery, wo die meisten Befehle nicht funktionieren. Starte es mit „System“ neu.',
    },
  },
  tools: {
    title: 'Tools',
    apps: 'Apps',
    appsHint: 'Deaktivieren, wiederherstellen, installieren',
    repair: 'Reparatur',
    repairHint: 'Display und DNS zurücksetzen, System-Apps wiederherstellen',
    changes: 'Änderungen',
    changesHint: 'Rückgängig machen, was Sysdeck dort geändert hat',
    wizard: 'Bootloader-Assistent',
    wizardHint: 'Bootloader sperren oder entsperren',
  },
  reboot: {
    title: '{{name}} neu starten',
    noFastbootd: '{{name}} hat kein Fastbootd und öffnet daher den Bootloader.',
    started: '{{name}} startet neu',
  },
  fastboot: {
    title: 'Fastboot-Panel',
    lockStates: {
      locked: 'Bootloader gesperrt',
      unlocked: 'Bootloader entsperrt',
      unknown: 'Sperrstatus unbekannt',
    },
    inBootloader: 'Läuft im Bootloader',
    inFastbootd: 'Läuft in Fastbootd (Userspace-Fastboot)',
    product: 'Produkt',
    slot: 'Aktiver Slot',
    noSlot: 'Nicht gemeldet',
    reboot: 'Neu starten',
    rebootBootloader: 'Bootloader-Neustart',
    startWizard: 'Assistent starten',
  },
};

export const otgFailures = {
  adbServiceRefused: {
    cause: 'Das andere Handy lässt das im aktuellen Modus nicht zu.',
    nextStep: 'Die Recovery hat meist keine Shell. Starte dort Android und versuche es erneut.',
  },
  resultUnconfirmed: {
    cause: 'Sysdeck konnte nicht bestätigen, ob sich der Sperrstatus geändert hat.',
    nextStep: 'Starte das andere Handy in den Bootloader. Dort wird der Status angezeigt.',
  },
  targetUnauthorized: {
    cause: 'Das andere Handy hat diese Verbindung nicht zugelassen.',
    nextStep: 'Öffne den Tab „OTG“, tippe auf „Wiederholen“ und bestätige die Abfragen.',
  },
  targetWrongMode: {
    cause: 'Das andere Handy ist jetzt in einem anderen Modus.',
    nextStep: 'Öffne es erneut im Tab „OTG“.',
  },
};
