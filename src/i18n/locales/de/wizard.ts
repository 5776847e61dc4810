const messages = {
  wipeWarning: {
    title: 'Alles auf {{device}} wird gelöscht',
    body: 'Das Sperren oder Entsperren des Bootloaders löscht alle Apps, Konten, Fotos und Dateien auf dem betreffenden Handy.',
  },
  checking: {
    title: '{{device}} wird geprüft',
    body: 'Sysdeck liest den Sperrstatus und prüft, ob das Entsperren erlaubt ist.',
  },
  waitingForDevice: {
    title: '{{device}} anschließen',
    body: 'Schließe es an, erlaube den USB-Zugriff und bestätige dort die Abfrage, falls eine erscheint. Der Assistent fährt von selbst fort.',
  },
  checkFailed: {
    title: '{{device}} konnte nicht geprüft werden',
    body: 'Darauf muss Android oder der Bootloader laufen. Prüfe das Kabel und versuche es erneut.',
  },
  readyToReboot: {
    title: 'In den Bootloader neu starten',
    body: '{{device}} startet neu und bleibt im Bootloader. Noch wird nichts gelöscht.',
  },
  readyToLeaveFastbootd: {
    title: 'In den Bootloader neu starten',
    body: '{{device}} ist in Fastbootd, wo weder Sperren noch Entsperren möglich ist. Der Neustart löscht nichts.',
  },
  waitingForFastboot: {
    title: 'Warten auf Fastboot',
    body: 'Lass das Kabel eingesteckt, während {{device}} in den Bootloader neu startet.',
  },
  waitingForPermission: {
    title: 'USB-Zugriff erlauben',
    body: 'Ein Handy im Fastboot-Modus wurde erkannt. Sysdeck braucht Zugriff, um zu prüfen, ob es {{device}} ist.',
  },
  choosingAction: {
    title: 'Sperrstatus unbekannt',
    body: 'Der Bootloader von {{device}} meldet seinen Status nicht, daher kann Sysdeck eine Änderung nicht bestätigen.',
    title_locked: 'Der Bootloader ist gesperrt',
    body_locked:
      'Nach dem Entsperren kann {{device}} Software starten, die der Hersteller nicht signiert hat.',
    title_unlocked: 'Der Bootloader ist entsperrt',
    body_unlocked:
      'Nach dem Sperren startet {{device}} nur noch Software, der sein Bootloader vertraut.',
  },
  readyToSend: {
    title: '{{device}} bereithalten',
    body: 'Wähle nach dem Senden des Befehls dort mit den Lautstärketasten „Unlock“ und drücke dann die Ein/Aus-Taste. Manche Handys warten nur wenige Sekunden.',
    body_lock:
      'Wähle nach dem Senden des Befehls dort mit den Lautstärketasten „Lock“ und drücke dann die Ein/Aus-Taste. Manche Handys warten nur wenige Sekunden.',
  },
  oemCommandOffered: {
    title: 'Älteren Befehl versuchen?',
    body: '{{device}} kennt den Standardbefehl nicht. Falls es beim älteren nachfragt, wähle dort mit den Lautstärketasten und drücke dann die Ein/Aus-Taste.',
  },
  verifying: {
    title: '{{device}} wird noch einmal geprüft',
    body: 'Der Befehl wird nur gesendet, wenn sich nichts geändert hat.',
  },
  waitingForKeys: {
    title: 'Auf dem anderen Handy bestätigen',
    body: 'Wähle dort mit den Lautstärketasten „Unlock“ und drücke dann die Ein/Aus-Taste.',
    body_lock: 'Wähle dort mit den Lautstärketasten „Lock“ und drücke dann die Ein/Aus-Taste.',
  },
  readingResult: {
    title: 'Ergebnis wird gelesen',
    body: 'Der Sperrstatus von {{device}} wird abgefragt.',
  },
  unconfirmed: {
    title: 'Ergebnis unbestätigt',
    body: 'Es ist unklar, ob sich der Bootloader von {{device}} geändert hat. Sein Bootloader-Bildschirm zeigt den Status.',
  },
  changed: {
    title: 'Bootloader entsperrt',
    body: '{{device}} meldet, dass es jetzt entsperrt ist.',
    title_lock: 'Bootloader gesperrt',
    body_lock: '{{device}} meldet, dass es jetzt gesperrt ist.',
  },
  unchanged: {
    title: 'Nicht entsperrt',
    body: '{{device}} war bei der letzten Prüfung ({{time}}) noch gesperrt.',
    title_lock: 'Nicht gesperrt',
    body_lock: '{{device}} war bei der letzten Prüfung ({{time}}) noch entsperrt.',
  },
  commandFailed: {
    title: 'Entsperren fehlgeschlagen',
    title_lock: 'Sperren fehlgeschlagen',
    body: 'Der Bootloader von {{device}} hat mit einem Fehler geantwortet.',
  },
  samsungUnsupported: {
    title: 'Samsung-Handys haben kein Fastboot',
    body: '{{device}} nutzt stattdessen den Download-Modus, den Sysdeck nicht steuern kann, und wurde daher nicht neu gestartet. Ab One UI 8 ist das Entsperren gar nicht mehr möglich.',
  },
  oemUnlockNotAllowed: {
    title: 'OEM-Entsperrung ist aus',
    body: 'Aktiviere „OEM-Entsperrung“ in den Entwickleroptionen von {{device}} und beginne von vorn. Ist die Option ausgegraut, erlaubt der Mobilfunkanbieter oder Hersteller das Entsperren womöglich nicht.',
  },
  rebootFailed: {
    title: 'Neustart fehlgeschlagen',
    body: '{{device}} hat den Neustart nicht bestätigt. Erreicht es den Bootloader, fährt der Assistent fort. Prüfe andernfalls das Kabel und beginne von vorn.',
  },
  fastbootTimeout: {
    title: 'Fastboot nicht erkannt',
    body: '{{device}} wurde innerhalb von 60 Sekunden nicht im Fastboot-Modus gefunden. Zeigt es den Bootloader-Bildschirm, ziehe das Kabel ab und stecke es wieder ein. Dann fährt der Assistent fort.',
  },
  identityLost: {
    title: 'Verbindung beendet',
    body: '{{device}} hat keine eigene Seriennummer, daher kann Sysdeck es nicht wiedererkennen. Starte den Assistenten in seinem Fastboot-Panel neu.',
  },
  cancelled: {
    title: 'Assistent abgebrochen',
    body: 'Der Assistent hat {{device}} weder gesperrt noch entsperrt und nichts darauf gelöscht.',
  },
};

const lockBlockers = {
  oemUnlock:
    'Sperren wird verweigert, solange die OEM-Entsperrung aus ist: Sollte {{device}} danach nicht starten, ließe es sich nicht mehr entsperren. Aktiviere sie zuerst in den Entwickleroptionen.',
  update:
    'Sperren wird während eines Systemupdates verweigert. Starte Android auf {{device}} und warte, bis das Update fertig ist.',
  slot: 'Sperren wird verweigert, weil {{device}} sein aktuelles System als nicht startfähig meldet. Installiere zuerst die Software des Herstellers neu.',
  battery: 'Sperren wird verweigert, weil der Akku zu schwach ist. Lade {{device}} zuerst auf.',
};

export const wizard = {
  messages,
  lockBlockers,
  title: 'Bootloader-Assistent',
  subtitle: 'Schritt {{step}} von {{stepCount}} · {{device}}',
  progress: 'Fortschritt des Assistenten',
  actions: { unlock: 'Bootloader entsperren', lock: 'Bootloader sperren' },
  send: { unlock: 'Entsperrbefehl senden', lock: 'Sperrbefehl senden' },
  sendOemCommand: 'Älteren Befehl nutzen',
  continue: 'Weiter',
  reboot: 'In Bootloader neu starten',
  checkAgain: 'Erneut prüfen',
  stopWaiting: 'Warten beenden',
  readAgain: 'Erneut lesen',
  checkLater: 'Später prüfen',
  dismiss: 'Ohne Ergebnis schließen',
  startAgain: 'Von vorn beginnen',
  cancel: 'Assistent abbrechen',
  left: 'Über den Tab „OTG“ kommst du zum Assistenten zurück',
  unknownDevice: 'Dieses Gerät ist unbekannt',
  unknownDeviceHint:
    'Schließe es an und starte den Assistenten in seiner Konsole oder seinem Fastboot-Panel.',
  preparation: {
    title: 'Bevor du beginnst',
    backup: 'Wichtige Daten sichern',
    backupHint: 'Gelöschte Daten lassen sich nicht wiederherstellen',
    accounts: 'Passwörter bereithalten',
    accountsHint:
      'Das Handy fragt danach womöglich nach seiner Displaysperre oder seinem Google-Konto',
    cable: 'Kabel eingesteckt lassen',
    cableHint: 'Du bestätigst noch einmal, bevor etwas gelöscht wird',
  },
  vendors: {
    xiaomi:
      'Xiaomi-Handys lassen sich nur mit einem Xiaomi-Konto und Xiaomis eigenem Entsperrtool entsperren. Sonst lehnt {{device}} meist ab.',
    motorola:
      'Motorola-Handys brauchen einen Entsperrcode von der Motorola-Website, den dieser Assistent nicht senden kann. Ohne ihn lehnt {{device}} meist ab.',
    sony: 'Sony-Handys brauchen einen Entsperrcode von der Sony-Website, den dieser Assistent nicht senden kann. Ohne ihn lehnt {{device}} meist ab.',
    huawei:
      'Huawei-Handys brauchen einen Entsperrcode, den Huawei seit 2018 nicht mehr ausgibt. Ohne ihn lehnt {{device}} meist ab.',
  },
  notices: {
    erase: 'Wenn du bestätigst, wird alles auf {{device}} gelöscht.',
    eraseWithoutPrompt:
      'Ältere Bootloader löschen womöglich sofort und ohne Nachfrage alles auf {{device}}.',
    brick:
      'Das Sperren kann {{device}} für immer unbrauchbar machen (Brick), wenn darauf ein Custom-ROM, Root oder eine ältere Android-Version als zuvor läuft. Sysdeck kann das nicht prüfen.',
    oemUnlockUnknown:
      '{{device}} meldet nicht, ob die OEM-Entsperrung aktiviert ist. Als Nächstes wird sein Bootloader gefragt.',
    lockWithoutAbility:
      'Sysdeck konnte nicht lesen, ob die OEM-Entsperrung aktiviert ist. Ist sie aus, lässt sich {{device}} nicht mehr entsperren.',
    noStateReport:
      '{{device}} meldet seinen Sperrstatus nicht. Tippe auf „Warten beenden“, sobald du dort die Abfrage beantwortet hast.',
    promptMayBeOpen:
      'Falls {{device}} die Abfrage noch anzeigt, löscht das Bestätigen weiterhin alles.',
    readOnAttach:
      'Sysdeck liest den Status erneut, wenn sich {{device}} im Fastboot-Modus oder per USB-Debugging verbindet. Das Löschen schaltet USB-Debugging aus.',
    androidSource:
      'Diese Angabe stammt von Android, wo Root-Tools sie fälschen können. Sieh zur Sicherheit auf dem Bootloader-Bildschirm von {{device}} nach.',
    otherDevice:
      'Ein Handy im Fastboot-Modus wurde erkannt, hat aber nicht die Seriennummer von {{device}}. Dieser Assistent sperrt oder entsperrt es daher nicht. Wenn es dein Handy ist, starte den Assistenten in seinem Fastboot-Panel neu.',
    slowStart: 'Der nächste Start von {{device}} kann mehrere Minuten dauern.',
    inBootloader:
      '{{device}} ist im Fastboot-Modus. Du kannst es in seinem Fastboot-Panel neu starten.',
  },
  checks: {
    title: 'Prüfungen',
    oemUnlock: 'OEM-Entsperrung',
    oemUnlockStates: { allowed: 'Erlaubt', notAllowed: 'Nicht erlaubt', unknown: 'Unbekannt' },
    fastboot: 'Fastboot erkannt',
    detectedAfter: 'Nach {{seconds, number}} s',
    detected: 'Ja',
    sameDevice: 'Dasselbe Gerät',
    noSerial: 'Keine Seriennummer',
    lockState: 'Bootloader',
    lockStates: { locked: 'Gesperrt', unlocked: 'Entsperrt', unknown: 'Unbekannt' },
    waiting: 'Wartet auf dich',
    update: { title: 'Systemupdate', passed: 'Keins offen', failed: 'Läuft' },
    slot: { title: 'Aktuelles System', passed: 'Startfähig', failed: 'Nicht startfähig' },
    battery: { title: 'Akku', passed: 'Ausreichend', failed: 'Zu schwach' },
    notReported: 'Nicht gemeldet',
  },
  reply: 'Antwort des Handys',
  command: 'Befehl',
  confirmation: {
    title: { unlock: '{{device}} entsperren?', lock: '{{device}} sperren?' },
    confirm: { unlock: 'Löschen und entsperren', lock: 'Löschen und sperren' },
    message: 'Alles auf {{device}} wird gelöscht. Das lässt sich nicht rückgängig machen.',
    lockWord: 'SPERREN',
    typeWord: 'Gib zur Bestätigung {{word}} ein',
  },
  resume: {
    unfinished: 'Der Bootloader-Assistent für {{device}} ist bei Schritt {{step}}.',
    unconfirmed: 'Es ist nicht bestätigt, ob sich der Bootloader von {{device}} geändert hat.',
    ended: 'Der Bootloader-Assistent für {{device}} ist beendet.',
    continue: 'Fortsetzen',
    open: 'Ergebnis ansehen',
  },
};
