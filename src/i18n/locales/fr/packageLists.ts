export const packageLists = {
  paste: {
    label: 'Coller une liste',
    description: 'Sélectionner les applis d’une liste copiée',
    failed: 'Rien n’a été importé',
  },
  importFile: {
    label: 'Importer un fichier',
    description: 'Canta, UAD-ng, un script ou une simple liste',
    failed: 'Rien n’a été importé',
  },
  copy: {
    label: 'Copier la liste',
    description: 'Applis désactivées et retirées, dans le presse-papiers',
    failed: 'Rien n’a été copié',
  },
  save: {
    label: 'Enregistrer la liste',
    description: 'Applis désactivées et retirées, dans un fichier',
    failed: 'Rien n’a été enregistré',
  },
  copied_one: 'Liste de {{count, number}} appli copiée',
  copied_other: 'Liste de {{count, number}} applis copiée',
  saved_one: 'Liste de {{count, number}} appli enregistrée',
  saved_other: 'Liste de {{count, number}} applis enregistrée',
};

export const packageListFailures = {
  listEmpty: {
    cause: 'Il n’y a aucun texte à importer.',
    nextStep: 'Copiez d’abord une liste de packages ou choisissez un fichier qui en contient une.',
  },
  listHasNoApps: {
    cause: 'Aucune appli n’est désactivée ou retirée : la liste serait vide.',
    nextStep: 'Désactivez ou désinstallez d’abord des applis.',
  },
  listMalformedCsv: {
    cause: 'Ce CSV contient un guillemet non fermé.',
    nextStep: 'Corrigez la ligne indiquée ci-dessous ou exportez à nouveau la liste.',
  },
  listMalformedJson: {
    cause: 'Ce JSON est incomplet ou contient une erreur.',
    nextStep: 'Copiez-le en entier ou exportez à nouveau la liste.',
  },
  listNotFound: {
    cause: 'Ce texte ne mentionne aucune appli à désactiver ou à retirer.',
    nextStep:
      'Utilisez un export Canta ou UAD-ng, ou un texte UTF-8 avec un nom de package par ligne, comme com.example.app.',
  },
  listNotSaved: {
    cause: 'Impossible d’écrire le fichier.',
    nextStep: 'Choisissez un autre dossier ou copiez plutôt la liste.',
  },
  listTooLarge: {
    cause: 'Ce contenu dépasse 5 Mo, la limite pour une liste de packages.',
    nextStep: 'Vérifiez que c’est la bonne liste ou divisez-la.',
  },
};
