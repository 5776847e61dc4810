export const speed = {
  title: 'Velocidad',
  animations: 'Animaciones',
  scales: {
    window_animation_scale: 'Ventana',
    transition_animation_scale: 'Transición',
    animator_duration_scale: 'Duración',
  },
  offTick: 'No',
  allOff: 'Ninguna',
  allScale: 'Todas {{scale}}',
  animationsChanged: 'Velocidad de animación cambiada',
  density: 'Densidad',
  reset: 'Restablecer',
  widthDp: '{{width}} dp de ancho',
  defaultDensity: 'Por defecto: {{density}} dpi',
  resolution: 'Resolución',
  nativeSize: 'Nativa',
  currentSize: 'Actual',
  addPreset: 'Añadir resolución',
  presetHint: 'La densidad se ajusta en proporción',
  width: 'Ancho',
  height: 'Alto',
  optionalName: 'Nombre (opcional)',
  displayLocked: 'La densidad y la resolución necesitan Shizuku o root.',
  narrowTitle: '¿Aplicar una pantalla muy estrecha?',
  narrowWarning:
    'La pantalla tendría solo {{width}} dp de ancho. Por debajo de 320 dp, los botones y el teclado pueden quedar fuera de tu alcance.',
  apply: 'Aplicar',
  applyChanges_one: 'Aplicar {{count}} cambio',
  applyChanges_other: 'Aplicar {{count}} cambios',
  applyAnyway: 'Aplicar igualmente',
  applyFailed: 'No se aplicó el cambio',
};

export const keepChanges = {
  title: '¿Mantener los cambios?',
  sizeChange: 'Resolución {{from}} → {{to}}',
  densityChange: 'Densidad {{from}} → {{to}} dpi',
  revertsByItself: 'Se revierte automáticamente, aunque Sysdeck se cierre.',
  keep: 'Mantener',
  revert: 'Revertir',
  kept: 'Se mantuvo el cambio de pantalla',
  reverted: 'Se revirtió el cambio de pantalla',
  keepFailed: 'No se mantuvo el cambio',
  revertFailed: 'No se revirtió la pantalla',
  recoveryHint:
    'Sysdeck lo reintentará si recupera el acceso mientras este mensaje esté abierto. También puedes deshacer el cambio más tarde en Cambios o restablecer la pantalla desde un PC:',
  secondPhoneRecoveryHint:
    '{{device}} revierte el cambio automáticamente, salvo que se reinicie antes. Si no lo revierte, usa Reparar o restablece su pantalla desde un PC:',
};

export const dns = {
  title: 'DNS',
  modeLabel: 'Modo de DNS privado',
  modes: { off: 'Inactivo', opportunistic: 'Automático', hostname: 'Host' },
  states: {
    off: 'DNS privado desactivado',
    opportunistic: 'DNS privado automático',
    hostname: 'DNS privado activado',
  },
  hints: {
    off: 'Las consultas no se cifran',
    opportunistic: 'Se cifra si la red lo admite',
    hostname: 'No hay nombre de host. Elige un proveedor.',
  },
  blockingAds: 'Sin anuncios',
  savedHostname: 'Sin usar: {{hostname}}',
  filtering: {
    ads: 'Bloquea anuncios',
    malware: 'Bloquea malware',
    family: 'Filtro familiar',
    none: 'Sin filtro',
  },
  providers: 'Proveedores',
  yourProviders: 'Tus proveedores',
  noProviders: 'Aún no hay ninguno',
  noProvidersHint: 'Añade Quad9, Control D o tu propio servidor',
  chooseProvider: 'Elige un proveedor',
  addProvider: 'Añadir proveedor',
  editProvider: 'Editar proveedor',
  providerWarning: 'Los sitios no cargan mientras se use un nombre de host incorrecto',
  suggestions: 'Sugerencias',
  changed: 'DNS privado: {{name}}',
  changeFailed: 'No se cambió el DNS privado',
};

export const battery = {
  title: 'Batería',
  deepSleep: 'Reposo profundo',
  deepIdleState: 'Estado de reposo profundo: {{state}}',
  forced: 'Forzado',
  forceDoze: 'Forzar Doze',
  exitDoze: 'Salir de Doze',
  dozeHint:
    'Doze pausa las apps en segundo plano, por lo que algunas notificaciones llegan tarde. Si lo fuerzas, sigue activo hasta que salgas de él.',
  forcedNotice:
    'Las apps en segundo plano siguen en pausa, incluso con la pantalla encendida, hasta que salgas de Doze o reinicies.',
  locked: 'Para controlar Doze se necesita Shizuku o root.',
  dozeForced: 'Doze forzado',
  dozeExited: 'Saliste de Doze',
  forceFailed: 'No se forzó Doze',
  exitFailed: 'No se salió de Doze',
  everydaySaving: 'Ahorro diario',
  adaptive: 'Batería adaptable',
  adaptiveHint: 'Limita las apps que usas poco',
  adaptiveTurnedOn: 'Batería adaptable activada',
  adaptiveTurnedOff: 'Batería adaptable desactivada',
  adaptiveFailed: 'No se cambió la batería adaptable',
};

export const boot = {
  title: 'Arranque',
  restartInto: 'Reiniciar en',
  locked: 'Para reiniciar se necesita Shizuku o root.',
  modes: {
    system: 'Sistema',
    recovery: 'Recovery',
    bootloader: 'Bootloader',
    fastbootd: 'Fastbootd',
    safeMode: 'Modo seguro',
    powerOff: 'Apagar',
  },
  targets: {
    system: {
      hint: 'Reinicio normal',
      question: '¿Reiniciar en Sistema?',
      message: 'Las apps abiertas se cierran de inmediato, sin guardar.',
    },
    recovery: {
      hint: 'Actualizar y restablecer',
      question: '¿Reiniciar en Recovery?',
      message: 'Para volver, elige “Reboot system now” con los botones de volumen y de encendido.',
    },
    bootloader: {
      hint: 'Modo fastboot',
      question: '¿Reiniciar en Bootloader?',
      message:
        'Para volver, elige “Start” con los botones de volumen y de encendido, o mantén presionado el de encendido.',
    },
    download: {
      hint: 'Abre el modo Download',
      question: '¿Reiniciar en modo Download?',
      message:
        'Los teléfonos Samsung tienen modo Download en lugar de fastboot. Para volver, mantén presionados los botones de encendido y de bajar volumen.',
    },
    fastbootd: {
      hint: 'En espacio de usuario',
      question: '¿Reiniciar en Fastbootd?',
      message: 'Para volver, elige “Reboot system now” con los botones de volumen y de encendido.',
    },
    safeMode: {
      hint: 'Solo apps del sistema',
      question: '¿Reiniciar en Modo seguro?',
      message:
        'Las apps que instalaste, incluida Sysdeck, no funcionarán hasta el próximo reinicio.',
    },
    powerOff: {
      hint: 'Apagado completo',
      question: '¿Apagar?',
      message: 'Las apps abiertas se cierran de inmediato, sin guardar.',
    },
  },
  restart: 'Reiniciar',
  restartShizuku: 'Después, vuelve a iniciar Shizuku',
  noFastbootd: 'Este teléfono no tiene fastbootd, así que abrirá el bootloader.',
  restartFailed: 'No se reinició',
  powerOffFailed: 'No se apagó',
};
