import { buildSetDisplayCommand } from '@/domain/commands/displayCommands';
import { buildPackageCommand } from '@/domain/commands/packageCommands';
import { buildWriteGlobalSettingCommand } from '@/domain/commands/settingsCommands';
import { isSameMetrics, type DisplayState } from '@/domain/display/displayState';
import type { DnsState } from '@/domain/dns/dnsState';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { DNS_MODE_KEY } from '@/domain/settings/globalSettings';

/** Something on a second phone that differs from its factory state. */
export type RepairItem =
  | { kind: 'display'; id: 'display'; state: DisplayState }
  | { kind: 'dns'; id: 'dns'; state: DnsState }
  | { kind: 'package'; id: string; app: ManagedApp };

/** Critical apps precede the other apps, because they are the likely cause of a broken phone. */
export function listRepairItems(
  display: DisplayState,
  dns: DnsState,
  apps: ManagedApp[],
): RepairItem[] {
  const items: RepairItem[] = [];
  if (!isSameMetrics(display.current, display.physical))
    items.push({ kind: 'display', id: 'display', state: display });
  if (dns.mode !== 'opportunistic') items.push({ kind: 'dns', id: 'dns', state: dns });
  const inactiveApps = apps.filter((app) => app.isSystem && app.state !== 'enabled');
  const orderedApps = [
    ...inactiveApps.filter((app) => app.protection),
    ...inactiveApps.filter((app) => !app.protection),
  ];
  return [
    ...items,
    ...orderedApps.map((app) => ({ kind: 'package' as const, id: `package:${app.package}`, app })),
  ];
}

/** An ordinary app may have been removed on purpose, so only the user selects it. */
export function isPreselected(item: RepairItem): boolean {
  return item.kind !== 'package' || item.app.protection !== undefined;
}

export function buildRepairCommand(item: RepairItem, userId: number): string {
  switch (item.kind) {
    case 'display':
      return buildSetDisplayCommand({ size: null, density: null });
    case 'dns':
      return buildWriteGlobalSettingCommand(DNS_MODE_KEY, 'opportunistic');
    case 'package':
      return buildPackageCommand(
        item.app.state === 'removed' ? 'restore' : 'enable',
        item.app.package,
        userId,
      );
  }
}
