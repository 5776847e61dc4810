export const systemFailures = {
  cancelled: { cause: 'Vous avez arrêté cette commande.', nextStep: 'Relancez-la si nécessaire.' },
  channelLost: {
    cause: 'L’accès Shizuku ou root a été perdu avant la fin de la commande.',
    nextStep: 'Configurez l’accès, puis réessayez.',
  },
  commandFailed: {
    cause: 'La commande s’est terminée par une erreur.',
    nextStep: 'Vérifiez sa sortie, puis réessayez.',
  },
  displayChangePending: {
    cause: 'Une modification de l’affichage attend votre réponse.',
    nextStep: 'Choisissez d’abord « Conserver » ou « Rétablir ».',
  },
  displayNotKept: {
    cause: 'L’affichage est revenu en arrière, car la modification n’a pas été conservée.',
    nextStep: 'Appuyez à nouveau sur « Rétablir », puis sur « Conserver ».',
  },
  dozeBlocked: {
    cause: 'Android s’est interrompu avant d’atteindre la veille profonde.',
    nextStep: 'Une alarme imminente l’en empêche. Réessayez une fois qu’elle a sonné.',
  },
  dozeDisabled: {
    cause: 'Doze est désactivé sur ce téléphone.',
    nextStep: 'Utilisez plutôt l’économiseur de batterie du téléphone.',
  },
  interrupted: {
    cause: 'Sysdeck s’est fermé avant la fin de cette commande.',
    nextStep: 'Vérifiez la valeur actuelle avant de la relancer.',
  },
  keepTooLate: {
    cause: 'Le délai est écoulé et l’affichage revient en arrière.',
    nextStep: 'Appliquez à nouveau la modification pour la conserver.',
  },
  launchFailed: {
    cause: 'Android n’a pas pu ouvrir cet écran.',
    nextStep: 'Ouvrez-le depuis le lanceur ou les Paramètres.',
  },
  noEffect: {
    cause: 'Le téléphone a signalé une réussite, mais rien n’a changé.',
    nextStep:
      'Son fabricant ou un administrateur bloque peut-être cette modification. Essayez dans les Paramètres du téléphone.',
  },
  noElevatedAccess: {
    cause: 'Cette action nécessite Shizuku ou le root.',
    nextStep: 'Configurez l’accès, puis réessayez.',
  },
  permissionDenied: {
    cause: 'Android a refusé cette commande.',
    nextStep: 'Elle nécessite peut-être le root, ou un administrateur l’a bloquée.',
  },
  rootUnavailable: {
    cause: 'Ce téléphone n’est pas rooté, ou l’accès root a été refusé.',
    nextStep: 'Autorisez Sysdeck dans votre gestionnaire root ou utilisez Shizuku.',
  },
  safeModeNeedsRoot: {
    cause: 'Seul le root permet de lancer le mode sans échec : le téléphone n’a pas redémarré.',
    nextStep:
      'Ouvrez le menu Marche/Arrêt, appuyez de manière prolongée sur « Éteindre », puis confirmez le mode sans échec.',
  },
  secureSettingsUnavailable: {
    cause: 'Sysdeck n’est pas encore autorisé à modifier ce paramètre.',
    nextStep: 'Accordez l’accès aux paramètres sécurisés ou démarrez Shizuku.',
  },
  targetDisconnected: {
    cause: 'L’autre téléphone n’est pas connecté.',
    nextStep: 'Vérifiez le câble, puis réessayez.',
  },
  timeout: {
    cause: 'La commande ne s’est pas terminée dans les 30 secondes.',
    nextStep: 'Vérifiez la valeur actuelle, puis réessayez.',
  },
  unexpectedError: {
    cause: 'Une erreur s’est produite dans Sysdeck.',
    nextStep: 'Réessayez et redémarrez l’appli si le problème persiste.',
  },
  unexpectedOutput: {
    cause: 'Le téléphone a répondu dans un format inconnu de Sysdeck.',
    nextStep: 'Vérifiez sa sortie, puis réessayez.',
  },
  unsupportedCommand: {
    cause: 'Cette commande n’existe pas dans cette version d’Android.',
    nextStep: 'Vérifiez l’orthographe ou utilisez les Paramètres du téléphone.',
  },
  vendorRestriction: {
    cause:
      'Le fabricant du téléphone bloque cette action tant que vous ne modifiez pas une option pour les développeurs.',
    nextStep:
      'Cherchez l’option « Débogage USB (paramètres de sécurité) » ou « Désactiver la surveillance des autorisations » et activez-la.',
  },
};
