export const settings = {
  appearance: 'Apparence',
  theme: 'Thème',
  themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
  accent: 'Couleur d’accentuation',
  accents: {
    blue: 'Bleu',
    teal: 'Turquoise',
    green: 'Vert',
    orange: 'Orange',
    red: 'Rouge',
    pink: 'Rose',
  },
  language: 'Langue',
  systemLanguage: 'Celle du téléphone',
  haptics: 'Retour haptique',
  safety: 'Sécurité',
  confirmDestructive: 'Confirmer les actions destructives',
  confirmDestructiveHint:
    'Les lots, les applis critiques et le bootloader demandent toujours confirmation',
  retention: 'Taille de l’historique',
  retentionHint: 'Les entrées les plus anciennes sont supprimées en premier',
  retentionField: 'Entrées à conserver (50 à 5000)',
  retentionWarning_one: 'L’enregistrement supprime l’entrée la plus ancienne.',
  retentionWarning_other:
    'L’enregistrement supprime les {{count, number}} entrées les plus anciennes.',
  entries_one: '{{count, number}} entrée',
  entries_other: '{{count, number}} entrées',
  about: 'À propos',
  version: 'Version {{version}}',
  privacy: 'Rien ne quitte ce téléphone',
  privacyHint:
    'Sysdeck n’a ni autorisation d’accès à Internet, ni compte, ni statistiques d’utilisation',
};
