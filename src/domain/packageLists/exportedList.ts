import type { AppEntry } from '@/domain/packages/appEntry';

import { isUnambiguousPackageName } from './packageNames';

export interface ExportedList {
  text: string;
  packageCount: number;
}

/** The prefix keeps a name that looks like a title or a file name from being skipped on import. */
function formatPackageLine(packageName: string): string {
  return isUnambiguousPackageName(packageName) ? packageName : `package:${packageName}`;
}

function formatSection(heading: string, apps: AppEntry[]): string[] {
  const lines = apps
    .map((app) => app.package)
    .sort()
    .map(formatPackageLine);
  return lines.length === 0 ? [] : ['', `# ${heading}`, ...lines];
}

/** Lists the disabled and the removed apps among `apps`, one package a line. */
export function formatExportedList(apps: AppEntry[]): ExportedList {
  const disabledApps = apps.filter((app) => app.installedForUser && !app.enabled);
  const removedApps = apps.filter((app) => !app.installedForUser);
  const lines = [
    '# Sysdeck package list',
    ...formatSection('Disabled', disabledApps),
    ...formatSection('Removed', removedApps),
  ];
  return { text: `${lines.join('\n')}\n`, packageCount: disabledApps.length + removedApps.length };
}
