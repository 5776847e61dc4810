export const apps = {
  count_one: '{{count, number}} app',
  count_other: '{{count, number}} apps',
  matchCount_one: '{{matchCount, number}} de {{count, number}} app',
  matchCount_other: '{{matchCount, number}} de {{count, number}} apps',
  disabledCount_one: '{{count, number}} inhabilitada',
  disabledCount_other: '{{count, number}} inhabilitadas',
  selectedCount_one: '{{count, number}} elegida',
  selectedCount_other: '{{count, number}} elegidas',
  onDevice: 'En {{device}}',
  search: 'Buscar nombre o paquete',
  menu: 'Listas e historial',
  selectApp: 'Seleccionar {{name}}',
  selectAll: 'Seleccionar todas las mostradas',
  clearSelection: 'Anular selección',
  locked: 'Para modificar e instalar apps se necesita Shizuku o root.',
  noResults: 'Ninguna app coincide',
  noResultsHint: 'Revisa la ortografía o busca en todas las apps.',
  emptyFilter: 'Aquí no hay apps',
  emptyFilterHint: 'Por ahora, ninguna app coincide con este filtro.',
  showAllApps: 'Ver todas las apps',
  filters: {
    all: 'Todas',
    system: 'Sistema',
    user: 'Usuario',
    disabled: 'Inhabilitadas',
    removed: 'Quitadas',
  },
  states: {
    enabled: 'Habilitada',
    disabled: 'Inhabilitada',
    removed: 'Quitada',
    absent: 'Eliminada',
  },
  installTypes: { system: 'Sistema', updated: 'Sistema, actualizada', user: 'Usuario' },
  protections: { blocked: 'Protegida', critical: 'Crítica' },
  actions: {
    disable: 'Inhabilitar',
    enable: 'Habilitar',
    uninstall: 'Desinstalar',
    restore: 'Restaurar',
  },
  alternatives: { disable: 'Mejor inhabilitar', uninstall: 'Mejor desinstalar' },
  blockReasons: {
    self: 'Sysdeck no puede inhabilitarse ni desinstalarse.',
    shizuku: 'Sysdeck necesita Shizuku para deshacer tus cambios.',
    shell: 'Sin esta app, Shizuku y la depuración por USB dejan de funcionar.',
    boot: 'Sin esta app, Android no arranca.',
  },
  criticalRisks: {
    boot: 'Sin esta app, puede que el teléfono no arranque hasta que lo restablezcas de fábrica.',
    interface:
      'Sin esta app, puedes perder la barra de estado, la pantalla de bloqueo o los Ajustes.',
    launcher: 'Sin esta app, puedes quedarte sin pantalla de inicio y sin apps recientes.',
    keyboard: 'Sin esta app, quizá no puedas escribir tu contraseña tras reiniciar.',
    calls: 'Sin esta app, pueden fallar las llamadas, incluso las de emergencia.',
    services: 'Sin esta app, muchas otras dejan de funcionar.',
  },
  detail: {
    package: 'Paquete',
    version: 'Versión',
    installType: 'Tipo de instalación',
    appInfo: 'Información de la app',
    appInfoHint: 'Permisos, almacenamiento y notificaciones',
    removedHint: 'Al restaurarla, la app vuelve sin sus datos anteriores.',
    notFound: 'No instalada',
    notFoundHint:
      '{{name}} no está en el teléfono. Puedes reinstalar la app desde su tienda o con un APK.',
  },
  change: {
    titles: { disable: '¿Inhabilitar {{name}}?', uninstall: '¿Desinstalar {{name}}?' },
    effects: {
      disable:
        'La app se detiene y desaparece del menú de apps. Conserva sus datos y puedes volver a habilitarla.',
      restorable: 'Sus datos se eliminan. Al restaurarla recuperas la app, pero no sus datos.',
      permanent: 'La app y sus datos se eliminan para siempre. Sysdeck no puede restaurarla.',
      restoreUnavailable:
        'Sus datos se eliminan. Esta versión de Android no permite restaurarla, así que solo volverá si restableces el teléfono de fábrica.',
    },
    succeeded: {
      disable: 'Se inhabilitó {{name}}',
      enable: 'Se habilitó {{name}}',
      uninstall: 'Se desinstaló {{name}}',
      restore: 'Se restauró {{name}}',
    },
    failed: {
      disable: 'No se inhabilitó',
      enable: 'No se habilitó',
      uninstall: 'No se desinstaló',
      restore: 'No se restauró',
    },
  },
  batch: {
    buttons: {
      disable_one: 'Inhabilitar {{count, number}}',
      disable_other: 'Inhabilitar {{count, number}}',
      enable_one: 'Habilitar {{count, number}}',
      enable_other: 'Habilitar {{count, number}}',
      uninstall_one: 'Desinstalar {{count, number}}',
      uninstall_other: 'Desinstalar {{count, number}}',
      restore_one: 'Restaurar {{count, number}}',
      restore_other: 'Restaurar {{count, number}}',
    },
    titles: {
      disable_one: '¿Inhabilitar {{count, number}} app?',
      disable_other: '¿Inhabilitar {{count, number}} apps?',
      enable_one: '¿Habilitar {{count, number}} app?',
      enable_other: '¿Habilitar {{count, number}} apps?',
      uninstall_one: '¿Desinstalar {{count, number}} app?',
      uninstall_other: '¿Desinstalar {{count, number}} apps?',
      restore_one: '¿Restaurar {{count, number}} app?',
      restore_other: '¿Restaurar {{count, number}} apps?',
    },
    effects: {
      disable:
        'Las apps inhabilitadas se detienen y desaparecen del menú de apps. Conservan sus datos y puedes deshacer el cambio.',
      enable: 'Las apps habilitadas vuelven a funcionar, con los datos que tenían.',
      uninstall:
        'Los datos de las apps se eliminan. Las apps del sistema se pueden restaurar sin sus datos. Las de usuario no se pueden restaurar.',
      restore: 'Las apps restauradas vuelven sin sus datos anteriores.',
    },
    restoreUnavailable:
      'Los datos de las apps se eliminan. Esta versión de Android no permite restaurarlas, así que no podrás deshacerlo.',
    leftOut_one: '{{count, number}} excluida',
    leftOut_other: '{{count, number}} excluidas',
    bulkWarning:
      'Sysdeck no puede conocer todas las apps que necesita el teléfono. Quitar tantas apps del sistema puede impedir que arranque.',
    nothingChanged: 'No cambió ninguna app',
    nothingToChange: 'No hay apps que cambiar',
    action: 'Acción',
    groups: {
      ordinary: 'Incluidas',
      permanent: 'Se eliminan para siempre',
      critical: 'Críticas, excluidas si no las marcas',
      blocked: 'Protegidas, excluidas',
      unchanged: 'Nada que cambiar',
      absent: 'No están en el teléfono',
      failed: 'Con error',
      pending: 'Pendientes',
      cancelled: 'Canceladas',
      done: 'Completadas',
    },
    showMore_one: 'Ver {{count, number}} más',
    showMore_other: 'Ver {{count, number}} más',
    commandHint: 'Se ejecuta un comando por app. El primero es:',
    running: {
      disable: 'Inhabilitando apps',
      enable: 'Habilitando apps',
      uninstall: 'Desinstalando apps',
      restore: 'Restaurando apps',
      undo: 'Deshaciendo cambios',
    },
    finished: {
      disable_one: '{{count, number}} app inhabilitada',
      disable_other: '{{count, number}} apps inhabilitadas',
      enable_one: '{{count, number}} app habilitada',
      enable_other: '{{count, number}} apps habilitadas',
      uninstall_one: '{{count, number}} app desinstalada',
      uninstall_other: '{{count, number}} apps desinstaladas',
      restore_one: '{{count, number}} app restaurada',
      restore_other: '{{count, number}} apps restauradas',
      undo_one: '{{count, number}} cambio deshecho',
      undo_other: '{{count, number}} cambios deshechos',
    },
    paused_one: 'En pausa: queda {{count, number}} app',
    paused_other: 'En pausa: quedan {{count, number}} apps',
    pausedHint:
      'Se perdió la conexión o se cerró Sysdeck. La lista de apps pendientes está guardada.',
    notUndoable_one: 'Al deshacer no se puede recuperar {{count, number}} de estas apps.',
    notUndoable_other: 'Al deshacer no se pueden recuperar {{count, number}} de estas apps.',
    resume: 'Reanudar',
    cancelRest: 'Cancelar el resto',
    view: 'Ver',
  },
  history: {
    title: 'Historial de limpieza',
    menuHint: 'Restaura lo que inhabilitaste o desinstalaste',
    actions: { disabled: 'Inhabilitada', uninstalled: 'Desinstalada' },
    restored: 'Restaurada',
    returned: 'Reapareció',
    empty: 'Aún no has quitado nada',
    emptyHint:
      'Las apps que inhabilites o desinstales aparecerán aquí para que puedas recuperarlas.',
    openApps: 'Elegir apps',
  },
};

export const packageFailures = {
  criticalUnconfirmed: {
    cause: 'Esta app es crítica, así que requiere su propia confirmación.',
    nextStep: 'Ábrela en Apps y lee primero la advertencia.',
  },
  disableSystemRefused: {
    cause: 'El fabricante del teléfono no permite inhabilitar apps del sistema.',
    nextStep: 'Desinstalar suele funcionar, pero elimina los datos de la app.',
  },
  packageBlocked: {
    cause: 'El teléfono o Sysdeck no pueden funcionar sin esta app.',
    nextStep: 'Déjala instalada y habilitada.',
  },
  packageDeleted: {
    cause: 'Esta app ya no está almacenada en el teléfono.',
    nextStep: 'Vuelve a instalarla desde su tienda o con un APK.',
  },
  packageNotInstalled: {
    cause: 'Esta app no está instalada.',
    nextStep: 'Primero restáurala o instálala.',
  },
  packageProtected: {
    cause: 'Android impide inhabilitar esta app.',
    nextStep: 'Consulta al operador o al administrador que gestiona el teléfono.',
  },
  packageStateNeedsRoot: {
    cause: 'El sistema controla esta app y solo se puede habilitar o inhabilitar con root.',
    nextStep: 'Usa root o prueba en los Ajustes del teléfono.',
  },
  restoreUnavailable: {
    cause: 'Esta versión de Android no permite restaurar apps.',
    nextStep: 'Las apps del sistema quitadas vuelven al restablecer el teléfono de fábrica.',
  },
  uninstallDeviceAdmin: {
    cause: 'Esta app es administradora del dispositivo.',
    nextStep:
      'Desactívala en Ajustes, en “Apps de administración del dispositivo”, y vuelve a intentarlo.',
  },
  uninstallNeedsRoot: {
    cause: 'Esta versión de Android solo permite desinstalar apps del sistema con root.',
    nextStep: 'Inhabilitar también detiene la app y conserva sus datos.',
  },
  uninstallRefused: {
    cause: 'Android no permitió desinstalar esta app.',
    nextStep:
      'Puede que esté protegida o fijada, o que otra app la necesite. Prueba a inhabilitarla.',
  },
  uninstallRestricted: {
    cause: 'Una política de trabajo o un control parental prohíbe desinstalar esta app.',
    nextStep: 'Consulta al administrador o inhabilita la app.',
  },
};
