import type { AppEntry, PackageRole } from '@/domain/packages/appEntry';
import type { PackageCatalog } from '@/ports/packageCatalog';

import type { IconName } from '../phone/packages/iconNames';
import { getOwnValue, type SimulatedPackage } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { SHIZUKU_PACKAGE } from '../simulatedAccess';
import { waitForLatency } from './latency';

interface CatalogOptions {
  phone: SimulatedPhone;
  latencyMs: number;
  resolveIconUri(icon: IconName): string;
}

function toAppEntry(app: SimulatedPackage): AppEntry {
  return {
    package: app.package,
    label: app.label,
    versionName: app.versionName,
    versionCode: app.versionCode,
    isSystem: app.isSystem,
    isUpdatedSystemApp: app.isUpdatedSystemApp,
    enabled: app.enabled,
    installedForUser: app.installedForUser,
  };
}

export function createSimulatedPackageCatalog(options: CatalogOptions): PackageCatalog {
  const { phone, latencyMs, resolveIconUri } = options;
  const { state } = phone;
  return {
    async listPackages() {
      await waitForLatency(latencyMs);
      return Object.values(state.packages).map(toAppEntry);
    },
    async getPackage(packageName) {
      const app = getOwnValue(state.packages, packageName);
      return app ? toAppEntry(app) : null;
    },
    async getIconUri(packageName) {
      const app = getOwnValue(state.packages, packageName);
      return app ? resolveIconUri(app.icon) : null;
    },
    async getRolePackages() {
      return Object.entries({ ...state.roles, shizuku: SHIZUKU_PACKAGE })
        .filter(
          ([, name]) => state.packages[name]?.enabled && state.packages[name].installedForUser,
        )
        .map(([role, name]) => ({ role: role as PackageRole, package: name }));
    },
  };
}
