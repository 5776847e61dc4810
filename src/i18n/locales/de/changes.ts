export const changes = {
  title: 'Änderungen',
  homeSection: 'Deine Änderungen',
  count_one: '{{count, number}} Änderung',
  count_other: '{{count, number}} Änderungen',
  homeHint: 'Ansehen oder rückgängig machen',
  homeEmptyHint: 'Änderungen an Einstellungen und Apps rückgängig machen',
  returnedCount_one: '{{count, number}} App ist wieder da',
  returnedCount_other: '{{count, number}} Apps sind wieder da',
  empty: 'Keine Änderungen',
  emptyAction: 'Zurück zu den Tools',
  emptyHint:
    'Hier erscheinen Einstellungen, die du änderst, und Apps, die du entfernst. Installationen und Konsolenbefehle stehen im Verlauf.',
  locked:
    'Um Änderungen an Display, Doze und Apps rückgängig zu machen, brauchst du Shizuku oder Root.',
  groups: { returned: 'Wieder da', settings: 'Einstellungen', apps: 'Apps' },
  names: {
    window_animation_scale: 'Fenster-Animationen',
    transition_animation_scale: 'Übergangs-Animationen',
    animator_duration_scale: 'Animator-Dauer',
    display: 'Auflösung und Dichte',
    dns: 'Privates DNS',
    doze: 'Doze erzwungen',
  },
  defaultValue: '{{value}} (Standard)',
  obstacles: {
    appDeleted: 'Samt Daten gelöscht, nicht rückgängig zu machen',
    restoreUnavailable: 'Entfernt. In dieser Android-Version nicht wiederherstellbar',
  },
  returnedHints: {
    disable: 'Du hattest diese App deaktiviert',
    uninstall: 'Du hattest diese App deinstalliert',
  },
  keepApp: 'Behalten',
  removeAgain: 'Erneut entfernen',
  undoChange: '{{name}} rückgängig machen',
  dismissChange: '{{name}} ausblenden',
  undoTitle: 'Änderung rückgängig machen?',
  undoAll: 'Alle rückgängig',
  undoAllTitle_one: '{{count, number}} Änderung rückgängig machen?',
  undoAllTitle_other: '{{count, number}} Änderungen rückgängig machen?',
  undoAllMessage:
    'Jeder Wert wird auf den Stand vor der ersten Änderung durch Sysdeck zurückgesetzt. Apps werden ohne ihre alten Daten wiederhergestellt.',
  uninstallWarning:
    'Apps, die du wiederhergestellt hast, werden erneut deinstalliert und verlieren ihre Daten: {{names}}.',
  undoing: 'Wird rückgängig gemacht',
  undone_one: '{{count, number}} Änderung rückgängig gemacht',
  undone_other: '{{count, number}} Änderungen rückgängig gemacht',
};

export const repair = {
  title: 'Reparatur',
  hint: 'Die Reparatur funktioniert, solange USB-Debugging auf {{device}} aktiviert und autorisiert ist, auch wenn sich das Display nicht bedienen lässt.',
  groups: { settings: 'Zurücksetzen', apps: 'System-Apps wiederherstellen' },
  empty: 'Nichts zu reparieren',
  emptyHint:
    '{{device}} hat seine nativen Displaywerte, automatisches Privates DNS und alle System-Apps.',
  start: 'Reparieren',
  startCount_one: '{{count, number}} Element reparieren',
  startCount_other: '{{count, number}} Elemente reparieren',
  confirmTitle: '{{device}} reparieren?',
  confirmSubtitle: 'Nichts wird gelöscht und dieses Handy bleibt unverändert',
  running: 'Wird repariert',
  repaired_one: '{{count, number}} Element repariert',
  repaired_other: '{{count, number}} Elemente repariert',
};

export const steps = {
  failedCount_one: '{{count, number}} fehlgeschlagen',
  failedCount_other: '{{count, number}} fehlgeschlagen',
  done: 'Fertig',
  cancelled: 'Abgebrochen',
};
