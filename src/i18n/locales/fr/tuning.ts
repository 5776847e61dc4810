export const speed = {
  title: 'Vitesse',
  animations: 'Animations',
  scales: {
    window_animation_scale: 'Fenêtres',
    transition_animation_scale: 'Transitions',
    animator_duration_scale: 'Durée',
  },
  offTick: 'Non',
  allOff: 'Aucune',
  allScale: 'Tout {{scale}}',
  animationsChanged: 'Vitesse des animations modifiée',
  density: 'Densité',
  reset: 'Réinitialiser',
  widthDp: '{{width}} dp de large',
  defaultDensity: 'Par défaut : {{density}} dpi',
  resolution: 'Résolution',
  nativeSize: 'Native',
  currentSize: 'Actuelle',
  addPreset: 'Ajouter un format',
  presetHint: 'La densité est ajustée en proportion',
  width: 'Largeur',
  height: 'Hauteur',
  optionalName: 'Nom (facultatif)',
  displayLocked: 'La densité et la résolution nécessitent Shizuku ou le root.',
  narrowTitle: 'Appliquer un écran très étroit ?',
  narrowWarning:
    'L’écran ne ferait que {{width}} dp de large. Sous 320 dp, les boutons et le clavier peuvent devenir inaccessibles.',
  apply: 'Appliquer',
  applyChanges_one: 'Appliquer ({{count}})',
  applyChanges_other: 'Appliquer ({{count}})',
  applyAnyway: 'Appliquer quand même',
  applyFailed: 'Modification non appliquée',
};

export const keepChanges = {
  title: 'Conserver les modifications ?',
  sizeChange: 'Résolution {{from}} → {{to}}',
  densityChange: 'Densité {{from}} → {{to}} dpi',
  revertsByItself: 'L’affichage se rétablit tout seul, même si Sysdeck se ferme.',
  keep: 'Conserver',
  revert: 'Rétablir',
  kept: 'Nouvel affichage conservé',
  reverted: 'Affichage précédent rétabli',
  keepFailed: 'Modification non conservée',
  revertFailed: 'Affichage non rétabli',
  recoveryHint:
    'Sysdeck réessaie si l’accès revient pendant que ce message est ouvert. Vous pouvez aussi rétablir l’affichage plus tard dans Modifications, ou le réinitialiser depuis un ordinateur :',
  secondPhoneRecoveryHint:
    '{{device}} rétablit automatiquement son affichage, sauf en cas de redémarrage entre-temps. Si rien ne change, utilisez Réparation ou réinitialisez son affichage depuis un ordinateur :',
};

export const dns = {
  title: 'DNS',
  modeLabel: 'Mode DNS privé',
  modes: { off: 'Désactivé', opportunistic: 'Auto', hostname: 'Nom d’hôte' },
  states: {
    off: 'DNS privé désactivé',
    opportunistic: 'DNS privé automatique',
    hostname: 'DNS privé activé',
  },
  hints: {
    off: 'Les requêtes ne sont pas chiffrées',
    opportunistic: 'Chiffré si le réseau le permet',
    hostname: 'Aucun nom d’hôte défini. Choisissez un fournisseur.',
  },
  blockingAds: 'Pubs bloquées',
  savedHostname: 'Non utilisé : {{hostname}}',
  filtering: {
    ads: 'Anti-pub',
    malware: 'Anti-malware',
    family: 'Filtre familial',
    none: 'Sans filtrage',
  },
  providers: 'Fournisseurs',
  yourProviders: 'Vos fournisseurs',
  noProviders: 'Aucun pour le moment',
  noProvidersHint: 'Ajoutez Quad9, Control D ou votre propre serveur',
  chooseProvider: 'Choisir un fournisseur',
  addProvider: 'Ajouter un fournisseur',
  editProvider: 'Modifier le fournisseur',
  providerWarning: 'Les sites ne se chargent plus tant qu’un nom d’hôte incorrect est utilisé',
  suggestions: 'Suggestions',
  changed: 'DNS privé : {{name}}',
  changeFailed: 'DNS privé non modifié',
};

export const battery = {
  title: 'Batterie',
  deepSleep: 'Veille profonde',
  deepIdleState: 'État de veille profonde : {{state}}',
  forced: 'Forcé',
  forceDoze: 'Forcer Doze',
  exitDoze: 'Quitter Doze',
  dozeHint:
    'Doze suspend les applis en arrière-plan, ce qui retarde certaines notifications. Une fois forcé, il reste actif jusqu’à ce que vous le quittiez.',
  forcedNotice:
    'Les applis en arrière-plan restent suspendues, même écran allumé, jusqu’à ce que vous quittiez Doze ou redémarriez.',
  locked: 'Le contrôle de Doze nécessite Shizuku ou le root.',
  dozeForced: 'Doze forcé',
  dozeExited: 'Doze quitté',
  forceFailed: 'Impossible de forcer Doze',
  exitFailed: 'Impossible de quitter Doze',
  everydaySaving: 'Économies au quotidien',
  adaptive: 'Batterie adaptative',
  adaptiveHint: 'Limite les applis rarement utilisées',
  adaptiveTurnedOn: 'Batterie adaptative activée',
  adaptiveTurnedOff: 'Batterie adaptative désactivée',
  adaptiveFailed: 'Batterie adaptative non modifiée',
};

export const boot = {
  title: 'Démarrage',
  restartInto: 'Mode de redémarrage',
  locked: 'Le redémarrage nécessite Shizuku ou le root.',
  modes: {
    system: 'Système',
    recovery: 'Recovery',
    bootloader: 'Bootloader',
    fastbootd: 'Fastbootd',
    safeMode: 'Sans échec',
    powerOff: 'Éteindre',
  },
  targets: {
    system: {
      hint: 'Démarrage normal',
      question: 'Redémarrer en mode Système ?',
      message: 'Les applis ouvertes se ferment aussitôt, sans enregistrer.',
    },
    recovery: {
      hint: 'Mise à jour et réinit.',
      question: 'Redémarrer en mode Recovery ?',
      message:
        'Pour revenir, choisissez « Reboot system now » avec les boutons de volume et Marche/Arrêt.',
    },
    bootloader: {
      hint: 'Mode fastboot',
      question: 'Redémarrer en mode Bootloader ?',
      message:
        'Pour revenir, choisissez « Start » avec les boutons de volume et Marche/Arrêt, ou maintenez le bouton Marche/Arrêt.',
    },
    download: {
      hint: 'Mode Download',
      question: 'Redémarrer en mode Download ?',
      message:
        'Les téléphones Samsung ont un mode Download à la place de fastboot. Pour revenir, maintenez les boutons Marche/Arrêt et Volume bas.',
    },
    fastbootd: {
      hint: 'Fastboot userspace',
      question: 'Redémarrer en mode Fastbootd ?',
      message:
        'Pour revenir, choisissez « Reboot system now » avec les boutons de volume et Marche/Arrêt.',
    },
    safeMode: {
      hint: 'Applis système seules',
      question: 'Redémarrer en mode sans échec ?',
      message:
        'Les applis que vous avez installées, y compris Sysdeck, restent désactivées jusqu’au prochain redémarrage.',
    },
    powerOff: {
      hint: 'Arrêt complet',
      question: 'Éteindre ?',
      message: 'Les applis ouvertes se ferment aussitôt, sans enregistrer.',
    },
  },
  restart: 'Redémarrer',
  restartShizuku: 'Il faudra ensuite redémarrer Shizuku',
  noFastbootd: 'Ce téléphone n’a pas de fastbootd et ouvrira donc le bootloader.',
  restartFailed: 'Échec du redémarrage',
  powerOffFailed: 'Échec de l’arrêt',
};
