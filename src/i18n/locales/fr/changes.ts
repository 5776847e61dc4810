export const changes = {
  title: 'Modifications',
  homeSection: 'Vos modifications',
  count_one: '{{count, number}} modification',
  count_other: '{{count, number}} modifications',
  homeHint: 'Consulter ou revenir en arrière',
  homeEmptyHint: 'Rétablissez ici les paramètres et applis modifiés',
  returnedCount_one: '{{count, number}} appli revenue',
  returnedCount_other: '{{count, number}} applis revenues',
  empty: 'Aucune modification',
  emptyAction: 'Retour aux outils',
  emptyHint:
    'Les paramètres que vous modifiez et les applis que vous retirez figurent ici. Les installations et les commandes de la console sont dans l’Historique.',
  locked: 'Rétablir l’affichage, Doze et les applis nécessite Shizuku ou le root.',
  groups: { returned: 'Revenues', settings: 'Paramètres', apps: 'Applis' },
  names: {
    window_animation_scale: 'Animations des fenêtres',
    transition_animation_scale: 'Animations des transitions',
    animator_duration_scale: 'Durée d’animation',
    display: 'Résolution et densité',
    dns: 'DNS privé',
    doze: 'Doze forcé',
  },
  defaultValue: '{{value}} (par défaut)',
  obstacles: {
    appDeleted: 'Supprimée avec ses données, impossible de la rétablir',
    restoreUnavailable: 'Retirée. Cette version d’Android ne peut pas la restaurer',
  },
  returnedHints: {
    disable: 'Vous aviez désactivé cette appli',
    uninstall: 'Vous aviez désinstallé cette appli',
  },
  keepApp: 'Conserver',
  removeAgain: 'Retirer encore',
  undoChange: 'Rétablir {{name}}',
  dismissChange: 'Ignorer {{name}}',
  undoTitle: 'Rétablir l’état précédent ?',
  undoAll: 'Tout rétablir',
  undoAllTitle_one: 'Rétablir {{count, number}} élément ?',
  undoAllTitle_other: 'Rétablir {{count, number}} éléments ?',
  undoAllMessage:
    'Chaque valeur redevient ce qu’elle était avant sa première modification par Sysdeck. Les applis restaurées reviennent sans leurs anciennes données.',
  uninstallWarning:
    'Les applis que vous avez restaurées sont de nouveau désinstallées et perdent leurs données : {{names}}.',
  undoing: 'Rétablissement en cours',
  undone_one: '{{count, number}} élément rétabli',
  undone_other: '{{count, number}} éléments rétablis',
};

export const repair = {
  title: 'Réparation',
  hint: 'La réparation fonctionne tant que le débogage USB est activé et autorisé sur {{device}}, même si son écran est inutilisable.',
  groups: { settings: 'À réinitialiser', apps: 'Applis système à restaurer' },
  empty: 'Rien à réparer',
  emptyHint:
    '{{device}} a son affichage natif, le DNS privé automatique et toutes ses applis système.',
  start: 'Réparer',
  startCount_one: 'Réparer {{count, number}} élément',
  startCount_other: 'Réparer {{count, number}} éléments',
  confirmTitle: 'Réparer {{device}} ?',
  confirmSubtitle: 'Rien n’est supprimé et ce téléphone n’est pas modifié',
  running: 'Réparation en cours',
  repaired_one: '{{count, number}} élément réparé',
  repaired_other: '{{count, number}} éléments réparés',
};

export const steps = {
  failedCount_one: '{{count, number}} échec',
  failedCount_other: '{{count, number}} échecs',
  done: 'Terminé',
  cancelled: 'Annulé',
};
