import { packageListFailures } from './packageLists';

export const install = {
  button: 'Instalar APK',
  buttonLocked: 'Instalar APK, requiere acceso',
  bypass: 'Omitir bloqueo por SDK de destino',
  bypassDescription: 'Permite apps creadas para versiones muy antiguas de Android',
  bypassNotNeeded: 'No hace falta antes de Android 14, que introdujo el bloqueo',
  bypassSuggested:
    'El SDK de destino de esta app es el {{targetSdk}}, que Android bloquea. Omite el bloqueo si confías en ella.',
  confirm: 'Instalar',
  confirmTitle: '¿Instalar {{app}}?',
  confirmTitle_secondPhone: '¿Instalar {{app}} en {{device}}?',
  failed: 'No se instaló',
  file: 'Archivo',
  installed: 'Se instaló {{app}}',
  installed_secondPhone: 'Se instaló {{app}} en {{device}}',
  obbNotInstalled:
    'Este archivo incluye datos de juego OBB, que no se instalan. Puede que la app los descargue o que no se inicie sin ellos.',
  phases: {
    inspecting: { title: 'Leyendo el archivo', status: 'No se instala nada hasta que confirmes.' },
    uploading: { title: 'Copiando', status: '{{sent}} de {{total}}' },
    installing: {
      title: 'Instalando',
      status: 'Si Android pregunta algo, responde para continuar.',
    },
  },
  replaces: 'Reemplaza',
  retryWith: {
    allowsTestOnly: 'Instalar versión de prueba',
    bypassesTargetSdkBlock: 'Omitir y reintentar',
  },
  size: 'Tamaño',
  splitCount_one: '{{count}} APK, en una sesión',
  splitCount_other: '{{count}} APK, en una sesión',
  splits: 'Instala',
  subject: '{{name}}',
  subject_secondPhone: '{{name}}, para {{device}}',
  unknownVersion: 'La versión instalada',
  version: 'Versión',
  versionCode: 'Compilación {{versionCode}}',
  versionNameAndCode: '{{versionName}} ({{versionCode}})',
};

export const installFailures = {
  ...packageListFailures,
  apkNotStandalone: {
    cause:
      'Este APK es solo una parte de una app, está dañado o necesita una versión más reciente de Android.',
    nextStep: 'Elige el APK completo o un archivo .apks, .xapk o .apkm.',
  },
  archiveCorrupt: {
    cause: 'Una parte de este archivo está dañada.',
    nextStep: 'Vuelve a descargarlo.',
  },
  archiveEncrypted: {
    cause: 'Este archivo está cifrado, así que Sysdeck no puede abrirlo.',
    nextStep: 'Descarga una copia sin cifrar o usa el instalador para el que se creó.',
  },
  archiveHasNoBase: {
    cause: 'Este archivo no tiene un APK base que esta versión de Android pueda leer.',
    nextStep: 'Descarga la app completa en una versión para este teléfono.',
  },
  archiveHasSeveralApps: {
    cause: 'Este archivo contiene varias apps o varias compilaciones de una.',
    nextStep: 'Descomprímelo y elige un APK.',
  },
  archiveTooLargeForTarget: {
    cause: 'El teléfono no tiene espacio libre suficiente para instalar esta app.',
    nextStep: 'Libera espacio en él y vuelve a intentarlo.',
  },
  archiveTooLargeToExtract: {
    cause: 'Al descomprimirse, este archivo ocupa más que el espacio libre de este teléfono.',
    nextStep: 'Libera espacio y vuelve a intentarlo.',
  },
  archiveTooManyEntries: {
    cause:
      'Este archivo contiene más de 1000 elementos y no es un APK que este teléfono pueda leer.',
    nextStep: 'Comprueba que sea el archivo correcto o vuelve a descargarlo.',
  },
  fileEmpty: { cause: 'Este archivo está vacío.', nextStep: 'Vuelve a descargarlo.' },
  fileNotApk: {
    cause:
      'Este archivo no es un APK ni un conjunto de APK divididos, o su descarga está incompleta.',
    nextStep: 'Elige un archivo .apk, .apks, .xapk o .apkm, o vuelve a descargarlo.',
  },
  fileUnreadable: {
    cause: 'No se pudo leer este archivo.',
    nextStep: 'Cópialo al almacenamiento interno del teléfono y vuelve a elegirlo.',
  },
  installDeprecatedSdk: {
    cause: 'Android bloquea esta app porque se creó para una versión muy antigua.',
    nextStep: 'Omite el bloqueo si confías en la app.',
  },
  installInvalidApk: {
    cause:
      'Android detectó que esta app está dañada, no está firmada o tiene partes que no coinciden.',
    nextStep: 'Vuelve a descargarla o a compilarla.',
  },
  installMissingSplit: {
    cause: 'Esto es solo una parte de la app y faltan sus otros APK divididos.',
    nextStep: 'Elige el archivo .apks, .xapk o .apkm completo.',
  },
  installNoMatchingAbis: {
    cause: 'Esta app se creó para otro tipo de procesador.',
    nextStep: 'Descarga la versión para el procesador del teléfono o una universal.',
  },
  installOlderSdk: {
    cause: 'Esta app necesita una versión más reciente de Android.',
    nextStep: 'Descarga una versión anterior de la app.',
  },
  installRejected: {
    cause: 'Android no permitió instalar esta app.',
    nextStep: 'La salida de abajo indica el motivo.',
  },
  installTestOnly: {
    cause:
      'Es una versión de prueba de una herramienta de desarrollo, que Android rechaza por defecto.',
    nextStep: 'Instálala como versión de prueba si confías en ella.',
  },
  installUpdateIncompatible: {
    cause: 'La app instalada está firmada con otra clave.',
    nextStep:
      'Obtén la actualización de la misma fuente o desinstala antes la app (perderás sus datos).',
  },
  installUserRestricted: {
    cause: 'El teléfono bloquea las instalaciones desde una shell o se rechazó su aviso.',
    nextStep: 'Activa “Instalar vía USB” en Opciones para desarrolladores y acepta el aviso.',
  },
  installVerificationFailed: {
    cause: 'Play Protect u otro verificador de apps detuvo esta instalación.',
    nextStep: 'Vuelve a intentarlo y responde a su aviso si confías en la app.',
  },
  installVersionDowngrade: {
    cause: 'Hay una versión más reciente de esta app instalada.',
    nextStep: 'Elige un archivo más reciente o desinstala antes la app (perderás sus datos).',
  },
  insufficientStorage: {
    cause: 'El teléfono no tiene espacio libre suficiente.',
    nextStep: 'Libera espacio y vuelve a intentarlo.',
  },
};
