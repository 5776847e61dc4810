import { packageListFailures } from './packageLists';

export const install = {
  button: 'APK installieren',
  buttonLocked: 'APK installieren, Zugriff nötig',
  bypass: 'Ziel-SDK-Sperre umgehen',
  bypassDescription: 'Erlaubt Apps für sehr alte Android-Versionen',
  bypassNotNeeded: 'Nicht nötig, die Sperre gibt es erst ab Android 14',
  bypassSuggested:
    'Diese App hat das Ziel-SDK {{targetSdk}}, das Android sperrt. Umgehe die Sperre, wenn du der App vertraust.',
  confirm: 'Installieren',
  confirmTitle: '{{app}} installieren?',
  confirmTitle_secondPhone: '{{app}} auf {{device}} installieren?',
  failed: 'Nicht installiert',
  file: 'Datei',
  installed: '{{app}} installiert',
  installed_secondPhone: '{{app}} auf {{device}} installiert',
  obbNotInstalled:
    'Dieses Archiv enthält OBB-Spieldaten, die nicht installiert werden. Die App lädt sie vielleicht herunter oder startet ohne sie nicht.',
  phases: {
    inspecting: {
      title: 'Datei wird gelesen',
      status: 'Ohne deine Bestätigung wird nichts installiert.',
    },
    uploading: { title: 'Wird kopiert', status: '{{sent}} von {{total}}' },
    installing: {
      title: 'Wird installiert',
      status: 'Falls Android nachfragt, antworte, um fortzufahren.',
    },
  },
  replaces: 'Ersetzt',
  retryWith: {
    allowsTestOnly: 'Test-Build installieren',
    bypassesTargetSdkBlock: 'Sperre umgehen',
  },
  size: 'Größe',
  splitCount_one: '{{count}} APK, in einem Vorgang',
  splitCount_other: '{{count}} APKs, in einem Vorgang',
  splits: 'Umfang',
  subject: '{{name}}',
  subject_secondPhone: '{{name}}, für {{device}}',
  unknownVersion: 'Die installierte Version',
  version: 'Version',
  versionCode: 'Build {{versionCode}}',
  versionNameAndCode: '{{versionName}} ({{versionCode}})',
};

export const installFailures = {
  ...packageListFailures,
  apkNotStandalone: {
    cause:
      'Diese APK ist nur ein Split einer App, ist beschädigt oder braucht eine neuere Android-Version.',
    nextStep: 'Wähle die vollständige APK oder ein .apks-, .xapk- oder .apkm-Archiv.',
  },
  archiveCorrupt: {
    cause: 'Ein Teil dieses Archivs ist beschädigt.',
    nextStep: 'Lade es erneut herunter.',
  },
  archiveEncrypted: {
    cause: 'Dieses Archiv ist verschlüsselt, daher kann Sysdeck es nicht öffnen.',
    nextStep:
      'Lade eine unverschlüsselte Kopie herunter oder nutze den dafür vorgesehenen Installer.',
  },
  archiveHasNoBase: {
    cause: 'Dieses Archiv enthält keine Basis-APK, die diese Android-Version lesen kann.',
    nextStep: 'Lade die vollständige App in einer Version für dieses Handy herunter.',
  },
  archiveHasSeveralApps: {
    cause: 'Dieses Archiv enthält mehrere Apps oder mehrere Builds einer App.',
    nextStep: 'Entpacke es und wähle eine APK.',
  },
  archiveTooLargeForTarget: {
    cause: 'Das Handy hat zu wenig freien Speicher, um diese App zu installieren.',
    nextStep: 'Gib dort Speicher frei und versuche es erneut.',
  },
  archiveTooLargeToExtract: {
    cause: 'Dieses Archiv ist entpackt größer als der freie Speicher dieses Handys.',
    nextStep: 'Gib Speicher frei und versuche es erneut.',
  },
  archiveTooManyEntries: {
    cause:
      'Diese Datei enthält mehr als 1.000 Einträge und ist keine APK, die dieses Handy lesen kann.',
    nextStep: 'Prüfe, ob es die richtige Datei ist, oder lade sie erneut herunter.',
  },
  fileEmpty: { cause: 'Diese Datei ist leer.', nextStep: 'Lade sie erneut herunter.' },
  fileNotApk: {
    cause:
      'Diese Datei ist weder eine APK noch ein Split-Archiv, oder ihr Download ist unvollständig.',
    nextStep: 'Wähle eine .apk-, .apks-, .xapk- oder .apkm-Datei oder lade sie erneut herunter.',
  },
  fileUnreadable: {
    cause: 'Diese Datei konnte nicht gelesen werden.',
    nextStep: 'Kopiere sie in den internen Speicher und wähle sie erneut aus.',
  },
  installDeprecatedSdk: {
    cause: 'Android sperrt diese App, weil sie für eine sehr alte Version entwickelt wurde.',
    nextStep: 'Umgehe die Sperre, wenn du der App vertraust.',
  },
  installInvalidApk: {
    cause:
      'Laut Android ist diese App beschädigt, nicht signiert oder ihre Teile passen nicht zusammen.',
    nextStep: 'Lade sie erneut herunter oder erstelle sie neu.',
  },
  installMissingSplit: {
    cause: 'Das ist nur ein Teil der App, die übrigen Splits fehlen.',
    nextStep: 'Wähle das vollständige .apks-, .xapk- oder .apkm-Archiv.',
  },
  installNoMatchingAbis: {
    cause: 'Diese App wurde für einen anderen Prozessortyp erstellt.',
    nextStep: 'Lade den Build für den Prozessor des Handys oder einen universellen Build herunter.',
  },
  installOlderSdk: {
    cause: 'Diese App braucht eine neuere Android-Version.',
    nextStep: 'Lade eine ältere Version der App herunter.',
  },
  installRejected: {
    cause: 'Android hat die Installation dieser App abgelehnt.',
    nextStep: 'Der Grund steht unten in der Ausgabe.',
  },
  installTestOnly: {
    cause: 'Das ist ein Test-Build aus einem Entwicklertool, den Android standardmäßig ablehnt.',
    nextStep: 'Installiere ihn als Test-Build, wenn du ihm vertraust.',
  },
  installUpdateIncompatible: {
    cause: 'Die installierte App ist mit einem anderen Schlüssel signiert.',
    nextStep:
      'Hol dir das Update aus derselben Quelle oder deinstalliere die App zuerst. Beim Deinstallieren gehen ihre Daten verloren.',
  },
  installUserRestricted: {
    cause:
      'Das Handy blockiert Installationen aus einer Shell, oder seine Abfrage wurde abgelehnt.',
    nextStep:
      'Aktiviere „Über USB installieren“ in den Entwickleroptionen und bestätige die Abfrage.',
  },
  installVerificationFailed: {
    cause: 'Play Protect oder eine andere App-Prüfung hat diese Installation gestoppt.',
    nextStep: 'Versuche es erneut und bestätige die Abfrage, wenn du der App vertraust.',
  },
  installVersionDowngrade: {
    cause: 'Eine neuere Version dieser App ist installiert.',
    nextStep:
      'Wähle eine neuere Datei oder deinstalliere die App zuerst. Beim Deinstallieren gehen ihre Daten verloren.',
  },
  insufficientStorage: {
    cause: 'Das Handy hat zu wenig freien Speicher.',
    nextStep: 'Gib Speicher frei und versuche es erneut.',
  },
};
