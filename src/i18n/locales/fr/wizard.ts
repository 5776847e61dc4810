export const wizard = {
  messages: {
    wipeWarning: {
      title: 'Cette opération efface {{device}}',
      body: 'Verrouiller ou déverrouiller un bootloader supprime la totalité des applis, comptes, photos et fichiers du téléphone concerné.',
    },
    checking: {
      title: 'Vérification de {{device}}',
      body: 'Lecture de son état de verrouillage et de l’autorisation de déverrouillage.',
    },
    waitingForDevice: {
      title: 'Branchez {{device}}',
      body: 'Branchez l’appareil, autorisez l’accès USB et acceptez sa demande s’il en affiche une. L’assistant continue automatiquement.',
    },
    checkFailed: {
      title: 'Impossible de vérifier {{device}}',
      body: 'L’appareil doit être démarré sur Android ou sur son bootloader. Vérifiez le câble, puis réessayez.',
    },
    readyToReboot: {
      title: 'Redémarrez sur le bootloader',
      body: '{{device}} redémarre et reste sur l’écran de son bootloader. Rien n’est encore effacé.',
    },
    readyToLeaveFastbootd: {
      title: 'Redémarrez sur le bootloader',
      body: '{{device}} est en mode fastbootd, qui ne permet ni de verrouiller ni de déverrouiller. Le redémarrage n’efface rien.',
    },
    waitingForFastboot: {
      title: 'En attente de fastboot',
      body: 'Laissez le câble branché pendant que {{device}} redémarre sur son bootloader.',
    },
    waitingForPermission: {
      title: 'Autorisez l’accès USB',
      body: 'Un téléphone en fastboot a été détecté. Sysdeck doit y accéder pour vérifier qu’il s’agit de {{device}}.',
    },
    choosingAction: {
      title: 'État de verrouillage inconnu',
      body: 'Le bootloader de {{device}} n’indique pas son état : Sysdeck ne peut pas confirmer un changement.',
      title_locked: 'Le bootloader est verrouillé',
      body_locked:
        'Le déverrouillage permet à {{device}} de démarrer des logiciels non signés par son fabricant.',
      title_unlocked: 'Le bootloader est déverrouillé',
      body_unlocked:
        'Après le verrouillage, {{device}} ne démarre que les logiciels approuvés par son bootloader.',
    },
    readyToSend: {
      title: 'Gardez {{device}} à portée de main',
      body: 'Après l’envoi de la commande, choisissez « Unlock » avec ses boutons de volume, puis appuyez sur son bouton Marche/Arrêt. Certains téléphones n’attendent que quelques secondes.',
      body_lock:
        'Après l’envoi de la commande, choisissez « Lock » avec ses boutons de volume, puis appuyez sur son bouton Marche/Arrêt. Certains téléphones n’attendent que quelques secondes.',
    },
    oemCommandOffered: {
      title: 'Essayer l’ancienne commande ?',
      body: '{{device}} ne connaît pas la commande standard. Si l’appareil demande une confirmation après l’ancienne commande, choisissez avec ses boutons de volume, puis appuyez sur son bouton Marche/Arrêt.',
    },
    verifying: {
      title: 'Nouvelle vérification de {{device}}',
      body: 'La commande n’est envoyée que si rien n’a changé.',
    },
    waitingForKeys: {
      title: 'Confirmez sur l’autre téléphone',
      body: 'Choisissez « Unlock » avec ses boutons de volume, puis appuyez sur son bouton Marche/Arrêt.',
      body_lock:
        'Choisissez « Lock » avec ses boutons de volume, puis appuyez sur son bouton Marche/Arrêt.',
    },
    readingResult: {
      title: 'Lecture du résultat',
      body: 'Lecture de l’état de verrouillage de {{device}}.',
    },
    unconfirmed: {
      title: 'Résultat non confirmé',
      body: 'Le bootloader de {{device}} a peut-être changé d’état, ou non. Son propre écran indique l’état.',
    },
    changed: {
      title: 'Bootloader déverrouillé',
      body: '{{device}} indique que son bootloader est maintenant déverrouillé.',
      title_lock: 'Bootloader verrouillé',
      body_lock: '{{device}} indique que son bootloader est maintenant verrouillé.',
    },
    unchanged: {
      title: 'Non déverrouillé',
      body: 'Le bootloader de {{device}} était encore verrouillé à la dernière lecture ({{time}}).',
      title_lock: 'Non verrouillé',
      body_lock:
        'Le bootloader de {{device}} était encore déverrouillé à la dernière lecture ({{time}}).',
    },
    commandFailed: {
      title: 'Échec du déverrouillage',
      title_lock: 'Échec du verrouillage',
      body: 'Le bootloader de {{device}} a répondu par une erreur.',
    },
    samsungUnsupported: {
      title: 'Les téléphones Samsung n’ont pas de fastboot',
      body: '{{device}} utilise à la place le mode Download, que Sysdeck ne peut pas contrôler. L’appareil n’a donc pas été redémarré. À partir de One UI 8, aucun déverrouillage n’est possible.',
    },
    oemUnlockNotAllowed: {
      title: 'Le déverrouillage OEM est désactivé',
      body: 'Activez « Déverrouillage OEM » dans les Options pour les développeurs de {{device}}, puis recommencez. Si l’option est grisée, l’opérateur ou le fabricant interdit peut-être le déverrouillage.',
    },
    rebootFailed: {
      title: 'Échec du redémarrage',
      body: '{{device}} n’a pas confirmé le redémarrage. Si l’appareil atteint son bootloader, l’assistant continue. Sinon, vérifiez le câble et recommencez.',
    },
    fastbootTimeout: {
      title: 'Fastboot non détecté',
      body: 'Sysdeck n’a pas trouvé {{device}} en fastboot dans les 60 secondes. Si l’écran de son bootloader s’affiche, débranchez puis rebranchez le câble, et l’assistant continuera.',
    },
    identityLost: {
      title: 'Connexion terminée',
      body: '{{device}} n’a pas de numéro de série propre : Sysdeck ne peut plus reconnaître cet appareil. Relancez l’assistant depuis son panneau fastboot.',
    },
    cancelled: {
      title: 'Assistant annulé',
      body: 'L’assistant n’a ni verrouillé, ni déverrouillé, ni effacé {{device}}.',
    },
  },
  lockBlockers: {
    oemUnlock:
      'Le verrouillage est refusé tant que le déverrouillage OEM est désactivé : si {{device}} ne démarrait plus ensuite, tout déverrouillage serait impossible. Activez d’abord cette option dans les Options pour les développeurs.',
    update:
      'Le verrouillage est refusé pendant une mise à jour du système. Démarrez Android sur {{device}} et laissez la mise à jour se terminer.',
    slot: 'Le verrouillage est refusé, car {{device}} indique que son système actuel ne peut pas démarrer. Réinstallez d’abord le logiciel du fabricant.',
    battery:
      'Le verrouillage est refusé, car la batterie est trop faible. Rechargez d’abord {{device}}.',
  },
  title: 'Assistant bootloader',
  subtitle: 'Étape {{step}} sur {{stepCount}} · {{device}}',
  progress: 'Progression de l’assistant',
  actions: { unlock: 'Déverrouiller', lock: 'Verrouiller' },
  send: { unlock: 'Lancer le déverrouillage', lock: 'Lancer le verrouillage' },
  sendOemCommand: 'Utiliser l’ancienne commande',
  continue: 'Continuer',
  reboot: 'Redémarrer sur le bootloader',
  checkAgain: 'Revérifier',
  stopWaiting: 'Ne plus attendre',
  readAgain: 'Relire l’état',
  checkLater: 'Vérifier plus tard',
  dismiss: 'Fermer sans résultat',
  startAgain: 'Recommencer',
  cancel: 'Annuler l’assistant',
  left: 'Vous pouvez revenir à l’assistant depuis l’onglet OTG',
  unknownDevice: 'Appareil inconnu',
  unknownDeviceHint:
    'Branchez-le, puis lancez l’assistant depuis sa console ou son panneau fastboot.',
  preparation: {
    title: 'Avant de commencer',
    backup: 'Sauvegardez vos données',
    backupHint: 'Les données effacées sont irrécupérables',
    accounts: 'Ayez ses mots de passe',
    accountsHint: 'Son code de verrouillage d’écran ou son compte Google peut être demandé ensuite',
    cable: 'Laissez le câble branché',
    cableHint: 'Vous confirmerez encore une fois avant tout effacement',
  },
  vendors: {
    xiaomi:
      'Les téléphones Xiaomi ne se déverrouillent qu’avec un compte Xiaomi et l’outil de déverrouillage de Xiaomi. Sans eux, {{device}} refuse en général.',
    motorola:
      'Les téléphones Motorola exigent un code de déverrouillage fourni par le site de Motorola, que cet assistant ne peut pas envoyer. Sans ce code, {{device}} refuse en général.',
    sony: 'Les téléphones Sony exigent un code de déverrouillage fourni par le site de Sony, que cet assistant ne peut pas envoyer. Sans ce code, {{device}} refuse en général.',
    huawei:
      'Les téléphones Huawei exigent un code de déverrouillage, et Huawei n’en fournit plus depuis 2018. Sans code, {{device}} refuse en général.',
  },
  notices: {
    erase: 'Confirmer efface tout le contenu de {{device}}.',
    eraseWithoutPrompt:
      'Les anciens bootloaders peuvent effacer {{device}} immédiatement, sans demander de confirmation.',
    brick:
      'Le verrouillage peut rendre {{device}} définitivement inutilisable (brick) si l’appareil a une ROM personnalisée, le root ou une version d’Android plus ancienne qu’auparavant. Sysdeck ne peut pas le vérifier.',
    oemUnlockUnknown:
      '{{device}} n’indique pas si le déverrouillage OEM est activé. Son bootloader sera interrogé ensuite.',
    lockWithoutAbility:
      'Sysdeck n’a pas pu lire si le déverrouillage OEM est activé. S’il est désactivé, il sera impossible de déverrouiller à nouveau {{device}}.',
    noStateReport:
      '{{device}} n’indique pas son état de verrouillage. Appuyez sur « Ne plus attendre » après avoir répondu à sa demande.',
    promptMayBeOpen:
      'Si {{device}} affiche encore sa demande, la confirmer efface toujours tout son contenu.',
    readOnAttach:
      'Sysdeck relit l’état quand {{device}} se connecte en fastboot ou avec le débogage USB, qui est désactivé après un effacement.',
    androidSource:
      'Cette information vient d’Android, où des outils root peuvent la falsifier. Pour en avoir la certitude, regardez l’écran du bootloader de {{device}}.',
    otherDevice:
      'Un téléphone en fastboot a été détecté sans le numéro de série de {{device}} : cet assistant ne va ni le verrouiller ni le déverrouiller. Si c’est le vôtre, relancez l’assistant depuis son panneau fastboot.',
    slowStart: 'Le prochain démarrage de {{device}} peut prendre plusieurs minutes.',
    inBootloader:
      '{{device}} est en fastboot. Vous pouvez redémarrer l’appareil depuis son panneau fastboot.',
  },
  checks: {
    title: 'Vérifications',
    oemUnlock: 'Déverrouillage OEM',
    oemUnlockStates: { allowed: 'Autorisé', notAllowed: 'Non autorisé', unknown: 'Inconnu' },
    fastboot: 'Fastboot détecté',
    detectedAfter: 'En {{seconds, number}} s',
    detected: 'Oui',
    sameDevice: 'Même appareil',
    noSerial: 'Aucun n° de série',
    lockState: 'Bootloader',
    lockStates: { locked: 'Verrouillé', unlocked: 'Déverrouillé', unknown: 'Inconnu' },
    waiting: 'À vous d’agir',
    update: { title: 'Mise à jour système', passed: 'Aucune', failed: 'En cours' },
    slot: { title: 'Système actuel', passed: 'Amorçable', failed: 'Non amorçable' },
    battery: { title: 'Batterie', passed: 'Suffisante', failed: 'Trop faible' },
    notReported: 'Non indiqué',
  },
  reply: 'Réponse du téléphone',
  command: 'Commande',
  confirmation: {
    title: { unlock: 'Déverrouiller {{device}} ?', lock: 'Verrouiller {{device}} ?' },
    confirm: { unlock: 'Effacer et déverrouiller', lock: 'Effacer et verrouiller' },
    message: 'Tout le contenu de {{device}} sera effacé. Cette action est irréversible.',
    lockWord: 'VERROUILLER',
    typeWord: 'Saisissez {{word}} pour confirmer',
  },
  resume: {
    unfinished: 'L’assistant bootloader pour {{device}} en est à l’étape {{step}}.',
    unconfirmed: 'Impossible de confirmer si le bootloader de {{device}} a changé d’état.',
    ended: 'L’assistant bootloader pour {{device}} est terminé.',
    continue: 'Reprendre l’assistant',
    open: 'Voir le résultat',
  },
};
