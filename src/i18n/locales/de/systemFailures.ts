export const systemFailures = {
  cancelled: {
    cause: 'Du hast diesen Befehl gestoppt.',
    nextStep: 'Führe ihn bei Bedarf erneut aus.',
  },
  channelLost: {
    cause: 'Der Shizuku- oder Root-Zugriff ging verloren, bevor der Befehl fertig war.',
    nextStep: 'Richte den Zugriff ein und versuche es erneut.',
  },
  commandFailed: {
    cause: 'Der Befehl endete mit einem Fehler.',
    nextStep: 'Prüfe die Ausgabe und versuche es erneut.',
  },
  displayChangePending: {
    cause: 'Eine Displayänderung wartet auf deine Antwort.',
    nextStep: 'Wähle zuerst „Behalten“ oder „Verwerfen“.',
  },
  displayNotKept: {
    cause: 'Das Display wurde zurückgestellt, weil du die Änderung nicht behalten hast.',
    nextStep: 'Mach sie erneut rückgängig und tippe dann auf „Behalten“.',
  },
  dozeBlocked: {
    cause: 'Android hat den Tiefschlaf nicht erreicht.',
    nextStep: 'Ein bald klingelnder Wecker verhindert das. Versuche es danach erneut.',
  },
  dozeDisabled: {
    cause: 'Doze ist auf diesem Handy ausgeschaltet.',
    nextStep: 'Nutze stattdessen den Energiesparmodus des Handys.',
  },
  interrupted: {
    cause: 'Sysdeck wurde geschlossen, bevor dieser Befehl fertig war.',
    nextStep: 'Prüfe den aktuellen Wert, bevor du den Befehl erneut ausführst.',
  },
  keepTooLate: {
    cause: 'Die Zeit ist abgelaufen und das Display wird zurückgestellt.',
    nextStep: 'Wende die Änderung erneut an, um sie zu behalten.',
  },
  launchFailed: {
    cause: 'Android konnte diese Seite nicht öffnen.',
    nextStep: 'Öffne sie über den Launcher oder die Android-Einstellungen.',
  },
  noEffect: {
    cause: 'Das Handy hat Erfolg gemeldet, aber nichts hat sich geändert.',
    nextStep:
      'Vielleicht blockiert der Hersteller oder ein Administrator diese Änderung. Versuche es in den Android-Einstellungen.',
  },
  noElevatedAccess: {
    cause: 'Dafür brauchst du Shizuku oder Root.',
    nextStep: 'Richte den Zugriff ein und versuche es erneut.',
  },
  permissionDenied: {
    cause: 'Android hat diesen Befehl abgelehnt.',
    nextStep: 'Vielleicht braucht er Root oder ein Administrator hat ihn blockiert.',
  },
  rootUnavailable: {
    cause: 'Dieses Handy ist nicht gerootet oder Root wurde verweigert.',
    nextStep: 'Lass Sysdeck in deinem Root-Manager zu oder nutze Shizuku.',
  },
  safeModeNeedsRoot: {
    cause:
      'Der abgesicherte Modus lässt sich nur mit Root starten, daher wurde das Handy nicht neu gestartet.',
    nextStep:
      'Öffne das Ein/Aus-Menü, halte „Ausschalten“ gedrückt und bestätige den abgesicherten Modus.',
  },
  secureSettingsUnavailable: {
    cause: 'Sysdeck darf diese Einstellung noch nicht ändern.',
    nextStep: 'Erteile Zugriff auf sichere Einstellungen oder starte Shizuku.',
  },
  targetDisconnected: {
    cause: 'Das andere Handy ist nicht verbunden.',
    nextStep: 'Prüfe das Kabel und versuche es erneut.',
  },
  timeout: {
    cause: 'Der Befehl war nach 30 Sekunden nicht fertig.',
    nextStep: 'Prüfe den aktuellen Wert und versuche es erneut.',
  },
  unexpectedError: {
    cause: 'In Sysdeck ist ein Fehler aufgetreten.',
    nextStep: 'Versuche es erneut und starte die App neu, falls es wieder passiert.',
  },
  unexpectedOutput: {
    cause: 'Das Handy hat in einem Format geantwortet, das Sysdeck nicht kennt.',
    nextStep: 'Prüfe die Ausgabe und versuche es erneut.',
  },
  unsupportedCommand: {
    cause: 'Diese Android-Version kennt den Befehl nicht.',
    nextStep: 'Prüfe die Schreibweise oder nutze die Android-Einstellungen.',
  },
  vendorRestriction: {
    cause: 'Der Hersteller blockiert das, bis du eine Entwickleroption änderst.',
    nextStep:
      'Suche nach „USB-Debugging (Sicherheitseinstellungen)“ oder „Berechtigungsüberwachung deaktivieren“ und schalte die Option ein.',
  },
};
