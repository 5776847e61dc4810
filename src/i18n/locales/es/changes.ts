export const changes = {
  title: 'Cambios',
  homeSection: 'Tus cambios',
  count_one: '{{count, number}} cambio',
  count_other: '{{count, number}} cambios',
  homeHint: 'Revísalos o deshazlos',
  homeEmptyHint: 'Deshaz aquí los cambios en ajustes y apps',
  returnedCount_one: '{{count, number}} app reapareció',
  returnedCount_other: '{{count, number}} apps reaparecieron',
  empty: 'No hay cambios',
  emptyAction: 'Ir a las herramientas',
  emptyHint:
    'Aquí aparecen los ajustes que cambias y las apps que quitas. Las instalaciones y los comandos de la consola están en Historial.',
  locked: 'Para deshacer cambios de pantalla, Doze y apps se necesita Shizuku o root.',
  groups: { returned: 'Reaparecieron', settings: 'Ajustes', apps: 'Apps' },
  names: {
    window_animation_scale: 'Animaciones de ventana',
    transition_animation_scale: 'Animaciones de transición',
    animator_duration_scale: 'Duración de animación',
    display: 'Resolución y densidad',
    dns: 'DNS privado',
    doze: 'Doze forzado',
  },
  defaultValue: '{{value}} (por defecto)',
  obstacles: {
    appDeleted: 'Se eliminó con sus datos, así que no se puede deshacer',
    restoreUnavailable: 'Quitada. Esta versión de Android no puede restaurarla',
  },
  returnedHints: { disable: 'Inhabilitaste esta app', uninstall: 'Desinstalaste esta app' },
  keepApp: 'Mantener',
  removeAgain: 'Quitar de nuevo',
  undoChange: 'Deshacer {{name}}',
  dismissChange: 'Descartar {{name}}',
  undoTitle: '¿Deshacer este cambio?',
  undoAll: 'Deshacer todo',
  undoAllTitle_one: '¿Deshacer {{count, number}} cambio?',
  undoAllTitle_other: '¿Deshacer {{count, number}} cambios?',
  undoAllMessage:
    'Cada valor vuelve a como estaba antes de que Sysdeck lo cambiara por primera vez. Las apps restauradas vuelven sin sus datos anteriores.',
  uninstallWarning:
    'Las apps que restauraste se desinstalan de nuevo y pierden sus datos: {{names}}.',
  undoing: 'Deshaciendo cambios',
  undone_one: '{{count, number}} cambio deshecho',
  undone_other: '{{count, number}} cambios deshechos',
};

export const repair = {
  title: 'Reparar',
  hint: 'La reparación funciona mientras la depuración por USB esté activada y autorizada en {{device}}, aunque no se pueda usar su pantalla.',
  groups: { settings: 'Restablecer', apps: 'Apps del sistema por restaurar' },
  empty: 'Nada que reparar',
  emptyHint:
    '{{device}} tiene los valores nativos de pantalla, el DNS privado automático y todas sus apps del sistema.',
  start: 'Reparar',
  startCount_one: 'Reparar {{count, number}} elemento',
  startCount_other: 'Reparar {{count, number}} elementos',
  confirmTitle: '¿Reparar {{device}}?',
  confirmSubtitle: 'No se elimina nada ni se modifica este teléfono',
  running: 'Reparando',
  repaired_one: '{{count, number}} elemento reparado',
  repaired_other: '{{count, number}} elementos reparados',
};

export const steps = {
  failedCount_one: '{{count, number}} con error',
  failedCount_other: '{{count, number}} con error',
  done: 'Listo',
  cancelled: 'Cancelado',
};
