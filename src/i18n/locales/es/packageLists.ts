export const packageLists = {
  paste: {
    label: 'Pegar lista',
    description: 'Selecciona las apps de una lista copiada',
    failed: 'No se importó nada',
  },
  importFile: {
    label: 'Importar de un archivo',
    description: 'Canta, UAD-ng, un script o una lista simple',
    failed: 'No se importó nada',
  },
  copy: {
    label: 'Copiar lista',
    description: 'Apps inhabilitadas y quitadas, al portapapeles',
    failed: 'No se copió nada',
  },
  save: {
    label: 'Guardar lista',
    description: 'Apps inhabilitadas y quitadas, en un archivo',
    failed: 'No se guardó nada',
  },
  copied_one: 'Se copió una lista de {{count, number}} app',
  copied_other: 'Se copió una lista de {{count, number}} apps',
  saved_one: 'Se guardó una lista de {{count, number}} app',
  saved_other: 'Se guardó una lista de {{count, number}} apps',
};

export const packageListFailures = {
  listEmpty: {
    cause: 'No hay texto que importar.',
    nextStep: 'Copia antes una lista de paquetes o elige un archivo que contenga una.',
  },
  listHasNoApps: {
    cause: 'No hay apps inhabilitadas ni quitadas, así que la lista estaría vacía.',
    nextStep: 'Primero inhabilita o desinstala alguna app.',
  },
  listMalformedCsv: {
    cause: 'Este CSV tiene unas comillas sin cerrar.',
    nextStep: 'Corrige la fila indicada abajo o vuelve a exportar la lista.',
  },
  listMalformedJson: {
    cause: 'Este JSON está incompleto o tiene un error.',
    nextStep: 'Cópialo entero o vuelve a exportar la lista.',
  },
  listNotFound: {
    cause: 'Este texto no menciona apps que inhabilitar o quitar.',
    nextStep:
      'Usa una exportación de Canta o UAD-ng, o texto UTF-8 con un nombre de paquete por línea, como com.example.app.',
  },
  listNotSaved: {
    cause: 'No se pudo escribir el archivo.',
    nextStep: 'Elige otra carpeta o copia la lista.',
  },
  listTooLarge: {
    cause: 'Supera los 5 MB, el límite para una lista de paquetes.',
    nextStep: 'Comprueba que sea la lista correcta o divídela.',
  },
};
