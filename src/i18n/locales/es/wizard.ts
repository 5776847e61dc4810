const messages = {
  wipeWarning: {
    title: 'Esto borra todo en {{device}}',
    body: 'Bloquear o desbloquear un bootloader elimina todas las apps, cuentas, fotos y archivos de ese teléfono.',
  },
  checking: {
    title: 'Comprobando {{device}}',
    body: 'Leyendo su estado de bloqueo y si se permite el desbloqueo.',
  },
  waitingForDevice: {
    title: 'Conecta {{device}}',
    body: 'Conecta el cable, permite el acceso USB y acepta su aviso si muestra alguno. El asistente continúa automáticamente.',
  },
  checkFailed: {
    title: 'No se pudo comprobar {{device}}',
    body: 'Tiene que estar en Android o en su bootloader. Revisa el cable y vuelve a intentarlo.',
  },
  readyToReboot: {
    title: 'Reinicia en el bootloader',
    body: '{{device}} se reinicia y se queda en la pantalla del bootloader. Todavía no se borra nada.',
  },
  readyToLeaveFastbootd: {
    title: 'Reinicia en el bootloader',
    body: '{{device}} está en fastbootd, que no puede bloquear ni desbloquear. Al reiniciar no se borra nada.',
  },
  waitingForFastboot: {
    title: 'Esperando a fastboot',
    body: 'Mantén el cable conectado mientras {{device}} se reinicia en su bootloader.',
  },
  waitingForPermission: {
    title: 'Permite el acceso USB',
    body: 'Se conectó un teléfono en fastboot. Sysdeck necesita acceso para comprobar que es {{device}}.',
  },
  choosingAction: {
    title: 'Estado de bloqueo desconocido',
    body: 'El bootloader de {{device}} no indica su estado, así que Sysdeck no puede confirmar un cambio.',
    title_locked: 'El bootloader está bloqueado',
    body_locked:
      'El desbloqueo permite que {{device}} arranque software no firmado por su fabricante.',
    title_unlocked: 'El bootloader está desbloqueado',
    body_unlocked:
      'Tras el bloqueo, {{device}} solo arranca software en el que confíe su bootloader.',
  },
  readyToSend: {
    title: 'Ten {{device}} a mano',
    body: 'Tras enviar el comando, elige “Unlock” (desbloquear) con sus botones de volumen y presiona el de encendido. Algunos teléfonos solo esperan unos segundos.',
    body_lock:
      'Tras enviar el comando, elige “Lock” (bloquear) con sus botones de volumen y presiona el de encendido. Algunos teléfonos solo esperan unos segundos.',
  },
  oemCommandOffered: {
    title: '¿Probar el comando antiguo?',
    body: '{{device}} no reconoce el comando estándar. Si pide confirmación tras el antiguo, elige con sus botones de volumen y presiona el de encendido.',
  },
  verifying: {
    title: 'Comprobando {{device}} una vez más',
    body: 'El comando solo se envía si no ha cambiado nada.',
  },
  waitingForKeys: {
    title: 'Confirma en el otro teléfono',
    body: 'Elige “Unlock” (desbloquear) con sus botones de volumen y presiona el de encendido.',
    body_lock: 'Elige “Lock” (bloquear) con sus botones de volumen y presiona el de encendido.',
  },
  readingResult: {
    title: 'Leyendo el resultado',
    body: 'Consultando el estado de bloqueo de {{device}}.',
  },
  unconfirmed: {
    title: 'Resultado sin confirmar',
    body: 'El bootloader de {{device}} puede haber cambiado o no. La pantalla de su bootloader muestra el estado.',
  },
  changed: {
    title: 'Bootloader desbloqueado',
    body: '{{device}} indica que su bootloader ya está desbloqueado.',
    title_lock: 'Bootloader bloqueado',
    body_lock: '{{device}} indica que su bootloader ya está bloqueado.',
  },
  unchanged: {
    title: 'No se desbloqueó',
    body: 'El bootloader de {{device}} seguía bloqueado en la última lectura ({{time}}).',
    title_lock: 'No se bloqueó',
    body_lock: 'El bootloader de {{device}} seguía desbloqueado en la última lectura ({{time}}).',
  },
  commandFailed: {
    title: 'Error al desbloquear',
    title_lock: 'Error al bloquear',
    body: 'El bootloader de {{device}} respondió con un error.',
  },
  samsungUnsupported: {
    title: 'Los Samsung no tienen fastboot',
    body: '{{device}} usa el modo Download, que Sysdeck no puede controlar, así que no se reinició. A partir de One UI 8, el desbloqueo es imposible.',
  },
  oemUnlockNotAllowed: {
    title: 'Desbloqueo de OEM desactivado',
    body: 'Activa “Desbloqueo de OEM” en las Opciones para desarrolladores de {{device}} y empieza de nuevo. Si aparece en gris, puede que su operador o fabricante no permita el desbloqueo.',
  },
  rebootFailed: {
    title: 'Error al reiniciar',
    body: '{{device}} no confirmó el reinicio. Si llega a su bootloader, el asistente continúa. Si no, revisa el cable y empieza de nuevo.',
  },
  fastbootTimeout: {
    title: 'No se detectó fastboot',
    body: 'No se encontró {{device}} en fastboot en 60 segundos. Si muestra la pantalla del bootloader, desconecta el cable y vuelve a conectarlo para que el asistente continúe.',
  },
  identityLost: {
    title: 'Conexión finalizada',
    body: '{{device}} no tiene número de serie propio, así que Sysdeck no puede volver a reconocer ese teléfono. Inicia un nuevo asistente desde su Panel fastboot.',
  },
  cancelled: {
    title: 'Asistente cancelado',
    body: 'El asistente no bloqueó, desbloqueó ni borró {{device}}.',
  },
};

const lockBlockers = {
  oemUnlock:
    'No se permite bloquear con el desbloqueo de OEM desactivado: si después {{device}} no arrancara, ya no se podría desbloquear. Actívalo antes en Opciones para desarrolladores.',
  update:
    'No se permite bloquear durante una actualización del sistema. Inicia Android en {{device}} y deja que termine.',
  slot: 'No se permite bloquear porque {{device}} indica que su sistema actual no puede arrancar. Reinstala antes el software del fabricante.',
  battery: 'No se permite bloquear porque la batería está demasiado baja. Carga antes {{device}}.',
};

export const wizard = {
  messages,
  lockBlockers,
  title: 'Asistente de bootloader',
  subtitle: 'Paso {{step}} de {{stepCount}} · {{device}}',
  progress: 'Progreso del asistente',
  actions: { unlock: 'Desbloquear bootloader', lock: 'Bloquear bootloader' },
  send: { unlock: 'Enviar desbloqueo', lock: 'Enviar bloqueo' },
  sendOemCommand: 'Usar el comando antiguo',
  continue: 'Continuar',
  reboot: 'Reiniciar en bootloader',
  checkAgain: 'Volver a comprobar',
  stopWaiting: 'Dejar de esperar',
  readAgain: 'Volver a leer',
  checkLater: 'Comprobar luego',
  dismiss: 'Cerrar sin resultado',
  startAgain: 'Empezar de nuevo',
  cancel: 'Cancelar asistente',
  left: 'Puedes volver al asistente desde la pestaña OTG',
  unknownDevice: 'Dispositivo desconocido',
  unknownDeviceHint: 'Conéctalo e inicia el asistente desde su consola o su Panel fastboot.',
  preparation: {
    title: 'Antes de empezar',
    backup: 'Haz una copia de seguridad',
    backupHint: 'Los datos borrados no se pueden recuperar',
    accounts: 'Ten a mano sus contraseñas',
    accountsHint: 'Después puede pedir su bloqueo de pantalla o su cuenta de Google',
    cable: 'Mantén el cable conectado',
    cableHint: 'Confirmarás una vez más antes de que se borre nada',
  },
  vendors: {
    xiaomi:
      'Los teléfonos Xiaomi solo se desbloquean con una cuenta Xiaomi y la herramienta de desbloqueo de Xiaomi. Sin ellas, {{device}} suele rechazar el comando.',
    motorola:
      'Los teléfonos Motorola necesitan un código de desbloqueo del sitio web de Motorola, que este asistente no puede enviar. Sin él, {{device}} suele rechazar el comando.',
    sony: 'Los teléfonos Sony necesitan un código de desbloqueo del sitio web de Sony, que este asistente no puede enviar. Sin él, {{device}} suele rechazar el comando.',
    huawei:
      'Los teléfonos Huawei necesitan un código de desbloqueo, y Huawei dejó de emitirlos en 2018. Sin él, {{device}} suele rechazar el comando.',
  },
  notices: {
    erase: 'Al confirmar se borra todo el contenido de {{device}}.',
    eraseWithoutPrompt:
      'Los bootloaders antiguos pueden borrar todo el contenido de {{device}} de inmediato, sin preguntar.',
    brick:
      'El bloqueo puede dejar {{device}} inservible para siempre (brick) si tiene una ROM personalizada, root o una versión de Android más antigua que la que tenía antes. Sysdeck no puede comprobarlo.',
    oemUnlockUnknown:
      '{{device}} no indica si el desbloqueo de OEM está activado. A continuación se consultará a su bootloader.',
    lockWithoutAbility:
      'Sysdeck no pudo leer si el desbloqueo de OEM está activado. Si está desactivado, {{device}} no se podrá volver a desbloquear.',
    noStateReport:
      '{{device}} no indica su estado de bloqueo. Toca “Dejar de esperar” cuando hayas respondido a su aviso.',
    promptMayBeOpen: 'Si {{device}} aún muestra su aviso, confirmarlo lo borrará todo igualmente.',
    readOnAttach:
      'Sysdeck volverá a leer el estado cuando {{device}} se conecte en fastboot o con la depuración por USB, que se desactiva con el borrado.',
    androidSource:
      'Este dato viene de Android, donde las herramientas de root pueden falsearlo. Para asegurarte, mira la pantalla del bootloader de {{device}}.',
    otherDevice:
      'Se conectó un teléfono en fastboot sin el número de serie de {{device}}, así que este asistente no lo bloqueará ni lo desbloqueará. Si es tu teléfono, inicia un nuevo asistente desde su Panel fastboot.',
    slowStart: 'El próximo arranque de {{device}} puede tardar varios minutos.',
    inBootloader:
      '{{device}} está en fastboot. Puedes reiniciar ese teléfono desde su Panel fastboot.',
  },
  checks: {
    title: 'Comprobaciones',
    oemUnlock: 'Desbloqueo de OEM',
    oemUnlockStates: { allowed: 'Permitido', notAllowed: 'No permitido', unknown: 'Desconocido' },
    fastboot: 'Fastboot detectado',
    detectedAfter: 'En {{seconds, number}} s',
    detected: 'Sí',
    sameDevice: 'Mismo dispositivo',
    noSerial: 'Sin n.º de serie',
    lockState: 'Bootloader',
    lockStates: { locked: 'Bloqueado', unlocked: 'Desbloqueado', unknown: 'Desconocido' },
    waiting: 'Esperándote',
    update: { title: 'Actualización del sistema', passed: 'Ninguna', failed: 'En curso' },
    slot: { title: 'Sistema actual', passed: 'Arranca', failed: 'No arranca' },
    battery: { title: 'Batería', passed: 'Suficiente', failed: 'Muy baja' },
    notReported: 'Sin datos',
  },
  reply: 'Respuesta del teléfono',
  command: 'Comando',
  confirmation: {
    title: { unlock: '¿Desbloquear {{device}}?', lock: '¿Bloquear {{device}}?' },
    confirm: { unlock: 'Borrar y desbloquear', lock: 'Borrar y bloquear' },
    message: 'Se borrará todo el contenido de {{device}}. Esto no se puede deshacer.',
    lockWord: 'BLOQUEAR',
    typeWord: 'Escribe {{word}} para confirmar',
  },
  resume: {
    unfinished: 'El Asistente de bootloader de {{device}} está en el paso {{step}}.',
    unconfirmed: 'No se ha confirmado si cambió el bootloader de {{device}}.',
    ended: 'El Asistente de bootloader de {{device}} ha terminado.',
    continue: 'Continuar asistente',
    open: 'Ver el resultado',
  },
};
