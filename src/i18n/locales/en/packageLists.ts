import type { PackageListFailureReason } from '@/domain/failures/installFailures';
import type { FailureText } from '@/i18n/failureText';

export const packageLists = {
  paste: {
    label: 'Paste list',
    description: 'Select the apps of a copied list',
    failed: 'Nothing imported',
  },
  importFile: {
    label: 'Import from file',
    description: 'Canta, UAD-ng, a script or a plain list',
    failed: 'Nothing imported',
  },
  copy: {
    label: 'Copy list',
    description: 'Disabled and removed apps, to the clipboard',
    failed: 'Nothing copied',
  },
  save: {
    label: 'Save list',
    description: 'Disabled and removed apps, to a file',
    failed: 'Nothing saved',
  },
  copied_one: 'Copied a list of {{count, number}} app',
  copied_other: 'Copied a list of {{count, number}} apps',
  saved_one: 'Saved a list of {{count, number}} app',
  saved_other: 'Saved a list of {{count, number}} apps',
};

export const packageListFailures: Record<PackageListFailureReason, FailureText> = {
  listEmpty: {
    cause: 'There is no text to import.',
    nextStep: 'Copy a package list first, or pick a file that holds one.',
  },
  listHasNoApps: {
    cause: 'No app is disabled or removed, so the list would be empty.',
    nextStep: 'Disable or uninstall some apps first.',
  },
  listMalformedCsv: {
    cause: 'This CSV has a quotation mark that is not closed.',
    nextStep: 'Correct the row named below, or export the list again.',
  },
  listMalformedJson: {
    cause: 'This JSON is incomplete or has a mistake.',
    nextStep: 'Copy all of it, or export the list again.',
  },
  listNotFound: {
    cause: 'This text names no apps to disable or remove.',
    nextStep:
      'Use a Canta or UAD-ng export, or UTF-8 text with one package name per line, such as com.example.app.',
  },
  listNotSaved: {
    cause: 'The file could not be written.',
    nextStep: 'Choose another folder, or copy the list instead.',
  },
  listTooLarge: {
    cause: 'This is larger than 5 MB, the limit for a package list.',
    nextStep: 'Check that it is the right one, or split it.',
  },
};
