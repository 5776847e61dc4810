export const apps = {
  count_one: '{{count, number}} appli',
  count_other: '{{count, number}} applis',
  matchCount_one: '{{matchCount, number}} sur {{count, number}} appli',
  matchCount_other: '{{matchCount, number}} sur {{count, number}} applis',
  disabledCount_one: '{{count, number}} désactivée',
  disabledCount_other: '{{count, number}} désactivées',
  selectedCount_one: '{{count, number}} sélectionnée',
  selectedCount_other: '{{count, number}} sélectionnées',
  onDevice: 'Sur {{device}}',
  search: 'Rechercher nom ou package',
  menu: 'Listes et historique',
  selectApp: 'Sélectionner {{name}}',
  selectAll: 'Sélectionner les applis affichées',
  clearSelection: 'Tout désélectionner',
  locked: 'Modifier et installer des applis nécessite Shizuku ou le root.',
  noResults: 'Aucune appli trouvée',
  noResultsHint: 'Vérifiez l’orthographe ou cherchez dans toutes les applis.',
  emptyFilter: 'Aucune appli ici',
  emptyFilterHint: 'Aucune appli ne correspond à ce filtre pour le moment.',
  showAllApps: 'Voir toutes les applis',
  filters: {
    all: 'Toutes',
    system: 'Système',
    user: 'Utilisateur',
    disabled: 'Désactivées',
    removed: 'Retirées',
  },
  states: { enabled: 'Activée', disabled: 'Désactivée', removed: 'Retirée', absent: 'Supprimée' },
  installTypes: { system: 'Système', updated: 'Système, mise à jour', user: 'Utilisateur' },
  protections: { blocked: 'Protégée', critical: 'Critique' },
  actions: {
    disable: 'Désactiver',
    enable: 'Activer',
    uninstall: 'Désinstaller',
    restore: 'Restaurer',
  },
  alternatives: { disable: 'Désactiver plutôt', uninstall: 'Désinstaller plutôt' },
  blockReasons: {
    self: 'Sysdeck ne peut ni se désactiver ni se désinstaller.',
    shizuku: 'Sysdeck a besoin de Shizuku pour revenir sur vos modifications.',
    shell: 'Sans cette appli, Shizuku et le débogage USB ne fonctionnent plus.',
    boot: 'Sans cette appli, Android ne démarre pas.',
  },
  criticalRisks: {
    boot: 'Sans cette appli, le téléphone risque de ne plus démarrer jusqu’à une réinitialisation d’usine.',
    interface:
      'Sans cette appli, vous risquez de perdre la barre d’état, l’écran de verrouillage ou les Paramètres.',
    launcher: 'Sans cette appli, vous risquez de perdre l’écran d’accueil et les applis récentes.',
    keyboard:
      'Sans cette appli, vous risquez de ne plus pouvoir saisir votre mot de passe après un redémarrage.',
    calls: 'Sans cette appli, les appels risquent d’échouer, y compris les appels d’urgence.',
    services: 'Sans cette appli, beaucoup d’autres ne fonctionnent plus.',
  },
  detail: {
    package: 'Package',
    version: 'Version',
    installType: 'Type',
    appInfo: 'Infos sur l’appli',
    appInfoHint: 'Autorisations, stockage et notifications',
    removedHint: '« Restaurer » réinstalle cette appli sans ses anciennes données.',
    notFound: 'Non installée',
    notFoundHint:
      '{{name}} n’est pas sur le téléphone. Vous pouvez réinstaller cette appli depuis sa boutique ou un APK.',
  },
  change: {
    titles: { disable: 'Désactiver {{name}} ?', uninstall: 'Désinstaller {{name}} ?' },
    effects: {
      disable:
        'L’appli s’arrête et disparaît du lanceur. Ses données sont conservées et vous pouvez la réactiver.',
      restorable:
        'Ses données sont supprimées. « Restaurer » récupère l’appli, mais pas ses données.',
      permanent:
        'L’appli et ses données sont supprimées définitivement. Sysdeck ne peut pas la restaurer.',
      restoreUnavailable:
        'Ses données sont supprimées. La restauration n’est pas disponible sur cette version d’Android : seule une réinitialisation d’usine permet de récupérer l’appli.',
    },
    succeeded: {
      disable: 'Appli {{name}} désactivée',
      enable: 'Appli {{name}} activée',
      uninstall: 'Appli {{name}} désinstallée',
      restore: 'Appli {{name}} restaurée',
    },
    failed: {
      disable: 'Appli non désactivée',
      enable: 'Appli non activée',
      uninstall: 'Appli non désinstallée',
      restore: 'Appli non restaurée',
    },
  },
  batch: {
    buttons: {
      disable_one: 'Désactiver {{count, number}}',
      disable_other: 'Désactiver {{count, number}}',
      enable_one: 'Activer {{count, number}}',
      enable_other: 'Activer {{count, number}}',
      uninstall_one: 'Désinstaller {{count, number}}',
      uninstall_other: 'Désinstaller {{count, number}}',
      restore_one: 'Restaurer {{count, number}}',
      restore_other: 'Restaurer {{count, number}}',
    },
    titles: {
      disable_one: 'Désactiver {{count, number}} appli ?',
      disable_other: 'Désactiver {{count, number}} applis ?',
      enable_one: 'Activer {{count, number}} appli ?',
      enable_other: 'Activer {{count, number}} applis ?',
      uninstall_one: 'Désinstaller {{count, number}} appli ?',
      uninstall_other: 'Désinstaller {{count, number}} applis ?',
      restore_one: 'Restaurer {{count, number}} appli ?',
      restore_other: 'Restaurer {{count, number}} applis ?',
    },
    effects: {
      disable:
        'Les applis désactivées s’arrêtent et disparaissent du lanceur. Leurs données sont conservées et vous pouvez les rétablir.',
      enable: 'Les applis activées peuvent de nouveau s’exécuter, avec leurs données.',
      uninstall:
        'Les données des applis sont supprimées. Les applis système peuvent être restaurées sans leurs données. Les applis utilisateur ne peuvent pas être restaurées.',
      restore: 'Les applis restaurées reviennent sans leurs anciennes données.',
    },
    restoreUnavailable:
      'Les données des applis sont supprimées. La restauration n’est pas disponible sur cette version d’Android : cette action est irréversible.',
    leftOut_one: '{{count, number}} exclue',
    leftOut_other: '{{count, number}} exclues',
    bulkWarning:
      'Sysdeck ne peut pas connaître toutes les applis dont le téléphone a besoin. Retirer autant d’applis système peut l’empêcher de démarrer.',
    nothingChanged: 'Aucune appli modifiée',
    nothingToChange: 'Aucune appli à modifier',
    action: 'Action',
    groups: {
      ordinary: 'Incluses',
      permanent: 'Supprimées définitivement',
      critical: 'Critiques, exclues sauf si cochées',
      blocked: 'Protégées, exclues',
      unchanged: 'Rien à modifier',
      absent: 'Absentes du téléphone',
      failed: 'En échec',
      pending: 'Restantes',
      cancelled: 'Annulées',
      done: 'Traitées',
    },
    showMore_one: 'Voir {{count, number}} autre',
    showMore_other: 'Voir {{count, number}} autres',
    commandHint: 'Une commande s’exécute par appli. Voici la première :',
    running: {
      disable: 'Désactivation des applis',
      enable: 'Activation des applis',
      uninstall: 'Désinstallation des applis',
      restore: 'Restauration des applis',
      undo: 'Rétablissement en cours',
    },
    finished: {
      disable_one: '{{count, number}} appli désactivée',
      disable_other: '{{count, number}} applis désactivées',
      enable_one: '{{count, number}} appli activée',
      enable_other: '{{count, number}} applis activées',
      uninstall_one: '{{count, number}} appli désinstallée',
      uninstall_other: '{{count, number}} applis désinstallées',
      restore_one: '{{count, number}} appli restaurée',
      restore_other: '{{count, number}} applis restaurées',
      undo_one: '{{count, number}} appli rétablie',
      undo_other: '{{count, number}} applis rétablies',
    },
    paused_one: 'En pause, {{count, number}} appli restante',
    paused_other: 'En pause, {{count, number}} applis restantes',
    pausedHint:
      'La connexion a été perdue ou Sysdeck a été fermé. La liste des applis restantes est enregistrée.',
    notUndoable_one: '« Rétablir » ne pourra pas récupérer {{count, number}} de ces applis.',
    notUndoable_other: '« Rétablir » ne pourra pas récupérer {{count, number}} de ces applis.',
    resume: 'Reprendre',
    cancelRest: 'Annuler le reste',
    view: 'Voir',
  },
  history: {
    title: 'Historique de debloat',
    menuHint: 'Restaurer les applis désactivées ou désinstallées',
    actions: { disabled: 'Désactivée', uninstalled: 'Désinstallée' },
    restored: 'Restaurée',
    returned: 'Revenue',
    empty: 'Aucune appli retirée',
    emptyHint:
      'Les applis que vous désactivez ou désinstallez figurent ici pour que vous puissiez les récupérer.',
    openApps: 'Choisir des applis',
  },
};

export const packageFailures = {
  criticalUnconfirmed: {
    cause: 'Cette appli est critique et demande une confirmation à part.',
    nextStep: 'Ouvrez-la dans Applis et lisez d’abord l’avertissement.',
  },
  disableSystemRefused: {
    cause: 'Le fabricant du téléphone ne permet pas de désactiver les applis système.',
    nextStep:
      'La désinstallation fonctionne en général, mais elle supprime les données de l’appli.',
  },
  packageBlocked: {
    cause: 'Le téléphone ou Sysdeck ne peut pas fonctionner sans cette appli.',
    nextStep: 'Laissez-la installée et activée.',
  },
  packageDeleted: {
    cause: 'Cette appli n’est plus stockée sur le téléphone.',
    nextStep: 'Réinstallez-la depuis sa boutique ou un APK.',
  },
  packageNotInstalled: {
    cause: 'Cette appli n’est pas installée.',
    nextStep: 'Restaurez-la ou installez-la d’abord.',
  },
  packageProtected: {
    cause: 'Android empêche la désactivation de cette appli.',
    nextStep: 'Contactez l’opérateur ou l’administrateur qui gère le téléphone.',
  },
  packageStateNeedsRoot: {
    cause:
      'Le système contrôle cette appli : seul le root permet de l’activer ou de la désactiver.',
    nextStep: 'Utilisez le root ou essayez dans les Paramètres du téléphone.',
  },
  restoreUnavailable: {
    cause: 'La restauration n’est pas disponible sur cette version d’Android.',
    nextStep: 'Une réinitialisation d’usine récupère les applis système retirées.',
  },
  uninstallDeviceAdmin: {
    cause: 'Cette appli est un administrateur de l’appareil.',
    nextStep:
      'Désactivez-la sous « Applis d’administration de l’appareil » dans les Paramètres, puis réessayez.',
  },
  uninstallNeedsRoot: {
    cause: 'Sur cette version d’Android, seul le root permet de désinstaller les applis système.',
    nextStep: 'La désactivation arrête aussi l’appli et conserve ses données.',
  },
  uninstallRefused: {
    cause: 'Android a refusé de désinstaller cette appli.',
    nextStep:
      'Elle est peut-être protégée, épinglée ou requise par une autre appli. Essayez de la désactiver.',
  },
  uninstallRestricted: {
    cause:
      'Une règle professionnelle ou le contrôle parental interdit de désinstaller cette appli.',
    nextStep: 'Contactez l’administrateur ou désactivez l’appli.',
  },
};
