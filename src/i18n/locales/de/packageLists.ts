export const packageLists = {
  paste: {
    label: 'Liste einfügen',
    description: 'Apps aus einer kopierten Liste auswählen',
    failed: 'Nichts importiert',
  },
  importFile: {
    label: 'Aus Datei importieren',
    description: 'Canta, UAD-ng, Skript oder einfache Liste',
    failed: 'Nichts importiert',
  },
  copy: {
    label: 'Liste kopieren',
    description: 'Deaktivierte und entfernte Apps in die Zwischenablage',
    failed: 'Nichts kopiert',
  },
  save: {
    label: 'Liste speichern',
    description: 'Deaktivierte und entfernte Apps in eine Datei',
    failed: 'Nichts gespeichert',
  },
  copied_one: 'Liste mit {{count, number}} App kopiert',
  copied_other: 'Liste mit {{count, number}} Apps kopiert',
  saved_one: 'Liste mit {{count, number}} App gespeichert',
  saved_other: 'Liste mit {{count, number}} Apps gespeichert',
};

export const packageListFailures = {
  listEmpty: {
    cause: 'Es gibt keinen Text zum Importieren.',
    nextStep: 'Kopiere zuerst eine Paketliste oder wähle eine Datei, die eine enthält.',
  },
  listHasNoApps: {
    cause: 'Keine App ist deaktiviert oder entfernt, die Liste wäre also leer.',
    nextStep: 'Deaktiviere oder deinstalliere zuerst Apps.',
  },
  listMalformedCsv: {
    cause: 'In dieser CSV wird ein Anführungszeichen nicht geschlossen.',
    nextStep: 'Korrigiere die unten genannte Zeile oder exportiere die Liste erneut.',
  },
  listMalformedJson: {
    cause: 'Dieses JSON ist unvollständig oder fehlerhaft.',
    nextStep: 'Kopiere es vollständig oder exportiere die Liste erneut.',
  },
  listNotFound: {
    cause: 'Dieser Text nennt keine Apps zum Deaktivieren oder Entfernen.',
    nextStep:
      'Verwende einen Export aus Canta oder UAD-ng oder UTF-8-Text mit einem Paketnamen pro Zeile, etwa com.example.app.',
  },
  listNotSaved: {
    cause: 'Die Datei konnte nicht geschrieben werden.',
    nextStep: 'Wähle einen anderen Ordner oder kopiere die Liste stattdessen.',
  },
  listTooLarge: {
    cause: 'Der Inhalt überschreitet 5 MB, das Limit für eine Paketliste.',
    nextStep: 'Prüfe, ob es die richtige Liste ist, oder teile sie auf.',
  },
};
