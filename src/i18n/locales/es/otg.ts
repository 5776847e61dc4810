export const otg = {
  title: 'Dispositivos OTG',
  refresh: 'Buscar dispositivos',
  noHost: 'Este teléfono no puede actuar como host USB.',
  noHostHint: 'Todo lo demás en Sysdeck funciona sin esa función.',
  attached: 'Conectados',
  seenEarlier: 'Vistos antes',
  lastSeen: 'Última conexión: {{time}}',
  forget: 'Olvidar {{name}}',
  forgotten: 'Se quitó {{name}} de la lista',
  unnamedDevice: 'Dispositivo USB',
  noSerial:
    'Este dispositivo no tiene número de serie propio, así que Sysdeck no lo reconocerá al reconectarlo.',
  modes: { adb: 'ADB', fastboot: 'Fastboot', unknown: 'Desconocido' },
  authStates: { authorized: 'Autorizado', unauthorized: 'No autorizado', offline: 'Sin conexión' },
  card: {
    title: 'OTG',
    noHost: 'Sin host USB',
    noDevice: 'Sin dispositivos',
    deviceCount_one: '{{count}} conectado',
    deviceCount_other: '{{count}} conectados',
  },
  empty: {
    title: 'Ningún dispositivo conectado',
    message:
      'Conecta otro teléfono con un cable OTG para ejecutar comandos o modificar su bootloader.',
    debugging: 'Activa la depuración por USB',
    debuggingHint: 'En el otro teléfono, en Opciones para desarrolladores',
    host: 'Usa este teléfono como host',
    hostHint: 'Notificación de USB, “USB controlado por”',
    prompt: 'Acepta su aviso',
    promptHint: 'Marca “Permitir siempre”',
    cableRoles:
      'Con un cable de USB-C a USB-C, cualquiera de los dos teléfonos puede ser el host. Si no aparece nada, conecta un adaptador OTG a este teléfono y usa un cable de USB-A a USB-C.',
  },
  unknownAdvice: {
    generic:
      'Este dispositivo no ofrece ADB ni fastboot. Si es un teléfono, activa la depuración por USB en sus Opciones para desarrolladores.',
    samsung:
      'Activa la depuración por USB en sus Opciones para desarrolladores. Si ya está activada, ve a Seguridad y privacidad y desactiva el Bloqueador automático, que bloquea los comandos por cable USB.',
    samsungDownload:
      'Este teléfono Samsung está en modo Download, que no tiene ADB ni fastboot. Para salir, mantén presionados los botones de encendido y de bajar volumen.',
  },
  openDevices: 'Ver dispositivos OTG',
  openConsole: 'Abrir consola',
  openFastbootPanel: 'Abrir Panel fastboot',
  needsDebugging: 'La depuración por USB debe estar activada y autorizada en el otro teléfono.',
  problems: {
    offline: {
      title: 'Sin conexión',
      message:
        'El otro teléfono está desconectado o reiniciándose. Se reconectará automáticamente cuando vuelva.',
    },
    unlisted: {
      title: 'Sin conexión',
      message: 'Conecta el otro teléfono y vuelve a abrirlo desde la pestaña OTG.',
    },
    requestingPermission: {
      title: 'Esperando el permiso de USB',
      message: 'En el aviso de este teléfono, permite que Sysdeck acceda al dispositivo conectado.',
    },
    permissionDenied: {
      title: 'Permiso de USB denegado',
      message:
        'Sysdeck no tiene permiso para acceder al dispositivo conectado. Toca Reintentar y concédelo.',
    },
    connecting: { title: 'Conectando', message: 'Conectando con el otro teléfono…' },
    awaitingAuthorization: {
      title: 'Aún sin autorizar',
      message:
        'Desbloquea la pantalla del otro teléfono, marca “Permitir siempre” y acepta “¿Permitir depuración por USB?”. Si no ves el aviso allí, toca Reintentar.',
    },
    failed: {
      title: 'Error de conexión',
      message:
        'El otro teléfono dejó de responder correctamente. Toca Reintentar o reconecta el cable.',
    },
    unsupported: {
      title: 'Sin ADB ni fastboot',
      message: 'Este dispositivo no ofrece ADB ni fastboot.',
    },
    inFastboot: {
      title: 'En modo fastboot',
      message: 'El otro teléfono está en modo fastboot, que no tiene shell.',
    },
    inAdb: {
      title: 'No está en modo fastboot',
      message: 'El otro teléfono salió del modo fastboot y está conectado por ADB.',
    },
    outsideAndroid: {
      title: 'Android no está iniciado',
      message:
        'El otro teléfono está en recovery, donde la mayoría de los comandos no funcionan. Reinícialo en Sistema.',
    },
  },
  tools: {
    title: 'Herramientas',
    apps: 'Apps',
    appsHint: 'Inhabilita, restaura e instala',
    repair: 'Reparar',
    repairHint: 'Restablece pantalla y DNS, restaura apps del sistema',
    changes: 'Cambios',
    changesHint: 'Deshaz lo que Sysdeck cambió allí',
    wizard: 'Asistente de bootloader',
    wizardHint: 'Bloquea o desbloquea el bootloader',
  },
  reboot: {
    title: 'Reiniciar {{name}}',
    noFastbootd: '{{name}} no tiene fastbootd, así que abrirá el bootloader.',
    started: '{{name}} se está reiniciando',
  },
  fastboot: {
    title: 'Panel fastboot',
    lockStates: {
      locked: 'Bootloader bloqueado',
      unlocked: 'Bootloader desbloqueado',
      unknown: 'Estado de bloqueo desconocido',
    },
    inBootloader: 'Está en el bootloader',
    inFastbootd: 'Está en fastbootd (fastboot en espacio de usuario)',
    product: 'Producto',
    slot: 'Slot actual',
    noSlot: 'Sin datos',
    reboot: 'Reiniciar',
    rebootBootloader: 'Reiniciar bootloader',
    startWizard: 'Iniciar asistente',
  },
};

export const otgFailures = {
  adbServiceRefused: {
    cause: 'El otro teléfono no acepta esto en su modo actual.',
    nextStep:
      'El recovery no suele tener shell, así que inicia Android en ese teléfono y vuelve a intentarlo.',
  },
  resultUnconfirmed: {
    cause: 'Sysdeck no pudo confirmar si cambió el estado de bloqueo.',
    nextStep: 'Inicia el otro teléfono en su bootloader, cuya pantalla muestra el estado.',
  },
  targetUnauthorized: {
    cause: 'El otro teléfono no ha permitido esta conexión.',
    nextStep: 'Abre la pestaña OTG, toca Reintentar y acepta los avisos.',
  },
  targetWrongMode: {
    cause: 'El otro teléfono está ahora en otro modo.',
    nextStep: 'Vuelve a abrirlo desde la pestaña OTG.',
  },
};
