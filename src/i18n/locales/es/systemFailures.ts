export const systemFailures = {
  cancelled: {
    cause: 'Detuviste este comando.',
    nextStep: 'Vuelve a ejecutarlo si aún lo necesitas.',
  },
  channelLost: {
    cause: 'Se perdió el acceso de Shizuku o root antes de que terminara el comando.',
    nextStep: 'Configura el acceso y vuelve a intentarlo.',
  },
  commandFailed: {
    cause: 'El comando terminó con un error.',
    nextStep: 'Revisa su salida y vuelve a intentarlo.',
  },
  displayChangePending: {
    cause: 'Hay un cambio de pantalla esperando tu respuesta.',
    nextStep: 'Primero mantenlo o reviértelo.',
  },
  displayNotKept: {
    cause: 'La pantalla volvió a su estado anterior porque no se mantuvo el cambio.',
    nextStep: 'Vuelve a deshacerlo y toca Mantener.',
  },
  dozeBlocked: {
    cause: 'Android se detuvo antes de llegar al reposo profundo.',
    nextStep: 'Una alarma que va a sonar pronto lo impide, así que inténtalo después.',
  },
  dozeDisabled: {
    cause: 'Doze está desactivado en este teléfono.',
    nextStep: 'Usa el ahorro de batería del teléfono.',
  },
  interrupted: {
    cause: 'Sysdeck se cerró antes de que terminara este comando.',
    nextStep: 'Comprueba el valor actual antes de volver a ejecutarlo.',
  },
  keepTooLate: {
    cause: 'Se agotó el tiempo y la pantalla está volviendo a su estado anterior.',
    nextStep: 'Vuelve a aplicar el cambio para mantenerlo.',
  },
  launchFailed: {
    cause: 'Android no pudo abrir esa pantalla.',
    nextStep: 'Ábrela desde el menú de apps o desde los Ajustes del teléfono.',
  },
  noEffect: {
    cause: 'El teléfono indicó que todo salió bien, pero no cambió nada.',
    nextStep:
      'Puede que el fabricante o un administrador bloqueen este cambio. Prueba en los Ajustes del teléfono.',
  },
  noElevatedAccess: {
    cause: 'Esto necesita Shizuku o root.',
    nextStep: 'Configura el acceso y vuelve a intentarlo.',
  },
  permissionDenied: {
    cause: 'Android rechazó este comando.',
    nextStep: 'Puede que necesite root o que un administrador lo haya bloqueado.',
  },
  rootUnavailable: {
    cause: 'Este teléfono no tiene root o se denegó el acceso.',
    nextStep: 'Autoriza a Sysdeck en tu gestor de root o usa Shizuku.',
  },
  safeModeNeedsRoot: {
    cause: 'El modo seguro solo se puede iniciar con root, así que el teléfono no se reinició.',
    nextStep: 'Abre el menú de encendido, mantén presionado “Apagar” y confirma el modo seguro.',
  },
  secureSettingsUnavailable: {
    cause: 'Sysdeck aún no tiene permiso para cambiar este ajuste.',
    nextStep: 'Concede el acceso a ajustes seguros o inicia Shizuku.',
  },
  targetDisconnected: {
    cause: 'El otro teléfono no está conectado.',
    nextStep: 'Revisa el cable y vuelve a intentarlo.',
  },
  timeout: {
    cause: 'El comando no terminó en 30 segundos.',
    nextStep: 'Comprueba el valor actual y vuelve a intentarlo.',
  },
  unexpectedError: {
    cause: 'Se produjo un error interno en Sysdeck.',
    nextStep: 'Vuelve a intentarlo y, si se repite, reinicia la app.',
  },
  unexpectedOutput: {
    cause: 'El teléfono respondió en un formato que Sysdeck no conoce.',
    nextStep: 'Revisa su salida y vuelve a intentarlo.',
  },
  unsupportedCommand: {
    cause: 'Esta versión de Android no tiene ese comando.',
    nextStep: 'Revisa cómo está escrito o usa los Ajustes del teléfono.',
  },
  vendorRestriction: {
    cause:
      'El fabricante del teléfono bloquea esto hasta que cambies una opción para desarrolladores.',
    nextStep:
      'Busca la opción “Depuración USB (ajustes de seguridad)” o “Desactivar supervisión de permisos” y actívala.',
  },
};
