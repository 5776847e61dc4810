import { packageListFailures } from './packageLists';

export const install = {
  button: 'Installer APK',
  buttonLocked: 'Installer APK, accès requis',
  bypass: 'Contourner le blocage du SDK cible',
  bypassDescription: 'Autorise les applis conçues pour de très anciennes versions d’Android',
  bypassNotNeeded: 'Inutile avant Android 14, qui a introduit ce blocage',
  bypassSuggested:
    'Cette appli cible le SDK {{targetSdk}}, qu’Android bloque. Activez le contournement si vous lui faites confiance.',
  confirm: 'Installer',
  confirmTitle: 'Installer {{app}} ?',
  confirmTitle_secondPhone: 'Installer {{app}} sur {{device}} ?',
  failed: 'Appli non installée',
  file: 'Fichier',
  installed: 'Appli {{app}} installée',
  installed_secondPhone: 'Appli {{app}} installée sur {{device}}',
  obbNotInstalled:
    'Cette archive contient des données de jeu OBB, qui ne sont pas installées. L’appli peut les télécharger, ou ne pas démarrer sans elles.',
  phases: {
    inspecting: {
      title: 'Lecture du fichier',
      status: 'Rien n’est installé sans votre confirmation.',
    },
    uploading: { title: 'Copie', status: '{{sent}} sur {{total}}' },
    installing: {
      title: 'Installation',
      status: 'Si Android pose une question, répondez-y pour continuer.',
    },
  },
  replaces: 'Remplace',
  retryWith: {
    allowsTestOnly: 'Installer le build de test',
    bypassesTargetSdkBlock: 'Contourner le blocage',
  },
  size: 'Taille',
  splitCount_one: '{{count}} APK, en une session',
  splitCount_other: '{{count}} APK, en une session',
  splits: 'Installe',
  subject: '{{name}}',
  subject_secondPhone: '{{name}}, pour {{device}}',
  unknownVersion: 'La version installée',
  version: 'Version',
  versionCode: 'Build {{versionCode}}',
  versionNameAndCode: '{{versionName}} ({{versionCode}})',
};

export const installFailures = {
  ...packageListFailures,
  apkNotStandalone: {
    cause:
      'Cet APK n’est qu’un split d’une appli, est endommagé ou nécessite une version plus récente d’Android.',
    nextStep: 'Choisissez l’APK complet ou une archive .apks, .xapk ou .apkm.',
  },
  archiveCorrupt: {
    cause: 'Une partie de cette archive est endommagée.',
    nextStep: 'Téléchargez-la à nouveau.',
  },
  archiveEncrypted: {
    cause: 'Cette archive est chiffrée : Sysdeck ne peut pas l’ouvrir.',
    nextStep: 'Téléchargez une copie non chiffrée ou utilisez l’installateur prévu pour elle.',
  },
  archiveHasNoBase: {
    cause: 'Cette archive ne contient aucun APK de base lisible par cette version d’Android.',
    nextStep: 'Téléchargez l’appli complète dans une version adaptée à ce téléphone.',
  },
  archiveHasSeveralApps: {
    cause: 'Cette archive contient plusieurs applis ou plusieurs builds d’une même appli.',
    nextStep: 'Décompressez-la et choisissez un seul APK.',
  },
  archiveTooLargeForTarget: {
    cause: 'Le téléphone n’a pas assez d’espace libre pour installer cette appli.',
    nextStep: 'Libérez-y de l’espace, puis réessayez.',
  },
  archiveTooLargeToExtract: {
    cause: 'Une fois décompressée, cette archive dépasse l’espace libre de ce téléphone.',
    nextStep: 'Libérez de l’espace, puis réessayez.',
  },
  archiveTooManyEntries: {
    cause:
      'Ce fichier contient plus de 1 000 entrées et n’est pas un APK lisible par ce téléphone.',
    nextStep: 'Vérifiez que c’est le bon fichier ou téléchargez-le à nouveau.',
  },
  fileEmpty: { cause: 'Ce fichier est vide.', nextStep: 'Téléchargez-le à nouveau.' },
  fileNotApk: {
    cause:
      'Ce fichier n’est ni un APK ni une archive de splits, ou son téléchargement est incomplet.',
    nextStep: 'Choisissez un fichier .apk, .apks, .xapk ou .apkm, ou téléchargez-le à nouveau.',
  },
  fileUnreadable: {
    cause: 'Impossible de lire ce fichier.',
    nextStep: 'Copiez-le dans le stockage interne du téléphone, puis choisissez-le à nouveau.',
  },
  installDeprecatedSdk: {
    cause: 'Android bloque cette appli, car elle a été conçue pour une très ancienne version.',
    nextStep: 'Contournez le blocage si vous faites confiance à l’appli.',
  },
  installInvalidApk: {
    cause:
      'Selon Android, cette appli est endommagée, non signée ou composée de parties incompatibles.',
    nextStep: 'Téléchargez-la ou compilez-la à nouveau.',
  },
  installMissingSplit: {
    cause: 'Ce n’est qu’une partie de l’appli : ses autres splits sont absents.',
    nextStep: 'Choisissez l’archive .apks, .xapk ou .apkm complète.',
  },
  installNoMatchingAbis: {
    cause: 'Cette appli a été conçue pour un autre type de processeur.',
    nextStep: 'Téléchargez le build adapté au processeur du téléphone ou un build universel.',
  },
  installOlderSdk: {
    cause: 'Cette appli nécessite une version plus récente d’Android.',
    nextStep: 'Téléchargez une version plus ancienne de l’appli.',
  },
  installRejected: {
    cause: 'Android a refusé d’installer cette appli.',
    nextStep: 'La sortie ci-dessous en indique la raison.',
  },
  installTestOnly: {
    cause: 'C’est un build de test issu d’un outil de développement, qu’Android refuse par défaut.',
    nextStep: 'Installez-le comme build de test si vous lui faites confiance.',
  },
  installUpdateIncompatible: {
    cause: 'L’appli installée est signée avec une autre clé.',
    nextStep:
      'Téléchargez cette mise à jour depuis la même source, ou désinstallez d’abord l’appli, ce qui supprime ses données.',
  },
  installUserRestricted: {
    cause: 'Le téléphone bloque les installations depuis un shell, ou sa demande a été refusée.',
    nextStep:
      'Activez « Installer via USB » dans les Options pour les développeurs, puis acceptez la demande.',
  },
  installVerificationFailed: {
    cause: 'Play Protect ou un autre outil de vérification a arrêté cette installation.',
    nextStep: 'Réessayez et répondez à sa demande si vous faites confiance à l’appli.',
  },
  installVersionDowngrade: {
    cause: 'Une version plus récente de cette appli est installée.',
    nextStep:
      'Choisissez un fichier plus récent, ou désinstallez d’abord l’appli, ce qui supprime ses données.',
  },
  insufficientStorage: {
    cause: 'Le téléphone n’a pas assez d’espace libre.',
    nextStep: 'Libérez de l’espace, puis réessayez.',
  },
};
