export const apps = {
  count_one: '{{count, number}} App',
  count_other: '{{count, number}} Apps',
  matchCount_one: '{{matchCount, number}} von {{count, number}} App',
  matchCount_other: '{{matchCount, number}} von {{count, number}} Apps',
  disabledCount_one: '{{count, number}} deaktiviert',
  disabledCount_other: '{{count, number}} deaktiviert',
  selectedCount_one: '{{count, number}} ausgewählt',
  selectedCount_other: '{{count, number}} ausgewählt',
  onDevice: 'Auf {{device}}',
  search: 'Name oder Paket suchen',
  menu: 'Listen und Verlauf',
  selectApp: '{{name}} auswählen',
  selectAll: 'Alle angezeigten auswählen',
  clearSelection: 'Auswahl aufheben',
  locked: 'Zum Ändern und Installieren von Apps brauchst du Shizuku oder Root.',
  noResults: 'Keine passenden Apps',
  noResultsHint: 'Prüfe die Schreibweise oder suche in allen Apps.',
  emptyFilter: 'Keine Apps',
  emptyFilterHint: 'Zu diesem Filter passt gerade keine App.',
  showAllApps: 'Alle Apps anzeigen',
  filters: {
    all: 'Alle',
    system: 'System',
    user: 'Nutzer',
    disabled: 'Deaktiviert',
    removed: 'Entfernt',
  },
  states: {
    enabled: 'Aktiviert',
    disabled: 'Deaktiviert',
    removed: 'Entfernt',
    absent: 'Gelöscht',
  },
  installTypes: { system: 'System', updated: 'System, aktualisiert', user: 'Nutzer' },
  protections: { blocked: 'Geschützt', critical: 'Kritisch' },
  actions: {
    disable: 'Deaktivieren',
    enable: 'Aktivieren',
    uninstall: 'Deinstallieren',
    restore: 'Wiederherstellen',
  },
  alternatives: { disable: 'Nur deaktivieren', uninstall: 'Lieber deinstallieren' },
  blockReasons: {
    self: 'Sysdeck kann sich nicht selbst deaktivieren oder deinstallieren.',
    shizuku: 'Sysdeck braucht Shizuku, um deine Änderungen rückgängig zu machen.',
    shell: 'Ohne diese App funktionieren Shizuku und USB-Debugging nicht mehr.',
    boot: 'Ohne diese App startet Android nicht.',
  },
  criticalRisks: {
    boot: 'Ohne diese App startet das Handy womöglich erst wieder, wenn du es auf die Werkseinstellungen zurücksetzt.',
    interface: 'Ohne diese App fehlen womöglich Statusleiste, Sperrbildschirm oder Einstellungen.',
    launcher: 'Ohne diese App fehlen womöglich der Startbildschirm und die letzten Apps.',
    keyboard:
      'Ohne diese App kannst du nach einem Neustart womöglich dein Passwort nicht eingeben.',
    calls: 'Ohne diese App können Anrufe fehlschlagen, auch Notrufe.',
    services: 'Ohne diese App funktionieren viele andere Apps nicht mehr.',
  },
  detail: {
    package: 'Paket',
    version: 'Version',
    installType: 'Installationsart',
    appInfo: 'App-Info',
    appInfoHint: 'Berechtigungen, Speicher und Benachrichtigungen',
    removedHint: '„Wiederherstellen“ holt diese App ohne ihre alten Daten zurück.',
    notFound: 'Nicht installiert',
    notFoundHint:
      '{{name}} ist nicht auf dem Handy. Du kannst die App aus ihrem Store oder per APK neu installieren.',
  },
  change: {
    titles: { disable: '{{name}} deaktivieren?', uninstall: '{{name}} deinstallieren?' },
    effects: {
      disable:
        'Die App wird beendet und verschwindet aus dem Launcher. Ihre Daten bleiben erhalten und du kannst sie wieder aktivieren.',
      restorable:
        'Die Daten der App werden gelöscht. „Wiederherstellen“ holt die App zurück, aber nicht ihre Daten.',
      permanent:
        'Die App und ihre Daten werden endgültig gelöscht. Sysdeck kann sie nicht wiederherstellen.',
      restoreUnavailable:
        'Die Daten der App werden gelöscht. Wiederherstellen ist in dieser Android-Version nicht möglich. Nur das Zurücksetzen auf die Werkseinstellungen holt die App zurück.',
    },
    succeeded: {
      disable: '{{name}} deaktiviert',
      enable: '{{name}} aktiviert',
      uninstall: '{{name}} deinstalliert',
      restore: '{{name}} wiederhergestellt',
    },
    failed: {
      disable: 'Nicht deaktiviert',
      enable: 'Nicht aktiviert',
      uninstall: 'Nicht deinstalliert',
      restore: 'Nicht wiederhergestellt',
    },
  },
  batch: {
    buttons: {
      disable_one: '{{count, number}} deaktivieren',
      disable_other: '{{count, number}} deaktivieren',
      enable_one: '{{count, number}} aktivieren',
      enable_other: '{{count, number}} aktivieren',
      uninstall_one: '{{count, number}} deinstallieren',
      uninstall_other: '{{count, number}} deinstallieren',
      restore_one: '{{count, number}} wiederherstellen',
      restore_other: '{{count, number}} wiederherstellen',
    },
    titles: {
      disable_one: '{{count, number}} App deaktivieren?',
      disable_other: '{{count, number}} Apps deaktivieren?',
      enable_one: '{{count, number}} App aktivieren?',
      enable_other: '{{count, number}} Apps aktivieren?',
      uninstall_one: '{{count, number}} App deinstallieren?',
      uninstall_other: '{{count, number}} Apps deinstallieren?',
      restore_one: '{{count, number}} App wiederherstellen?',
      restore_other: '{{count, number}} Apps wiederherstellen?',
    },
    effects: {
      disable:
        'Deaktivierte Apps werden beendet und verschwinden aus dem Launcher. Ihre Daten bleiben erhalten und du kannst das rückgängig machen.',
      enable: 'Aktivierte Apps laufen wieder, mit ihren bisherigen Daten.',
      uninstall:
        'Die App-Daten werden gelöscht. System-Apps lassen sich ohne ihre Daten wiederherstellen. Nutzer-Apps lassen sich nicht wiederherstellen.',
      restore: 'Die Apps werden ohne ihre alten Daten wiederhergestellt.',
    },
    restoreUnavailable:
      'Die App-Daten werden gelöscht. Wiederherstellen ist in dieser Android-Version nicht möglich, du kannst das also nicht rückgängig machen.',
    leftOut_one: '{{count, number}} ausgelassen',
    leftOut_other: '{{count, number}} ausgelassen',
    bulkWarning:
      'Sysdeck kann nicht jede App kennen, die das Handy braucht. Wenn du so viele System-Apps entfernst, startet es womöglich nicht mehr.',
    nothingChanged: 'Keine Apps geändert',
    nothingToChange: 'Keine Apps zu ändern',
    action: 'Aktion',
    groups: {
      ordinary: 'Enthalten',
      permanent: 'Wird endgültig gelöscht',
      critical: 'Kritisch, ohne Häkchen ausgelassen',
      blocked: 'Geschützt, ausgelassen',
      unchanged: 'Nichts zu ändern',
      absent: 'Nicht auf dem Handy',
      failed: 'Fehlgeschlagen',
      pending: 'Ausstehend',
      cancelled: 'Abgebrochen',
      done: 'Fertig',
    },
    showMore_one: '{{count, number}} weitere anzeigen',
    showMore_other: '{{count, number}} weitere anzeigen',
    commandHint: 'Pro App wird ein Befehl ausgeführt. Der erste lautet:',
    running: {
      disable: 'Apps werden deaktiviert',
      enable: 'Apps werden aktiviert',
      uninstall: 'Apps werden deinstalliert',
      restore: 'Apps werden wiederhergestellt',
      undo: 'Wird rückgängig gemacht',
    },
    finished: {
      disable_one: '{{count, number}} App deaktiviert',
      disable_other: '{{count, number}} Apps deaktiviert',
      enable_one: '{{count, number}} App aktiviert',
      enable_other: '{{count, number}} Apps aktiviert',
      uninstall_one: '{{count, number}} App deinstalliert',
      uninstall_other: '{{count, number}} Apps deinstalliert',
      restore_one: '{{count, number}} App wiederhergestellt',
      restore_other: '{{count, number}} Apps wiederhergestellt',
      undo_one: '{{count, number}} Änderung rückgängig gemacht',
      undo_other: '{{count, number}} Änderungen rückgängig gemacht',
    },
    paused_one: 'Pausiert, noch {{count, number}} App',
    paused_other: 'Pausiert, noch {{count, number}} Apps',
    pausedHint:
      'Die Verbindung wurde getrennt oder Sysdeck wurde geschlossen. Die ausstehenden Apps sind gespeichert.',
    notUndoable_one: '„Rückgängig“ kann {{count, number}} dieser Apps nicht zurückholen.',
    notUndoable_other: '„Rückgängig“ kann {{count, number}} dieser Apps nicht zurückholen.',
    resume: 'Fortsetzen',
    cancelRest: 'Rest abbrechen',
    view: 'Ansehen',
  },
  history: {
    title: 'Debloat-Verlauf',
    menuHint: 'Deaktivierte und deinstallierte Apps wiederherstellen',
    actions: { disabled: 'Deaktiviert', uninstalled: 'Deinstalliert' },
    restored: 'Zurückgeholt',
    returned: 'Wieder da',
    empty: 'Noch nichts entfernt',
    emptyHint:
      'Apps, die du deaktivierst oder deinstallierst, erscheinen hier, damit du sie zurückholen kannst.',
    openApps: 'Apps auswählen',
  },
};

export const packageFailures = {
  criticalUnconfirmed: {
    cause: 'Diese App ist kritisch und muss einzeln bestätigt werden.',
    nextStep: 'Öffne sie unter „Apps“ und lies zuerst die Warnung.',
  },
  disableSystemRefused: {
    cause: 'Der Hersteller erlaubt das Deaktivieren von System-Apps nicht.',
    nextStep: 'Deinstallieren funktioniert meist, löscht aber die Daten der App.',
  },
  packageBlocked: {
    cause: 'Das Handy oder Sysdeck funktioniert ohne diese App nicht.',
    nextStep: 'Lass sie installiert und aktiviert.',
  },
  packageDeleted: {
    cause: 'Diese App ist nicht mehr auf dem Handy gespeichert.',
    nextStep: 'Installiere sie aus ihrem Store oder per APK neu.',
  },
  packageNotInstalled: {
    cause: 'Diese App ist nicht installiert.',
    nextStep: 'Stelle sie zuerst wieder her oder installiere sie.',
  },
  packageProtected: {
    cause: 'Android schützt diese App vor dem Deaktivieren.',
    nextStep: 'Frag den Mobilfunkanbieter oder Administrator, der das Handy verwaltet.',
  },
  packageStateNeedsRoot: {
    cause:
      'Das System steuert diese App. Sie lässt sich nur mit Root aktivieren oder deaktivieren.',
    nextStep: 'Nutze Root oder versuche es in den Android-Einstellungen.',
  },
  restoreUnavailable: {
    cause: 'Wiederherstellen ist in dieser Android-Version nicht möglich.',
    nextStep: 'Das Zurücksetzen auf die Werkseinstellungen holt entfernte System-Apps zurück.',
  },
  uninstallDeviceAdmin: {
    cause: 'Diese App ist ein Geräteadministrator.',
    nextStep:
      'Schalte sie in den Android-Einstellungen unter „Apps zur Geräteverwaltung“ aus und versuche es erneut.',
  },
  uninstallNeedsRoot: {
    cause: 'In dieser Android-Version lassen sich System-Apps nur mit Root deinstallieren.',
    nextStep: 'Auch Deaktivieren beendet die App, und ihre Daten bleiben erhalten.',
  },
  uninstallRefused: {
    cause: 'Android hat die Deinstallation dieser App abgelehnt.',
    nextStep:
      'Vielleicht ist sie geschützt, fixiert oder für eine andere App nötig. Versuche, sie zu deaktivieren.',
  },
  uninstallRestricted: {
    cause:
      'Eine Unternehmensrichtlinie oder der Jugendschutz verbietet die Deinstallation dieser App.',
    nextStep: 'Frag den Administrator oder deaktiviere die App.',
  },
};
