export const otg = {
  title: 'Appareils OTG',
  refresh: 'Rechercher des appareils',
  noHost: 'Ce téléphone ne peut pas servir d’hôte USB.',
  noHostHint: 'Tout le reste de Sysdeck fonctionne sans cela.',
  attached: 'Branchés',
  seenEarlier: 'Déjà vus',
  lastSeen: 'Dernière connexion : {{time}}',
  forget: 'Oublier {{name}}',
  forgotten: '{{name}} ne figure plus dans la liste',
  unnamedDevice: 'Appareil USB',
  noSerial:
    'Cet appareil n’a pas de numéro de série propre : Sysdeck ne le reconnaîtra pas une fois rebranché.',
  modes: { adb: 'ADB', fastboot: 'Fastboot', unknown: 'Inconnu' },
  authStates: { authorized: 'Autorisé', unauthorized: 'Non autorisé', offline: 'Hors ligne' },
  card: {
    title: 'OTG',
    noHost: 'Pas d’hôte USB',
    noDevice: 'Aucun appareil',
    deviceCount_one: '{{count}} appareil branché',
    deviceCount_other: '{{count}} appareils branchés',
  },
  empty: {
    title: 'Aucun appareil branché',
    message:
      'Branchez un second téléphone avec un câble OTG pour exécuter des commandes ou modifier son bootloader.',
    debugging: 'Activez le débogage USB',
    debuggingHint: 'Sur l’autre téléphone, dans les Options pour les développeurs',
    host: 'Faites de ce téléphone l’hôte',
    hostHint: 'Notification USB, « USB contrôlé par »',
    prompt: 'Acceptez sa demande',
    promptHint: 'Cochez « Toujours autoriser »',
    cableRoles:
      'Avec un câble USB-C vers USB-C, chacun des deux téléphones peut devenir l’hôte. Si rien n’apparaît, branchez un adaptateur OTG sur ce téléphone et utilisez un câble USB-A vers USB-C.',
  },
  unknownAdvice: {
    generic:
      'Cet appareil ne propose ni ADB ni fastboot. Si c’est un téléphone, activez le débogage USB dans ses Options pour les développeurs.',
    samsung:
      'Activez le débogage USB dans ses Options pour les développeurs. S’il l’est déjà, ouvrez Sécurité et confidentialité et désactivez le Bloqueur automatique, qui bloque les commandes par câble USB.',
    samsungDownload:
      'Ce téléphone Samsung est en mode Download, qui ne propose ni ADB ni fastboot. Pour en sortir, maintenez les boutons Marche/Arrêt et Volume bas.',
  },
  openDevices: 'Voir les appareils OTG',
  openConsole: 'Ouvrir la console',
  openFastbootPanel: 'Ouvrir le panneau fastboot',
  needsDebugging: 'Le débogage USB doit être activé et autorisé sur l’autre téléphone.',
  problems: {
    offline: {
      title: 'Non connecté',
      message: 'L’autre téléphone est débranché ou redémarre. Il se reconnectera automatiquement.',
    },
    unlisted: {
      title: 'Non connecté',
      message: 'Branchez l’autre téléphone, puis rouvrez-le depuis l’onglet OTG.',
    },
    requestingPermission: {
      title: 'En attente de l’autorisation USB',
      message:
        'Dans la boîte de dialogue de ce téléphone, autorisez Sysdeck à accéder à l’appareil branché.',
    },
    permissionDenied: {
      title: 'Autorisation USB refusée',
      message:
        'Sysdeck n’a pas accès à l’appareil branché. Appuyez sur « Réessayer », puis autorisez l’accès.',
    },
    connecting: { title: 'Connexion', message: 'Connexion à l’autre téléphone…' },
    awaitingAuthorization: {
      title: 'Pas encore autorisé',
      message:
        'Déverrouillez l’écran de l’autre téléphone, cochez « Toujours autoriser » et acceptez « Autoriser le débogage USB ? ». Si aucune demande ne s’y affiche, appuyez sur « Réessayer ».',
    },
    failed: {
      title: 'Échec de la connexion',
      message:
        'L’autre téléphone ne répond plus correctement. Appuyez sur « Réessayer » ou rebranchez le câble.',
    },
    unsupported: {
      title: 'Ni ADB ni fastboot',
      message: 'Cet appareil ne propose ni ADB ni fastboot.',
    },
    inFastboot: {
      title: 'En mode fastboot',
      message: 'L’autre téléphone est en mode fastboot, qui n’a pas de shell.',
    },
    inAdb: {
      title: 'Pas en mode fastboot',
      message: 'L’autre téléphone a quitté le mode fastboot et est connecté via ADB.',
    },
    outsideAndroid: {
      title: 'Android n’est pas démarré',
      message:
        'L’autre téléphone est en recovery, où la plupart des commandes ne fonctionnent pas. Redémarrez-le en mode Système.',
    },
  },
  tools: {
    title: 'Outils',
    apps: 'Applis',
    appsHint: 'Désactiver, restaurer et installer',
    repair: 'Réparation',
    repairHint: 'Réinitialiser l’affichage et le DNS, restaurer les applis système',
    changes: 'Modifications',
    changesHint: 'Rétablir ce que Sysdeck y a modifié',
    wizard: 'Assistant bootloader',
    wizardHint: 'Verrouiller ou déverrouiller le bootloader',
  },
  reboot: {
    title: 'Redémarrer {{name}}',
    noFastbootd: '{{name}} n’a pas de fastbootd et ouvrira donc le bootloader.',
    started: '{{name}} redémarre',
  },
  fastboot: {
    title: 'Panneau fastboot',
    lockStates: {
      locked: 'Bootloader verrouillé',
      unlocked: 'Bootloader déverrouillé',
      unknown: 'État de verrouillage inconnu',
    },
    inBootloader: 'En mode bootloader',
    inFastbootd: 'En mode fastbootd (fastboot en espace utilisateur)',
    product: 'Produit',
    slot: 'Slot actuel',
    noSlot: 'Non indiqué',
    reboot: 'Redémarrer',
    rebootBootloader: 'Relancer le bootloader',
    startWizard: 'Lancer l’assistant',
  },
};

export const otgFailures = {
  adbServiceRefused: {
    cause: 'L’autre téléphone n’accepte pas cette action dans son mode actuel.',
    nextStep:
      'Le recovery n’a généralement pas de shell. Démarrez Android sur ce téléphone-là, puis réessayez.',
  },
  resultUnconfirmed: {
    cause: 'Sysdeck n’a pas pu confirmer si l’état de verrouillage a changé.',
    nextStep: 'Démarrez l’autre téléphone sur son bootloader, dont l’écran indique l’état.',
  },
  targetUnauthorized: {
    cause: 'L’autre téléphone n’a pas autorisé cette connexion.',
    nextStep: 'Ouvrez l’onglet OTG, appuyez sur « Réessayer » et acceptez les demandes.',
  },
  targetWrongMode: {
    cause: 'L’autre téléphone a changé de mode.',
    nextStep: 'Rouvrez-le depuis l’onglet OTG.',
  },
};
